import {
  MAX_UPLOAD_SECONDS,
  SAMPLE_RATE,
  type Segment,
  type SttQuery,
  type SttResponse,
} from "@/packages/contract";
import { getErrorCode, type RequestErrorCode } from "../api/request-error";
import { isTransientError } from "../api/retry-policy";
import type { AudioBatch, AudioQueue } from "./audio-queue";
import { type ConnectionListener, createConnectionMonitor } from "./connection-monitor";
import { createTimer, waitForDelay } from "./timing";
import type { LiveApi } from "./types";

/** At most 15 requests a second. It is shorter than a capture buffer, so it delays none in a steady stream. */
const MIN_REQUEST_INTERVAL_MS = 70;
/** The wait for audio before an empty request asks for a pending segment. */
const POLL_DELAY_MS = 80;
/** Added to a batch's duration. Without a flush the server answers at once, so a longer wait means a lost response. */
const RESPONSE_TIMEOUT_MS = 4_000;
/** How long `finishUpload` retries without any success. */
const FINISH_RETRY_MS = 5_000;
/** Batches double from this size after a failure, so that a slow link still makes progress. */
const MIN_BATCH_SECONDS = 1;
/** A flush waits for recognition, so a longer backlog is polled instead, or the request could time out. */
const MAX_FLUSHED_SEGMENT_COUNT = 2;
/** Some audio is always in transit when a limit ends the session, and gets no marker. */
const MAX_TRANSIT_MS = 1_000;

interface UploaderOptions extends ConnectionListener {
  api: Pick<LiveApi, "uploadAudio">;
  sessionId: string;
  queue: AudioQueue;
  signal: AbortSignal;
  /** Each final segment appears in exactly one response, in index order. */
  onResponse(response: SttResponse): void;
  onAudioDropped(positionMs: number): void;
  /** The server accepts no more audio, and the caller must append none. */
  onRefused(code: RequestErrorCode): void;
}

export interface Uploader {
  /** Call it after each change to the queue. */
  notifyUploader(): void;
  /** Sends the remaining audio, and resolves to whether every segment became final. */
  finishUpload(): Promise<boolean>;
}

function toDurationMs(sampleCount: number): number {
  return (sampleCount * 1_000) / SAMPLE_RATE;
}

/** Keeps one `/stt` request in flight; the next carries the audio captured meanwhile. */
export function startUploader(options: UploaderOptions): Uploader {
  const { api, sessionId, queue, signal, onAudioDropped } = options;
  const connection = createConnectionMonitor(options);
  const timer = createTimer();
  let resumeLoop = (): void => {};
  let request: AbortController | undefined;
  let fromSegmentIndex = 0;
  let pendingSegments: Segment[] = [];
  let batchSeconds = MAX_UPLOAD_SECONDS;
  let isFlushed = true;
  let isRefused = false;
  let isEngineFailing = false;
  let isFinishing = false;
  let lastProgressTime = 0;

  function shouldFlush({ samples, isLast }: AudioBatch): boolean {
    const hasBacklog =
      pendingSegments.length > MAX_FLUSHED_SEGMENT_COUNT || samples.length > MIN_BATCH_SECONDS * SAMPLE_RATE;
    return isRefused || (isLast && !hasBacklog && (isFinishing || queue.isInGap()));
  }

  /** A proxy can hide a restart. No error then causes a resend, and the pending speech is missing from the response. */
  function detectLostSpeech({ sampleOffset }: SttQuery, { segments }: SttResponse): void {
    const startMs = pendingSegments[0]?.startMs ?? Infinity;
    const isListed = segments.some((segment) => segment.startMs <= startMs);
    if (!isListed && startMs < toDurationMs(sampleOffset)) onAudioDropped(startMs - 1);
  }

  function handleResponse(query: SttQuery, response: SttResponse): void {
    detectLostSpeech(query, response);
    fromSegmentIndex =
      (response.segments.findLast(({ isFinal }) => isFinal)?.index ?? fromSegmentIndex - 1) + 1;
    pendingSegments = response.segments.filter(({ isFinal }) => !isFinal);
    isFlushed = query.flush && pendingSegments.length === 0;
    batchSeconds = Math.min(2 * batchSeconds, MAX_UPLOAD_SECONDS);
    queue.confirmResponse(response);
    // The server reports each failed recognition once, and answers 200 while it tries again.
    isEngineFailing &&= response.segments[0]?.isFinal === false;
    if (!isEngineFailing) {
      lastProgressTime = performance.now();
      connection.recordSuccess();
    }
    options.onResponse(response);
  }

  /** Returns whether to continue. After a limit, the server still answers an empty flush with the last words. */
  function handleRefusal(code: RequestErrorCode): boolean {
    if (isRefused) return false;
    isRefused = true;
    options.onRefused(code);
    if (queue.getPositionMs() - queue.getConfirmedMs() > MAX_TRANSIT_MS)
      onAudioDropped(queue.getConfirmedMs());
    queue.discardAudio();
    return true;
  }

  /** Resolves to whether to continue. */
  async function handleFailure(error: unknown): Promise<boolean> {
    if (!isTransientError(error)) return handleRefusal(getErrorCode(error));
    if (isFinishing && performance.now() - lastProgressTime >= FINISH_RETRY_MS) return false;
    // A typed error comes from the same server process, which still has the audio.
    if (getErrorCode(error) === "network_error") queue.rewindQueue();
    isEngineFailing ||= getErrorCode(error).startsWith("engine_");
    batchSeconds = MIN_BATCH_SECONDS;
    await waitForDelay(connection.recordFailure());
    return true;
  }

  /** Resolves to whether to continue. */
  function sendBatch(): Promise<boolean> {
    if (queue.hasOverflowed()) onAudioDropped(queue.getConfirmedMs());
    const batch = queue.getBatch(batchSeconds);
    const flush = shouldFlush(batch);
    isFlushed = false;
    request = new AbortController();
    if (!flush) {
      connection.recordRequest();
      timer.start(RESPONSE_TIMEOUT_MS + toDurationMs(batch.samples.length), () => request?.abort());
    }
    const query = { sessionId, sampleOffset: batch.sampleOffset, fromSegmentIndex, flush };
    return api
      .uploadAudio(query, batch.samples, request.signal)
      .finally(timer.cancel)
      .then((response) => {
        handleResponse(query, response);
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
          if (pendingSegments.length > 0) timer.start(POLL_DELAY_MS, resolve);
        });
        if (pendingSegments.length === 0) continue;
      }
      const nextRequestTime = performance.now() + MIN_REQUEST_INTERVAL_MS;
      if (!(await sendBatch())) break;
      await waitForDelay(nextRequestTime - performance.now());
    }
    if (pendingSegments.length > 0 || queue.getUnsentMs() > 0) onAudioDropped(queue.getConfirmedMs());
    return false;
  }

  signal.addEventListener("abort", () => request?.abort());
  const completion = runUploadLoop().finally(connection.stopMonitor);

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
