import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { ApiError } from "@/apps/server/http/api-error";
import { MAX_TEXT_LENGTH } from "@/packages/contract";
import { createDeferredTranslator } from "../support/deferred-translator";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";

test("answers with the repaired translation and the detected language", async () => {
  const server = await startScopedServer({
    engines: { translator: { translate: async () => "The deposit is 1500 yuan." } },
  });
  const guest = await server.createGuest();
  await guest
    .post("/translate", { text: "押金是一千五。" })
    .expect(200, { text: "The deposit is 1500.", detectedLang: "zh", needsReview: false });
});

test("refuses blank, overlong and mistyped input", async () => {
  const guest = await (await startScopedServer()).createGuest();
  for (const body of [
    {},
    { text: " \u3000\u200b\n" },
    { text: "a".repeat(MAX_TEXT_LENGTH + 1) },
    { text: "Hi", srcLang: "fr" },
  ]) {
    await expectError(guest.post("/translate", body), "invalid_request");
  }
  await guest.post("/translate", { text: "a".repeat(MAX_TEXT_LENGTH) }).expect(200);
});

test("another user's session is the same 404 as an unknown one, and its draft keeps running", async () => {
  const translator = createDeferredTranslator();
  const server = await startScopedServer({ engines: { translator } });
  const [owner, otherUser] = [await server.createGuest(), await server.createGuest()];
  const sessionId = await owner.startSession();
  const draft = Promise.resolve(owner.post("/translate", { text: "Please sit", isDraft: true, sessionId }));
  const call = await translator.waitForCall(0);

  const foreignMessage = await expectError(
    otherUser.post("/translate", { text: "Hi", sessionId }),
    "not_found",
  );
  const unknownMessage = await expectError(
    otherUser.post("/translate", { text: "Hi", sessionId: randomUUID() }),
    "not_found",
  );
  expect(foreignMessage).toBe(unknownMessage);
  call.resolve("请坐");
  expect((await draft).body.text).toBe("请坐");
});

test("a final answers a running draft with draft_superseded", async () => {
  const translator = createDeferredTranslator();
  const guest = await (await startScopedServer({ engines: { translator } })).createGuest();
  const sessionId = await guest.startSession();
  const draft = expectError(
    guest.post("/translate", { text: "Know", isDraft: true, sessionId }),
    "draft_superseded",
  );
  expect((await translator.waitForCall(0)).job.priority).toBe("draft_translation");
  await guest.post("/translate", { text: "No.", sessionId }).expect(200);
  await draft;
});

test("a client disconnect aborts the engine call and logs no error", async () => {
  const translator = createDeferredTranslator();
  const server = await startScopedServer({ engines: { translator } });
  const request = (await server.createGuest()).post("/translate", { text: "Please sit down." });
  request.end(() => {});
  const { job } = await translator.waitForCall(0);
  void request.abort();
  await vi.waitUntil(() => job.signal?.aborted, 10_000);
  expect(server.logLines.filter((line) => "err" in JSON.parse(line))).toEqual([]);
});

test("an engine failure is typed and not cached, and the last words are translated after the session ends", async () => {
  const translate = vi
    .fn()
    .mockRejectedValueOnce(new ApiError("engine_timeout", "Timed out"))
    .mockResolvedValue("请坐。");
  const guest = await (await startScopedServer({ engines: { translator: { translate } } })).createGuest();
  const body = { text: "Please sit.", sessionId: await guest.startSession() };
  await expectError(guest.post("/translate", body), "engine_timeout");
  await guest.post("/translate", body).expect(200);
  await guest.post(`/sessions/${body.sessionId}/end`, {}).expect(200);
  expect((await guest.post("/translate", body)).body.text).toBe("请坐。");
  expect(translate).toHaveBeenCalledTimes(3);
});
