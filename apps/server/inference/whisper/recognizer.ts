import { type Language, SAMPLE_RATE, detectLanguage, getTargetLanguage } from "@/packages/contract";
import { addSpeculation, getMeanLogProbability, searchBeams } from "./beam-search";
import { normalizeGain } from "./gain";
import { loadWhisperModel } from "./model";
import { removeTrailingLoop } from "./repetition";
import { TokenTree } from "./token-tree";
import { loadVocabulary } from "./vocabulary";
import type { JobContext, SpeechRecognizer } from "../engines";
import { cleanTranscript } from "../transcript-text";

export interface WhisperOptions {
  finalModelDirectory: string;
  partialModelDirectory: string;
  threadCount: number;
}

export async function loadWhisperRecognizer(options: WhisperOptions): Promise<SpeechRecognizer<JobContext>> {
  const vocabulary = await loadVocabulary(options.finalModelDirectory);
  const finalModel = await loadWhisperModel(options.finalModelDirectory, vocabulary, options.threadCount);
  const partialModel = await loadWhisperModel(options.partialModelDirectory, vocabulary, options.threadCount);
  return {
    async recognize({ samples, isFinal, hypothesis }, job) {
      const model = isFinal ? finalModel : partialModel;
      const padding = { denseFrameCount: 25, sparseFrameCount: 48 };
      const tree = new TokenTree(await model.encodeAudio(normalizeGain(samples), padding, job));
      const start = tree.addPath(tree.root, [vocabulary.startTokenId]);
      const prompts = {
        en: tree.addPath(start, [vocabulary.languageTokenIds.en, ...vocabulary.taskTokenIds]),
        zh: tree.addPath(start, [vocabulary.languageTokenIds.zh, ...vocabulary.taskTokenIds]),
      };
      const expectedLanguage = hypothesis?.language ?? "en";
      const expectedIds = hypothesis?.text
        ? vocabulary.encodeText(expectedLanguage === "en" ? ` ${hypothesis.text}` : hypothesis.text)
        : [];
      await tree.evaluateNodes([addSpeculation(tree, prompts[expectedLanguage], [], expectedIds)]);
      const control = start.prediction!.controlLogProbabilities;
      const spokenLanguage: Language = control.en >= control.zh ? "en" : "zh";
      const sequence = await searchBeams(tree, prompts[spokenLanguage], {
        vocabulary,
        beamWidth: 1,
        hypothesis: expectedIds,
        shouldTruncate: (tokenIds) => tokenIds.length >= 10 + (12 * samples.length) / SAMPLE_RATE,
      });
      const tokenIds =
        sequence.status === "complete" ? sequence.tokenIds : removeTrailingLoop(sequence.tokenIds);
      const text = Math.exp(control.noSpeech) > 0.4 ? "" : cleanTranscript(vocabulary.decodeTokens(tokenIds));
      const language = /\p{Letter}/u.test(text) ? detectLanguage(text) : spokenLanguage;
      return {
        text,
        language,
        languageProbability: 1 / (1 + Math.exp(control[getTargetLanguage(language)] - control[language])),
        isLowConfidence: sequence.status === "truncated" || getMeanLogProbability(sequence) < -1,
      };
    },
  };
}
