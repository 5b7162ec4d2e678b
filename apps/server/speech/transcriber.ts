import type { Segment } from "@/packages/contract";
import type { JobPriority, Recognition } from "../inference/engines";
import { getSpeechSpan, toFrameCount, toMilliseconds } from "./frames";
import { countPendingFrames, type PendingSegment, type RecognizedSpan } from "./pending-segment";
import { planStep } from "./planner";
import { recognizeStep, type RecognitionDependencies } from "./recognition-job";
import { toSegmentText } from "./segment-text";
import type { RecognizeStep } from "./steps";

export interface SessionDependencies extends RecognitionDependencies {
  ownerId: string;
  isTranslating(): boolean;
  /** Receives text that will be final unless speech resumes before the endpoint. */
  onSpeculativeFinal(recognition: Recognition): void;
}

/** More pending audio than one full segment and the start of the next is a backlog. */
const MAX_LIVE_FRAMES = toFrameCount(15);

function describeSegment(segment: PendingSegment, index: number, recognition?: RecognizedSpan): Segment {
  const { startSample, endSample } = getSpeechSpan(segment.frames);
  return {
    index,
    text: recognition ? toSegmentText(recognition) : "",
    isFinal: false,
    startMs: toMilliseconds(startSample),
    endMs: toMilliseconds(endSample),
    language: recognition?.language,
  };
}

/** A probe lets a running final finish, because a split before the probed audio will need that result. */
function canReplace(runningStep: RecognizeStep, step: RecognizeStep): boolean {
  if (step.purpose === "partial") return !!runningStep.isOptional && !step.isOptional;
  return step.purpose === "final" || runningStep.purpose === "partial";
}

/** Turns one session's pending segments into final text, in order, with one recognition job at a time. */
export class Transcriber {
  private finalSegments: Segment[] = [];
  /** Index of the first pending segment. */
  private nextIndex = 0;
  private runningJob?: { key: string; step: RecognizeStep; controller: AbortController };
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

  private getPriority({ purpose, isOptional }: RecognizeStep): JobPriority {
    if (purpose === "partial") return isOptional ? "partial_recognition" : "final_translation";
    // A backlog shares the engines with translations, which it would otherwise hold up for every session.
    return countPendingFrames(this.pendingSegments) > MAX_LIVE_FRAMES
      ? "final_translation"
      : "final_recognition";
  }

  private startJob(segment: PendingSegment, step: RecognizeStep): void {
    const { startSample, endSample } = getSpeechSpan(step.frames);
    const key = `${step.purpose}:${startSample}:${endSample}`;
    if (this.runningJob && (this.runningJob.key === key || !canReplace(this.runningJob.step, step))) return;
    // Queued behind a translation, a partial would describe audio that is out of date by the time it runs.
    if (step.isOptional && this.dependencies.isTranslating()) return;
    this.abortJob();
    this.runningJob = { key, step, controller: new AbortController() };
    if (step.frames === segment.frames) segment.attemptedEndSample = endSample;
    void this.runJob(segment, step, this.runningJob.controller.signal);
  }

  private async runJob(segment: PendingSegment, step: RecognizeStep, signal: AbortSignal): Promise<void> {
    const { ownerId, onSpeculativeFinal } = this.dependencies;
    const wasOpen = !segment.isClosed;
    const job = { priority: this.getPriority(step), ownerId, signal };
    const [outcome] = await Promise.allSettled([recognizeStep(segment, step, job, this.dependencies)]);
    if (signal.aborted) return;

    this.runningJob = undefined;
    if (outcome.status === "fulfilled") {
      const result = outcome.value;
      segment.addResult(result);
      const text = toSegmentText(result);
      if (text && wasOpen && segment.findFinalResult(segment.frames)) onSpeculativeFinal({ ...result, text });
    } else if (step.purpose !== "partial") {
      this.failure = { error: outcome.reason, isReported: false };
    }
    this.runSteps();
  }
}
