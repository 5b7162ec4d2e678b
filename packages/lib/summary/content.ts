import { SUMMARY_LIST_NAMES, type SummaryContent } from "@/packages/contract";
import { formatTimestamp } from "../i18n/format";
import { summaryCatalogue } from "../i18n/summary";

export const EMPTY_CONTENT: SummaryContent = { keyPoints: [], decisions: [], followUps: [] };

/** Returns only the three lists, each passed through `mapList`. */
export function mapLists(
  { keyPoints, decisions, followUps }: SummaryContent,
  mapList: (items: string[]) => string[],
): SummaryContent {
  return { keyPoints: mapList(keyPoints), decisions: mapList(decisions), followUps: mapList(followUps) };
}

export function listItems(content: SummaryContent): string[] {
  return SUMMARY_LIST_NAMES.flatMap((listName) => content[listName]);
}

/** Trims each item, and removes blank items and the characters that the API refuses. */
export function normalizeContent(content: SummaryContent): SummaryContent {
  return mapLists(content, (items) =>
    items
      .map((item) => item.replace(/[\0\p{Surrogate}]/gu, "").trim())
      .filter((item) => /[^\s\p{Cf}]/u.test(item)),
  );
}

/** Compares the normalized lists. */
export function isSameContent(first: SummaryContent, second: SummaryContent): boolean {
  return JSON.stringify(normalizeContent(first)) === JSON.stringify(normalizeContent(second));
}

/** The message for the other person, in English whatever the interface language. Empty lists are left out. */
export function formatEnglishSummary(
  content: SummaryContent,
  startedAt: string,
): { title: string; text: string } {
  const title = `Summary of our conversation on ${formatTimestamp(startedAt, "en", { dateStyle: "long" })}`;
  const sections = SUMMARY_LIST_NAMES.filter((listName) => content[listName].length > 0).map((listName) =>
    [
      summaryCatalogue.en.lists[listName],
      ...content[listName].map((item) => `- ${item.replaceAll("\n", "\n  ")}`),
    ].join("\n"),
  );
  const request =
    "An app wrote and translated this summary. Please reply to confirm it, or correct anything that is wrong.";
  return { title, text: [title, ...sections, request].join("\n\n") };
}
