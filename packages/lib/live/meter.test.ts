import { describe, expect, it, vi } from "vitest";
import { advanceTime, startLiveSession } from "@/tests/support/live-harness";

describe("metering", () => {
  it("counts every second, and sends a heartbeat every 5 s", async () => {
    const live = await startLiveSession();
    live.server.getFault = () => ({ requestDelayMs: 300, responseDelayMs: 900 });
    const values: (number | null)[] = [];
    live.controller.store.subscribe(({ remainingSeconds }, previous) => {
      if (remainingSeconds !== previous.remainingSeconds) values.push(remainingSeconds);
    });
    await advanceTime(12_000);
    expect(values).toEqual(Array.from({ length: 12 }, (_, index) => 599 - index));
    expect(live.server.listRequests("tick").map(({ time }) => time)).toEqual([5_000, 10_000]);
  });

  it("follows the clock when timers were suspended", async () => {
    const live = await startLiveSession();
    const getTime = performance.now.bind(performance);
    vi.spyOn(performance, "now").mockImplementation(() => getTime() + 20_000);
    await advanceTime(1_000);
    expect(live.snapshot.elapsedSeconds).toBe(21);
  });

  it("warns at 120 s and at 30 s, each time with one haptic", async () => {
    const live = await startLiveSession(122);
    await advanceTime(1_900);
    expect(live.snapshot.notice).toBeNull();
    await advanceTime(100);
    expect(live.snapshot.notice).toBe("quota_low");
    await advanceTime(10_000);
    expect(live.snapshot.notice).toBeNull();
    live.server.liveMs = 88_000;
    await advanceTime(20_000);
    expect(live.snapshot).toMatchObject({ notice: "quota_low", remainingSeconds: 14 });
    expect(live.services.haptics.playWarning).toHaveBeenCalledTimes(2);
  });

  it("continues past the old limit after a purchase", async () => {
    const live = await startLiveSession(10);
    live.server.quotaSeconds = 144_000;
    await advanceTime(15_000);
    expect(live.snapshot).toMatchObject({ status: "listening", notice: null, remainingSeconds: 143_985 });
  });

  it.each([
    ["the app's", 0],
    ["the server's", 400],
  ])("stops at 0 on %s clock, and keeps the last words", async (_clock, serverLeadMs) => {
    const live = await startLiveSession(3);
    live.server.liveMs = serverLeadMs;
    await advanceTime(2_100 - serverLeadMs);
    await live.speakPhrase("Do not drive.", 200);
    expect(live.snapshot.status).toBe("listening");
    await advanceTime(300);
    expect(live.snapshot).toMatchObject({
      status: "idle",
      remainingSeconds: 0,
      outcome: { reason: "quota_exhausted", lineCount: 1 },
    });
    expect(live.savedLines).toMatchObject([{ dstText: "<Do not drive.>", needsReview: false }]);
    expect(live.rowTexts).toEqual(["Do not drive."]);
    expect(live.hasReleasedDevice).toBe(true);
  });

  it("marks a sentence that the limit cut short, and keeps it above a divider", async () => {
    const live = await startLiveSession(1);
    await live.speakPhrase("You may drive home unless you feel dizzy.");
    live.server.quotaSeconds = 0;
    await live.controller.startSession();
    expect(live.snapshot.outcome).toEqual({ reason: "quota_exhausted", sessionId: null, lineCount: 0 });

    live.server.quotaSeconds = 600;
    await live.controller.startSession();
    await live.speakPhrase("Unless you feel dizzy.");
    expect(live.rowTexts).toEqual([
      "You may drive home",
      "dropped_audio",
      "divider",
      "Unless you feel dizzy.",
    ]);
  });

  it("warns at 7,080 s and stops at 7,200 s", async () => {
    const live = await startLiveSession(144_000);
    live.server.liveMs = 7_070_000;
    await advanceTime(9_900);
    expect(live.snapshot.notice).toBeNull();
    await advanceTime(100);
    expect(live.snapshot).toMatchObject({ elapsedSeconds: 7_080, notice: "session_limit_near" });
    expect(live.services.haptics.playWarning).toHaveBeenCalledOnce();
    await advanceTime(119_900);
    expect(live.snapshot.status).toBe("listening");
    await advanceTime(300);
    expect(live.snapshot).toMatchObject({
      elapsedSeconds: 7_200,
      outcome: { reason: "session_limit_reached" },
    });
    expect(live.hasReleasedDevice).toBe(true);
  });

  it("reports a pause and a quick resume in order", async () => {
    const live = await startLiveSession();
    live.server.getFault = ({ body }) => body.isPaused === true && { requestDelayMs: 500 };
    live.controller.pauseSession();
    live.controller.resumeSession();
    await advanceTime(1_000);
    expect(live.server.listRequests("tick")).toMatchObject([
      { time: 0, body: { isPaused: true } },
      { time: 500, body: { isPaused: false } },
    ]);
  });
});
