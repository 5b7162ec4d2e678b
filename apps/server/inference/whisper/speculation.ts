import { countMatchingTokens } from "../token-match";

/** Furthest that a token may be from its counterpart in the hypothesis. */
const MAX_OFFSET = 8;

/**
 * Returns the part of `hypothesis` that probably follows `tokenIds`. It aligns on the longest common suffix,
 * so that speculation resumes after a corrected word.
 */
export function predictContinuation(tokenIds: number[], hypothesis: number[]): number[] {
  if (tokenIds.length === 0) return hypothesis;
  let best = { end: hypothesis.length, score: 0 };
  const lastEnd = Math.min(tokenIds.length + MAX_OFFSET, hypothesis.length);
  for (let end = Math.max(tokenIds.length - MAX_OFFSET, 1); end <= lastEnd; end++) {
    const offsetPenalty = Math.abs(end - tokenIds.length) / (MAX_OFFSET + 1);
    const score = countMatchingTokens(tokenIds, hypothesis, end) - offsetPenalty;
    if (score > best.score) best = { end, score };
  }
  return hypothesis.slice(best.end);
}
