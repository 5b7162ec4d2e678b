import { SAMPLE_RATE, type Segment } from "@/packages/contract";
import type { Engines, Recognition } from "../inference/engines";
import type { Logger } from "../logger";
import { isFillerOnly } from "./fillers";
import { getSpeechSpan } from "./frames";
import { joinSamples } from "./pcm";
import type { PendingSegment } from "./pending-segment";
import { planStep } from "./planner";
import type { RecognizeStep } from "./steps";

export interface SessionDependencies {
  engines: Pick<Engines, "vad" | "recognizer">;
  ownerId: string;
  logger: Pick<Logger, "debug">;
  /** Receives text that will be final unless speech resumes before the endpoint. */
  onSpeculativeFinal(recognition: Recognition): void;
}

function toMilliseconds(sampleCount: number): number {
  return Math.round((sampleCount * 1_000) / SAMPLE_RATE);
}

function describeSegment(segment: PendingSegment, index: number, recognition?: Recognition): Segment {
  const { startSample, endSample } = getSpeechSpan(segment.frames);
  return {
    index,
    text: !recognition || isFillerOnly(recognition.text) ? "" : recognition.text,
    isFinal: false,
    startMs: toMilliseconds(startSample),
    endMs: toMilliseconds(endSample),
    language: recognition?.language,
  };
}

/** Turns one session's pending segments into final text, in order, with one recognition job at a time. */
export class Transcriber {
  private finalSegments: Segment[] = [];
  /** Index of the first pending segment. */
  private nextIndex = 0;
  private runningJob?: { key: string; controller: AbortController };
  /** While set, no job starts and all pending audio is kept. */
  private failure?: { error: unknown; isReported: boolean };
  private idleListeners: (() => void)[] = [];

  constructor(
    private readonly pendingSegments: PendingSegment[],
    private readonly dependencies: SessionDependencies,
  ) {}

  /** Drops the finals that the client has. After a server restart, numbering continues at `fromIndex`. */
  releaseSegments(fromIndex: number): void {
    this.finalSegments = this.finalSegments.filter((segment) => segment.index >= fromIndex);
    this.nextIndex = Math.max(this.nextIndex, fromIndex);
  }

  listSegments(): Segment[] {
    const drafts = this.pendingSegments.map((segment, offset) =>
      describeSegment(segment, this.nextIndex + offset, segment.findDraft()),
    );
    return [...this.finalSegments, ...drafts];
  }

  /** Continues after new audio. Retries a failed job once the client knows of the failure, or when it flushes. */
  resumeRecognition(isFlush: boolean): void {
    if (isFlush || this.failure?.isReported) this.failure = undefined;
    this.runSteps();
  }

  /** Resolves when every closed segment is final, or when recognition has failed. */
  async waitForFinals(): Promise<void> {
    if (this.isFinalizing()) await new Promise<void>((resolve) => this.idleListeners.push(resolve));
  }

  throwIfFailed(): void {
    if (!this.failure) return;
    this.failure.isReported = true;
    throw this.failure.error;
  }

  private isFinalizing(): boolean {
    return !this.failure && this.pendingSegments[0]?.isClosed === true;
  }

  private runSteps(): void {
    while (!this.failure && this.pendingSegments[0]) {
      const segment = this.pendingSegments[0];
      const step = planStep(segment);
      if (step.type === "recognize") this.startJob(segment, step);
      if (step.type === "recognize" || step.type === "wait") break;
      this.abortJob();
      if (step.type === "split") {
        if (step.restDraft) segment.addResult(step.restDraft);
        this.pendingSegments.splice(1, 0, segment.splitAt(step.frameIndex));
      } else {
        const finalSegment = describeSegment(segment, this.nextIndex++, step.result);
        this.finalSegments.push({ ...finalSegment, isFinal: true, needsReview: step.result.isLowConfidence });
        this.pendingSegments.shift();
      }
    }
    if (!this.isFinalizing()) this.idleListeners.splice(0).forEach((listener) => listener());
  }

  private abortJob(): void {
    this.runningJob?.controller.abort();
    this.runningJob = undefined;
  }

  /** A partial waits for the running job. Any other step replaces it, since a final depends on that step. */
  private startJob(segment: PendingSegment, step: RecognizeStep): void {
    const { startSample, endSample } = getSpeechSpan(step.frames);
    const key = `${step.purpose}:${startSample}:${endSample}`;
    if (this.runningJob && (step.purpose === "partial" || this.runningJob.key === key)) return;
    this.abortJob();
    this.runningJob = { key, controller: new AbortController() };
    void this.runJob(segment, step, this.runningJob.controller.signal);
  }

  private async runJob(
    segment: PendingSegment,
    { purpose, frames }: RecognizeStep,
    signal: AbortSignal,
  ): Promise<void> {
    const { engines, ownerId, logger, onSpeculativeFinal } = this.dependencies;
    const span = getSpeechSpan(frames);
    const isFinal = purpose === "final";
    const isWholeSegment = frames === segment.frames;
    const isSpeculative = isFinal && isWholeSegment && !segment.isClosed;
    if (isWholeSegment) segment.attemptedEndSample = span.endSample;
    const samples = joinSamples(frames.map((frame) => frame.samples));
    const earlierResult = segment.listPrefixResults(frames).find((result) => result.text !== "");
    const hypothesis = earlierResult && { text: earlierResult.text, language: earlierResult.language };
    const priority = purpose === "partial" ? "partial_recognition" : "final_recognition";

    const startTime = performance.now();
    const [outcome] = await Promise.allSettled([
      engines.recognizer.recognize({ samples, isFinal, hypothesis }, { priority, ownerId, signal }),
    ]);
    const timing = {
      audioMs: toMilliseconds(samples.length),
      durationMs: Math.round(performance.now() - startTime),
    };
    logger.debug({ purpose, isAborted: signal.aborted, ...timing }, "Recognition job settled");
    if (signal.aborted) return;

    this.runningJob = undefined;
    if (outcome.status === "fulfilled") {
      segment.addResult({ ...outcome.value, ...span, isFinal });
      if (isSpeculative && segment.findFinalResult(segment.frames) && !isFillerOnly(outcome.value.text)) {
        onSpeculativeFinal(outcome.value);
      }
    } else if (purpose !== "partial") {
      this.failure = { error: outcome.reason, isReported: false };
    }
    this.runSteps();
  }
}
