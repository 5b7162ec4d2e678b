import { randomUUID } from "node:crypto";
import { copyFileSync, statSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { connectToFile, getDatabasePath, truncateWal } from "@/apps/server/database/connection";
import { MAX_LINES_PER_SESSION, sessionDetailSchema, type SessionPage } from "@/packages/contract";
import { createLines } from "../support/lines";
import { createRecord, createTranscript, getRecord, waitForStatus } from "../support/records";
import { expectError } from "../support/test-client";
import { startTestServer, TEST_DATABASE_KEY, type TestServer } from "../support/test-server";

const EDIT = { keyPoints: ["𠮷 <b>bold</b> '; --"], decisions: [], followUps: ["Come back on Friday."] };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe("POST /sessions/:id/lines", () => {
  it("stores a repeated batch once, in seq order, exactly as sent", async () => {
    const user = await server.signIn();
    const id = await user.startSession();
    const lines = createTranscript([" 𠮷\n'\" ", { needsReview: true, ts: "2027-03-15T20:00:00+08:00" }]);
    await user.post(`/sessions/${id}/lines`, { lines: [lines[1], ...lines] }).expect(204);
    await user.post(`/sessions/${id}/lines`, { lines }).expect(204);
    const record = sessionDetailSchema.parse(await getRecord(user, id));
    expect(record.lines).toEqual(lines.map((line) => ({ ...line, sessionId: id })));
    expect(record.session.status).toBe("live");
  });

  it("updates only dstText, spoken and needsReview, and never erases a translation", async () => {
    const user = await server.signIn();
    const [line] = createLines(1, { dstText: "" });
    const id = await createRecord(user, [line!]);
    const update = { dstText: "译文", spoken: true, needsReview: true };
    await user.post(`/sessions/${id}/lines`, { lines: [{ ...line, ...update, srcText: "Other", seq: 9 }] });
    await user.post(`/sessions/${id}/lines`, { lines: [{ ...line, spoken: true }] });
    expect((await getRecord(user, id)).lines).toEqual([{ ...line, ...update, sessionId: id }]);
  });

  it("changes nothing of another user through a line's id or sessionId", async () => {
    const [owner, otherUser] = [await server.signIn(), await server.signIn()];
    const [line] = createLines(1);
    const id = await createRecord(owner, [line!]);
    const expectedRecord = await getRecord(owner, id);
    const otherId = await createRecord(otherUser, [{ ...line!, dstText: "改了" }]);
    await expectError(
      otherUser.post(`/sessions/${otherId}/lines`, { lines: [{ ...line, sessionId: id }] }),
      "not_found",
    );
    expect(await getRecord(owner, id)).toEqual(expectedRecord);
  });

  it("accepts the last line within the limit, and refuses a whole batch that exceeds it", async () => {
    const user = await server.signIn();
    const id = await user.startSession();
    server.database.$client
      .prepare(
        `insert into lines (id, session_id, seq, ts, src_lang, src_text, dst_text, kind, spoken)
         select key, ?, key, '', 'en', 'a', '', 'heard', 0 from json_each(?)`,
      )
      .run(id, JSON.stringify(Array(MAX_LINES_PER_SESSION - 1)));
    const message = await expectError(
      user.post(`/sessions/${id}/lines`, { lines: createLines(2) }),
      "payload_too_large",
    );
    expect(message).toContain(String(MAX_LINES_PER_SESSION));
    await user.post(`/sessions/${id}/lines`, { lines: createLines(1) }).expect(204);
    await user.delete(`/sessions/${id}`).expect(204);
  });
});

describe("GET /sessions", () => {
  it("pages through the caller's records newest first, across equal times and a deleted cursor row", async () => {
    const user = await server.signIn();
    await createRecord(await server.signIn(), createLines(1));
    await createRecord(user, []);
    const olderIds: string[] = [];
    for (let index = 0; index < 3; index++) olderIds.push(await createRecord(user, createLines(1)));
    server.clock.advance(1_000);
    const expectedIds = [await createRecord(user, createLines(1)), ...olderIds.sort().reverse()];

    const firstPage: SessionPage = (await user.get("/sessions?limit=2").expect(200)).body;
    await user.delete(`/sessions/${expectedIds[1]}`).expect(204);
    const lastPage: SessionPage = (await user.get(`/sessions?limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.sessions, ...lastPage.sessions].map(({ id }) => id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(["cursor=abc", "limit=0", "limit=101"])("refuses %s", async (query) => {
    await expectError((await server.signIn()).get(`/sessions?${query}`), "invalid_request");
  });
});

describe("PUT /sessions/:id/summary/:lang", () => {
  it("stores an edit, marks the other language outdated, and ignores a replay", async () => {
    const user = await server.signIn();
    const id = await createRecord(user);
    const { zh } = await waitForStatus(user, id);
    const { body } = await user.put(`/sessions/${id}/summary/en`, EDIT).expect(200);
    const editedAt = new Date(server.clock.now()).toISOString();
    expect(body).toEqual({ ...EDIT, sessionId: id, lang: "en", editedAt, isOutdated: false });
    expect(await getRecord(user, id)).toMatchObject({ en: body, zh: { ...zh, isOutdated: true } });

    server.clock.advance(1_000);
    await user
      .put(`/sessions/${id}/summary/zh`, { ...EDIT, followUps: ["周五复诊。"], isTranslation: true })
      .expect(200);
    await user.put(`/sessions/${id}/summary/en`, EDIT).expect(200, body);
    expect(await getRecord(user, id)).toMatchObject({
      en: body,
      zh: { followUps: ["周五复诊。"], isOutdated: false },
    });
  });

  it("makes a summary current when its new translation is unchanged", async () => {
    const user = await server.signIn();
    const id = await createRecord(user);
    const { en } = await waitForStatus(user, id);
    await user.put(`/sessions/${id}/summary/zh`, EDIT).expect(200);
    await user.put(`/sessions/${id}/summary/en`, { ...en, isTranslation: true }).expect(200);
    expect((await getRecord(user, id)).summaries.map(({ isOutdated }) => isOutdated)).toEqual([false, false]);
  });

  it("refuses a live session, an unknown language and a blank item", async () => {
    const user = await server.signIn();
    const id = await createRecord(user, createLines(1));
    await expectError(user.put(`/sessions/${await user.startSession()}/summary/en`, EDIT), "invalid_request");
    await expectError(user.put(`/sessions/${id}/summary/fr`, EDIT), "invalid_request");
    await expectError(
      user.put(`/sessions/${id}/summary/en`, { ...EDIT, decisions: [" "] }),
      "invalid_request",
    );
    expect((await getRecord(user, id)).summaries).toEqual([]);
  });
});

describe("DELETE /sessions/:id", () => {
  /** Decrypts a copy of the file page by page, which keeps free pages as they are. */
  function readDecryptedFile(): string {
    const filePath = `${getDatabasePath(server.dataDirectory)}.${randomUUID()}`;
    copyFileSync(getDatabasePath(server.dataDirectory), filePath);
    const client = connectToFile({ filePath, key: TEST_DATABASE_KEY });
    const content = client.serialize().toString("latin1");
    client.close();
    return content;
  }

  it("erases the text from the file and the WAL, and replayed writes restore nothing", async () => {
    const marker = "zanzibarquokka";
    const user = await server.signIn();
    const lines = createLines(30, { srcText: `Take ${marker} with food.` });
    const id = await createRecord(user, lines);
    await waitForStatus(user, id);
    truncateWal(server.database);
    expect(readDecryptedFile().includes(marker)).toBe(true);
    await user.put(`/sessions/${id}/summary/en`, { ...EDIT, decisions: [marker] }).expect(200);

    await user.delete(`/sessions/${id}`).expect(204);
    expect(statSync(`${getDatabasePath(server.dataDirectory)}-wal`).size).toBe(0);
    expect(readDecryptedFile().includes(marker)).toBe(false);

    await expectError(user.post("/sessions", { id }), "not_found");
    await expectError(user.post(`/sessions/${id}/lines`, { lines }), "not_found");
    await expectError(user.post(`/sessions/${id}/end`, {}), "not_found");
    await expectError(user.put(`/sessions/${id}/summary/en`, EDIT), "not_found");
    await expectError(user.post("/summarize", { sessionId: id, noTraining: true }), "not_found");
    await expectError(user.get(`/sessions/${id}`), "not_found");
    await user.delete(`/sessions/${id}`).expect(204);
    await user.get("/sessions").expect(200, { sessions: [], nextCursor: null });
    expect(server.logLines.join("")).not.toContain(marker);
  });
});
