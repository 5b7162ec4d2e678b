import {
  detectLanguage,
  splitSentences,
  type Language,
  type TranslateRequest,
  type TranslateResponse,
} from "@/packages/contract";

export type ModelCall = (text: string, srcLang: Language) => Promise<string>;

export async function translatePassage(
  request: TranslateRequest,
  callModel: ModelCall,
): Promise<TranslateResponse> {
  const srcLang = request.srcLang ?? detectLanguage(request.text);
  const translations: string[] = [];
  for (const sentence of splitSentences(request.text)) {
    translations.push(/\p{L}/u.test(sentence) ? await callModel(sentence, srcLang) : sentence);
  }
  return { text: translations.join(srcLang === "en" ? "" : " "), detectedLang: srcLang, needsReview: false };
}
