import type { Summarizer } from "@/apps/server/inference/engines";
import { classifySentence } from "@/apps/server/summaries/cues";
import { isQuestion } from "@/apps/server/summaries/evidence";
import { splitSentences, type SummaryContent } from "@/packages/contract";

const MAX_SENTENCES = 6;

/** Extracts the longest statements of a chunk. With no title, the record keeps the one from its first line. */
export function createExtractiveSummarizer(): Summarizer<unknown> {
  return {
    async summarize({ turns }) {
      const sentences = turns
        .flatMap(({ text }) => splitSentences(text))
        .filter((sentence) => !isQuestion(sentence));
      const longestSentences = sentences
        .toSorted((left, right) => right.length - left.length)
        .slice(0, MAX_SENTENCES);
      const content: SummaryContent = { keyPoints: [], decisions: [], followUps: [] };
      for (const sentence of new Set(sentences)) {
        if (longestSentences.includes(sentence)) content[classifySentence(sentence)].push(sentence);
      }
      return { ...content, title: "" };
    },
  };
}
