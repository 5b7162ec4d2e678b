import { LRUCache } from "lru-cache";
import { createStore } from "zustand/vanilla";
import type { VoiceId } from "@/packages/contract";
import { splitSpeech } from "./speech-chunks";
import { createRateLimiter, createTimer } from "./timing";
import type { LiveDependencies, PlaybackSnapshot, SpeechPlayer } from "./types";

const MAX_REQUESTS_PER_MINUTE = 30;
/** About 10 MB of audio. */
const MAX_CACHED_CHUNK_COUNT = 50;
const LOAD_TIMEOUT_MS = 15_000;
/** 16-bit audio at 16 kHz, the lowest rate of any synthesizer, so the derived duration is an upper bound. */
const MIN_BYTES_PER_MS = 32;
const PLAYBACK_TIMEOUT_MARGIN_MS = 2_000;
const FAILURE_DISPLAY_MS = 3_000;

type SpeechRequest = Parameters<SpeechPlayer["speakText"]>[0];

export interface CachingSpeechPlayer extends SpeechPlayer {
  /** Resolves to true once `speakText(request)` would sound at once. A failure shows in the store. */
  prefetchSpeech(request: SpeechRequest): Promise<boolean>;
  /** Returns the id of the request that is loading or playing. */
  getActiveId(): string | null;
  clearCache(): void;
}

/** Settles like `operation`, but rejects after `timeoutMs` or on abort, even if `operation` never settles. */
function waitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    const rejectWait = (): void =>
      reject(new Error(`Operation was aborted or exceeded timeoutMs ${timeoutMs}`));
    const timeout = setTimeout(rejectWait, timeoutMs);
    signal.addEventListener("abort", rejectWait);
    void operation.then(resolve, reject).finally(() => {
      clearTimeout(timeout);
      signal.removeEventListener("abort", rejectWait);
    });
  });
}

export function createSpeechPlayer({ api, services, getVoiceId }: LiveDependencies): CachingSpeechPlayer {
  const store = createStore<PlaybackSnapshot>(() => ({ id: null, status: "idle" }));
  const cache = new LRUCache<string, Promise<ArrayBuffer>>({ max: MAX_CACHED_CHUNK_COUNT });
  const rateLimiter = createRateLimiter(MAX_REQUESTS_PER_MINUTE, 60_000);
  const failureTimer = createTimer();
  let playback: AbortController | null = null;

  /** A cancelled playback leaves its request running, so that a replay finds the audio. */
  function loadChunk(text: string, voiceId: VoiceId): Promise<ArrayBuffer> {
    const key = `${voiceId}:${text}`;
    let wav = cache.get(key);
    if (!wav) {
      wav = rateLimiter.acquireSlot().then(() => api.synthesizeSpeech({ text, voiceId }));
      wav.catch(() => cache.delete(key));
      cache.set(key, wav);
    }
    return wav;
  }

  async function playChunks(chunks: string[], voiceId: VoiceId, signal: AbortSignal): Promise<void> {
    for (const [index, chunk] of chunks.entries()) {
      const wav = await waitWithTimeout(loadChunk(chunk, voiceId), LOAD_TIMEOUT_MS, signal);
      if (signal.aborted) return;
      const nextChunk = chunks[index + 1];
      if (nextChunk) void loadChunk(nextChunk, voiceId);
      if (index === 0) store.setState({ status: "playing" });
      const timeoutMs = wav.byteLength / MIN_BYTES_PER_MS + PLAYBACK_TIMEOUT_MARGIN_MS;
      await waitWithTimeout(services.audioPlayer.playWav(wav, signal), timeoutMs, signal);
    }
  }

  /** Stops the current playback, if any, and publishes what follows it. */
  function replacePlayback(
    snapshot: Partial<PlaybackSnapshot>,
    nextPlayback: AbortController | null = null,
  ): void {
    playback?.abort();
    playback = nextPlayback;
    if (snapshot.status === "failed") failureTimer.start(FAILURE_DISPLAY_MS, cancelPlayback);
    else failureTimer.cancel();
    store.setState(snapshot);
  }

  function cancelPlayback(): void {
    if (store.getState().status !== "idle") replacePlayback({ status: "idle" });
  }

  return {
    store,
    cancelPlayback,
    getActiveId: () => (playback ? store.getState().id : null),
    clearCache: () => cache.clear(),

    async speakText({ id, text, voiceId = getVoiceId() }) {
      const chunks = splitSpeech(text);
      if (chunks.length === 0) return false;
      const controller = new AbortController();
      replacePlayback({ id, status: "loading" }, controller);
      const isPlayed = await playChunks(chunks, voiceId, controller.signal).then(
        () => true,
        () => false,
      );
      if (controller.signal.aborted) return false;
      replacePlayback({ status: isPlayed ? "idle" : "failed" });
      return isPlayed;
    },

    async prefetchSpeech({ id, text, voiceId = getVoiceId() }) {
      try {
        await loadChunk(splitSpeech(text)[0] ?? text, voiceId);
        return true;
      } catch {
        if (!playback) replacePlayback({ id, status: "failed" });
        return false;
      }
    },
  };
}
