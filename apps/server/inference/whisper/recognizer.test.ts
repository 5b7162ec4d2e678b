import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { type Language, SAMPLE_RATE } from "@/packages/contract";
import { recognizeSpeech } from "./recognizer";
import type { Decoder, Prediction } from "./token-tree";
import type { Vocabulary } from "./vocabulary";
import type { Recognition, RecognitionRequest } from "../engines";

/** Each character is a token. */
const vocabulary: Vocabulary = {
  endTokenId: 0,
  startTokenId: 1,
  noSpeechTokenId: 2,
  languageTokenIds: { en: 3, zh: 4 },
  taskTokenIds: [5],
  encodeText: (text) => [...text].map((character) => character.codePointAt(0)!),
  decodeTokens: (tokenIds) => String.fromCodePoint(...tokenIds),
  isTokenAllowed: (tokenId) => tokenId !== "[".codePointAt(0),
};

/** What the fake model predicts. */
interface Script extends Partial<Record<Language, string>> {
  controlProbabilities?: Partial<Prediction["controlLogProbabilities"]>;
  /** By character; 0.95 for the others. */
  tokenProbabilities?: Record<string, number>;
  annotationProbability?: number;
}

function predictToken(script: Script, [, languageTokenId, , ...textTokenIds]: number[]): Prediction {
  const text = script[languageTokenId === vocabulary.languageTokenIds.zh ? "zh" : "en"] ?? "";
  const prefix = vocabulary.decodeTokens(textTokenIds);
  const character = text.startsWith(prefix) ? (text[prefix.length] ?? "\0") : "#";
  const { en = 0.9, zh = 0.001, noSpeech = 0.01 } = script.controlProbabilities ?? {};
  const probabilities = {
    "[": prefix === "" ? (script.annotationProbability ?? 0) : 0,
    [character]: script.tokenProbabilities?.[character] ?? 0.95,
  };
  return {
    candidates: Object.entries(probabilities)
      .map(([token, probability]) => ({
        tokenId: token.codePointAt(0)!,
        logProbability: Math.log(probability),
      }))
      .sort((first, second) => second.logProbability - first.logProbability),
    controlLogProbabilities: { en: Math.log(en), zh: Math.log(zh), noSpeech: Math.log(noSpeech) },
  };
}

/** Recognizes 2 s of audio; each encoder run consumes one of `scripts`. */
async function recognizeScripts(
  scripts: Script[],
  request: Partial<RecognitionRequest> = {},
): Promise<Recognition & { encoderRunCount: number; decoderPassCount: number }> {
  const counts = { encoderRunCount: 0, decoderPassCount: 0 };
  async function encodeAudio(): Promise<Decoder> {
    const script = scripts[counts.encoderRunCount++]!;
    const cachedTokenIds: number[] = [];
    return async ({ tokenIds, positions, attentionBias }) => {
      counts.decoderPassCount++;
      const columnCount = cachedTokenIds.push(...tokenIds);
      return [...positions].map((position, row) => {
        const visibleTokenIds = cachedTokenIds.filter(
          (_, column) => attentionBias[row * columnCount + column] === 0,
        );
        expect(visibleTokenIds).toHaveLength(position + 1);
        return predictToken(script, visibleTokenIds);
      });
    };
  }
  const fullRequest = { samples: new Float32Array(2 * SAMPLE_RATE), isFinal: true, ...request };
  const job = { checkpoint: async () => {} };
  return { ...(await recognizeSpeech({ encodeAudio }, vocabulary, fullRequest, job)), ...counts };
}

