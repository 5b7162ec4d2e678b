import { predictContinuation } from "./speculation";
import type { ScoredToken, TokenNode, TokenTree } from "./token-tree";
import type { Vocabulary } from "./vocabulary";

export interface SearchOptions {
  vocabulary: Pick<Vocabulary, "endTokenId" | "isTokenAllowed">;
  /** Expected tokens. They save decoder passes and never change the result. */
  hypothesis: number[];
  /** Stops the search before the end token. */
  shouldTruncate(tokenIds: number[]): boolean;
}

export interface Sequence {
  /** Without the end token. */
  tokenIds: number[];
  /** One per token, and one for the end token if it was reached. */
  logProbabilities: number[];
  isTruncated: boolean;
}

// A speculated token costs a fraction of a pass and is wasted after a mismatch, so the
// length of a speculation follows the length of the previous match.
export const INITIAL_SPECULATION_LENGTH = 8;
const MAX_SPECULATION_LENGTH = 24;

function selectToken(node: TokenNode, vocabulary: SearchOptions["vocabulary"]): ScoredToken {
  const { candidates } = node.prediction!;
  const allowedToken = candidates.find(({ tokenId }) => vocabulary.isTokenAllowed(tokenId));
  return allowedToken ?? { ...candidates.at(-1)!, tokenId: vocabulary.endTokenId };
}

/** Continues `prompt` with the likeliest allowed token at each position. */
export async function searchSequence(
  tree: TokenTree,
  prompt: TokenNode,
  options: SearchOptions,
): Promise<Sequence> {
  const { vocabulary, hypothesis, shouldTruncate } = options;
  const tokenIds: number[] = [];
  const logProbabilities: number[] = [];
  let node = prompt;
  let speculationLength = prompt.prediction ? 0 : INITIAL_SPECULATION_LENGTH;
  do {
    if (!node.prediction) {
      const speculation = predictContinuation(tokenIds, hypothesis).slice(0, speculationLength);
      await tree.evaluatePath(tree.addPath(node, speculation));
      speculationLength = 0;
    }
    const { tokenId, logProbability } = selectToken(node, vocabulary);
    logProbabilities.push(logProbability);
    if (tokenId === vocabulary.endTokenId) return { tokenIds, logProbabilities, isTruncated: false };
    tokenIds.push(tokenId);
    node = tree.addPath(node, [tokenId]);
    speculationLength = Math.min(speculationLength + 2, MAX_SPECULATION_LENGTH);
  } while (!shouldTruncate(tokenIds));
  return { tokenIds, logProbabilities, isTruncated: true };
}
