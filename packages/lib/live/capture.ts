import type { StoreApi } from "zustand/vanilla";
import { SAMPLE_RATE } from "@/packages/contract";
import type { Microphone } from "@/packages/platform/audio/types";
import type { LiveSnapshot, PlaybackSnapshot } from "./types";

/** Covers the room's echo of the phone's own voice. */
const MUTE_TAIL_MS = 300;
/** Stalls are counted in checks, so that buffers queued behind a blocked JavaScript thread arrive first. */
const STALL_CHECK_INTERVAL_MS = 250;
const STALL_CHECK_COUNT = 8;
const MAX_RESTART_COUNT = 2;
/** The range in dBFS that `inputLevel` spans, and the number of its steps. */
const LEVEL_SCALE = { minDecibels: -60, maxDecibels: -15, stepCount: 20 };

export interface CaptureListener {
  onSamples(samples: Int16Array): void;
  /** The phone has started to speak. Samples resume after it has finished. */
  onMuted(): void;
  /** No buffer came for 2 s, and the stream is restarting. */
  onStalled(): void;
  /** The stream cannot be restarted, as during a call. */
  onFailed(): void;
}

export interface Capture {
  /** Resolves to whether the microphone started. */
  startCapture(listener: CaptureListener): Promise<boolean>;
  /** The listener gets no further call. Never rejects. */
  stopCapture(): Promise<void>;
}

function measureLevel(samples: Int16Array): number {
  const { minDecibels, maxDecibels, stepCount } = LEVEL_SCALE;
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length);
  const level = (10 * Math.log10(meanSquare / 32_768 ** 2) - minDecibels) / (maxDecibels - minDecibels);
  return Math.round(Math.max(0, Math.min(1, level)) * stepCount) / stepCount;
}

/** Adds the half-duplex mute, the level meter and stall recovery to `microphone`. */
export function createCapture(
  microphone: Microphone,
  store: StoreApi<LiveSnapshot>,
  playbackStore: StoreApi<PlaybackSnapshot>,
): Capture {
  /** A new object for each start, so that the callbacks of an earlier one can be told apart. */
  let activeStream: { listener: CaptureListener } | null = null;
  let stallTimer: ReturnType<typeof setInterval> | undefined;
  let lastOperation = Promise.resolve(true);
  let muteEndTime = -Infinity;

  playbackStore.subscribe(({ status }, previous) => {
    if (status === "playing") {
      muteEndTime = Infinity;
      publishLevel(0);
      activeStream?.listener.onMuted();
    } else if (previous.status === "playing") {
      muteEndTime = performance.now() + MUTE_TAIL_MS;
    }
  });

  function publishLevel(inputLevel: number): void {
    if (inputLevel !== store.getState().inputLevel) store.setState({ inputLevel });
  }

  /** Microphone calls never overlap, also across sessions. Resolves to whether `operation` succeeded. */
  function enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    lastOperation = lastOperation.then(operation).then(
      () => true,
      () => false,
    );
    return lastOperation;
  }

  /** A buffer ends at the present moment, so the mute can cover its beginning. */
  function removeMutedSamples(samples: Int16Array): Int16Array {
    const audibleCount = Math.floor(((performance.now() - muteEndTime) * SAMPLE_RATE) / 1_000);
    return samples.subarray(Math.max(0, samples.length - audibleCount));
  }

  async function stopCapture(): Promise<void> {
    if (!activeStream) return;
    activeStream = null;
    clearInterval(stallTimer);
    publishLevel(0);
    await enqueueOperation(() => microphone.stopCapture());
  }

  async function restartStream(listener: CaptureListener, restartCount: number): Promise<void> {
    if (restartCount > MAX_RESTART_COUNT) return listener.onFailed();
    listener.onStalled();
    void stopCapture();
    if (!(await startStream(listener, restartCount))) listener.onFailed();
  }

  /** Resolves to false only if the microphone failed and the stream has not been stopped since. */
  async function startStream(listener: CaptureListener, restartCount: number): Promise<boolean> {
    const stream = (activeStream = { listener });
    let emptyCheckCount = 0;

    function handleBuffer(buffer: Int16Array): void {
      if (activeStream !== stream) return;
      emptyCheckCount = restartCount = 0;
      const samples = removeMutedSamples(buffer);
      if (samples.length > 0) listener.onSamples(samples);
      publishLevel(measureLevel(samples));
    }

    const hasStarted = await enqueueOperation(() => microphone.startCapture(handleBuffer));
    if (activeStream !== stream) return true;
    if (!hasStarted) return false;
    stallTimer = setInterval(() => {
      // A phone delivers no buffers while it plays.
      emptyCheckCount = muteEndTime === Infinity ? 0 : emptyCheckCount + 1;
      if (emptyCheckCount > STALL_CHECK_COUNT) void restartStream(listener, restartCount + 1);
    }, STALL_CHECK_INTERVAL_MS);
    return true;
  }

  return { startCapture: (listener) => startStream(listener, 0), stopCapture };
}
