/** A number, a Latin word or any other letter, with the spaces and punctuation before it. */
const TOKEN = /[^\p{L}\p{N}]*(?:\d+(?:[.,:/-]\d+)*[%万亿]?|[a-z]+(?:['’-][a-z]+)*|[\p{L}\p{N}])/giu;

function extractNumber(token: string): string | undefined {
  return /\d.*/.exec(token)?.[0];
}

/**
 * Returns the function that gives the text to show for each successive draft translation of one segment:
 * the prefix that the previous draft confirms, and the first third of the rest. The result is always a
 * prefix of the newest draft, so text that it contradicts never stays.
 */
export function createDraftStabilizer(): (translation: string) => string {
  let previousTokens: string[] = [];

  return (translation) => {
    const tokens = translation.match(TOKEN) ?? [];
    const differenceIndex = tokens.findIndex((token, index) => token !== previousTokens[index]);
    const stableTokens =
      differenceIndex === -1
        ? tokens
        : tokens.slice(0, differenceIndex + Math.ceil((tokens.length - differenceIndex) / 3));

    // A number waits for a second draft, because "one hundred" may be the start of 171.
    const previousNumbers = previousTokens.map(extractNumber);
    const newNumberIndex = stableTokens
      .map(extractNumber)
      .findIndex((number) => number && !previousNumbers.includes(number));

    previousTokens = tokens;
    return (newNumberIndex === -1 ? stableTokens : stableTokens.slice(0, newNumberIndex)).join("");
  };
}
