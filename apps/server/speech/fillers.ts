const WORD_PATTERN = /\bmm+ hmm+\b|[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/giu;
/** Only the first letter may be a capital, because "ER" is the emergency room. */
const FILLER_PATTERN = /^(?:[Uu]u*(?:h*m+|h+)|[Ee]r+m*|[AaEe]h+|[HhMm]m+|[呃额唔啊]+)$/u;

/**
 * True when `text` has no word other than hesitation sounds. "Uh-huh", "mm-hmm", "uh-uh" and 嗯 answer a
 * question, so they are not fillers.
 */
export function isFillerOnly(text: string): boolean {
  return (text.match(WORD_PATTERN) ?? []).every((word) => FILLER_PATTERN.test(word));
}
