import type { Engines } from "@/apps/server/inference/engines";
import type { EngineState } from "@/packages/contract";

const READY_STATE: EngineState = { name: "fake", status: "ready" };
const SPEECH_AMPLITUDE = 0.01;

/** Engines that answer at once. A test replaces a method to observe, delay or fail a call. */
export function createFakeEngines(): Engines {
  return {
    vad: {
      createStream: () => ({
        getSpeechProbability: async (frame) =>
          Number(frame.some((sample) => Math.abs(sample) > SPEECH_AMPLITUDE)),
      }),
    },
    recognizer: {
      recognize: async () => ({
        text: "Good morning.",
        language: "en",
        languageProbability: 1,
        isLowConfidence: false,
      }),
    },
    translator: {
      // Has the target script and the source's numbers, which the translation checks require.
      translate: async ({ text, srcLang }) =>
        [srcLang === "en" ? "译文" : "Translation", ...(text.match(/\d+/g) ?? [])].join(" "),
    },
    synthesizer: {
      synthesize: async () => ({ samples: new Float32Array(2_400).fill(0.1), sampleRate: 24_000 }),
    },
    summarizer: {
      summarize: async ({ turns }) => ({
        title: "Conversation",
        keyPoints: turns.slice(0, 1).map(({ text }) => text),
        decisions: turns.slice(1, 2).map(({ text }) => text),
        followUps: turns.slice(2, 3).map(({ text }) => text),
      }),
    },
    getStates: () => ({
      vad: READY_STATE,
      recognizer: READY_STATE,
      translator: READY_STATE,
      synthesizer: READY_STATE,
      summarizer: READY_STATE,
    }),
  };
}