describe("hypothesis", () => {
  const en = " Do not drive today.";

  it("never changes the text", async () => {
    const text = fc.string({ unit: fc.constantFrom(..."我不能来"), minLength: 1, maxLength: 11 });
    await fc.assert(
      fc.asyncProperty(text, text, fc.constantFrom("en", "zh"), async (zh, hypothesisText, language) => {
        const script = { zh, controlProbabilities: { en: 0.01, zh: 0.9 } };
        const hypothesis = { text: hypothesisText, language };
        expect(await recognizeScripts([script], { hypothesis })).toMatchObject({ text: zh, language: "zh" });
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it.each([
    ["", 21],
    ["Do not drive today.", 2],
    ["Do drive today.", 8],
  ])("%j needs at most %d decoder passes", async (text, maxPassCount) => {
    const result = await recognizeScripts([{ en }], { hypothesis: { text, language: "en" } });
    expect(result.text).toBe(en.trim());
    expect(result.decoderPassCount).toBeLessThanOrEqual(maxPassCount);
  });
});

describe("language", () => {
  const script = { en: " How", zh: "好", tokenProbabilities: { H: 0.3 } };

  it("follows the more probable text when the language tokens are close", async () => {
    const result = await recognizeScripts([{ ...script, controlProbabilities: { en: 0.5, zh: 0.4 } }]);
    expect(result).toMatchObject({ text: "好", language: "zh" });
  });

  it("decodes one language when the other cannot outscore it", async () => {
    expect(await recognizeScripts([script])).toMatchObject({ text: "How", decoderPassCount: 5 });
  });

  it("follows the script of the text, or the language token for digits", async () => {
    const controlProbabilities = { en: 0.01, zh: 0.9 };
    expect(await recognizeScripts([{ zh: "Bye", controlProbabilities }])).toMatchObject({ language: "en" });
    expect(await recognizeScripts([{ zh: "12", controlProbabilities }])).toMatchObject({ language: "zh" });
  });
});

describe("repetition", () => {
  const loop = { en: ` It is ${"6-5-".repeat(100)}` };

  it("decodes a loop again", async () => {
    const result = await recognizeScripts([loop, { en: " It is 6-5-6-1." }]);
    expect(result).toMatchObject({ text: "It is 6-5-6-1.", isLowConfidence: false });
  });

  it("keeps a long repetition that ends by itself", async () => {
    const script = { en: " Card 4 0000 0000 0000 0000." };
    expect(await recognizeScripts([script, script])).toMatchObject({ text: script.en.trim() });
  });

  it("cuts and flags a loop that persists", async () => {
    expect(await recognizeScripts([loop, loop])).toMatchObject({ text: "It is 6-5-", isLowConfidence: true });
  });

  it("cuts a loop in partial text without a second encoder run", async () => {
    const result = await recognizeScripts([loop], { isFinal: false });
    expect(result).toMatchObject({ text: "It is 6-5-", encoderRunCount: 1 });
  });
});

describe("noise", () => {
  it.each<[string, Script]>([
    ["silence", { en: "you", controlProbabilities: { en: 0.02, noSpeech: 0.95 } }],
    ["applause", { en: "Wow", annotationProbability: 0.9, tokenProbabilities: { W: 0.01 } }],
    [
      "a cough",
      { en: "Bye!", controlProbabilities: { en: 0.4, noSpeech: 0.3 }, tokenProbabilities: { B: 0.2 } },
    ],
    ["a cry", { en: "A".repeat(100), controlProbabilities: { en: 0.4 }, tokenProbabilities: { A: 0.1 } }],
  ])("gives no text for %s", async (_, script) => {
    const result = await recognizeScripts([script]);
    expect(result).toMatchObject({ text: "", isLowConfidence: false, encoderRunCount: 1 });
  });

  it.each<Script>([
    { en: "No.", controlProbabilities: { en: 0.5, noSpeech: 0.1 }, tokenProbabilities: { N: 0.45 } },
    { en: "6", controlProbabilities: { en: 0.2, noSpeech: 0.4 }, tokenProbabilities: { 6: 0.5 } },
    { en: "Xanax.", tokenProbabilities: { X: 0.05 } },
    { en: "Sign here, please.", annotationProbability: 0.8, tokenProbabilities: { S: 0.15 } },
  ])("keeps $en spoken over noise", async (script) => {
    expect(await recognizeScripts([script])).toMatchObject({ text: script.en });
  });

  it("keeps a doubtful first word in partial text only", async () => {
    const script = { en: "Let me", controlProbabilities: { en: 0.4 }, tokenProbabilities: { L: 0.1 } };
    expect(await recognizeScripts([script], { isFinal: false })).toMatchObject({ text: "Let me" });
    expect(await recognizeScripts([script])).toMatchObject({ text: "" });
  });
});

describe("confidence", () => {
  it.each([
    [{ 1: 0.3, 5: 0.3 }, true],
    [{ ",": 0.3, ".": 0.3 }, false],
  ])("with token probabilities %j, isLowConfidence is %s", async (tokenProbabilities, isLowConfidence) => {
    const result = await recognizeScripts([{ en: " Take 15 drops, after meals.", tokenProbabilities }]);
    expect(result).toMatchObject({ isLowConfidence });
  });
});
