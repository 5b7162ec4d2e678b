import type { Language, Line, SummaryContent, TranslateResponse } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import type { JobOptions, Summarizer } from "../inference/engines";
import type { TranslationService } from "../translation/types";
import { renderItem, type SummaryItem } from "./item";
import { selectItems } from "./selection";
import { selectTitle, toTitle } from "./title";
import { getFirstChunk, toTurns } from "./transcript";
import { verifySummary } from "./verification";

/** Takes about as long as one chunk. */
const TRANSLATIONS_PER_STEP = 10;

/** Stored as JSON after every step. */
export interface SummaryProgress {
  nextLineIndex: number;
  /** The verified English titles of the chunks so far. */
  titles: string[];
  items: (SummaryItem & { texts?: Record<Language, string> })[];
}

export type StepResult =
  { progress: SummaryProgress } | { contents: Record<Language, SummaryContent>; title: string | undefined };

interface StepContext {
  summarizer: Summarizer;
  translationService: TranslationService;
  jobOptions: JobOptions;
}

type Translate = (text: string, srcLang: Language) => Promise<TranslateResponse>;

/** Tolerates one failure per step: a model can loop on one sentence, and would do so again on every Retry. */
function createStepTranslator({ translationService, jobOptions }: StepContext): Translate {
  let hasFailed = false;
  return (text, srcLang) =>
    translationService.translateText({ text, srcLang }, jobOptions).catch((error: unknown) => {
      if (hasFailed || !(error instanceof ApiError) || error.code !== "engine_failed") throw error;
      hasFailed = true;
      return { text: "", detectedLang: srcLang, needsReview: true };
    });
}

/** Translates, for the summary only, the Chinese lines whose translation failed during the session. */
async function fillTranslations(lines: Line[], translate: Translate): Promise<Line[]> {
  const filledLines = [...lines];
  for (const [index, line] of lines.entries()) {
    if (line.srcLang === "en" || line.dstText !== "" || line.needsReview) continue;
    const { text, needsReview } = await translate(line.srcText, "zh");
    filledLines[index] = { ...line, dstText: text, needsReview };
  }
  return filledLines;
}

async function summarizeNextChunk(
  lines: Line[],
  progress: SummaryProgress,
  context: StepContext,
): Promise<SummaryProgress> {
  const chunk = getFirstChunk(lines.slice(progress.nextLineIndex));
  const turns = toTurns(await fillTranslations(chunk, createStepTranslator(context)));
  const request = { turns: turns.map(({ speaker, text }) => ({ speaker, text })), noTraining: true } as const;
  const summary =
    turns.length > 0
      ? verifySummary(await context.summarizer.summarize(request, context.jobOptions), turns)
      : undefined;
  const items = [...progress.items, ...(summary?.items ?? [])];
  const nextLineIndex = progress.nextLineIndex + chunk.length;
  return {
    nextLineIndex,
    titles: progress.titles.concat(summary?.title ?? []),
    items: nextLineIndex < lines.length ? items : selectItems(items, lines.length),
  };
}

async function translateNextItems(
  lines: Line[],
  progress: SummaryProgress,
  translate: Translate,
): Promise<SummaryProgress> {
  const hasChineseLines = lines.some(({ kind }) => kind !== "heard");
  const items = structuredClone(progress.items);
  for (const item of items.filter(({ texts }) => !texts).slice(0, TRANSLATIONS_PER_STEP)) {
    item.texts = renderItem(item, await translate(item.text, "en"), hasChineseLines);
  }
  return { ...progress, items };
}

async function finishSummary({ items, titles }: SummaryProgress, translate: Translate): Promise<StepResult> {
  function getContent(language: Language): SummaryContent {
    const content: SummaryContent = { keyPoints: [], decisions: [], followUps: [] };
    for (const item of items) content[item.listName].push(item.texts![language]);
    return content;
  }

  const title = selectTitle(titles);
  return {
    contents: { en: getContent("en"), zh: getContent("zh") },
    title: title ? toTitle(await translate(title, "en")) : undefined,
  };
}

/** Runs the next bounded piece of a summary: one chunk, a few item translations, or the title. */
export async function runSummaryStep(
  lines: Line[],
  storedProgress: SummaryProgress | undefined,
  context: StepContext,
): Promise<StepResult> {
  const progress = storedProgress ?? { nextLineIndex: 0, titles: [], items: [] };
  if (progress.nextLineIndex < lines.length)
    return { progress: await summarizeNextChunk(lines, progress, context) };
  const translate = createStepTranslator(context);
  if (progress.items.some(({ texts }) => !texts))
    return { progress: await translateNextItems(lines, progress, translate) };
  return finishSummary(progress, translate);
}
