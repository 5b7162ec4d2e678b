/** Counts the trailing tokens of `output` that equal the tokens of `guess` before `guessIndex`. */
function countMatchingTokens<Token>(output: Token[], guess: Token[], guessIndex: number): number {
  let count = 0;
  while (
    count < Math.min(output.length, guessIndex) &&
    output.at(-1 - count) === guess[guessIndex - 1 - count]
  ) {
    count++;
  }
  return count;
}

/**
 * Returns the tokens of `guess` that follow its longest match with the end of `output`, so that
 * prediction resumes after a changed word. Returns none when the last output token is not in `guess`.
 */
export function predictTokens<Token>(output: Token[], guess: Token[]): Token[] {
  if (output.length === 0) return guess;
  const matchCounts = guess.map((_, index) => countMatchingTokens(output, guess, index + 1));
  const bestCount = Math.max(0, ...matchCounts);
  return bestCount > 0 ? guess.slice(matchCounts.indexOf(bestCount) + 1) : [];
}
