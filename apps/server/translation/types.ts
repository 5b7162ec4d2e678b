import type { TranslateRequest, TranslateResponse } from "@/packages/contract";
import type { JobOptions } from "../inference/engines";

/** Translation with quantity normalisation, verification and the per-session sentence cache. */
export interface TranslationService {
  translateText(request: TranslateRequest, job: JobOptions): Promise<TranslateResponse>;
}
