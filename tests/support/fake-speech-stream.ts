import { SAMPLE_RATE, type Segment, type SttQuery, type SttResponse } from "@/packages/contract";

export const TOKEN_DURATION_MS = 200;
const SAMPLES_PER_MS = SAMPLE_RATE / 1_000;
const FRAME_DURATION_MS = 10;
const ENDPOINT_MS = 600;

interface StreamSegment extends Omit<Segment, "text"> {
  /** Received duration of each token, by sample value. */
  tokenDurationsMs: Map<number, number>;
}

/**
 * The `/stt` state of one server process. A sample's value is an index into `tokens`, and 0 is silence.
 * A token is recognized only if most of it arrives, so lost or repeated audio shows in the text.
 */
export function createFakeSpeechStream(
  tokens: string[],
  firstQuery: SttQuery,
): (query: SttQuery, samples: Int16Array) => SttResponse {
  let segments: StreamSegment[] = [];
  let nextIndex = firstQuery.fromSegmentIndex;
  let nextSampleOffset = firstQuery.sampleOffset;

  function closeSegment(): void {
    for (const segment of segments) segment.isFinal = true;
  }

  function addFrame(value: number, startMs: number): void {
    let segment = segments.find(({ isFinal }) => !isFinal);
    if (value === 0) {
      if (segment && startMs + FRAME_DURATION_MS - segment.endMs >= ENDPOINT_MS) closeSegment();
      return;
    }
    if (!segment) {
      segment = { index: nextIndex++, isFinal: false, startMs, endMs: startMs, tokenDurationsMs: new Map() };
      segments.push(segment);
    }
    segment.endMs = startMs + FRAME_DURATION_MS;
    segment.tokenDurationsMs.set(value, (segment.tokenDurationsMs.get(value) ?? 0) + FRAME_DURATION_MS);
  }

  function recognizeSegment({ tokenDurationsMs, ...segment }: StreamSegment): Segment {
    const values = [...tokenDurationsMs].filter(([, durationMs]) => durationMs > TOKEN_DURATION_MS / 2);
    return {
      ...segment,
      text: values
        .map(([value]) => tokens[value])
        .join("")
        .trim(),
    };
  }

  return ({ sampleOffset, fromSegmentIndex, flush }, samples) => {
    if (sampleOffset > nextSampleOffset) closeSegment();
    const endOffset = sampleOffset + samples.length;
    for (
      let offset = Math.max(sampleOffset, nextSampleOffset);
      offset < endOffset;
      offset += FRAME_DURATION_MS * SAMPLES_PER_MS
    ) {
      addFrame(samples[offset - sampleOffset]!, offset / SAMPLES_PER_MS);
    }
    nextSampleOffset = Math.max(nextSampleOffset, endOffset);
    if (flush) closeSegment();
    segments = segments.filter(({ index }) => index >= fromSegmentIndex);
    return {
      text: "",
      segments: segments.map(recognizeSegment),
      nextSampleOffset,
      isSpeechActive: segments.some(({ isFinal }) => !isFinal),
    };
  };
}
