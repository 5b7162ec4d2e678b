import { countMatchingTokens } from "../token-match";

/**
 * llama.cpp's CPU kernels multiply this many tokens at once, in the time of two single tokens.
 * The remainder of a batch is multiplied token by token.
 */
export const TOKEN_GROUP_SIZE = 4;
/** After a shorter match, predictions are refuted too often to repay their cost. */
const MIN_MATCHING_TOKENS = 2;

/**
 * Returns the tokens of `guess` that follow its longest match with the end of `output`, so that prediction
 * resumes after a changed word. They fill the last token group of a batch of `inputCount` tokens.
 */
export function predictTokens<Token>(output: Token[], guess: Token[], inputCount: number): Token[] {
  const matchCounts = guess.map((_, index) => countMatchingTokens(output, guess, index));
  const bestCount = Math.max(...matchCounts);
  if (bestCount < Math.min(MIN_MATCHING_TOKENS, output.length)) return [];
  const freeCount = TOKEN_GROUP_SIZE - 1 - ((inputCount - 1) % TOKEN_GROUP_SIZE);
  return guess.slice(matchCounts.indexOf(bestCount)).slice(0, freeCount);
}
