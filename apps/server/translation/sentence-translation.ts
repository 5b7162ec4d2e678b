import { getTargetLanguage, type Language } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import { findFailedChecks, type CheckName } from "./checks";
import { analyzeText, type AnalyzedText } from "./checks/analyzed-text";
import { findCodes, findMissingCodes } from "./checks/codes";
import { FOREIGN_LETTER } from "./checks/form";
import { joinTranslations, splitClauses } from "./clauses";
import { translateWithDosage } from "./dosage";
import { repairTranslation } from "./repair";
import { correctLeadingConfirmation, translateShortReply } from "./short-replies";
import { cleanModelOutput, cleanText, matchEnding } from "./text-cleanup";
import type { ModelCall } from "./types";

export interface CheckedTranslation {
  text: string;
  failedChecks: CheckName[];
}

/** False for numbers, codes and text that is already in the target language. */
function needsTranslation({ text, language }: AnalyzedText): boolean {
  if (language === "zh") return /(?!\p{Script=Latin})\p{Letter}/u.test(text);
  const textWithoutCodes = findCodes(text).reduce((rest, code) => rest.replace(code, ""), text);
  return /(?!\p{Script=Han})\p{Letter}/u.test(textWithoutCodes);
}

/** Translates `parts`, which together say what `source` says, then repairs and checks the result. */
async function translateParts(
  source: AnalyzedText,
  parts: string[],
  callModel: ModelCall,
): Promise<CheckedTranslation> {
  const language = getTargetLanguage(source.language);
  const outputs: string[] = [];
  for (const [index, part] of parts.entries()) {
    const output =
      translateShortReply(part, source.language) ??
      (await translateWithDosage(part, async (text) =>
        cleanModelOutput(await callModel(text, source.language), text, language),
      ));
    outputs.push(index < parts.length - 1 ? matchEnding(output, ",", language) : output);
  }
  const output = correctLeadingConfirmation(source.text, joinTranslations(outputs, language));
  const target = analyzeText(output, language);
  const repaired = repairTranslation(source, target);
  // Without digits in the source, the translation's numerals are wording, and stay as they are.
  const text = repaired === target && !/\d|twice/i.test(source.text) ? output : repaired.text;
  return { text: matchEnding(text, source.text, language), failedChecks: findFailedChecks(source, repaired) };
}

/** The engine reports empty output and a repetition loop as `engine_failed`. */
function isUnusableOutput(error: unknown): boolean {
  return error instanceof ApiError && error.code === "engine_failed";
}

/** Decoding is greedy, so the retry needs different input: the clauses, or else the wording as spoken. */
async function translateWithRetry(
  sentence: string,
  source: AnalyzedText,
  callModel: ModelCall,
): Promise<CheckedTranslation> {
  const clauses = splitClauses(source.text);
  const first = await translateParts(source, [source.text], callModel).catch((error: unknown) => {
    if (clauses.length === 1 || !isUnusableOutput(error)) throw error;
  });
  if (!first) return translateParts(source, clauses, callModel);
  if (first.failedChecks.length === 0 || (clauses.length === 1 && sentence === source.text)) return first;

  const retry = await translateParts(source, clauses.length > 1 ? clauses : [sentence], callModel).catch(
    (error: unknown) => {
      if (!isUnusableOutput(error)) throw error;
    },
  );
  return retry && retry.failedChecks.length < first.failedChecks.length ? retry : first;
}

/** Even a flagged caption shows no kana or hangul and has every code. The original stands in for an empty one. */
function formatFlaggedText(sourceText: string, translation: string): string {
  const text = translation.replace(FOREIGN_LETTER, "");
  if (!/[\p{Letter}\d]/u.test(text)) return sourceText.replace(FOREIGN_LETTER, "");
  return [text, ...findMissingCodes(sourceText, text).map((code) => `(${code})`)].join(" ");
}

/** `sentence` is an output of `cleanText`. A draft is repaired but not retried. */
export async function translateSentence(
  sentence: string,
  srcLang: Language,
  isDraft: boolean,
  callModel: ModelCall,
): Promise<CheckedTranslation> {
  const source = analyzeText(sentence, srcLang);
  const fixedText = needsTranslation(source) ? translateShortReply(sentence, srcLang) : source.text;
  if (fixedText !== undefined)
    return { text: cleanText(fixedText, getTargetLanguage(srcLang)), failedChecks: [] };

  const result = await (isDraft
    ? translateParts(source, [source.text], callModel)
    : translateWithRetry(sentence, source, callModel));
  return result.failedChecks.length > 0
    ? { ...result, text: formatFlaggedText(source.text, result.text) }
    : result;
}
