import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { getDatabasePath } from "@/apps/server/database/connection";
import { createFakeReceipt } from "@/dev/billing.fake";
import { dumpDatabase } from "../support/database-dump";
import { createLines } from "../support/lines";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";
import type { TestClient } from "../support/test-server";

const MARKER = "zanzibarquokka";
/** Loud enough to count as speech, and recognizable as text in a file. */
const MARKER_AUDIO = new Int16Array(new TextEncoder().encode(MARKER.repeat(4_000)).buffer);

async function createRecord(user: TestClient): Promise<string> {
  const id = await user.startSession();
  await user
    .post(`/sessions/${id}/lines`, { lines: createLines(3, { srcText: `Take ${MARKER} with food.` }) })
    .expect(204);
  await user.post(`/sessions/${id}/end`, {}).expect(200);
  return id;
}

describe("marker text and audio", () => {
  it("leaves no guest text, audio or token in any table", async () => {
    const server = await startScopedServer();
    const guest = await server.createGuest();
    const sessionId = await guest.startSession();
    await guest.uploadAudio(sessionId, MARKER_AUDIO, { flush: true }).expect(200);
    await guest.post("/translate", { text: `Take ${MARKER}`, sessionId }).expect(200);
    await guest.post("/tts", { text: MARKER, voiceId: "v1" }).expect(200);
    await guest
      .post(`/sessions/${sessionId}/lines`, { lines: createLines(3, { srcText: MARKER }) })
      .expect(403);
    await guest.post(`/sessions/${sessionId}/end`, {}).expect(200);
    const rows = JSON.stringify(dumpDatabase(server.database));
    expect(rows).toContain(sessionId);
    expect(rows).not.toMatch(new RegExp(`${MARKER}|Good morning|${guest.token}`));
  });

  it("leaves no plaintext in files, logs or error responses, also when requests fail", async () => {
    const server = await startScopedServer();
    const user = await server.signIn(MARKER);
    const sessionId = await createRecord(user);
    const error = Object.assign(new Error(`Failed query\n    at ${MARKER}`, { cause: new Error(MARKER) }), {
      params: [MARKER],
    });
    server.engines.translator.translate = () => Promise.reject(error);
    const responses = await Promise.all([
      user.post("/translate", { text: `Take ${MARKER} now` }),
      user.post("/translate").type("json").send(`{"text": ${MARKER}}`),
      user.post("/translate", { text: MARKER.repeat(200), srcLang: MARKER, [MARKER]: true }),
      user.post("/translate").type(`application/json; charset=${MARKER}`).send("{}"),
      user.post("/auth/session", { providerToken: MARKER, timeZone: "UTC" }),
      user.put(`/sessions/${sessionId}/summary/${MARKER}?token=${user.token}`, {}),
      user.get(`/sessions/${MARKER}%`),
      user.get(`/${MARKER}`),
    ]);
    expect(responses.filter(({ ok }) => ok)).toEqual([]);
    expect(server.logLines.join("")).toContain("Request failed");

    const files = readdirSync(server.dataDirectory).map((name) =>
      readFileSync(path.join(server.dataDirectory, name), "latin1"),
    );
    const contents = [...files, ...server.logLines, ...responses.map(({ text }) => text)];
    const pattern = new RegExp(`${MARKER.slice(0, 8)}|${user.token}|SQLite format`, "i");
    expect(contents.filter((content) => pattern.test(content))).toEqual([]);
  });
});

describe("account deletion", () => {
  it("leaves only a keyed hash and ownerless tombstones, and empties the WAL", async () => {
    const { signIn, database, dataDirectory, clock } = await startScopedServer();
    const user = await signIn(MARKER);
    const receipt = createFakeReceipt({ subscriptionId: "a", period: "yearly", expiresAt: clock.now() + 1 });
    await user.post("/billing/entitlement", { receipt }).expect(200);
    const sessionIds = [await createRecord(user), await user.startSession()];
    await expect.poll(() => dumpDatabase(database).summaries).toHaveLength(2);
    clock.advance(4_000);
    await user.delete("/account").expect(204);

    const tables = Object.entries(dumpDatabase(database)).filter(
      ([name, rows]) => rows.length > 0 && !/^(sqlite|__drizzle)_/.test(name),
    );
    expect(Object.fromEntries(tables)).toEqual({
      session_tombstones: expect.arrayContaining(sessionIds.map((id) => ({ id, owner_id: null }))),
      deleted_identities: [
        {
          identity_hash: expect.stringMatching(/^[\w-]{43}$/),
          month: "2027-03",
          period_ends_at: Date.UTC(2027, 3),
          used_seconds: 4,
          has_redeemed_invite: 0,
        },
      ],
    });
    expect(statSync(`${getDatabasePath(dataDirectory)}-wal`).size).toBe(0);
  });

  it("keeps the month's usage for the same identity, and drops the hash after the month", async () => {
    const { signIn, database, clock, runMaintenance } = await startScopedServer();
    const user = await signIn("returning");
    await user.post("/dev/usage", { usedSeconds: 450 });
    await user.delete("/account").expect(204);
    runMaintenance();
    const newUser = await signIn("returning");
    expect((await newUser.getAccount()).remainingSeconds).toBe(150);
    await newUser.delete("/account").expect(204);
    clock.setTime(Date.UTC(2027, 3, 3));
    runMaintenance();
    expect(dumpDatabase(database).deleted_identities).toEqual([]);
  });

  it("restores nothing when queued writes are replayed under a new account", async () => {
    const server = await startScopedServer();
    const user = await server.signIn("returning");
    const id = await createRecord(user);
    await user.delete("/account").expect(204);
    const newUser = await server.signIn("returning");
    await expectError(newUser.post("/sessions", { id }), "not_found");
    await expectError(newUser.post(`/sessions/${id}/lines`, { lines: createLines(3) }), "not_found");
    expect(dumpDatabase(server.database)).toMatchObject({
      sessions: [],
      lines: [],
      summaries: [],
      summary_jobs: [],
    });
  });
});
