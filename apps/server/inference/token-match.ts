/** Counts the trailing tokens of `output` that equal the tokens of `hypothesis` before `endIndex`. */
export function countMatchingTokens<Token>(output: Token[], hypothesis: Token[], endIndex: number): number {
  const maxCount = Math.min(output.length, endIndex);
  let count = 0;
  while (count < maxCount && output.at(-1 - count) === hypothesis[endIndex - 1 - count]) count++;
  return count;
}
