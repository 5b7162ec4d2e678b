import { MAX_SESSION_SECONDS, type StartSessionResponse } from "@/packages/contract";
import type { AudioQueue } from "./audio-queue";
import type { LiveContext } from "./context";
import { startMeter } from "./meter";
import { createRelayQueue } from "./relay";
import { createTimer, waitForDelay } from "./timing";
import { createTranscript } from "./transcript";
import type { EndReason } from "./types";
import { startUploader } from "./uploader";

const NOT_HEARING_DELAY_MS = 30_000;
/** Capture continues this long after Stop, so that the buffer with the last syllable arrives. */
const CAPTURE_TAIL_MS = 150;
/** Bounds the end of a session whose server keeps answering and never finishes. */
const END_TIMEOUT_MS = 60_000;
/** The time left to translations after the upload has failed. */
const FAILED_END_TIMEOUT_MS = 3_000;

export interface LiveSession {
  notifyUploader(): void;
  /** Suspends or resumes everything except capture. */
  setPaused(isPaused: boolean): void;
  /** Stops capture, and resolves to the number of lines once the last one is saved. Call it once. */
  endSession(reason: EndReason): Promise<number>;
}

interface SessionOptions extends StartSessionResponse {
  audio: AudioQueue;
  /** The session cannot continue. The caller answers with `endSession`, unless it has called it already. */
  onEnd(reason: EndReason): void;
}

/** Runs a session that the server has started: upload, captions, relays and metering. */
export function runSession(
  context: LiveContext,
  { id: sessionId, remainingSeconds, audio, onEnd }: SessionOptions,
): LiveSession {
  const { api, services, store, captions, capture, notices } = context;
  const requests = new AbortController();
  const { signal } = requests;
  const hearingTimer = createTimer();
  const relays = createRelayQueue(context, audio);
  const transcript = createTranscript(context, { sessionId, audio, relays, signal });
  const meter = startMeter(context, { sessionId, remainingSeconds, onEnd });
  let isListening = true;

  function resetHearingTimer(): void {
    notices.hideNotice("not_hearing");
    if (isListening) hearingTimer.start(NOT_HEARING_DELAY_MS, () => notices.showNotice("not_hearing"));
    else hearingTimer.cancel();
  }

  function setListening(isEnabled: boolean): void {
    isListening = isEnabled;
    context.speechPlayer.cancelPlayback();
    relays.setAutoplay(isEnabled);
    resetHearingTimer();
  }

  const uploader = startUploader({
    api,
    sessionId,
    queue: audio,
    signal,
    onResponse(response) {
      transcript.applyResponse(response);
      if (response.segments.some(({ text }) => text)) resetHearingTimer();
    },
    onAudioDropped: captions.markDroppedAudio,
    onConnectionLost() {
      notices.showNotice("reconnecting");
      services.haptics.playWarning();
    },
    onConnectionRestored() {
      if (store.getState().notice === "reconnecting") resetHearingTimer();
      notices.hideNotice("reconnecting");
      transcript.retryFailedLines();
    },
    onRefused(code) {
      void capture.stopCapture();
      onEnd(code);
    },
  });

  async function endInput(reason: EndReason): Promise<void> {
    const wasListening = isListening;
    setListening(false);
    // The wait for the last words is not charged.
    if (reason === "stopped") meter.setPaused(true);
    meter.stopMeter();
    if (reason === "quota_exhausted") store.setState({ remainingSeconds: 0 });
    if (reason === "session_limit_reached") store.setState({ elapsedSeconds: MAX_SESSION_SECONDS });

    if (reason !== "stopped") audio.beginGap();
    else if (wasListening) await waitForDelay(CAPTURE_TAIL_MS);
    // iOS plays no haptic while it records.
    void capture
      .stopCapture()
      .then(() => (reason === "stopped" ? services.haptics.playImpact() : services.haptics.playWarning()));
  }

  async function finishCaptions(): Promise<void> {
    const abortTimer = createTimer();
    abortTimer.start(END_TIMEOUT_MS, () => requests.abort());
    if (!(await uploader.finishUpload())) {
      abortTimer.start(FAILED_END_TIMEOUT_MS, () => requests.abort());
      transcript.keepDrafts();
    }
    await context.finalTranslator.waitUntilSaved();
    abortTimer.cancel();
  }

  resetHearingTimer();

  return {
    notifyUploader: uploader.notifyUploader,

    setPaused(isPaused) {
      setListening(!isPaused);
      meter.setPaused(isPaused);
      if (isPaused) audio.beginGap();
      uploader.notifyUploader();
    },

    async endSession(reason) {
      await endInput(reason);
      await finishCaptions();
      notices.clearNotices();
      context.transcriptSink.endSession(sessionId);
      return transcript.getLineCount();
    },
  };
}
