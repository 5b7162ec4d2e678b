import { SUMMARY_LIST_NAMES } from "@/packages/contract";
import type { SummaryItem } from "./item";
import { extractTerms } from "./terms";

const BASE_ITEM_LIMITS = { keyPoints: 8, decisions: 6, followUps: 4 } as const;
const LINES_PER_EXTRA_ITEM = 200;
const MAX_EXTRA_ITEMS = 10;

interface Candidate {
  item: SummaryItem;
  /** Each term with its qualifier and negation. */
  keys: string[];
}

function createCandidate(item: SummaryItem): Candidate {
  const keys = extractTerms(item.text).map(({ key, qualifier, polarity }) =>
    [key, qualifier, polarity === "positive"].join(),
  );
  return { item, keys };
}

/** Needs every term, because two prescriptions can differ in a single word. */
function isCoveredBy(candidate: Candidate, other: Candidate): boolean {
  return candidate.keys.every((key) => other.keys.includes(key));
}

/** Keeps the more complete of two items that say the same, or else the earlier one. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  let keptCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    if (keptCandidates.some((other) => isCoveredBy(candidate, other))) continue;
    keptCandidates = [...keptCandidates.filter((other) => !isCoveredBy(other, candidate)), candidate];
  }
  return keptCandidates;
}

/** Keeps the `limit` most important items in order. Ties are sampled evenly from the first to the last. */
function selectMostImportant(items: SummaryItem[], limit: number): SummaryItem[] {
  if (items.length <= limit) return items;
  const threshold = items.map(({ importance }) => importance).sort((left, right) => right - left)[limit - 1]!;
  const ties = items.filter(({ importance }) => importance === threshold);
  const tieLimit = limit - items.filter(({ importance }) => importance > threshold).length;
  const stride = (ties.length - 1) / Math.max(1, tieLimit - 1);
  const sampledTies = Array.from({ length: tieLimit }, (_, index) => ties[Math.round(index * stride)]);
  return items.filter((item) => item.importance > threshold || sampledTies.includes(item));
}

/** Reduces the items of all chunks to a summary whose length grows slowly with `lineCount`. */
export function selectItems(items: SummaryItem[], lineCount: number): SummaryItem[] {
  const uniqueItems = mergeDuplicates(items.map(createCandidate)).map(({ item }) => item);
  const extraCount = Math.min(MAX_EXTRA_ITEMS, Math.floor(lineCount / LINES_PER_EXTRA_ITEM));
  return SUMMARY_LIST_NAMES.flatMap((listName) =>
    selectMostImportant(
      uniqueItems.filter((item) => item.listName === listName),
      BASE_ITEM_LIMITS[listName] + extraCount,
    ),
  );
}
