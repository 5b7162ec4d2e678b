/** A shorter repetition is ordinary speech: 那个那个, "no, no, no", "555 5555". */
const MIN_LOOP_TOKENS = 12;

export interface Loop {
  /** Index of the first token of the first occurrence. */
  start: number;
  period: number;
}

/** Finds the shortest unit that repeats up to the end of `tokenIds`, over at least `MIN_LOOP_TOKENS`. */
export function findTrailingLoop(tokenIds: number[]): Loop | undefined {
  for (let period = 1; period * 2 <= tokenIds.length; period++) {
    let start = tokenIds.length - period;
    while (start > 0 && tokenIds[start - 1] === tokenIds[start - 1 + period]) start--;
    if (tokenIds.length - start >= Math.max(MIN_LOOP_TOKENS, period * 2)) return { start, period };
  }
  return undefined;
}

/** Keeps the first occurrence of a trailing loop's unit. */
export function removeTrailingLoop(tokenIds: number[]): number[] {
  const loop = findTrailingLoop(tokenIds);
  return loop ? tokenIds.slice(0, loop.start + loop.period) : tokenIds;
}
