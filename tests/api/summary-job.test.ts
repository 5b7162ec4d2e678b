import { setTimeout } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { ApiError } from "@/apps/server/http/api-error";
import { dumpDatabase } from "../support/database-dump";
import { createLines } from "../support/lines";
import {
  blockSummarizer,
  CONSULTATION,
  createRecord,
  createTranscript,
  getRecord,
  waitForStatus,
} from "../support/records";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";

const EDIT = { keyPoints: ["Edited"], decisions: [], followUps: [] };
/** Three chunks long. */
const LONG_TEXTS = Array.from({ length: 120 }, (_, index) => `Box ${100 + index} is in the storage room.`);

describe("lines after the end", () => {
  const lateLines = createLines(1, { seq: 3, srcText: "The fee is $40." });

  it("regenerate an unedited summary only when they change the text", async () => {
    const server = await startScopedServer();
    const summarize = vi.spyOn(server.engines.summarizer, "summarize");
    const user = await server.signIn();
    const lines = createTranscript(CONSULTATION);
    const id = await createRecord(user, lines.slice(0, 2));
    expect(await getRecord(user, id)).toMatchObject({ session: { status: "ready" }, summaries: [] });

    await user.post(`/sessions/${id}/lines`, { lines }).expect(204);
    await waitForStatus(user, id);
    await user.post(`/sessions/${id}/lines`, { lines: [{ ...lines[0], spoken: true }] }).expect(204);
    await user.post("/summarize", { sessionId: id, noTraining: true }).expect(200);
    await waitForStatus(user, id);
    expect(summarize).toHaveBeenCalledTimes(1);

    await user.post(`/sessions/${id}/lines`, { lines: lateLines }).expect(204);
    expect((await waitForStatus(user, id)).en?.keyPoints).toContain("The fee is $40.");
  });

  it("discard the result of a step that was running", async () => {
    const server = await startScopedServer();
    const gate = blockSummarizer(server, { isAbortable: false });
    const user = await server.signIn();
    const id = await createRecord(user);
    await gate.waitUntilBlocked();
    await user.post(`/sessions/${id}/lines`, { lines: lateLines }).expect(204);
    gate.release();
    expect((await waitForStatus(user, id)).en?.keyPoints).toContain("The fee is $40.");
  });

  it.each(["before", "during"])("keep an edit made %s the regeneration", async (timing) => {
    const server = await startScopedServer();
    const gate = blockSummarizer(server, { callIndex: 1 });
    const user = await server.signIn();
    const id = await createRecord(user);
    const { zh } = await waitForStatus(user, id);
    if (timing === "before") await user.put(`/sessions/${id}/summary/en`, EDIT).expect(200);
    await user.post(`/sessions/${id}/lines`, { lines: lateLines }).expect(204);
    if (timing === "during") await gate.waitUntilBlocked();
    await user.put(`/sessions/${id}/summary/en`, EDIT).expect(200);
    gate.release();
    expect(await waitForStatus(user, id)).toMatchObject({ en: EDIT, zh: { ...zh, isOutdated: true } });
  });
});

describe("failure and Retry", () => {
  it("sets summary_failed, keeps the transcript, and Retry adds only the language that was not edited", async () => {
    const server = await startScopedServer();
    const summarize = vi
      .spyOn(server.engines.summarizer, "summarize")
      .mockRejectedValue(new Error("amoxicillin"));
    const user = await server.signIn();
    const id = await createRecord(user);
    expect((await waitForStatus(user, id, "summary_failed")).lines).toHaveLength(3);
    expect(server.logLines.join("")).not.toContain("amoxicillin");

    summarize.mockRestore();
    await user.put(`/sessions/${id}/summary/en`, EDIT).expect(200);
    await expectError(user.post("/summarize", { sessionId: id, noTraining: false }), "invalid_request");
    const { body } = await user.post("/summarize", { sessionId: id, noTraining: true }).expect(200);
    expect(body).toMatchObject({ id, status: "summarising" });
    expect(await waitForStatus(user, id)).toMatchObject({
      en: EDIT,
      zh: { isOutdated: true, editedAt: null },
    });
  });

  it("waits while the engine loads or is busy, and survives one crash", async () => {
    const server = await startScopedServer();
    const states = server.engines.getStates();
    const getStates = vi
      .spyOn(server.engines, "getStates")
      .mockReturnValue({ ...states, summarizer: { name: "fake", status: "downloading" } });
    const summarize = vi.spyOn(server.engines.summarizer, "summarize");
    for (const code of ["server_busy", "server_busy", "engine_failed"] as const) {
      summarize.mockRejectedValueOnce(new ApiError(code, "Injected failure"));
    }
    const user = await server.signIn();
    const id = await createRecord(user);
    await setTimeout(300);
    expect((await getRecord(user, id)).session.status).toBe("summarising");
    expect(summarize).not.toHaveBeenCalled();
    getStates.mockRestore();
    expect((await waitForStatus(user, id)).summaries).toHaveLength(2);
  });
});

describe("a long transcript", () => {
  it("resumes after a restart at the chunk it reached, and is covered from its first to its last chunk", async () => {
    const server = await startScopedServer();
    const summarize = vi.spyOn(server.engines.summarizer, "summarize");
    const gate = blockSummarizer(server, { callIndex: 2 });
    const user = await server.signIn();
    const id = await createRecord(user, createTranscript(LONG_TEXTS));
    await gate.waitUntilBlocked();
    await server.restart();

    const { en } = await waitForStatus(user, id);
    const chunks = summarize.mock.calls.map(([{ turns }]) => turns.map(({ text }) => text));
    expect(chunks).toEqual([LONG_TEXTS.slice(0, 40), LONG_TEXTS.slice(40, 80), LONG_TEXTS.slice(80)]);
    expect(en?.keyPoints).toEqual(expect.arrayContaining([LONG_TEXTS[0], LONG_TEXTS[82]]));
  });

  it("delays another user's summary by one step, however many jobs its owner has", async () => {
    const server = await startScopedServer();
    const summarize = vi.spyOn(server.engines.summarizer, "summarize");
    const gate = blockSummarizer(server);
    const [firstUser, secondUser] = [await server.signIn(), await server.signIn()];
    await createRecord(firstUser, createTranscript(LONG_TEXTS));
    await createRecord(firstUser, createTranscript(LONG_TEXTS));
    const id = await createRecord(secondUser);
    await gate.waitUntilBlocked();
    gate.release();
    const { session } = await waitForStatus(secondUser, id);
    expect(summarize.mock.calls.findIndex(([, job]) => job.ownerId === session.userId)).toBe(1);
  });
});

it.each(["record", "account"])("stores nothing when the %s is deleted while summarising", async (target) => {
  const server = await startScopedServer();
  const gate = blockSummarizer(server, { callIndex: 1, isAbortable: false });
  const user = await server.signIn();
  const lines = createTranscript(LONG_TEXTS);
  const id = await createRecord(user, lines);
  const signal = await gate.waitUntilBlocked();
  await user.delete(target === "record" ? `/sessions/${id}` : "/account").expect(204);
  gate.release();
  expect(signal.aborted).toBe(target === "record");
  await user.post(`/sessions/${id}/lines`, { lines }).expect(target === "record" ? 404 : 401);
  await server.restart();
  expect(dumpDatabase(server.database)).toMatchObject({
    sessions: [],
    lines: [],
    summaries: [],
    summary_jobs: [],
  });
});
