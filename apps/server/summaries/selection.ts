import { SUMMARY_LIST_NAMES } from "@/packages/contract";
import type { SummaryItem } from "./item";
import { extractTerms } from "./terms";

const BASE_ITEM_LIMITS = { keyPoints: 8, decisions: 6, followUps: 4 } as const;
const LINES_PER_EXTRA_ITEM = 200;
const MAX_EXTRA_ITEMS = 10;
/** Bounds the quadratic search for duplicates. */
const MAX_CANDIDATES = 500;

interface Candidate {
  item: SummaryItem;
  /** Each term with its unit, qualifier, negation and mood. */
  keys: string[];
}

function createCandidate(item: SummaryItem): Candidate {
  const keys = extractTerms(item.text).map(({ key, quantity, qualifier, polarity, isHypothetical }) =>
    [key, quantity?.units[0]?.en[0], qualifier, polarity === "positive", isHypothetical].join(),
  );
  return { item, keys };
}

/** Needs every term, because two prescriptions can differ in a single word. */
function isCoveredBy(candidate: Candidate, other: Candidate): boolean {
  return candidate.keys.every((key) => other.keys.includes(key));
}

/** Keeps the more complete of two items that say the same, or else the earlier one, at the higher importance. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  let keptCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    const survivor = keptCandidates.find((other) => isCoveredBy(candidate, other)) ?? candidate;
    keptCandidates.push(candidate);
    const duplicates = keptCandidates.filter((other) => isCoveredBy(other, survivor));
    survivor.item = {
      ...survivor.item,
      importance: Math.max(...duplicates.map(({ item }) => item.importance)),
    };
    keptCandidates = keptCandidates.filter((other) => other === survivor || !duplicates.includes(other));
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
  const uniqueItems = mergeDuplicates(selectMostImportant(items, MAX_CANDIDATES).map(createCandidate)).map(
    ({ item }) => item,
  );
  const extraCount = Math.min(MAX_EXTRA_ITEMS, Math.floor(lineCount / LINES_PER_EXTRA_ITEM));
  return SUMMARY_LIST_NAMES.flatMap((listName) =>
    selectMostImportant(
      uniqueItems.filter((item) => item.listName === listName),
      BASE_ITEM_LIMITS[listName] + extraCount,
    ),
  );
}
