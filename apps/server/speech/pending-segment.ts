import type { Recognition } from "../inference/engines";
import { getSpeechRange, getSpeechSpan, toFrameCount, type Frame, type SpeechSpan } from "./frames";

/** The recognition of part or all of a segment. */
export interface RecognizedSpan extends Recognition, SpeechSpan {
  /** True for the accurate model. */
  isFinal: boolean;
}

/** Audio kept after the last speech frame, for a word ending that is too weak for the VAD. */
const POST_ROLL_FRAMES = toFrameCount(0.16);
/** Decoding in the wrong language gives fluent nonsense, so partial text below this probability is not shown. */
const MIN_DRAFT_LANGUAGE_PROBABILITY = 0.8;
/** In characters. More audio shortens a text by less than this when it only corrects words. */
const MAX_DRAFT_SHRINKAGE = 15;

/** A segment that is not final yet: its audio and everything recognized in it so far. It always contains speech. */
export class PendingSegment {
  /** End of the speech that the latest recognition job covered, whether or not the job succeeded. */
  attemptedEndSample = 0;

  constructor(
    readonly frames: Frame[],
    /** A closed segment receives no more frames. */
    public isClosed = false,
    private readonly results: RecognizedSpan[] = [],
  ) {}

  countTrailingSilence(): number {
    return this.frames.length - getSpeechRange(this.frames).end;
  }

  /** Returns the frames after the post-roll, which no longer belong to this segment. */
  close(): Frame[] {
    this.isClosed = true;
    return this.frames.splice(getSpeechRange(this.frames).end + POST_ROLL_FRAMES);
  }

  /** Closes this segment before `frameIndex` and returns the rest. Both parts must contain speech. */
  splitAt(frameIndex: number): PendingSegment {
    const restFrames = this.frames.splice(frameIndex);
    const restResults = this.results.filter((result) => result.startSample >= restFrames[0]!.startSample);
    const rest = new PendingSegment(restFrames, this.isClosed, restResults);
    this.isClosed = true;
    return rest;
  }

  addResult(result: RecognizedSpan): void {
    // The fast model sometimes stops early in long audio. Such text would erase most of the draft.
    const isTruncated = this.results.some(
      ({ startSample, endSample, text, language }) =>
        startSample === result.startSample &&
        endSample < result.endSample &&
        language === result.language &&
        text.length - result.text.length > MAX_DRAFT_SHRINKAGE,
    );
    this.results.push(isTruncated && !result.isFinal ? { ...result, text: "" } : result);
  }

  /** Returns the results for the speech in `frames` or a prefix of it: longest first, then final ones. */
  listPrefixResults(frames: readonly Frame[]): RecognizedSpan[] {
    const { startSample, endSample } = getSpeechSpan(frames);
    return this.results
      .filter((result) => result.startSample === startSample && result.endSample <= endSample)
      .sort(
        (left, right) => right.endSample - left.endSample || Number(right.isFinal) - Number(left.isFinal),
      );
  }

  /** Returns the best result for exactly the speech in `frames`, whatever silence surrounded it. */
  findResult(frames: readonly Frame[]): RecognizedSpan | undefined {
    const [result] = this.listPrefixResults(frames);
    return result?.endSample === getSpeechSpan(frames).endSample ? result : undefined;
  }

  findFinalResult(frames: readonly Frame[]): RecognizedSpan | undefined {
    const result = this.findResult(frames);
    return result?.isFinal ? result : undefined;
  }

  /** Returns the text to show while the segment is pending. */
  findDraft(): RecognizedSpan | undefined {
    return this.listPrefixResults(this.frames).find(
      ({ isFinal, text, languageProbability }) =>
        isFinal || (text !== "" && languageProbability >= MIN_DRAFT_LANGUAGE_PROBABILITY),
    );
  }
}

export function countPendingFrames(segments: readonly PendingSegment[]): number {
  return segments.reduce((frameCount, segment) => frameCount + segment.frames.length, 0);
}
