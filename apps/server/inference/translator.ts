import { detectLanguage, getTargetLanguage, type Language } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import type { TranslationRequest, Translator } from "./engines";
import type { LanguageModel } from "./language-model";

/** Hy-MT2's published prompts, by source language. The model translates any instruction that is added. */
const TRANSLATION_INSTRUCTIONS: Record<Language, string> = {
  en: "将以下文本翻译为中文，注意只需要输出翻译后的结果，不要额外解释：\n\n",
  zh: "将以下文本翻译为英语，注意只需要输出翻译后的结果，不要额外解释：\n\n",
};

/** Two sequences per direction keep the source of two sentences, or of two sessions, in the KV cache. */
export const TRANSLATOR_CONTEXT = {
  contextSize: 1_024,
  cachedInstructions: Object.values(TRANSLATION_INSTRUCTIONS).flatMap((text) => [text, text]),
};

const SELF_CHECK_REQUESTS: TranslationRequest[] = [
  { text: "See you tomorrow.", srcLang: "en" },
  { text: "谢谢你。", srcLang: "zh" },
];

/** Allows about twice the expected output, so that a repetition loop ends early. */
function getMaxTokens(text: string): number {
  const sourceUnitCount = text.match(/\p{Script=Latin}{1,4}|\S/gu)?.length ?? 0;
  return 24 + 2 * sourceUnitCount;
}

export function createTranslator<Job>(model: LanguageModel<Job>): Translator<Job> {
  return {
    async translate({ text, srcLang, hypothesis }, job) {
      const output = await model.generateText(
        {
          prompt: TRANSLATION_INSTRUCTIONS[srcLang] + text,
          maxTokens: getMaxTokens(text),
          predictedText: hypothesis,
          noTraining: true,
        },
        job,
      );
      const translation = output.trim();
      if (!translation) throw new ApiError("engine_failed", "The translator returned no text");
      return translation;
    },
  };
}

/** Rejects unless both directions give the target script, which catches a wrong model or chat template. */
export async function checkTranslator<Job>(translator: Translator<Job>, job: Job): Promise<void> {
  for (const request of SELF_CHECK_REQUESTS) {
    const translation = await translator.translate(request, job).catch((error: unknown) => {
      throw error instanceof ApiError
        ? new ApiError(error.code, `Self-check failed: ${error.message}`)
        : error;
    });
    const expectedLanguage = getTargetLanguage(request.srcLang);
    if (!/\p{Letter}/u.test(translation) || detectLanguage(translation) !== expectedLanguage) {
      throw new ApiError(
        "engine_failed",
        `Self-check failed: "${request.text}" was translated as "${translation}"; expected language ${expectedLanguage}`,
      );
    }
  }
}
