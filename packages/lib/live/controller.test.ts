import { describe, expect, it, vi } from "vitest";
import { advanceTime, LiveHarness, startLiveSession } from "@/tests/support/live-harness";
import { waitForDelay } from "./timing";

describe("Start", () => {
  it("keeps speech that begins before the server has answered", async () => {
    const live = new LiveHarness();
    live.server.getFault = ({ route }) => route === "sessions" && { responseDelayMs: 1_000 };
    void live.controller.startSession();
    void live.controller.startSession();
    await live.speakPhrase("Don't take it.");
    expect(live.rowTexts).toEqual(["Don't take it."]);
    expect(live.server.listRequests("sessions")).toHaveLength(1);
  });

  it.each<[string, (live: LiveHarness) => unknown]>([
    ["permission_denied", (live) => live.services.microphone.requestPermission.mockResolvedValue(false)],
    [
      "microphone_failed",
      (live) => live.services.microphone.requestPermission.mockRejectedValue(new Error("No device")),
    ],
    [
      "microphone_failed",
      (live) => live.services.microphone.startCapture.mockRejectedValue(new Error("Device is busy")),
    ],
    ["network_error", (live) => live.server.setOffline(true)],
    ["server_busy", (live) => (live.server.getFault = () => ({ errorCode: "server_busy" }))],
  ])("reports %s, and keeps the previous captions", async (reason, injectFault) => {
    const live = await startLiveSession();
    await live.speakPhrase("Earlier line.");
    await live.stopSession();
    injectFault(live);
    await live.controller.startSession();
    await advanceTime(0);
    expect(live.snapshot).toMatchObject({
      status: "idle",
      outcome: { reason, sessionId: null, lineCount: 0 },
    });
    expect(live.rowTexts).toEqual(["Earlier line."]);
    expect(live.hasReleasedDevice).toBe(true);
  });
});

describe("Stop", () => {
  it("translates and saves the last words before it ends the session", async () => {
    const live = await startLiveSession();
    const { sessionId } = live.snapshot;
    live.server.getFault = ({ route }) => route === "translate" && { responseDelayMs: 2_000 };
    live.endSession.mockImplementation(() =>
      expect(live.savedLines).toMatchObject([{ dstText: "<Come back on Friday.>" }]),
    );
    await advanceTime(live.queueSpeech("Come back on Friday.") - 10);
    await live.stopSession();
    expect(live.endSession).toHaveBeenCalledExactlyOnceWith(sessionId);
    expect(live.snapshot.outcome).toEqual({ reason: "stopped", sessionId, lineCount: 1 });
    expect(live.rowTexts).toEqual(["Come back on Friday."]);
    expect(live.server.liveMs).toBe(790);
    expect(live.hasReleasedDevice).toBe(true);
    expect(live.services.haptics.playImpact).toHaveBeenCalledTimes(2);
    // The one timer left is the fake microphone's.
    expect(vi.getTimerCount()).toBe(1);

    await live.controller.startSession();
    expect(live.snapshot).toMatchObject({ rows: [], outcome: null, elapsedSeconds: 0 });
  });

  it.each([
    ["the permission prompt", 500, 0],
    ["the start of capture", 1_500, 0],
    ["the session request", 2_500, 1],
  ])("releases everything during %s", async (_stage, stopTime, sessionCount) => {
    const live = new LiveHarness();
    const { requestPermission, startCapture } = live.services.microphone;
    const openMicrophone = startCapture.getMockImplementation()!;
    requestPermission.mockImplementation(() => waitForDelay(1_000).then(() => true));
    startCapture.mockImplementation((onSamples) => waitForDelay(1_000).then(() => openMicrophone(onSamples)));
    live.server.getFault = () => ({ responseDelayMs: 1_000 });
    void live.controller.startSession();
    await advanceTime(stopTime);
    expect(await live.stopSession()).toBe(0);

    await advanceTime(5_000);
    expect(live.snapshot).toMatchObject({ status: "idle", outcome: { reason: "stopped" } });
    expect(live.hasReleasedDevice).toBe(true);
    expect(live.server.requests).toHaveLength(sessionCount);
    expect(live.endSession).toHaveBeenCalledTimes(sessionCount);
  });

  it("lets the next Start succeed while a cancelled one is still in flight", async () => {
    const live = new LiveHarness();
    live.server.getFault = ({ time }) => time === 0 && { requestDelayMs: 1_000 };
    void live.controller.startSession();
    await advanceTime(100);
    await live.stopSession();
    void live.controller.startSession();
    await live.speakPhrase("Hello again.", 2_000);
    expect(live.server.listRequests("sessions").map(({ time }) => time)).toEqual([0, 1_000]);
    expect(live.savedLines).toMatchObject([{ srcText: "Hello again.", sessionId: live.snapshot.sessionId }]);
  });

  it.each(["session_ended", "unauthorized", "not_found"] as const)(
    "follows %s, and keeps the captions",
    async (errorCode) => {
      const live = await startLiveSession();
      await live.speakPhrase("First line.");
      live.controller.speakCaption(live.captions[0]!.id);
      await advanceTime(0);
      live.server.getFault = () => ({ errorCode });
      await advanceTime(500);
      expect(live.snapshot.outcome).toMatchObject({ reason: errorCode, lineCount: 1 });
      expect(live.rowTexts).toEqual(["First line."]);
      expect(live.controller.speechPlayer.store.getState().status).toBe("idle");
      expect(live.hasReleasedDevice).toBe(true);
      expect(live.services.haptics.playWarning).toHaveBeenCalledOnce();
    },
  );

  it("clears captions only when idle", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("First line.");
    live.controller.clearCaptions();
    await live.stopSession();
    expect(live.rowTexts).toEqual(["First line."]);
    live.controller.clearCaptions();
    expect(live.snapshot).toMatchObject({ rows: [], captions: new Map() });
  });
});

