import { describe, expect, it } from "vitest";
import { saveLinesRequestSchema } from "@/packages/contract";
import { advanceTime, startLiveSession } from "@/tests/support/live-harness";

describe("captions", () => {
  it("shows a draft during speech, and the final as soon as the segment is final", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("Take two tablets after every meal.", 0);
    expect(live.captions).toMatchObject([
      { state: "draft", kind: "heard", dstText: expect.stringMatching(/^<Take/) },
    ]);
    expect(live.savedLines).toEqual([]);
    const { rows } = live.snapshot;

    await advanceTime(600);
    expect(live.captions).toMatchObject([
      { state: "final", dstText: "<Take two tablets after every meal.>" },
    ]);
    expect(live.snapshot.rows).toBe(rows);
    expect(saveLinesRequestSchema.parse({ lines: live.savedLines }).lines).toEqual([live.savedLines[0]]);
  });

  it("gives each turn one line, one translation and its own direction", async () => {
    const live = await startLiveSession();
    for (const text of ["No fever?", "对。", "No.", "我对penicillin过敏"]) await live.speakPhrase(text);
    expect(live.savedLines.map(({ seq, kind, srcLang }) => [seq, kind, srcLang])).toEqual([
      [0, "heard", "en"],
      [1, "said", "zh"],
      [2, "heard", "en"],
      [3, "said", "zh"],
    ]);
    expect(live.server.listRequests("translate")).toHaveLength(4);
    expect(live.snapshot.srcLang).toBe("zh");
    expect(live.playedTexts).toEqual([]);
  });

  it("removes a draft whose final is empty", async () => {
    const live = await startLiveSession();
    live.server.editSegment = (segment) => (segment.isFinal ? { ...segment, text: "" } : segment);
    await live.speakPhrase("Thank you.", 0);
    expect(live.rowTexts).toEqual(["Thank you."]);
    await advanceTime(1_000);
    expect(live.rowTexts).toEqual([]);
    expect(live.savedLines).toEqual([]);
  });

  it("drops a draft translation that arrives after the final", async () => {
    const live = await startLiveSession();
    live.server.getFault = ({ route }) => route === "draft" && { responseDelayMs: 2_000 };
    await live.speakPhrase("Do not drive.", 3_000);
    expect(live.captions).toMatchObject([{ state: "final", dstText: "<Do not drive.>" }]);
    expect(live.server.listRequests("draft")).toHaveLength(1);
  });

  it("discards the draft translation when the final has the other language", async () => {
    const live = await startLiveSession();
    live.server.editSegment = (segment) => (segment.isFinal ? { ...segment, text: "我头疼" } : segment);
    live.server.getFault = ({ route }) => route === "translate" && { responseDelayMs: 2_000 };
    await live.speakPhrase("What a tone it is");
    expect(live.captions).toMatchObject([{ state: "translating", kind: "said", dstText: "" }]);
  });

  it("flags a line for either stage, and never shows a flagged draft", async () => {
    const live = await startLiveSession();
    live.server.translateText = ({ text }) => ({ needsReview: text.includes("Fifteen") });
    live.server.editSegment = (segment) => ({ ...segment, needsReview: segment.index === 1 });
    await live.speakPhrase("Fifteen of them each day", 0);
    expect(live.captions[0]?.dstText).toBe("");
    await advanceTime(1_000);
    for (const text of ["Unclear", "Clear"]) await live.speakPhrase(text);
    expect(live.savedLines.map(({ needsReview }) => needsReview)).toEqual([true, true, false]);
  });

  it("keeps the original of a failed translation, and retries it after the session", async () => {
    const live = await startLiveSession();
    live.server.getFault = ({ route }) => route === "translate" && { errorCode: "engine_failed" };
    await live.speakPhrase("Do not drive after this.");
    await live.stopSession();
    expect(live.captions).toMatchObject([
      { state: "failed", srcText: "Do not drive after this.", dstText: "" },
    ]);

    live.server.getFault = () => false;
    live.controller.retryTranslation(live.captions[0]!.id);
    live.controller.retryTranslation(live.captions[0]!.id);
    await advanceTime(100);
    expect(live.savedLines.map(({ dstText }) => dstText)).toEqual(["", "<Do not drive after this.>"]);
  });

  it("shows later lines while one translation is lost, and saves them in order", async () => {
    const live = await startLiveSession();
    live.server.getFault = (request) =>
      request === live.server.listRequests("translate")[0] && { responseDelayMs: 60_000 };
    for (const text of ["First.", "Second."]) await live.speakPhrase(text);
    expect(live.captions.map(({ state }) => state)).toEqual(["translating", "final"]);
    await advanceTime(15_000);
    expect(live.savedLines.map(({ dstText }) => dstText)).toEqual(["<First.>", "<Second.>"]);
  });

  it("reports 30 s without a recognition result, until there is one", async () => {
    const live = await startLiveSession();
    await advanceTime(29_900);
    expect(live.snapshot.notice).toBeNull();
    await advanceTime(100);
    expect(live.snapshot).toMatchObject({ status: "listening", notice: "not_hearing", inputLevel: 0 });
    await live.speakPhrase("Hello", 0);
    expect(live.snapshot.notice).toBeNull();
  });
});
