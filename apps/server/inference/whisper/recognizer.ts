import { SAMPLE_RATE, detectLanguage, getTargetLanguage } from "@/packages/contract";
import { containsSpeech, hasLowConfidence } from "./confidence";
import { normalizeGain } from "./gain";
import { type WhisperModel, loadWhisperModel } from "./model";
import { findTrailingLoop, removeTrailingLoop } from "./repetition";
import type { Padding } from "./sparse-padding";
import { type Transcription, transcribeAudio } from "./transcription";
import { type Vocabulary, loadVocabulary } from "./vocabulary";
import type { JobContext, Recognition, RecognitionRequest, SpeechRecognizer } from "../engines";
import { cleanTranscript } from "../transcript-text";

export interface WhisperOptions {
  finalModelDirectory: string;
  /** Its model must have the vocabulary of the final model. */
  partialModelDirectory: string;
  threadCount: number;
}

// A model uses a few fixed padding positions as attention sinks, and a stride that samples too many or too
// few of them distorts the text. Run the recognition benchmark after changing a stride, even by 1.
const PARTIAL_PADDING: Padding = { denseFrameCount: 25, sparseStride: 59 };
const FINAL_PADDING: Padding = { denseFrameCount: 25, sparseStride: 29 };
const RETRY_PADDING: Padding = { denseFrameCount: 100, sparseStride: 7 };

// Above the fastest Mandarin and dictated digits, and below Whisper's 448 positions for 30 s.
const BASE_TOKEN_LIMIT = 12;
const MAX_TOKENS_PER_SECOND = 12;

function toRecognition(transcription: Transcription, vocabulary: Vocabulary, isFinal: boolean): Recognition {
  const { tokenIds, isTruncated, controlLogProbabilities } = transcription;
  const rawText = vocabulary.decodeTokens(isTruncated ? removeTrailingLoop(tokenIds) : tokenIds);
  const text = containsSpeech(transcription, vocabulary, isFinal) ? cleanTranscript(rawText) : "";
  // A Mandarin accent can select the Chinese language token and still be written in English.
  const language = /\p{Letter}/u.test(text) ? detectLanguage(text) : transcription.language;
  const logOdds = controlLogProbabilities[language] - controlLogProbabilities[getTargetLanguage(language)];
  return {
    text,
    language,
    languageProbability: 1 / (1 + Math.exp(-logOdds)),
    isLowConfidence: text !== "" && hasLowConfidence(transcription, vocabulary),
  };
}

export async function recognizeSpeech(
  model: WhisperModel,
  vocabulary: Vocabulary,
  { samples: rawSamples, isFinal, hypothesis }: RecognitionRequest,
  job: JobContext,
): Promise<Recognition> {
  const samples = normalizeGain(rawSamples);
  const tokenLimit = BASE_TOKEN_LIMIT + (MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE;
  const options = { vocabulary, hypothesis, shouldCompareLanguages: isFinal };
  const padding = isFinal ? FINAL_PADDING : PARTIAL_PADDING;
  let transcription = await transcribeAudio(await model.encodeAudio(samples, padding, job), {
    ...options,
    shouldTruncate: (tokenIds) => tokenIds.length >= tokenLimit || findTrailingLoop(tokenIds) !== undefined,
  });
  if (isFinal && transcription.isTruncated && containsSpeech(transcription, vocabulary, isFinal)) {
    // A spoken repetition ends by itself and a loop does not, so only the token limit stops the retry.
    transcription = await transcribeAudio(await model.encodeAudio(samples, RETRY_PADDING, job), {
      ...options,
      shouldTruncate: (tokenIds) => tokenIds.length >= tokenLimit,
    });
  }
  return toRecognition(transcription, vocabulary, isFinal);
}

export async function loadWhisperRecognizer(options: WhisperOptions): Promise<SpeechRecognizer<JobContext>> {
  const vocabulary = await loadVocabulary(options.finalModelDirectory);
  const finalModel = await loadWhisperModel(options.finalModelDirectory, vocabulary, options.threadCount);
  const partialModel = await loadWhisperModel(options.partialModelDirectory, vocabulary, options.threadCount);
  const recognizer: SpeechRecognizer<JobContext> = {
    recognize: (request, job) =>
      recognizeSpeech(request.isFinal ? finalModel : partialModel, vocabulary, request, job),
  };
  // The first run allocates the runtime's buffers, which would otherwise delay the first caption.
  for (const isFinal of [true, false]) {
    await recognizer.recognize(
      { samples: new Float32Array(SAMPLE_RATE), isFinal },
      { checkpoint: async () => {} },
    );
  }
  return recognizer;
}
