const FILLER_PATTERN = /^(?:u+h*m+|u+h+|e+r+m*|a+h+|e+h+|h+m+|m{2,}|[呃额唔啊]+)$/u;

/**
 * True when `text` has no word other than hesitation sounds. "Uh-huh", "mm-hmm", "uh-uh" and 嗯 answer a
 * question, so they are not fillers.
 */
export function isFillerOnly(text: string): boolean {
  const words = text.toLowerCase().match(/\b(?:uh huh|mm+ hmm+)\b|[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu) ?? [];
  return words.every((word) => FILLER_PATTERN.test(word));
}
