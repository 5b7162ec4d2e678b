import type { Language, SummaryContent, TranslateResponse } from "@/packages/contract";
import { extractValues } from "../quantities/values";

export interface SummaryItem {
  listName: keyof SummaryContent;
  /** In English. */
  text: string;
  /** Position in its chunk of the statement that it reports. */
  sourceIndex: number;
  /** Decides which items stay when a list is too long. */
  importance: number;
  /** True when "I" or "we" in `text` is the other person. */
  isOtherSpeakerQuote: boolean;
  /** True when it rests on a caption that was marked for review. */
  needsReview: boolean;
}

/** A doubtful translation is shown with its English, and withheld when it states another number. */
function renderDoubtfulTranslation(english: string, chinese: string): string {
  const values = extractValues(english, "en");
  const hasOtherValue = extractValues(chinese, "zh").some((value) => !values.includes(value));
  return hasOtherValue || !chinese
    ? `（未能可靠翻译）${english}`
    : `${chinese}（译文待核对，原文：${english}）`;
}

/**
 * The user reads the Chinese, and sends the English to the other person. Without `hasChineseLines` the user
 * probably spoke English too, so a quote is attributed to nobody.
 */
export function renderItem(
  item: SummaryItem,
  translation: TranslateResponse,
  hasChineseLines = true,
): Record<Language, string> {
  let en = item.text;
  let zh = translation.needsReview ? renderDoubtfulTranslation(en, translation.text) : translation.text;
  if (item.isOtherSpeakerQuote)
    [en, zh] = hasChineseLines ? [`You said: ${en}`, `对方说：${zh}`] : [`“${en}”`, `“${zh}”`];
  if (item.needsReview) [en, zh] = [`${en} (Please confirm.)`, `${zh}（请向对方确认）`];
  return { en, zh };
}
