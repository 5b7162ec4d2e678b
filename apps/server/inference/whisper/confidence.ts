import type { Transcription } from "./transcription";
import type { Vocabulary } from "./vocabulary";

type TokenDecoder = Pick<Vocabulary, "decodeTokens">;

const MIN_SPEECH_PROBABILITY = 0.3;
/** Text of this length and mean log probability is speech even when music or noise dominates the audio. */
const MIN_FLUENT_TOKENS = 6;
const MIN_FLUENT_LOG_PROBABILITY = -0.5;
/** A cough or a sneeze that passes for speech is decoded as an English interjection: "Bye!", "Hey". */
const MAX_INTERJECTION_WORDS = 2;
const MIN_INTERJECTION_PROBABILITY = 0.135;
/** For the joint probability of the two least probable word tokens. */
const MIN_CONFIDENCE = 0.12;

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Whisper writes words for any sound, so its text counts only when the probabilities support it. */
export function containsSpeech(transcription: Transcription, { decodeTokens }: TokenDecoder): boolean {
  const { tokenIds, controlLogProbabilities, annotationProbability, language, isTruncated } = transcription;
  const [firstLogProbability = 0, ...laterLogProbabilities] = transcription.logProbabilities;
  const speechProbability = (1 - Math.exp(controlLogProbabilities.noSpeech)) * (1 - annotationProbability);
  if (speechProbability < MIN_SPEECH_PROBABILITY) {
    const isFluent = getMean(laterLogProbabilities) >= MIN_FLUENT_LOG_PROBABILITY;
    return isFluent && !isTruncated && new Set(tokenIds).size >= MIN_FLUENT_TOKENS;
  }
  const distinctWords = new Set(
    decodeTokens(tokenIds)
      .toLowerCase()
      .match(/[\p{Script=Latin}']+|[\p{L}\p{N}]/gu),
  );
  if (language !== "en" || distinctWords.size > MAX_INTERJECTION_WORDS) return true;
  const wordProbability = Math.exp(controlLogProbabilities.en + firstLogProbability);
  return speechProbability * wordProbability >= MIN_INTERJECTION_PROBABILITY;
}

/** Uses the least probable tokens because a mean would hide one misheard number in a long sentence. */
export function hasLowConfidence(transcription: Transcription, { decodeTokens }: TokenDecoder): boolean {
  const { tokenIds, logProbabilities, isTruncated } = transcription;
  const [lowest = 0, secondLowest = 0] = tokenIds
    // U+FFFD is a token that holds part of a Han character.
    .flatMap((tokenId, index) =>
      /[\p{L}\p{N}\uFFFD]/u.test(decodeTokens([tokenId])) ? logProbabilities[index]! : [],
    )
    .sort((first, second) => first - second);
  return isTruncated || Math.exp(lowest + secondLowest) < MIN_CONFIDENCE;
}
