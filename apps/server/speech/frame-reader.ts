import { VAD_FRAME_SAMPLES, type VoiceActivityStream } from "../inference/engines";
import type { Frame } from "./frames";
import { getLevelDbfs, joinSamples } from "./pcm";

/** Applies to the mean of two frames, so that one doubtful frame does not postpone an endpoint. */
const SPEECH_ON_PROBABILITY = 0.35;
const SPEECH_OFF_PROBABILITY = 0.25;
/** The VAD holds speech for about 0.1 s after it ends. A frame this far below the speech's peak is silence at once. */
const SPEECH_RANGE_DB = 40;

/** Cuts contiguous audio into frames and classifies each as speech or not. */
export class FrameReader {
  private unreadSamples: Float32Array = new Float32Array(0);
  private previousProbability = 0;
  private isSpeech = false;
  /** Of the frames since the VAD last reported silence, so that a loud speaker does not mask the next one. */
  private peakLevelDbfs = -Infinity;

  constructor(
    private readonly vadStream: VoiceActivityStream,
    private nextSample: number,
  ) {}

  appendSamples(samples: Float32Array): void {
    this.unreadSamples = joinSamples([this.unreadSamples, samples]);
  }

  /** Passes each complete frame to `onFrame`. If the VAD fails, the next call resumes at the same frame. */
  async readFrames(onFrame: (frame: Frame) => void): Promise<void> {
    while (this.unreadSamples.length >= VAD_FRAME_SAMPLES) {
      const samples = this.unreadSamples.subarray(0, VAD_FRAME_SAMPLES);
      const probability = await this.vadStream.getSpeechProbability(samples);
      const isOnset = (probability + this.previousProbability) / 2 >= SPEECH_ON_PROBABILITY;
      this.isSpeech = probability >= SPEECH_OFF_PROBABILITY && (this.isSpeech || isOnset);
      this.previousProbability = probability;
      onFrame(this.takeFrame(this.isSpeech));
    }
    // A view would keep the whole upload in memory.
    this.unreadSamples = this.unreadSamples.slice();
  }

  /** Returns the samples that are too few for the VAD, if any. */
  takeIncompleteFrame(): Frame | undefined {
    return this.unreadSamples.length > 0 ? this.takeFrame(false) : undefined;
  }

  private takeFrame(isVadSpeech: boolean): Frame {
    const samples = this.unreadSamples.slice(0, VAD_FRAME_SAMPLES);
    const levelDbfs = getLevelDbfs(samples);
    this.peakLevelDbfs = isVadSpeech ? Math.max(this.peakLevelDbfs, levelDbfs) : -Infinity;
    const isSpeech = isVadSpeech && levelDbfs > this.peakLevelDbfs - SPEECH_RANGE_DB;
    const frame = { samples, startSample: this.nextSample, isSpeech, levelDbfs };
    this.unreadSamples = this.unreadSamples.subarray(samples.length);
    this.nextSample += samples.length;
    return frame;
  }
}
