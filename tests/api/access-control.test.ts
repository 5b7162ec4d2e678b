import { randomUUID } from "node:crypto";
import type { Test } from "supertest";
import { afterAll, beforeAll, expect, it } from "vitest";
import { dumpDatabase } from "../support/database-dump";
import { createLines } from "../support/lines";
import { createSilence, createTestClient, expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";

type SendRequest = (client: TestClient, sessionId: string) => Test;

const SUMMARY = { keyPoints: ["Edited"], decisions: [], followUps: [] };

const LIVE_SESSION_ROUTES: Record<string, SendRequest> = {
  "POST /stt": (client, id) => client.uploadAudio(id, createSilence(0.1)),
  "POST /stt (empty flush)": (client, id) => client.uploadAudio(id, createSilence(0), { flush: true }),
  "POST /translate": (client, sessionId) => client.post("/translate", { text: "Hello", sessionId }),
  "POST /usage/tick": (client, sessionId) => client.post("/usage/tick", { sessionId, isPaused: true }),
  "POST /sessions/:id/end": (client, id) => client.post(`/sessions/${id}/end`, {}),
};
const RECORD_ROUTES: Record<string, SendRequest> = {
  "POST /sessions/:id/lines": (client, id) => client.post(`/sessions/${id}/lines`, { lines: createLines(1) }),
  "GET /sessions/:id": (client, id) => client.get(`/sessions/${id}`),
  "DELETE /sessions/:id": (client, id) => client.delete(`/sessions/${id}`),
  "PUT /sessions/:id/summary/:lang": (client, id) => client.put(`/sessions/${id}/summary/en`, SUMMARY),
  "POST /summarize": (client, sessionId) => client.post("/summarize", { sessionId, noTraining: true }),
};
const ACCOUNT_ROUTES: Record<string, SendRequest> = {
  ...RECORD_ROUTES,
  "GET /sessions": (client) => client.get("/sessions"),
  "DELETE /account": (client) => client.delete("/account"),
  "DELETE /auth/session": (client) => client.delete("/auth/session"),
  "POST /invites/redeem": (client) => client.post("/invites/redeem", { code: "AAAAAAAA" }),
  "POST /billing/entitlement": (client) => client.post("/billing/entitlement", { receipt: "receipt" }),
};
const PROTECTED_ROUTES: Record<string, SendRequest> = {
  ...LIVE_SESSION_ROUTES,
  ...ACCOUNT_ROUTES,
  "POST /sessions": (client, id) => client.post("/sessions", { id }),
  "POST /tts": (client) => client.post("/tts", { text: "Hello", voiceId: "v1" }),
  "GET /account": (client) => client.get("/account"),
};

let server: TestServer;
let owner: TestClient;
let ownedSessionIds: string[];
let unauthenticatedClients: TestClient[];

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signIn();
  // The second session ends the first.
  ownedSessionIds = [await owner.startSession(), await owner.startSession()];
  const [signedOutUser, deletedUser] = [await server.signIn(), await server.signIn("deleted")];
  await signedOutUser.delete("/auth/session").expect(204);
  await (await server.signIn("deleted")).delete("/account").expect(204);
  unauthenticatedClients = [
    server.anonymous,
    createTestClient(server.url, "unknown"),
    signedOutUser,
    deletedUser,
  ];
});
afterAll(() => server.close());

it.each(Object.entries(PROTECTED_ROUTES))(
  "%s refuses a missing, unknown or revoked token",
  async (_name, sendRequest) => {
    for (const client of unauthenticatedClients) {
      await expectError(sendRequest(client, ownedSessionIds[1]!), "unauthorized");
    }
  },
);

it.each(Object.entries(ACCOUNT_ROUTES))("%s refuses a guest", async (_name, sendRequest) => {
  const guest = await server.createGuest();
  await expectError(sendRequest(guest, await guest.startSession()), "account_required");
});

it.each(Object.entries({ ...LIVE_SESSION_ROUTES, ...RECORD_ROUTES }))(
  "%s treats another user's session as unknown, and changes nothing",
  async (_name, sendRequest) => {
    const otherUser = await server.signIn();
    const rows = dumpDatabase(server.database);
    const expectedMessage = await expectError(sendRequest(otherUser, randomUUID()), "not_found");
    for (const sessionId of ownedSessionIds) {
      expect(await expectError(sendRequest(otherUser, sessionId), "not_found")).toBe(expectedMessage);
    }
    expect(dumpDatabase(server.database)).toEqual(rows);
  },
);

it("refuses to start another user's session, and keeps both users' sessions live", async () => {
  const otherUser = await server.signIn();
  await otherUser.startSession();
  const rows = dumpDatabase(server.database);
  await expectError(otherUser.post("/sessions", { id: ownedSessionIds[1] }), "not_found");
  expect(dumpDatabase(server.database)).toEqual(rows);
});

it("ignores plan, bonusSeconds and userId in a body", async () => {
  const { userId } = await owner.getAccount();
  const fields = {
    plan: "pro",
    bonusSeconds: 9_999,
    userId,
    ownerId: userId,
    durationSec: 0,
    elapsedSeconds: 0,
  };
  const body = { ...fields, providerToken: await server.issuer.createProviderToken("new"), timeZone: "UTC" };
  const user = createTestClient(server.url, (await server.anonymous.post("/auth/session", body)).body.token);
  for (const client of [user, await server.createGuest({ ...fields, timeZone: "UTC" })]) {
    const id = randomUUID();
    await client.post("/sessions", { ...fields, id }).expect(200);
    server.clock.advance(4_000);
    await client.post("/usage/tick", { ...fields, sessionId: id }).expect(200);
    expect((await client.post(`/sessions/${id}/end`, fields).expect(200)).body.userId).not.toBe(userId);
    expect(await client.getAccount()).toMatchObject({ plan: "free", bonusSeconds: 0, remainingSeconds: 596 });
  }
});
