import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MAX_UPLOAD_SECONDS, SAMPLE_RATE } from "@/packages/contract";
import type { Fault } from "@/tests/support/fake-live-server";
import { advanceTime, type LiveHarness, startLiveSession } from "@/tests/support/live-harness";

function expectWithinLimits({ server }: LiveHarness): void {
  const times = server.listRequests("stt", "draft", "translate").map(({ time }) => time);
  expect(Math.min(...times.slice(20).map((time, index) => time - times[index]!))).toBeGreaterThanOrEqual(
    1_000,
  );
  const sampleCounts = server.listRequests("stt").map(({ body }) => Number(body.sampleCount));
  expect(Math.max(...sampleCounts)).toBeLessThanOrEqual(MAX_UPLOAD_SECONDS * SAMPLE_RATE);
}

describe("upload", () => {
  it("sends each buffer at once", async () => {
    const live = await startLiveSession();
    await advanceTime(300);
    expect(live.server.listRequests("stt")).toMatchObject(
      [0, 1, 2].map((index) => ({
        time: 100 * (index + 1),
        body: { sampleOffset: 1_600 * index, sampleCount: 1_600 },
      })),
    );
  });

  it("catches up in order, within the rate limits, after 56 s without a connection", async () => {
    const live = await startLiveSession();
    const texts = Array.from({ length: 40 }, (_, index) => `Line ${index}.`);
    live.server.setOffline(true);
    for (const text of texts) await live.speakPhrase(text);
    expect(live.snapshot).toMatchObject({ status: "listening", notice: "reconnecting" });
    expect(live.services.haptics.playWarning).toHaveBeenCalledOnce();

    live.server.setOffline(false);
    await advanceTime(10_000);
    expect(live.rowTexts).toEqual(texts);
    expect(live.savedLines.map(({ dstText }) => dstText)).toEqual(texts.map((text) => `<${text}>`));
    expect(live.snapshot.notice).toBeNull();
    expectWithinLimits(live);
  });

  it("keeps the last 60 s of a longer outage, after one marker", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("Before.");
    live.server.setOffline(true);
    await live.speakPhrase("Dropped.", 20_000);
    await live.speakPhrase("Kept.", 50_000);
    live.server.setOffline(false);
    await advanceTime(3_000);
    expect(live.rowTexts).toEqual(["Before.", "dropped_audio", "Kept."]);
  });

  it("resends only a second of audio after a long silence", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("First line.", 70_000);
    live.server.setOffline(true);
    await advanceTime(200);
    const [failedOffset, resentOffset] = live.server
      .listRequests("stt")
      .slice(-2)
      .map(({ body }) => Number(body.sampleOffset));
    expect(failedOffset! - resentOffset!).toBe(SAMPLE_RATE);
  });

  it("translates a line that failed during an outage once the connection is back", async () => {
    const live = await startLiveSession();
    live.server.getFault = () =>
      live.server.listRequests("translate").length > 0 && { errorCode: "network_error" };
    await live.speakPhrase("Do not drive.", 5_000);
    expect(live.savedLines).toMatchObject([{ srcText: "Do not drive.", dstText: "" }]);
    live.server.setOffline(false);
    await advanceTime(1_500);
    expect(live.captions).toMatchObject([{ state: "final", dstText: "<Do not drive.>" }]);
  });

  it("loses and repeats no word when the server restarts inside a sentence", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("First line.", 600);
    await live.speakPhrase("Please do not ever drive a car ", 0);
    live.server.setOffline(true);
    live.server.restartProcess();
    await live.speakPhrase("after this medicine.", 3_000);
    live.server.setOffline(false);
    await advanceTime(2_000);
    expect(live.rowTexts).toEqual(["First line.", "Please do not ever drive a car after this medicine."]);
  });

  it("marks the speech lost in a restart that caused no error", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("Please do not ", 0);
    live.server.restartProcess();
    await live.speakPhrase("drive today.");
    expect(live.rowTexts).toEqual(["dropped_audio", "drive today."]);
  });

  it.each(["engine_failed", "engine_timeout", "engine_unavailable", "backlog_full", "rate_limited"] as const)(
    "retries after %s",
    async (errorCode) => {
      const live = await startLiveSession();
      live.server.getFault = ({ route, time }) =>
        route === "stt" && time > 300 && time < 1_200 && { errorCode };
      await live.speakPhrase("Do not drive today.", 2_000);
      expect(live.savedLines).toMatchObject([{ srcText: "Do not drive today." }]);
      expect(live.snapshot.status).toBe("listening");
    },
  );

  it("shows a notice while recognition keeps failing between successful uploads", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("Do not ", 0);
    live.server.getFault = () =>
      live.server.listRequests("stt").length % 2 === 0 && { errorCode: "engine_failed" };
    await live.speakPhrase("word ".repeat(15), 0);
    expect(live.snapshot.notice).toBe("reconnecting");
    live.server.getFault = () => false;
    await advanceTime(2_000);
    expect(live.snapshot.notice).toBeNull();
    expect(live.savedLines).toHaveLength(1);
  });

  it("delivers every final once and in order, whichever requests are lost, delayed or reordered", async () => {
    const fault = fc.oneof(
      { weight: 24, arbitrary: fc.record({ requestDelayMs: fc.nat(60), responseDelayMs: fc.nat(60) }) },
      { weight: 3, arbitrary: fc.record({ responseDelayMs: fc.nat(2_500) }) },
      {
        weight: 3,
        arbitrary: fc.constantFrom<Fault>({ errorCode: "network_error" }, { errorCode: "server_busy" }),
      },
      {
        weight: 1,
        arbitrary: fc.constantFrom<Fault>({ responseDelayMs: 60_000 }, { requestDelayMs: 7_000 }),
      },
    );
    const turn = fc.record({
      isChinese: fc.boolean(),
      length: fc.integer({ min: 1, max: 12 }),
      pause: fc.integer({ min: 7, max: 20 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(turn, { minLength: 3, maxLength: 8 }),
        fc.infiniteStream(fault),
        async (turns, faults) => {
          const live = await startLiveSession();
          live.server.getFault = () => faults.next().value;
          const finalTexts = new Map<string, Set<string>>();
          live.controller.store.subscribe(({ captions }) => {
            for (const { id, state, dstText } of captions.values()) {
              if (state === "final" || finalTexts.has(id))
                finalTexts.set(id, new Set(finalTexts.get(id)).add(dstText));
            }
          });
          const texts = turns.map(
            ({ isChinese, length }, index) => `${(isChinese ? "药" : "word ").repeat(length)}${index}`,
          );
          for (const [index, { pause }] of turns.entries())
            await live.speakPhrase(texts[index]!, pause * 100);
          live.server.getFault = () => false;
          await advanceTime(16_000);
          await live.stopSession();
          for (const { id } of live.captions) live.controller.retryTranslation(id);
          await advanceTime(2_000);

          expect(live.rowTexts).toEqual(texts);
          expect([...new Set(live.savedLines.map(({ srcText }) => srcText))]).toEqual(texts);
          expect(live.captions.map(({ id }) => [...finalTexts.get(id)!])).toEqual(
            texts.map((text) => [`<${text}>`]),
          );
          expectWithinLimits(live);
        },
      ),
      { seed: 6, numRuns: 25 },
    );
  });
});

