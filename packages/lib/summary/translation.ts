import {
  detectLanguage,
  getTargetLanguage,
  SUMMARY_LIST_NAMES,
  type Language,
  type Summary,
  type SummaryContent,
} from "@/packages/contract";
import type { ApiClient } from "../api/types";
import { listItems, mapLists } from "./content";

/** One summary item in both languages. */
export type ItemPair = Record<Language, string>;

export interface SummaryTranslation {
  content: SummaryContent;
  /** The items that went through `/translate`. */
  translatedItems: { srcText: string; dstText: string; needsReview: boolean }[];
}

interface TranslateSummaryOptions {
  api: Pick<ApiClient, "translateText">;
  source: SummaryContent;
  srcLang: Language;
  /** Items that keep their counterpart, because translating a translation back would change its meaning. */
  knownPairs: readonly ItemPair[];
  signal?: AbortSignal;
  onProgress?(doneCount: number, itemCount: number): void;
}

/** Pairs the items of both languages by position. Returns none once an edit has put them out of step. */
export function pairItems(summaries: readonly Summary[]): ItemPair[] {
  const zh = summaries.find(({ lang }) => lang === "zh");
  const en = summaries.find(({ lang }) => lang === "en");
  if (!zh || !en || zh.isOutdated || en.isOutdated) return [];
  return SUMMARY_LIST_NAMES.filter((listName) => zh[listName].length === en[listName].length).flatMap(
    (listName) => zh[listName].map((item, index) => ({ zh: item, en: en[listName][index] ?? item })),
  );
}

/** False for an item that was typed in the other language. */
function needsTranslation(item: string, srcLang: Language): boolean {
  return srcLang === "zh" ? /\p{Script=Han}/u.test(item) : detectLanguage(item) === "en";
}

/** Translates `source` one item at a time, so that both languages have the same items in the same order. */
export async function translateSummary(options: TranslateSummaryOptions): Promise<SummaryTranslation> {
  const { api, source, srcLang, knownPairs, signal, onProgress } = options;
  const translations = new Map(knownPairs.map((pair) => [pair[srcLang], pair[getTargetLanguage(srcLang)]]));
  const newItems = [...new Set(listItems(source))].filter(
    (item) => !translations.has(item) && needsTranslation(item, srcLang),
  );
  const translatedItems: SummaryTranslation["translatedItems"] = [];
  for (const srcText of newItems) {
    onProgress?.(translatedItems.length, newItems.length);
    const { text: dstText, needsReview } = await api.translateText({ text: srcText, srcLang }, signal);
    translations.set(srcText, dstText);
    translatedItems.push({ srcText, dstText, needsReview });
  }
  return {
    content: mapLists(source, (items) => items.map((item) => translations.get(item) ?? item)),
    translatedItems,
  };
}
