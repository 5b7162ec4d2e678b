import { describe, expect, it } from "vitest";
import { advanceTime, startLiveSession } from "@/tests/support/live-harness";

describe("relay", () => {
  it("speaks the final message once, in the chosen voice, when no continuation can begin", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说明天下午三点可以", 0);
    expect(live.captions).toMatchObject([{ state: "draft", kind: "said", srcText: "明天下午三点可以" }]);
    await advanceTime(1_500);
    expect(live.playedTexts).toEqual([]);
    await advanceTime(300);
    expect(live.playedTexts).toEqual(["<明天下午三点可以>"]);

    await advanceTime(10_000);
    expect(live.playedTexts).toHaveLength(1);
    expect(live.server.listRequests("tts")).toMatchObject([{ body: { voiceId: "v3" } }]);
    expect(live.savedLines).toMatchObject([
      { kind: "relay", spoken: false },
      { kind: "relay", spoken: true },
    ]);
    expect(live.captions).toMatchObject([{ isAwaitingTap: false }]);
  });

  it("asks what to tell them, and relays the next Chinese phrase within 10 s", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说。", 3_000);
    expect(live.snapshot).toMatchObject({ notice: "empty_relay", rows: [] });
    await live.speakPhrase("Sorry?");
    await live.speakPhrase("那个");
    await live.speakPhrase("我不同意", 4_000);
    await live.speakPhrase("他听懂了吗", 3_000);
    expect(live.captions.map(({ kind }) => kind)).toEqual(["heard", "said", "relay", "said"]);
    expect(live.playedTexts).toEqual(["<我不同意>"]);
    expect(live.snapshot.notice).toBeNull();
  });

  it.each(["silence", "a pause"])("forgets an empty relay after 10 s of %s", async (interval) => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说。");
    if (interval === "a pause") live.controller.pauseSession();
    await advanceTime(9_000);
    live.controller.resumeSession();
    await advanceTime(500);
    expect(live.snapshot.notice).toBeNull();
    await live.speakPhrase("算了", 3_000);
    expect(live.captions).toMatchObject([{ kind: "said" }]);
  });

  it.each([
    ["但是你得先修暖气", 1_500],
    ["但是你得先修暖气".repeat(6), 700],
  ])("waits for the continuation %s, then speaks both parts in order", async (continuation, pauseMs) => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说我可以付房租", pauseMs);
    await live.speakPhrase(continuation, 0);
    expect(live.playedTexts).toEqual([]);
    await advanceTime(5_000);
    expect(live.playedTexts).toEqual(["<我可以付房租>", `<${continuation}>`]);
    expect(live.rowTexts).toEqual(["我可以付房租", continuation]);
  });

  it("does not relay Chinese that starts later than 1.5 s", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说可以", 1_600);
    await live.speakPhrase("真贵", 4_000);
    expect(live.captions.map(({ kind }) => kind)).toEqual(["relay", "said"]);
    expect(live.playedTexts).toEqual(["<可以>"]);
  });

  it.each(["review", "translate", "tts"])(
    "speaks no part of a message whose condition fails at %s",
    async (stage) => {
      const live = await startLiveSession();
      live.server.translateText = ({ text }) => ({
        needsReview: stage === "review" && text.includes("但是"),
      });
      live.server.getFault = ({ route, body }) =>
        route === stage && String(body.text).includes("但是") && { errorCode: "engine_failed" };
      await live.speakPhrase("帮我跟他说我可以付房租");
      await live.speakPhrase("但是只付一半", 10_000);
      expect(live.playedTexts).toEqual([]);
      expect(live.captions).toMatchObject([{ isAwaitingTap: true }, { isAwaitingTap: true }]);
    },
  );

  it.each(["translate", "tts"])("needs a tap when a slow %s makes it later than 8 s", async (slowRoute) => {
    const live = await startLiveSession();
    live.server.getFault = ({ route }) => route === slowRoute && { responseDelayMs: 7_600 };
    await live.speakPhrase("帮我跟他说可以", 12_000);
    expect(live.playedTexts).toEqual([]);
    expect(live.captions).toMatchObject([{ isAwaitingTap: true, spoken: false }]);

    live.controller.speakCaption(live.captions[0]!.id);
    await advanceTime(1_000);
    expect(live.captions).toMatchObject([{ isAwaitingTap: false, spoken: true }]);
  });

  it.each([
    [10, ["<可以>"]],
    [40, []],
  ])("waits while the other person speaks %i words, for at most 8 s", async (wordCount, expectedTexts) => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说可以");
    await live.speakPhrase("word ".repeat(wordCount), 0);
    expect(live.playedTexts).toEqual([]);
    await advanceTime(2_000);
    expect(live.playedTexts).toEqual(expectedTexts);
  });

  it("queues separate relays in order", async () => {
    const live = await startLiveSession();
    live.server.getFault = ({ route, body }) =>
      route === "tts" && body.text === "<可以>" && { responseDelayMs: 6_000 };
    await live.speakPhrase("帮我跟他说可以", 2_000);
    await live.speakPhrase("帮我告诉他谢谢", 8_000);
    expect(live.playedTexts).toEqual(["<可以>", "<谢谢>"]);
  });

  it("does not repeat a relay that the user has tapped", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说可以", 800);
    live.controller.speakCaption(live.captions[0]!.id);
    await advanceTime(8_000);
    expect(live.playedTexts).toEqual(["<可以>"]);
  });

  it("does not speak a relay that was recognized after a reconnection", async () => {
    const live = await startLiveSession();
    live.server.setOffline(true);
    await live.speakPhrase("帮我跟他说可以", 10_000);
    live.server.setOffline(false);
    await advanceTime(5_000);
    expect(live.captions).toMatchObject([{ kind: "relay", state: "final", isAwaitingTap: true }]);
    expect(live.playedTexts).toEqual([]);
  });

  it("does not speak a relay whose end was muted", async () => {
    const live = await startLiveSession();
    live.queueSpeech("帮我跟他说我同意不了");
    await advanceTime(1_600);
    void live.controller.speechPlayer.speakText({ id: "preview", text: "Hello." });
    await advanceTime(8_000);
    expect(live.rowTexts).toEqual(["我同意", "dropped_audio"]);
    expect(live.playedTexts).toEqual(["Hello."]);
  });

  it.each([100, 1_000])("never speaks after a Stop that comes %i ms after the relay", async (delayMs) => {
    const live = await startLiveSession();
    await live.speakPhrase("帮我跟他说可以", delayMs);
    await live.stopSession();
    await advanceTime(10_000);
    expect(live.playedTexts).toEqual([]);
    expect(live.captions).toMatchObject([{ kind: "relay", state: "final", isAwaitingTap: true }]);
  });
});
