import { MAX_BACKLOG_SECONDS, type SttQuery, type SttResponse } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import { FrameReader } from "./frame-reader";
import { toFrameCount } from "./frames";
import { countPendingFrames } from "./pending-segment";
import { Segmenter } from "./segmenter";
import { Transcriber, type SessionDependencies } from "./transcriber";

export interface AudioUpload extends Omit<SttQuery, "sessionId"> {
  samples: Float32Array;
  /** Charges `sampleCount` new samples and returns how many of them the quota covers. Throws to refuse. */
  chargeSamples(sampleCount: number): number;
}

const MAX_BACKLOG_FRAMES = toFrameCount(MAX_BACKLOG_SECONDS);

/** The audio stream of one live session. All its state is in memory. */
export class SpeechSession {
  private readonly segmenter = new Segmenter();
  private readonly transcriber: Transcriber;
  private frameReader: FrameReader;
  private nextSampleOffset: number;
  /** Settles when the latest upload has been read, so that concurrent retries are applied one at a time. */
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    firstSampleOffset: number,
    private readonly dependencies: SessionDependencies,
  ) {
    this.nextSampleOffset = firstSampleOffset;
    this.frameReader = this.createFrameReader(firstSampleOffset);
    this.transcriber = new Transcriber(this.segmenter.segments, dependencies);
  }

  async handleUpload(upload: AudioUpload): Promise<SttResponse> {
    this.transcriber.releaseSegments(upload.fromSegmentIndex);
    try {
      await this.runExclusively(() => this.receiveAudio(upload));
    } finally {
      // A refused upload also resumes recognition; otherwise a backlog behind a failed job would never shrink.
      this.transcriber.resumeRecognition(upload.flush);
    }
    if (upload.flush) await this.transcriber.waitForFinals();
    this.transcriber.throwIfFailed();

    const segments = this.transcriber.listSegments();
    return {
      text: segments.flatMap(({ isFinal, text }) => (isFinal && text ? text : [])).join(" "),
      segments,
      nextSampleOffset: this.nextSampleOffset,
      isSpeechActive: this.segmenter.isSpeechActive(),
    };
  }

  /** Starts recognizing the last words, after which the session holds text only. */
  async endAudio(): Promise<void> {
    await this.runExclusively(async () => this.interruptAudio());
    this.transcriber.resumeRecognition(true);
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  private async receiveAudio({ samples, sampleOffset, flush, chargeSamples }: AudioUpload): Promise<void> {
    // Frames are left unread only after a VAD failure. They precede this upload.
    await this.readFrames();
    const startSample = Math.max(sampleOffset, this.nextSampleOffset);
    const newSamples = samples.subarray(startSample - sampleOffset);
    if (newSamples.length > 0 && countPendingFrames(this.segmenter.segments) > MAX_BACKLOG_FRAMES) {
      // The end of the session takes precedence over the backlog, since a retry cannot succeed.
      chargeSamples(0);
      throw new ApiError("backlog_full", `More than ${MAX_BACKLOG_SECONDS} s of speech awaits recognition`, {
        retryAfterSeconds: 1,
      });
    }

    const acceptedSamples = newSamples.subarray(0, chargeSamples(newSamples.length));
    if (startSample > this.nextSampleOffset) {
      this.interruptAudio();
      this.frameReader = this.createFrameReader(startSample);
    }
    this.nextSampleOffset = startSample + acceptedSamples.length;
    this.frameReader.appendSamples(acceptedSamples);
    await this.readFrames();
    if (flush) this.closeSegment();
  }

  private createFrameReader(startSample: number): FrameReader {
    return new FrameReader(this.dependencies.engines.vad.createStream(), startSample);
  }

  private readFrames(): Promise<void> {
    return this.frameReader.readFrames((frame) => this.segmenter.addFrame(frame));
  }

  private closeSegment(): void {
    const frame = this.frameReader.takeIncompleteFrame();
    if (frame) this.segmenter.addFrame(frame);
    this.segmenter.closeSegment();
  }

  /** Audio before an interruption is never joined to audio after it. */
  private interruptAudio(): void {
    this.closeSegment();
    this.segmenter.discardPreRoll();
  }
}
