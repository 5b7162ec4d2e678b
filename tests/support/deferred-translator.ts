import { vi } from "vitest";
import type { JobOptions, TranslationRequest, Translator } from "@/apps/server/inference/engines";

interface DeferredCall {
  request: TranslationRequest;
  job: JobOptions;
  resolve(translation: string): void;
}

export interface DeferredTranslator extends Translator {
  calls: DeferredCall[];
  waitForCall(index: number): Promise<DeferredCall>;
}

/** A translator whose calls stay pending until the test resolves them or their signal aborts. */
export function createDeferredTranslator(): DeferredTranslator {
  const calls: DeferredCall[] = [];
  return {
    calls,
    waitForCall: (index) => vi.waitUntil(() => calls[index], { interval: 2, timeout: 10_000 }),
    translate: (request, job) =>
      new Promise((resolve, reject) => {
        job.signal?.addEventListener("abort", () => reject(job.signal?.reason));
        calls.push({ request, job, resolve });
      }),
  };
}
