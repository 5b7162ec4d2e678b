import { SUMMARY_LIST_NAMES } from "@/packages/contract";
import { isCritical } from "./cues";
import type { SummaryItem } from "./item";
import { extractTerms } from "./terms";

const BASE_ITEM_LIMITS = { keyPoints: 8, decisions: 5, followUps: 4 } as const;
const LINES_PER_EXTRA_ITEM = 200;
const MAX_EXTRA_ITEMS = 10;
const MIN_DUPLICATE_OVERLAP = 0.8;

interface Candidate {
  item: SummaryItem;
  /** Term keys, with "!" before a negated one. */
  keys: string[];
  valueKeys: string[];
  score: number;
}

function createCandidate(item: SummaryItem): Candidate {
  const terms = extractTerms(item.text);
  const keys = terms.map(({ key, polarity }) => (polarity === "positive" ? key : `!${key}`));
  const valueKeys = keys.filter((_, index) => terms[index]!.quantity);
  const isPositive = terms.some(({ polarity }) => polarity === "positive");
  const score =
    4 * Number(isCritical(item.text, terms)) + 2 * Number(isPositive) + Number(valueKeys.length > 0);
  return { item, keys, valueKeys, score };
}

function isCoveredBy(candidate: Candidate, other: Candidate): boolean {
  const sharedCount = candidate.keys.filter((key) => other.keys.includes(key)).length;
  return (
    sharedCount >= MIN_DUPLICATE_OVERLAP * candidate.keys.length &&
    candidate.valueKeys.every((key) => other.keys.includes(key))
  );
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

/** Keeps the `limit` best candidates in order. Ties are sampled evenly from the first to the last. */
function selectBest(candidates: Candidate[], limit: number): Candidate[] {
  if (candidates.length <= limit) return candidates;
  const minScore = candidates.map(({ score }) => score).sort((left, right) => right - left)[limit - 1]!;
  const ties = candidates.filter(({ score }) => score === minScore);
  const tieLimit = limit - candidates.filter(({ score }) => score > minScore).length;
  const stride = (ties.length - 1) / Math.max(1, tieLimit - 1);
  const sampledTies = Array.from({ length: tieLimit }, (_, index) => ties[Math.round(index * stride)]);
  return candidates.filter((candidate) => candidate.score > minScore || sampledTies.includes(candidate));
}

/** Reduces the items of all chunks to a summary whose length grows slowly with `lineCount`. */
export function selectItems(items: SummaryItem[], lineCount: number): SummaryItem[] {
  const candidates = mergeDuplicates(items.map(createCandidate));
  const extraCount = Math.min(MAX_EXTRA_ITEMS, Math.floor(lineCount / LINES_PER_EXTRA_ITEM));
  return SUMMARY_LIST_NAMES.flatMap((listName) =>
    selectBest(
      candidates.filter(({ item }) => item.listName === listName),
      BASE_ITEM_LIMITS[listName] + extraCount,
    ),
  ).map(({ item }) => item);
}
