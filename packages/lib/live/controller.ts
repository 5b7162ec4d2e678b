import type { StartSessionResponse } from "@/packages/contract";
import { getErrorCode } from "../api/request-error";
import { type AudioQueue, createAudioQueue } from "./audio-queue";
import type { CaptureListener } from "./capture";
import { createLiveContext } from "./context";
import { type LiveSession, runSession } from "./session";
import { speakCaption } from "./speak-caption";
import type { EndReason, LiveController, LiveDependencies, LiveStatus } from "./types";

/** The conversation usually continues after these, so its captions stay above a divider. */
const LIMIT_REASONS: EndReason[] = ["quota_exhausted", "session_limit_reached"];

/** The state from one Start until `status` is `idle` again. */
interface Attempt {
  audio: AudioQueue;
  unsubscribe(): void;
  isForeground: boolean;
  session?: LiveSession;
  ending?: Promise<void>;
}

/** Owns `status`: idle → starting → listening ⇄ paused → stopping → idle. A start that fails returns to idle. */
export function createLiveController(dependencies: LiveDependencies): LiveController {
  const context = createLiveContext(dependencies);
  const { api, services, store, captions, capture, speechPlayer } = context;
  let currentAttempt: Attempt | null = null;
  let lastStartRequest: Promise<unknown> = Promise.resolve();
  let hasEndedAtLimit = false;

  const getStatus = (): LiveStatus => store.getState().status;

  function createCaptureListener(attempt: Attempt): CaptureListener {
    function beginGap(): number {
      const positionMs = attempt.audio.beginGap();
      attempt.session?.notifyUploader();
      return positionMs;
    }
    return {
      onSamples(samples) {
        attempt.audio.appendSamples(samples);
        attempt.session?.notifyUploader();
      },
      onMuted: beginGap,
      onStalled() {
        const positionMs = beginGap();
        if (attempt.session) captions.markDroppedAudio(positionMs);
      },
      onFailed: () => (attempt.session ? pauseSession() : void endAttempt(attempt, "microphone_failed")),
    };
  }

  function finishAttempt(attempt: Attempt, reason: EndReason, lineCount: number): void {
    currentAttempt = null;
    attempt.unsubscribe();
    services.keepAwake.setActive(false);
    const { sessionId } = store.getState();
    store.setState({ status: "idle", sessionId: null, outcome: { reason, sessionId, lineCount } });
  }

  /** The first reason wins. An attempt without a session ends at once, whatever it is waiting for. */
  async function endAttempt(attempt: Attempt | null, reason: EndReason): Promise<void> {
    if (!attempt || attempt !== currentAttempt) return;
    if (!attempt.session) {
      void capture.stopCapture();
      return finishAttempt(attempt, reason, 0);
    }
    if (getStatus() !== "stopping") {
      store.setState({ status: "stopping" });
      hasEndedAtLimit = LIMIT_REASONS.includes(reason);
      attempt.ending = attempt.session
        .endSession(reason)
        .then((lineCount) => finishAttempt(attempt, reason, lineCount));
    }
    await attempt.ending;
  }

  function beginSession(attempt: Attempt, response: StartSessionResponse): void {
    if (attempt !== currentAttempt) return context.transcriptSink.endSession(response.id);
    if (hasEndedAtLimit) captions.addDivider();
    else removeCaptions();
    attempt.session = runSession(context, {
      ...response,
      audio: attempt.audio,
      onEnd: (reason) => void endAttempt(attempt, reason),
    });
    store.setState({ status: "listening", sessionId: response.id });
    if (!attempt.isForeground) pauseSession();
  }

  /** Capture starts before the server's session, so the first word is kept and a broken microphone costs nothing. */
  async function runStartup(attempt: Attempt): Promise<void> {
    const isAllowed = await services.microphone
      .requestPermission()
      .catch(() => endAttempt(attempt, "microphone_failed"));
    if (!isAllowed) return endAttempt(attempt, "permission_denied");
    if (attempt !== currentAttempt) return;
    if (!(await capture.startCapture(createCaptureListener(attempt))))
      return endAttempt(attempt, "microphone_failed");

    // The request of a cancelled start would end this session if it reached the server later.
    await lastStartRequest;
    if (attempt !== currentAttempt) return;
    lastStartRequest = api.startSession(services.random.createUuid()).then(
      (response) => beginSession(attempt, response),
      (error: unknown) => endAttempt(attempt, getErrorCode(error)),
    );
    await lastStartRequest;
  }

  async function startSession(): Promise<void> {
    if (getStatus() !== "idle") return;
    const attempt: Attempt = { audio: createAudioQueue(), isForeground: true, unsubscribe: () => {} };
    attempt.unsubscribe = services.lifecycle.subscribe((isForeground) => {
      attempt.isForeground = isForeground;
      if (!isForeground) pauseSession();
    });
    currentAttempt = attempt;
    store.setState({ status: "starting", outcome: null, remainingSeconds: null, elapsedSeconds: 0 });
    speechPlayer.cancelPlayback();
    services.haptics.playImpact();
    services.keepAwake.setActive(true);
    await runStartup(attempt);
  }

  function pauseSession(): void {
    if (getStatus() !== "listening") return;
    // iOS plays no haptic while it records.
    void capture.stopCapture().then(() => services.haptics.playWarning());
    currentAttempt?.session?.setPaused(true);
    store.setState({ status: "paused" });
  }

  function resumeSession(): void {
    if (!currentAttempt || getStatus() !== "paused") return;
    services.haptics.playImpact();
    currentAttempt.session?.setPaused(false);
    void capture.startCapture(createCaptureListener(currentAttempt)).then((hasStarted) => {
      if (!hasStarted) pauseSession();
    });
    store.setState({ status: "listening" });
  }

  function removeCaptions(): void {
    captions.clearRows();
    speechPlayer.clearCache();
  }

  return {
    store,
    speechPlayer,
    startSession,
    stopSession: () => endAttempt(currentAttempt, "stopped"),
    pauseSession,
    resumeSession,
    retryTranslation: (captionId) => context.finalTranslator.retryCaption(captionId),
    speakCaption: (captionId) => void speakCaption(context, captionId),
    clearCaptions() {
      if (getStatus() !== "idle") return;
      removeCaptions();
      store.setState({ outcome: null, remainingSeconds: null, elapsedSeconds: 0 });
    },
  };
}
