const WORD_PATTERN = /\bmm+ hmm+\b|[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/giu;
/** Only the first letter may be a capital, because "ER" is the emergency room. */
const FILLER_PATTERN = /^(?:[Uu]u*(?:h*m+|h+)|[Ee]r+m*|[AaEe]h+|[HhMm]m+|[呃额唔啊]+)$/u;
/** With its punctuation. A number counts as one word in both languages. */
const LAST_WORD_PATTERN =
  /(?:[零〇一二两三四五六七八九十百千万亿]+|\p{Script=Han}|[^\s\p{Script=Han}]*[\p{Script=Latin}\d])[^\p{L}\p{N}]*$/u;
/** It has no translation, so it would appear in English in the large caption. */
const LONE_ARTICLE_PATTERN = /^(?:the|an?)$/i;

/**
 * True when `text` has no word other than hesitation sounds. "Uh-huh", "mm-hmm", "uh-uh" and 嗯 answer a
 * question, so they are not fillers.
 */
function isFillerOnly(text: string): boolean {
  return (text.match(WORD_PATTERN) ?? []).every((word) => FILLER_PATTERN.test(word));
}

/**
 * Returns the text that the client receives. A partial loses its last word, because its audio ends inside that
 * word and Whisper guesses the rest: half of "fifteen" becomes "50". The first letter is always a capital, so
 * that a draft and its final share a prefix in the translator's cache.
 */
export function toSegmentText({ text, isFinal }: { text: string; isFinal: boolean }): string {
  const heardText = isFinal
    ? text
    : text.replace(LAST_WORD_PATTERN, "").trimEnd().replace(LONE_ARTICLE_PATTERN, "");
  return isFillerOnly(heardText)
    ? ""
    : heardText.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}
