import type { Engines, JobOptions } from "../inference/engines";
import type { Logger } from "../logger";
import { getSpeechSpan, toMilliseconds } from "./frames";
import { joinSamples } from "./pcm";
import type { PendingSegment, RecognizedSpan } from "./pending-segment";
import type { RecognizeStep } from "./steps";

export interface RecognitionDependencies {
  engines: Pick<Engines, "vad" | "recognizer">;
  logger: Pick<Logger, "debug">;
}

/** Reads `step.frames` before its first await, because an open segment keeps growing. */
export async function recognizeStep(
  segment: PendingSegment,
  { purpose, frames }: RecognizeStep,
  job: JobOptions,
  { engines, logger }: RecognitionDependencies,
): Promise<RecognizedSpan> {
  const isFinal = purpose === "final";
  const span = getSpeechSpan(frames);
  const samples = joinSamples(frames.map((frame) => frame.samples));
  const earlierResult = segment.listPrefixResults(frames).find((result) => result.text !== "");
  const hypothesis = earlierResult && { text: earlierResult.text, language: earlierResult.language };
  const startTime = performance.now();
  try {
    const recognition = await engines.recognizer.recognize({ samples, isFinal, hypothesis }, job);
    return { ...recognition, ...span, isFinal };
  } finally {
    const timing = {
      audioMs: toMilliseconds(samples.length),
      durationMs: Math.round(performance.now() - startTime),
    };
    logger.debug({ purpose, isAborted: job.signal?.aborted, ...timing }, "Recognition job settled");
  }
}
