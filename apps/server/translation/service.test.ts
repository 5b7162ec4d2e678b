import { setTimeout as sleep } from "node:timers/promises";
import { beforeEach, expect, test, vi } from "vitest";
import { createDeferredTranslator, type DeferredTranslator } from "@/tests/support/deferred-translator";
import { createTranslationService } from "./service";
import type { TranslationService } from "./types";

let translator: DeferredTranslator;
let service: TranslationService;
let endSession: (sessionId: string) => void;

beforeEach(() => {
  translator = createDeferredTranslator();
  service = createTranslationService({
    engines: { translator },
    sessionGate: { onSessionEnd: (listener) => void (endSession = listener) },
  });
});

/** Resolves to the translation, or to the code or name of the error. */
function translateText(
  text: string,
  options: { isDraft?: boolean; sessionId?: string; signal?: AbortSignal } = {},
): Promise<string> {
  const { isDraft, sessionId = "session", signal } = options;
  const priority = isDraft ? "draft_translation" : "final_translation";
  return service.translateText({ text, isDraft, sessionId }, { priority, ownerId: "owner", signal }).then(
    (response) => response.text,
    (error) => (error instanceof DOMException ? error.name : error.code),
  );
}

async function resolveCall(index: number, translation: string): Promise<void> {
  (await translator.waitForCall(index)).resolve(translation);
}

test("a final reuses the draft's finished sentence and takes the open one as its hypothesis", async () => {
  const draft = translateText("Please sit down. Open your", { isDraft: true });
  await resolveCall(0, "请坐。");
  await resolveCall(1, "张开你的");
  expect(await draft).toBe("请坐。张开你的");

  const final = translateText("Please sit down. Open your mouth.");
  await resolveCall(2, "张开你的嘴。");
  expect(await final).toBe("请坐。张开你的嘴。");
  expect(translator.calls.map(({ request }) => request.hypothesis)).toEqual([
    undefined,
    undefined,
    "张开你的",
  ]);
});

test("the cache ignores letter case and the closing period", async () => {
  await Promise.all([translateText("please sit down", { isDraft: true }), resolveCall(0, "请坐")]);
  expect(await translateText("Please sit down.")).toBe("请坐。");
});

test("concurrent finals share one call, which survives the first caller's abort", async () => {
  const controller = new AbortController();
  const results = [translateText("Please sit.", { signal: controller.signal }), translateText("Please sit.")];
  controller.abort();
  await sleep(5);
  await resolveCall(0, "请坐。");
  expect(await Promise.all(results)).toEqual(["AbortError", "请坐。"]);
  expect(translator.calls).toHaveLength(1);
});

test("a final does not inherit the priority or the cancellation of a running draft", async () => {
  const draft = translateText("Please sit.", { isDraft: true });
  const final = translateText("Please sit.");
  expect(await draft).toBe("draft_superseded");
  await vi.waitUntil(() => translator.calls[0]!.job.signal!.aborted);
  expect(translator.calls[1]!.job).toMatchObject({
    priority: "final_translation",
    signal: { aborted: false },
  });
  await resolveCall(1, "请坐。");
  expect(await final).toBe("请坐。");
});

test("a newer draft supersedes the older one and takes over the sentence that they share", async () => {
  const olderDraft = translateText("Please sit. Open", { isDraft: true });
  const newerDraft = translateText("Please sit. Open wide", { isDraft: true });
  await sleep(5);
  await resolveCall(0, "请坐。");
  await resolveCall(1, "张大嘴");
  expect([await olderDraft, await newerDraft]).toEqual(["draft_superseded", "请坐。张大嘴"]);
  expect(translator.calls).toHaveLength(2);
});

test("a session has a pending request until its last call settles", async () => {
  const [draft, final] = [translateText("Please", { isDraft: true }), translateText("Please sit.")];
  await draft;
  expect(["session", "other"].map(service.hasPendingRequest)).toEqual([true, false]);
  await Promise.all([final, resolveCall(1, "请坐。")]);
  expect(service.hasPendingRequest("session")).toBe(false);
});

test("sessions share neither translations nor cancellation", async () => {
  const drafts = ["first", "second"].map((sessionId) =>
    translateText("Please sit", { isDraft: true, sessionId }),
  );
  await resolveCall(0, "请坐");
  await resolveCall(1, "请坐下");
  expect(await Promise.all(drafts)).toEqual(["请坐", "请坐下"]);
});

test("the end of a session lets a running final finish, and nothing is cached after it", async () => {
  for (const index of [0, 1, 2]) {
    const final = translateText("Please sit.");
    if (index === 0) endSession("session");
    await resolveCall(index, "请坐。");
    expect(await final).toBe("请坐。");
  }
});

test("a long session evicts its oldest sentences", async () => {
  const translate = vi.spyOn(translator, "translate").mockResolvedValue("请坐".repeat(500));
  for (const letter of "abcdefghijklmnopqrstuvwxyzza")
    await translateText(`Sit ${letter}`, { isDraft: true });
  expect(translate).toHaveBeenCalledTimes(27);
});
