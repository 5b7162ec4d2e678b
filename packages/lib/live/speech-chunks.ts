import { splitSentences } from "@/packages/contract";

/** About 1.5 s of speech, whose synthesis takes about 1.2 s. */
const FIRST_CHUNK_WORD_COUNT = 5;
/** A shorter fragment would sound like a sentence of its own. */
const MIN_FRAGMENT_WORD_COUNT = 3;
/** Synthesis is about twice as fast as speech, so the next chunk is ready in time if it is at most twice as long. */
const GROWTH_FACTOR = 2;

const CLAUSE_END = /[,;:]$/;
const PHRASE_OPENER =
  /^(?:but|because|and|or|if|unless|when|while|until|although|which|since|before|after|without|with|for|from|at|in)$/;
const QUANTITY_PART = /\d|^(?:hundred|thousand|million|one|two|three|four|five|six|seven|eight|nine|ten)\b/i;
/** Words that modify the phrase after them: "not before", "only if". */
const MODIFIER = /^(?:not|never|only|even|except|but|and|or)$|n['’]t$/i;

/** True when a pause between the two words changes neither a quantity nor the scope of a negation. */
function isPhraseBoundary(previousWord: string, nextWord: string): boolean {
  if (CLAUSE_END.test(previousWord))
    return !(QUANTITY_PART.test(previousWord) && QUANTITY_PART.test(nextWord));
  return PHRASE_OPENER.test(nextWord) && !QUANTITY_PART.test(previousWord) && !MODIFIER.test(previousWord);
}

/** Returns the length of the longest phrase within `maxWordCount`, or else of the shortest one. */
function findChunkLength(words: string[], maxWordCount: number): number {
  if (words.length <= maxWordCount) return words.length;
  const boundaries = [...words.keys()].filter(
    (index) =>
      Math.min(index, words.length - index) >= MIN_FRAGMENT_WORD_COUNT &&
      isPhraseBoundary(words[index - 1]!, words[index]!),
  );
  return boundaries.findLast((index) => index <= maxWordCount) ?? boundaries[0] ?? words.length;
}

/** Splits English into the texts of consecutive `/tts` requests: sentences, with a long first one cut into phrases. */
export function splitSpeech(text: string): string[] {
  const [firstSentence, ...otherSentences] = splitSentences(text);
  const words = firstSentence?.split(/\s+/) ?? [];
  const chunks: string[] = [];
  for (let maxWordCount = FIRST_CHUNK_WORD_COUNT; words.length > 0; maxWordCount *= GROWTH_FACTOR) {
    chunks.push(words.splice(0, findChunkLength(words, maxWordCount)).join(" "));
  }
  return [...chunks, ...otherSentences];
}
