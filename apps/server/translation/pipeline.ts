import {
  detectLanguage,
  getTargetLanguage,
  splitSentences,
  type Language,
  type TranslateRequest,
  type TranslateResponse,
} from "@/packages/contract";
import { normalizeQuantities } from "../quantities/normalize";
import { joinTranslations, splitOverlongSentence } from "./clauses";
import { translateSentence } from "./sentence-translation";
import { cleanText, removeHesitations } from "./text-cleanup";
import type { ModelCall } from "./types";

function splitPassage(text: string, language: Language): string[] {
  return splitSentences(cleanText(text, language))
    .map(removeHesitations)
    .flatMap((sentence) => {
      // Quantities become digits before a cut, which could otherwise fall inside "two hundred".
      const isOverlong = splitOverlongSentence(sentence, language).length > 1;
      return isOverlong ? splitOverlongSentence(normalizeQuantities(sentence, language), language) : sentence;
    });
}

/** V8 compiles a regular expression on first use, which would otherwise delay the first caption. */
export async function warmUpPipeline(): Promise<void> {
  const [english, chinese] = ["Do not take two tablets.", "不要吃两片。"];
  await translatePassage({ text: english }, async () => chinese);
  await translatePassage({ text: chinese }, async () => english);
}

/** Translates one sentence at a time, so that the model cannot drop one and each can be cached. */
export async function translatePassage(
  request: TranslateRequest,
  callModel: ModelCall,
): Promise<TranslateResponse> {
  const srcLang = request.srcLang ?? detectLanguage(request.text);
  const translations: string[] = [];
  let needsReview = false;
  for (const sentence of splitPassage(request.text, srcLang)) {
    const { text, failedChecks } = await translateSentence(
      sentence,
      srcLang,
      request.isDraft ?? false,
      callModel,
    );
    translations.push(text);
    needsReview ||= failedChecks.length > 0;
  }
  return {
    text: joinTranslations(translations, getTargetLanguage(srcLang)),
    detectedLang: srcLang,
    needsReview,
  };
}
