import type { Recognition, SpeechRecognizer } from "@/apps/server/inference/engines";
import { detectLanguage, SAMPLE_RATE } from "@/packages/contract";

/** Space-separated words, or a silence in seconds. A word in parentheses is too quiet for the fake VAD. */
export type SpeechPart = string | number;

export interface EncodedSpeech {
  samples: Int16Array;
  words: string[];
  recognizer: SpeechRecognizer;
}

const WORD_SAMPLES = 0.25 * SAMPLE_RATE;
const WORD_GAP_SAMPLES = 0.07 * SAMPLE_RATE;
const QUIET_AMPLITUDE = 100;
const NORMAL_AMPLITUDE = 8_000;

/**
 * Like Whisper, it keeps only the first language of bilingual audio. It loses a word whose start
 * was cut, and guesses one whose end was cut.
 */
function decodeWords(samples: Float32Array, wordsByAmplitude: Map<number, string>): Recognition {
  const words: string[] = [];
  let runLength = 0;
  for (let index = 0; index < samples.length; index++) {
    runLength = samples[index] === samples[index - 1] ? runLength + 1 : 1;
    const word = runLength === WORD_SAMPLES && wordsByAmplitude.get(samples[index]! * 32_768);
    if (word) words.push(word);
  }
  const cutWord = runLength < WORD_SAMPLES && wordsByAmplitude.get(samples.at(-1)! * 32_768);
  if (cutWord) words.push(detectLanguage(cutWord) === "en" ? "guess" : "猜");
  const language = detectLanguage(words[0] ?? "");
  const text = words.filter((word) => detectLanguage(word) === language).join(" ");
  return { text, language, languageProbability: 1, isLowConfidence: false };
}

/** Encodes each word as a constant amplitude, and returns a recognizer that shows exactly which audio it received. */
export function encodeSpeech(parts: SpeechPart[]): EncodedSpeech {
  const wordsByAmplitude = new Map<number, string>();
  const plateaus: { amplitude: number; start: number }[] = [];
  let sampleCount = 0;
  for (const part of parts) {
    if (typeof part === "number") {
      sampleCount += Math.round(part * SAMPLE_RATE);
      continue;
    }
    for (const [index, word] of part.split(" ").entries()) {
      if (index > 0) sampleCount += WORD_GAP_SAMPLES;
      const amplitude = (word.startsWith("(") ? QUIET_AMPLITUDE : NORMAL_AMPLITUDE) + plateaus.length;
      wordsByAmplitude.set(amplitude, word.replace(/[()]/g, ""));
      plateaus.push({ amplitude, start: sampleCount });
      sampleCount += WORD_SAMPLES;
    }
  }
  const samples = new Int16Array(sampleCount);
  for (const { amplitude, start } of plateaus) samples.fill(amplitude, start, start + WORD_SAMPLES);
  return {
    samples,
    words: [...wordsByAmplitude.values()],
    recognizer: { recognize: async (request) => decodeWords(request.samples, wordsByAmplitude) },
  };
}

/** Returns distinct words, which take 0.32 s each, with a period after every `sentenceLength`. */
export function createWords(wordCount: number, stem = "Word", sentenceLength = Infinity): string {
  return Array.from(
    { length: wordCount },
    (_, index) => `${stem}${index}${(index + 1) % sentenceLength === 0 ? "." : ""}`,
  ).join(" ");
}
