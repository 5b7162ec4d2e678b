import type { Transcription } from "./transcription";
import type { Vocabulary } from "./vocabulary";

type TokenDecoder = Pick<Vocabulary, "decodeTokens">;

const MIN_SPEECH_PROBABILITY = 0.3;
/** Text of this length and mean log probability is speech even when music or noise dominates the audio. */
const MIN_FLUENT_TOKENS = 6;
const MIN_FLUENT_LOG_PROBABILITY = -0.5;
/** A cough or a sneeze that passes for speech is decoded as an English interjection: "Bye!", "Hey". */
const MAX_INTERJECTION_WORDS = 2;
/** As in "Thank you". Two longer words are a name, such as "Forest Ranch". */
const MAX_INTERJECTION_LETTERS = 9;
/** Partial audio ends inside a word, and the final text withdraws a wrong draft. */
const MIN_INTERJECTION_PROBABILITY = { final: 0.115, partial: 0.015 };
/** Above this probability of English speech, an improbable word is a name. */
const CLEAR_ENGLISH_PROBABILITY = 0.5;
/** For the joint probability of the two least probable word tokens. */
const MIN_CONFIDENCE = 0.15;
/** U+FFFD is a token that holds part of a Han character. */
const WORD_TOKEN = /[\p{L}\p{N}\uFFFD]/u;

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function canBeInterjection(text: string): boolean {
  const distinctWords = new Set(text.toLowerCase().match(/[\p{Script=Latin}']+|\p{L}/gu));
  const isName = distinctWords.size > 1 && [...distinctWords].join("").length > MAX_INTERJECTION_LETTERS;
  return distinctWords.size <= MAX_INTERJECTION_WORDS && !isName && !/\d/.test(text);
}

/** Whisper writes words for any sound, so its text counts only when the probabilities support it. */
export function containsSpeech(
  transcription: Transcription,
  { decodeTokens }: TokenDecoder,
  isFinal: boolean,
): boolean {
  const { tokenIds, controlLogProbabilities, annotationProbability, language, isTruncated } = transcription;
  const [firstLogProbability = 0, ...laterLogProbabilities] = transcription.logProbabilities;
  const speechProbability = (1 - Math.exp(controlLogProbabilities.noSpeech)) * (1 - annotationProbability);
  if (speechProbability < MIN_SPEECH_PROBABILITY) {
    const isFluent = getMean(laterLogProbabilities) >= MIN_FLUENT_LOG_PROBABILITY;
    return isFluent && !isTruncated && new Set(tokenIds).size >= MIN_FLUENT_TOKENS;
  }
  if (language !== "en" || !canBeInterjection(decodeTokens(tokenIds))) return true;
  const englishProbability = speechProbability * Math.exp(controlLogProbabilities.en);
  if (englishProbability >= CLEAR_ENGLISH_PROBABILITY) return true;
  const wordProbability = englishProbability * Math.exp(firstLogProbability);
  return wordProbability >= MIN_INTERJECTION_PROBABILITY[isFinal ? "final" : "partial"];
}

/** Uses the least probable tokens because a mean would hide one misheard number in a long sentence. */
export function hasLowConfidence(transcription: Transcription, { decodeTokens }: TokenDecoder): boolean {
  const { tokenIds, logProbabilities, isTruncated } = transcription;
  const [firstProbability = 1, ...laterProbabilities] = logProbabilities.map(Math.exp);
  // The first token also chooses between two spellings: letter case, or Simplified and Traditional.
  const probabilities = [Math.min(2 * firstProbability, 1), ...laterProbabilities];
  const [lowest = 1, secondLowest = 1] = tokenIds
    .flatMap((tokenId, index) => (WORD_TOKEN.test(decodeTokens([tokenId])) ? probabilities[index]! : []))
    .sort((first, second) => first - second);
  return isTruncated || lowest * secondLowest < MIN_CONFIDENCE;
}
