import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { sessionSchema } from "@/packages/contract";
import { startScopedServer } from "../support/scoped-server";
import { createSilence, expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";
import { createLines } from "../support/lines";

describe("session lifecycle", () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  it("gives a repeated start and a repeated end the same response", async () => {
    const guest = await server.createGuest();
    const id = await guest.startSession();
    await guest.post("/sessions", { id }).expect(200, { id, remainingSeconds: 600 });
    server.clock.advance(2_100);
    const { body } = await guest.post(`/sessions/${id}/end`, {}).expect(200);
    expect(sessionSchema.parse(body)).toMatchObject({ id, userId: null, durationSec: 3, title: "" });
    server.clock.advance(5_000);
    await guest.post(`/sessions/${id}/end`).expect(200, body);
    expect((await guest.getAccount()).remainingSeconds).toBe(597);
  });

  it("ends the session on the owner's other device, and a replayed start does not revive it", async () => {
    const [phone, tablet] = [await server.signIn("owner"), await server.signIn("owner")];
    const sessionId = await phone.startSession();
    const newSessionId = await tablet.startSession();
    await phone.post("/sessions", { id: sessionId }).expect(200);
    await expectError(phone.post("/usage/tick", { sessionId }), "session_ended");
    await expectError(phone.uploadAudio(sessionId, createSilence(0.1)), "session_ended");
    await tablet.post("/usage/tick", { sessionId: newSessionId }).expect(200);
  });

  it("closes and summarises a session after 5 minutes without a request, across a restart", async () => {
    const user = await server.signIn();
    const sessionId = await user.startSession();
    await user.post(`/sessions/${sessionId}/lines`, { lines: createLines(3) }).expect(204);
    const getSession = async (): Promise<unknown> => (await user.get(`/sessions/${sessionId}`)).body.session;
    const endedAt = new Date(server.clock.now() + 15_000).toISOString();

    server.clock.advance(299_999);
    await server.restart();
    expect(await getSession()).toMatchObject({ status: "live" });
    server.clock.advance(1);
    server.runMaintenance();
    await expect.poll(getSession).toMatchObject({ status: "ready", durationSec: 15, endedAt });
    expect((await user.get(`/sessions/${sessionId}`)).body.summaries).toHaveLength(2);
  });

  it("refuses a late tick before maintenance has run", async () => {
    const guest = await server.createGuest();
    const sessionId = await guest.startSession();
    server.clock.advance(300_000);
    await expectError(guest.post("/usage/tick", { sessionId }), "session_ended");
    expect((await guest.getAccount()).remainingSeconds).toBe(585);
  });
});

describe("capacity", () => {
  async function startStream(server: TestServer): Promise<{ client: TestClient; sessionId: string }> {
    const client = await server.createGuest();
    const sessionId = await client.startSession();
    for (const sampleOffset of [0, 8_000, 16_000]) {
      server.clock.advance(500);
      await client.uploadAudio(sessionId, createSilence(0.5), { sampleOffset }).expect(200);
    }
    return { client, sessionId };
  }

  it("refuses a new session with Retry-After, charges nothing and keeps running sessions", async () => {
    const server = await startScopedServer({ maxLiveSessions: 1 });
    const { client, sessionId } = await startStream(server);
    const guest = await server.createGuest();
    await expectError(
      guest.post("/sessions", { id: randomUUID() }).expect("Retry-After", "30"),
      "server_busy",
    );
    expect((await guest.getAccount()).remainingSeconds).toBe(600);
    await client.post("/sessions", { id: sessionId }).expect(200);
    await client.post("/usage/tick", { sessionId }).expect(200);
    await client.startSession();
  });

  it("does not count an idle, paused, ended or disconnected session", async () => {
    const server = await startScopedServer({ maxLiveSessions: 1 });
    await (await server.createGuest()).startSession();
    const paused = await startStream(server);
    await paused.client.post("/usage/tick", { sessionId: paused.sessionId, isPaused: true });
    const ended = await startStream(server);
    await ended.client.post(`/sessions/${ended.sessionId}/end`, {});
    await startStream(server);
    server.clock.advance(3_001);
    await (await server.createGuest()).post("/sessions", { id: randomUUID() }).expect(200);
  });
});
