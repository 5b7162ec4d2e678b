import {
  detectLanguage,
  getTargetLanguage,
  splitSentences,
  type Language,
  type TranslateRequest,
  type TranslateResponse,
} from "@/packages/contract";
import { normalizeQuantities } from "../quantities/normalize";
import { findFailedChecks, type CheckName } from "./checks";
import { analyzeText, type AnalyzedText } from "./checks/analyzed-text";
import { findCodes, findMissingCodes } from "./checks/codes";
import { FOREIGN_LETTER } from "./checks/form";
import { joinTranslations, splitClauses, splitOverlongSentence } from "./clauses";
import { repairTranslation } from "./repair";
import { correctLeadingConfirmation, translateShortReply } from "./short-replies";
import { cleanModelOutput, cleanText, matchEnding } from "./text-cleanup";

export type ModelCall = (text: string, srcLang: Language) => Promise<string>;

interface Candidate {
  text: string;
  failedChecks: CheckName[];
}

/** False for numbers, codes and text that is already in the target language. */
function needsModel({ text, language }: AnalyzedText): boolean {
  if (language === "zh") return /(?!\p{Script=Latin})\p{Letter}/u.test(text);
  return /(?!\p{Script=Han})\p{Letter}/u.test(
    findCodes(text).reduce((rest, code) => rest.replace(code, ""), text),
  );
}

/** Translates `parts`, which together say what `source` says, then repairs and checks the result. */
async function createCandidate(
  source: AnalyzedText,
  parts: string[],
  callModel: ModelCall,
): Promise<Candidate> {
  const language = getTargetLanguage(source.language);
  const outputs: string[] = [];
  for (const [index, part] of parts.entries()) {
    const output = cleanModelOutput(await callModel(part, source.language), part, language);
    outputs.push(index < parts.length - 1 ? matchEnding(output, ",", language) : output);
  }
  const output = correctLeadingConfirmation(source.text, joinTranslations(outputs, language));
  const target = analyzeText(output, language);
  const repaired = repairTranslation(source, target);
  // Without digits in the source, the translation's numerals are wording, and stay as they are.
  const text = repaired === target && !/\d|twice/i.test(source.text) ? output : repaired.text;
  return { text: matchEnding(text, source.text, language), failedChecks: findFailedChecks(source, repaired) };
}

/** Decoding is greedy, so a retry needs different input: the clauses, or else the wording as spoken. */
function getRetryParts(sentence: string, source: AnalyzedText): string[] | undefined {
  const clauses = splitClauses(source.text);
  if (clauses.length > 1) return clauses;
  return sentence === source.text ? undefined : [sentence];
}

async function translateSentence(
  sentence: string,
  srcLang: Language,
  isDraft: boolean,
  callModel: ModelCall,
): Promise<Candidate> {
  const source = analyzeText(sentence, srcLang);
  const fixedText = needsModel(source) ? translateShortReply(sentence, srcLang) : source.text;
  if (fixedText !== undefined) return { text: fixedText, failedChecks: [] };

  let best = await createCandidate(source, [source.text], callModel);
  const retryParts = isDraft || best.failedChecks.length === 0 ? undefined : getRetryParts(sentence, source);
  if (retryParts) {
    const retry = await createCandidate(
      source,
      retryParts,
      async (part) => translateShortReply(part, srcLang) ?? callModel(part, srcLang),
    );
    if (retry.failedChecks.length < best.failedChecks.length) best = retry;
  }

  const missingCodes = findMissingCodes(source.text, best.text).map((code) => `(${code})`);
  const text = best.text.replace(FOREIGN_LETTER, "");
  // The original is better than no sentence at all.
  const shownText = /[\p{L}\d]/u.test(text)
    ? [text, ...missingCodes].join(" ")
    : source.text.replace(FOREIGN_LETTER, "");
  return { ...best, text: shownText };
}

/** Translates one sentence at a time, so that the model cannot drop one and each can be cached. */
export async function translatePassage(
  request: TranslateRequest,
  callModel: ModelCall,
): Promise<TranslateResponse> {
  const srcLang = request.srcLang ?? detectLanguage(request.text);
  const sentences = splitSentences(cleanText(request.text, srcLang)).flatMap((sentence) => {
    // Quantities become digits before a cut, which could otherwise fall inside "two hundred".
    const isOverlong = splitOverlongSentence(sentence, srcLang).length > 1;
    return isOverlong ? splitOverlongSentence(normalizeQuantities(sentence, srcLang), srcLang) : sentence;
  });
  const results: Candidate[] = [];
  for (const sentence of sentences) {
    results.push(await translateSentence(sentence, srcLang, request.isDraft ?? false, callModel));
  }
  return {
    text: joinTranslations(
      results.map(({ text }) => text),
      getTargetLanguage(srcLang),
    ),
    detectedLang: srcLang,
    needsReview: results.some(({ failedChecks }) => failedChecks.length > 0),
  };
}