describe("interruptions", () => {
  it.each<[string, (live: LiveHarness) => void]>([
    ["Pause", (live) => live.controller.pauseSession()],
    ["the background", (live) => live.setForeground(false)],
  ])("stops capture and metering for %s, and finishes the open line", async (_cause, interruptSession) => {
    const live = await startLiveSession();
    await live.speakPhrase("Lie down here.", 400);
    interruptSession(live);
    await live.speakPhrase("Private remark.", 60_000);
    live.setForeground(true);
    expect(live.snapshot).toMatchObject({
      status: "paused",
      elapsedSeconds: 1,
      remainingSeconds: 599,
      notice: null,
    });
    expect(live.isCapturing).toBe(false);
    expect(live.captions).toMatchObject([{ state: "final" }]);
    expect(live.services.haptics.playWarning).toHaveBeenCalledOnce();

    live.controller.resumeSession();
    await advanceTime(600);
    await live.speakPhrase("Sit up.");
    expect(live.rowTexts).toEqual(["Lie down here.", "Sit up."]);
    expect(live.snapshot).toMatchObject({ status: "listening", elapsedSeconds: 3 });
  });

  it("starts paused if the app went to the background meanwhile", async () => {
    const live = new LiveHarness();
    const started = live.controller.startSession();
    live.setForeground(false);
    await started;
    expect(live.snapshot.status).toBe("paused");
  });

  it("restarts a stream that delivers nothing for 2 s, and marks the gap", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("First line.");
    live.isMicrophoneStalled = true;
    await advanceTime(1_900);
    expect(live.services.microphone.startCapture).toHaveBeenCalledOnce();
    await advanceTime(400);
    expect(live.services.microphone.startCapture).toHaveBeenCalledTimes(2);
    live.isMicrophoneStalled = false;
    await live.speakPhrase("Second line.");
    expect(live.rowTexts).toEqual(["First line.", "dropped_audio", "Second line."]);
  });

  it.each(["refuses to start", "stays silent"])(
    "pauses when a call holds the microphone, which %s",
    async (symptom) => {
      const live = await startLiveSession();
      live.isMicrophoneStalled = true;
      if (symptom === "refuses to start")
        live.services.microphone.startCapture.mockRejectedValue(new Error("Device is busy"));
      await advanceTime(7_000);
      expect(live.snapshot.status).toBe("paused");
      live.controller.resumeSession();
      await advanceTime(7_000);
      expect(live.snapshot.status).toBe("paused");
      await live.stopSession();
      expect(live.hasReleasedDevice).toBe(true);
    },
  );
});