describe("Stop without a connection", () => {
  it.each<[string, Fault, number]>([
    ["refused", { errorCode: "network_error" }, 8_000],
    ["unanswered", { requestDelayMs: 120_000 }, 13_000],
  ])("keeps the draft and marks the rest when requests are %s", async (_description, fault, maxWaitMs) => {
    const live = await startLiveSession();
    await live.speakPhrase("Take this ", 0);
    live.server.getFault = () => fault;
    await live.speakPhrase("only at night.");
    expect(await live.stopSession()).toBeLessThanOrEqual(maxWaitMs);
    expect(live.rowTexts).toEqual(["Take this", "dropped_audio"]);
    expect(live.savedLines).toMatchObject([{ srcText: "Take this", dstText: "", needsReview: true }]);
    expect(live.snapshot).toMatchObject({ notice: null, outcome: { reason: "stopped", lineCount: 1 } });
    expect(live.hasReleasedDevice).toBe(true);
  });

  it("delivers every word if the connection returns during the wait", async () => {
    const live = await startLiveSession();
    live.server.setOffline(true);
    await live.speakPhrase("Take this only at night.", 20_000);
    setTimeout(() => live.server.setOffline(false), 3_000);
    await live.stopSession();
    expect(live.captions).toMatchObject([{ state: "final", srcText: "Take this only at night." }]);
  });
});
