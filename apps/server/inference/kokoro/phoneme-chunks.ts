/**
 * About 6 s of speech. A chunk is one native step that captions must wait for, and the model itself
 * takes at most 510 phonemes.
 */
export const MAX_CHUNK_LENGTH = 100;
/** A shorter piece of a sentence gets the intonation of a whole one. */
const MIN_CHUNK_LENGTH = 16;

/** Returns the end of the match of `boundary` that is nearest the middle. */
function findCentralBoundary(phonemes: string, boundary: RegExp): number | undefined {
  const getDistance = (index: number): number => Math.abs(index - phonemes.length / 2);
  return [...phonemes.matchAll(boundary)]
    .map((match) => match.index + match[0].length)
    .filter((index) => index >= MIN_CHUNK_LENGTH && index <= phonemes.length - MIN_CHUNK_LENGTH)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Splits at punctuation, or else between words. Only the spaces between chunks are lost. */
export function splitPhonemes(phonemes: string): string[] {
  if (phonemes.length <= MAX_CHUNK_LENGTH) return [phonemes.trim()].filter(Boolean);
  const index =
    findCentralBoundary(phonemes, /[,;:.!?—…] /g) ??
    findCentralBoundary(phonemes, / /g) ??
    Math.floor(phonemes.length / 2);
  return [phonemes.slice(0, index), phonemes.slice(index)].flatMap(splitPhonemes);
}
