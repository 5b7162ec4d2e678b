import type { Language, TranslateRequest, TranslateResponse } from "@/packages/contract";
import type { JobOptions } from "../inference/engines";

/** Resolves to the model's raw translation of `text`. */
export type ModelCall = (text: string, srcLang: Language) => Promise<string>;

/** Translation with quantity normalisation, verification and the per-session sentence cache. */
export interface TranslationService {
  translateText(request: TranslateRequest, job: JobOptions): Promise<TranslateResponse>;
  /** True while a `translateText` call of the live session `sessionId` is unsettled. */
  hasPendingRequest(sessionId: string): boolean;
}
