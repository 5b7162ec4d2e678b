import { MAX_UPLOAD_SECONDS, SAMPLE_RATE, type SttResponse } from "@/packages/contract";
import { getErrorCode, type RequestErrorCode } from "../api/request-error";
import { isTransientError } from "../api/retry-policy";
import type { AudioBatch, AudioQueue } from "./audio-queue";
import { createTimer, waitForDelay } from "./timing";
import type { LiveApi } from "./types";

/** At most 15 requests a second. It is shorter than a capture buffer, so it delays none in a steady stream. */
const MIN_REQUEST_INTERVAL_MS = 70;
const POLL_INTERVAL_MS = 150;
const MAX_RETRY_DELAY_MS = 1_000;
/** A failure or a slow response shorter than this is not reported. */
const RECONNECTING_DELAY_MS = 2_000;
/** How long `finishUpload` retries without any success. */
const FINISH_RETRY_MS = 5_000;
/** Batches double from this size after a failure, so that a slow link makes progress within the request timeout. */
const MIN_BATCH_SECONDS = 1;
/** A flush waits for recognition, so a longer backlog is polled instead, or the request could time out. */
const MAX_FLUSHED_SEGMENT_COUNT = 2;

interface UploaderOptions {
  api: Pick<LiveApi, "uploadAudio">;
  sessionId: string;
  queue: AudioQueue;
  signal: AbortSignal;
  /** Each final segment appears in exactly one response, in index order. */
  onResponse(response: SttResponse): void;
  onAudioDropped(positionMs: number): void;
  onConnectionLost(): void;
  /** Follows every failure, including one too short for `onConnectionLost`. */
  onConnectionRestored(): void;
  /** The server accepts no more audio, and the caller must append none. */
  onRefused(code: RequestErrorCode): void;
}

export interface Uploader {
  /** Call it after each change to the queue. */
  notifyUploader(): void;
  /** Sends the remaining audio, and resolves to whether every segment became final. */
  finishUpload(): Promise<boolean>;
}

/** Keeps one `/stt` request in flight; the next carries the audio captured meanwhile. */
export function startUploader(options: UploaderOptions): Uploader {
  const { api, sessionId, queue, signal } = options;
  const pollTimer = createTimer();
  const connectionTimer = createTimer();
  let resumeLoop = (): void => {};
  let fromSegmentIndex = 0;
  let pendingSegmentCount = 0;
  let batchSeconds = MAX_UPLOAD_SECONDS;
  let failureCount = 0;
  let isConnectionLost = false;
  let isFlushed = true;
  let isRefused = false;
  let isFinishing = false;
  let lastProgressTime = 0;

  function shouldFlush({ samples, isLast }: AudioBatch): boolean {
    const hasBacklog =
      pendingSegmentCount > MAX_FLUSHED_SEGMENT_COUNT || samples.length > MIN_BATCH_SECONDS * SAMPLE_RATE;
    return isRefused || (isLast && !hasBacklog && (isFinishing || queue.isInGap()));
  }

  function startConnectionTimer(): void {
    connectionTimer.start(RECONNECTING_DELAY_MS, () => {
      if (!isConnectionLost) options.onConnectionLost();
      isConnectionLost = true;
    });
  }

  function handleResponse(response: SttResponse, flush: boolean): void {
    const segments = response.segments.filter(({ index }) => index >= fromSegmentIndex);
    const finalSegments = segments.filter(({ isFinal }) => isFinal);
    fromSegmentIndex = (finalSegments.at(-1)?.index ?? fromSegmentIndex - 1) + 1;
    pendingSegmentCount = segments.length - finalSegments.length;
    isFlushed = flush && pendingSegmentCount === 0;
    batchSeconds = Math.min(2 * batchSeconds, MAX_UPLOAD_SECONDS);
    lastProgressTime = performance.now();
    queue.confirmResponse(response);

    connectionTimer.cancel();
    if (failureCount > 0 || isConnectionLost) options.onConnectionRestored();
    failureCount = 0;
    isConnectionLost = false;
    options.onResponse({ ...response, segments });
  }

  /** Returns whether to continue. After a limit, the server still answers an empty flush with the last words. */
  function handleRefusal(code: RequestErrorCode): boolean {
    if (isRefused) return false;
    isRefused = true;
    options.onRefused(code);
    if (queue.getUnsentMs() > MIN_BATCH_SECONDS * 1_000) options.onAudioDropped(queue.getConfirmedMs());
    queue.discardAudio();
    return true;
  }

  /** Resolves to whether to continue. */
  async function handleFailure(error: unknown): Promise<boolean> {
    if (!isTransientError(error)) return handleRefusal(getErrorCode(error));
    if (isFinishing && performance.now() - lastProgressTime >= FINISH_RETRY_MS) return false;
    // A typed error comes from the same server process, which still has the audio.
    if (getErrorCode(error) === "network_error") queue.rewindQueue();
    if (failureCount === 0) startConnectionTimer();
    batchSeconds = MIN_BATCH_SECONDS;
    await waitForDelay(Math.min(MIN_REQUEST_INTERVAL_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS));
    return true;
  }

  /** Resolves to whether to continue. */
  function sendBatch(): Promise<boolean> {
    if (queue.hasOverflowed()) options.onAudioDropped(queue.getConfirmedMs());
    const batch = queue.getBatch(batchSeconds);
    const flush = shouldFlush(batch);
    isFlushed = false;
    if (!flush && failureCount === 0) startConnectionTimer();
    const query = { sessionId, sampleOffset: batch.sampleOffset, fromSegmentIndex, flush };
    return api.uploadAudio(query, batch.samples, signal).then((response) => {
      handleResponse(response, flush);
      return true;
    }, handleFailure);
  }

  function hasRequestToSend(): boolean {
    return queue.getUnsentMs() > 0 || (!isFlushed && (isFinishing || queue.isInGap()));
  }

  async function runUploadLoop(): Promise<boolean> {
    while (!signal.aborted) {
      if (!hasRequestToSend()) {
        if (isFinishing) return true;
        await new Promise<void>((resolve) => {
          resumeLoop = resolve;
          if (pendingSegmentCount > 0) pollTimer.start(POLL_INTERVAL_MS - MIN_REQUEST_INTERVAL_MS, resolve);
        });
        pollTimer.cancel();
        if (pendingSegmentCount === 0) continue;
      }
      const nextRequestTime = performance.now() + MIN_REQUEST_INTERVAL_MS;
      if (!(await sendBatch())) return false;
      await waitForDelay(nextRequestTime - performance.now());
    }
    return false;
  }

  const completion = runUploadLoop().finally(connectionTimer.cancel);

  return {
    notifyUploader: () => resumeLoop(),
    finishUpload() {
      isFinishing = true;
      lastProgressTime = performance.now();
      resumeLoop();
      return completion;
    },
  };
}
