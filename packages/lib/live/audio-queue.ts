import { MAX_BACKLOG_SECONDS, SAMPLE_RATE, type SttResponse } from "@/packages/contract";

const SAMPLES_PER_MS = SAMPLE_RATE / 1_000;
const MAX_SAMPLE_COUNT = MAX_BACKLOG_SECONDS * SAMPLE_RATE;
/** Longer than every relay window. The cap keeps `sampleOffset` within 32 bits after any pause. */
const MAX_GAP_MS = 15_000;
/** Audio retained before unfinished speech; it covers the server's pre-roll. */
const PRE_ROLL_MS = 1_000;
/** Speech this close to a gap is taken to continue inside it. After a gap the VAD needs longer to react. */
const GAP_TOLERANCE_MS = { before: 150, after: 250 };

interface Chunk {
  sampleOffset: number;
  samples: Int16Array;
}

export interface AudioBatch extends Chunk {
  /** True when no captured audio follows. */
  isLast: boolean;
}

/**
 * A session's audio from capture until its text is final. Positions follow the clock: time without
 * capture becomes a gap in `sampleOffset`, which closes the server's open segment.
 */
export interface AudioQueue {
  appendSamples(samples: Int16Array): void;
  /** Starts a gap, which lasts until the next samples, and returns its position. */
  beginGap(): number;
  isInGap(): boolean;
  /** True when a gap ends just before `startMs`. */
  isAfterGap(startMs: number): boolean;
  /** True when a gap starts just after `endMs`. */
  isBeforeGap(endMs: number): boolean;
  /** Position of the present moment. */
  getPositionMs(): number;
  /** Position up to which the server has confirmed the audio. */
  getConfirmedMs(): number;
  getUnsentMs(): number;
  /** True when the queue overflowed and lost audio that the server still needs. */
  hasOverflowed(): boolean;
  /** Returns unsent audio up to the next gap. It stays unsent until a response confirms it. */
  getBatch(maxSeconds: number): AudioBatch;
  confirmResponse(response: SttResponse): void;
  /** Treats all retained audio as unsent, since a server that has restarted no longer has it. */
  rewindQueue(): void;
  /** Ends the audio at the confirmed position. */
  discardAudio(): void;
}

function getEndOffset({ sampleOffset, samples }: Chunk): number {
  return sampleOffset + samples.length;
}

function trimChunks(chunks: Chunk[], sampleOffset: number): Chunk[] {
  return chunks
    .filter((chunk) => getEndOffset(chunk) > sampleOffset)
    .map((chunk) =>
      chunk.sampleOffset >= sampleOffset
        ? chunk
        : { sampleOffset, samples: chunk.samples.subarray(sampleOffset - chunk.sampleOffset) },
    );
}

/** Joins the leading chunks that have no gap between them. */
function joinChunks(chunks: Chunk[], sampleOffset: number, maxSampleCount: number): Int16Array {
  const joinedSamples = new Int16Array(maxSampleCount);
  let sampleCount = 0;
  for (const chunk of chunks) {
    if (chunk.sampleOffset !== sampleOffset + sampleCount) break;
    const samples = chunk.samples.subarray(0, maxSampleCount - sampleCount);
    joinedSamples.set(samples, sampleCount);
    sampleCount += samples.length;
  }
  return joinedSamples.subarray(0, sampleCount);
}

/** Returns the first sample that a restarted server would need in order to lose and repeat no word. */
function getRetentionOffset({ segments, nextSampleOffset }: SttResponse): number {
  const finalEndMs = segments.findLast(({ isFinal }) => isFinal)?.endMs ?? 0;
  const pendingStartMs =
    segments.find(({ isFinal }) => !isFinal)?.startMs ?? nextSampleOffset / SAMPLES_PER_MS;
  return Math.min(
    nextSampleOffset,
    Math.round(Math.max(finalEndMs, pendingStartMs - PRE_ROLL_MS) * SAMPLES_PER_MS),
  );
}

export function createAudioQueue(): AudioQueue {
  let chunks: Chunk[] = [];
  let endOffset = 0;
  let unsentOffset = 0;
  let confirmedOffset = 0;
  let overflowOffset = 0;
  let lastAppendTime = performance.now();
  const gaps: { startMs: number; endMs: number }[] = [];

  const isInGap = (): boolean => gaps.at(-1)?.endMs === Infinity;
  const getIdleMs = (): number => Math.min(performance.now() - lastAppendTime, MAX_GAP_MS);

  function dropOverflow(): void {
    let sampleCount = chunks.reduce((sum, { samples }) => sum + samples.length, 0);
    while (sampleCount > MAX_SAMPLE_COUNT) {
      const chunk = chunks.shift()!;
      sampleCount -= chunk.samples.length;
      overflowOffset = getEndOffset(chunk);
    }
  }

  return {
    appendSamples(samples) {
      if (isInGap()) {
        endOffset += Math.max(1, Math.round(getIdleMs() * SAMPLES_PER_MS) - samples.length);
        gaps.at(-1)!.endMs = endOffset / SAMPLES_PER_MS;
      }
      chunks.push({ sampleOffset: endOffset, samples });
      endOffset += samples.length;
      lastAppendTime = performance.now();
      dropOverflow();
    },

    beginGap() {
      const startMs = endOffset / SAMPLES_PER_MS;
      if (!isInGap()) gaps.push({ startMs, endMs: Infinity });
      return startMs;
    },

    isInGap,
    isAfterGap: (startMs) => gaps.some((gap) => Math.abs(startMs - gap.endMs) <= GAP_TOLERANCE_MS.after),
    isBeforeGap: (endMs) => gaps.some((gap) => Math.abs(gap.startMs - endMs) <= GAP_TOLERANCE_MS.before),
    getPositionMs: () => endOffset / SAMPLES_PER_MS + getIdleMs(),
    getConfirmedMs: () => confirmedOffset / SAMPLES_PER_MS,
    getUnsentMs: () => (endOffset - unsentOffset) / SAMPLES_PER_MS,
    hasOverflowed: () => overflowOffset > unsentOffset,

    getBatch(maxSeconds) {
      const unsentChunks = trimChunks(chunks, unsentOffset);
      const sampleOffset = unsentChunks[0]?.sampleOffset ?? endOffset;
      const samples = joinChunks(
        unsentChunks,
        sampleOffset,
        Math.min(maxSeconds * SAMPLE_RATE, endOffset - sampleOffset),
      );
      return { sampleOffset, samples, isLast: sampleOffset + samples.length === endOffset };
    },

    confirmResponse(response) {
      unsentOffset = confirmedOffset = response.nextSampleOffset;
      chunks = trimChunks(chunks, getRetentionOffset(response));
    },

    rewindQueue() {
      unsentOffset = Math.min(unsentOffset, chunks[0]?.sampleOffset ?? Infinity);
    },

    discardAudio() {
      chunks = [];
      endOffset = unsentOffset = confirmedOffset;
      gaps.push({ startMs: endOffset / SAMPLES_PER_MS, endMs: Infinity });
    },
  };
}
