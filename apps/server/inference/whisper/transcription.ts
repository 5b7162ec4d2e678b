import { type Language, getTargetLanguage } from "@/packages/contract";
import { getMean } from "./confidence";
import { INITIAL_SPECULATION_LENGTH, type Sequence, searchSequence } from "./greedy-search";
import { type Decoder, type TokenNode, TokenTree } from "./token-tree";
import type { Vocabulary } from "./vocabulary";
import type { RecognitionRequest } from "../engines";

export interface TranscriptionOptions {
  vocabulary: Vocabulary;
  hypothesis: RecognitionRequest["hypothesis"];
  /** Also decodes the less probable language when its text could outscore the first. */
  shouldCompareLanguages: boolean;
  shouldTruncate(tokenIds: number[]): boolean;
}

export interface Transcription extends Sequence {
  /** The language token of the prompt. */
  language: Language;
  /** After the start token, among all of Whisper's languages. */
  controlLogProbabilities: Record<Language | "noSpeech", number>;
  /** That the text is empty or starts with a sound annotation, had annotations been allowed. */
  annotationProbability: number;
}

/** Weight of the text's mean log probability against the log probability of its language token. */
const TEXT_SCORE_WEIGHT = 2;
const ANNOTATION_START = /[[(*♪【（]/;

function scoreTranscription({ language, controlLogProbabilities, logProbabilities }: Transcription): number {
  return controlLogProbabilities[language] + TEXT_SCORE_WEIGHT * getMean(logProbabilities);
}

/** Restores Whisper's spelling of cleaned text: a leading space in English, ASCII commas in Chinese. */
function encodeHypothesis({ vocabulary, hypothesis }: TranscriptionOptions, language: Language): number[] {
  if (!hypothesis?.text || hypothesis.language !== language) return [];
  return vocabulary.encodeText(language === "en" ? ` ${hypothesis.text}` : hypothesis.text.normalize("NFKC"));
}

function getAnnotationProbability(prompt: TokenNode, { endTokenId, decodeTokens }: Vocabulary): number {
  const { candidates } = prompt.prediction!;
  return candidates
    .filter(({ tokenId }) => tokenId === endTokenId || ANNOTATION_START.test(decodeTokens([tokenId])))
    .reduce((sum, { logProbability }) => sum + Math.exp(logProbability), 0);
}

/** Chooses between English and Mandarin, and decodes the audio that `decoder` attends to. */
export async function transcribeAudio(
  decoder: Decoder,
  options: TranscriptionOptions,
): Promise<Transcription> {
  const { vocabulary, shouldTruncate } = options;
  const tree = new TokenTree(decoder);
  const start = tree.addPath(tree.root, [vocabulary.startTokenId]);
  const addPrompt = (language: Language): TokenNode =>
    tree.addPath(start, [vocabulary.languageTokenIds[language], ...vocabulary.taskTokenIds]);

  // The pass that detects the language also starts the text of the expected one.
  const expectedLanguage = options.hypothesis?.language ?? "en";
  const speculation = encodeHypothesis(options, expectedLanguage).slice(0, INITIAL_SPECULATION_LENGTH);
  await tree.evaluatePath(tree.addPath(addPrompt(expectedLanguage), speculation));
  const { controlLogProbabilities } = start.prediction!;

  async function decodeLanguage(language: Language): Promise<Transcription> {
    const prompt = addPrompt(language);
    const hypothesis = encodeHypothesis(options, language);
    const sequence = await searchSequence(tree, prompt, { vocabulary, hypothesis, shouldTruncate });
    const annotationProbability = getAnnotationProbability(prompt, vocabulary);
    return { ...sequence, language, controlLogProbabilities, annotationProbability };
  }

  const first = await decodeLanguage(controlLogProbabilities.en >= controlLogProbabilities.zh ? "en" : "zh");
  const otherLanguage = getTargetLanguage(first.language);
  // Text only lowers a score, so the language token's log probability is an upper bound.
  const isDecided = scoreTranscription(first) >= controlLogProbabilities[otherLanguage];
  if (isDecided || !options.shouldCompareLanguages) return first;
  const second = await decodeLanguage(otherLanguage);
  return !second.isTruncated && scoreTranscription(second) > scoreTranscription(first) ? second : first;
}
