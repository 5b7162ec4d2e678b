import {
  countSpeechFrames,
  getSpeechRange,
  MIN_PAUSE_FRAMES,
  MIN_SPEECH_FRAMES,
  toFrameCount,
  type Frame,
} from "./frames";
import { PendingSegment } from "./pending-segment";

/** Long enough for a quiet first word that the VAD misses, such as "Don't". */
const MAX_PRE_ROLL_FRAMES = toFrameCount(0.8);
const MIN_PRE_ROLL_FRAMES = toFrameCount(0.2);
const AUDIBLE_MARGIN_DB = 6;

/** The VAD reports silence a frame or two late, so this is a silence of about 0.6 s. */
const MAX_ENDPOINT_FRAMES = toFrameCount(0.55);
/** Between these segment lengths, the silence that ends a segment falls linearly to `MIN_PAUSE_FRAMES`. */
const SHORT_SEGMENT_FRAMES = toFrameCount(6);
const LONG_SEGMENT_FRAMES = toFrameCount(10);

function getEndpointFrameCount(segmentFrameCount: number): number {
  const progress = (segmentFrameCount - SHORT_SEGMENT_FRAMES) / (LONG_SEGMENT_FRAMES - SHORT_SEGMENT_FRAMES);
  return MAX_ENDPOINT_FRAMES - Math.min(Math.max(progress, 0), 1) * (MAX_ENDPOINT_FRAMES - MIN_PAUSE_FRAMES);
}

/** Removes leading frames at the noise floor, because recognition time is proportional to audio length. */
function trimPreRoll(frames: Frame[]): Frame[] {
  const preRollLevels = frames.slice(0, getSpeechRange(frames).start).map((frame) => frame.levelDbfs);
  const audibleLevel = Math.min(...preRollLevels) + AUDIBLE_MARGIN_DB;
  const firstAudibleIndex = frames.findIndex((frame) => frame.isSpeech || frame.levelDbfs > audibleLevel);
  return frames.slice(Math.max(firstAudibleIndex - MIN_PRE_ROLL_FRAMES, 0));
}

/** Groups frames into segments at silences. A frame belongs to at most one segment, so no word is doubled. */
export class Segmenter {
  /** Oldest first; only the last can be open. The transcriber splits and removes the first. */
  readonly segments: PendingSegment[] = [];
  private preRoll: Frame[] = [];

  private get openSegment(): PendingSegment | undefined {
    const segment = this.segments.at(-1);
    return segment?.isClosed ? undefined : segment;
  }

  addFrame(frame: Frame): void {
    const segment = this.openSegment;
    if (segment) {
      segment.frames.push(frame);
      if (segment.countTrailingSilence() >= getEndpointFrameCount(segment.frames.length)) this.closeSegment();
      return;
    }
    if (this.preRoll.push(frame) > MAX_PRE_ROLL_FRAMES + MIN_SPEECH_FRAMES) this.preRoll.shift();
    if (countSpeechFrames(this.preRoll) >= MIN_SPEECH_FRAMES) {
      this.segments.push(new PendingSegment(trimPreRoll(this.preRoll)));
      this.discardPreRoll();
    }
  }

  closeSegment(): void {
    this.preRoll = this.openSegment?.close() ?? this.preRoll;
  }

  discardPreRoll(): void {
    this.preRoll = [];
  }

  /** Stays true through the pauses inside a segment, where the speaker has not finished. */
  isSpeechActive(): boolean {
    return this.openSegment !== undefined || this.preRoll.at(-1)?.isSpeech === true;
  }
}
