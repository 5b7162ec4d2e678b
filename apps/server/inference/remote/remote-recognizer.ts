import { z } from "zod";
import { detectLanguage, SAMPLE_RATE, type Language } from "@/packages/contract";
import type { JobOptions, Recognition, SpeechRecognizer } from "../engines";
import { cleanTranscript } from "../transcript-text";
import { encodeWav } from "../wav";
import type { RemoteEndpoint } from "./remote-endpoint";

// The thresholds of Whisper's reference decoder. A repetition loop compresses well.
const MIN_LOG_PROBABILITY = -1;
const MAX_COMPRESSION_RATIO = 2.4;
const MAX_NO_SPEECH_PROBABILITY = 0.6;

const SUPPORTED_LANGUAGE = /^(?:en|english|zh|chinese)$/i;

const scoreSchema = z
  .number()
  .nullish()
  .transform((score) => score ?? 0);
const transcriptionSchema = z.object({
  text: z.string(),
  language: z.string().nullish(),
  segments: z
    .array(
      z.object({ avg_logprob: scoreSchema, compression_ratio: scoreSchema, no_speech_prob: scoreSchema }),
    )
    .nullish()
    .transform((segments) => segments ?? []),
});
type Transcription = z.infer<typeof transcriptionSchema>;

function getLogProbability({ segments }: Transcription): number {
  return Math.min(0, ...segments.map((segment) => segment.avg_logprob));
}

function toRecognition(transcription: Transcription, languageProbability: number): Recognition {
  const { segments } = transcription;
  const isNoise =
    segments.length > 0 && segments.every((segment) => segment.no_speech_prob > MAX_NO_SPEECH_PROBABILITY);
  const text = isNoise ? "" : cleanTranscript(transcription.text);
  const isChineseWithoutLetters =
    !/\p{Letter}/u.test(text) && /^(?:zh|chinese)$/i.test(transcription.language ?? "");
  return {
    text,
    language: isChineseWithoutLetters ? "zh" : detectLanguage(text),
    languageProbability,
    isLowConfidence:
      getLogProbability(transcription) < MIN_LOG_PROBABILITY ||
      segments.some((segment) => segment.compression_ratio > MAX_COMPRESSION_RATIO),
  };
}

export function createRemoteRecognizer(endpoint: RemoteEndpoint): SpeechRecognizer {
  function transcribe(file: File, job: JobOptions, language?: Language): Promise<Transcription> {
    const { model } = endpoint.settings;
    return endpoint.sendRequest(job, transcriptionSchema, (client, options) =>
      client.audio.transcriptions.create(
        { file, model, response_format: "verbose_json", temperature: 0, ...(language && { language }) },
        options,
      ),
    );
  }

  return {
    async recognize({ samples }, job) {
      const file = new File([encodeWav(samples, SAMPLE_RATE)], "speech.wav", { type: "audio/wav" });
      const detected = await transcribe(file, job);
      if (!detected.language || SUPPORTED_LANGUAGE.test(detected.language)) return toRecognition(detected, 1);
      // The engine chooses among all languages, and takes a short 对 for Japanese or Korean.
      const candidates = await Promise.all([transcribe(file, job, "en"), transcribe(file, job, "zh")]);
      const [best = candidates[0]] = candidates
        .filter(({ text }) => cleanTranscript(text))
        .sort((a, b) => getLogProbability(b) - getLogProbability(a));
      return toRecognition(best, 0.5);
    },
  };
}
