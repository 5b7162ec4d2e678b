import { splitSentences, SUMMARY_LIST_NAMES, type SummaryContent } from "@/packages/contract";
import { classifySentence, IMPORTANCE, rateImportance, statesAction } from "./cues";
import { extractStatements, isQuestion, type Statement } from "./evidence";
import { groundItem } from "./grounding";
import type { SummaryItem } from "./item";
import { hasInnerSpeakerLabel, removeSpeakerLabel, replaceSpeakerLabel } from "./speaker-label";
import { extractTerms } from "./terms";
import { isTitleSupported } from "./title";
import { capitalizeSentence, type Turn } from "./transcript";

/** A rejected item is replaced by the sentence that holds at least this share of its terms. */
const MIN_QUOTE_OVERLAP = 0.5;
const MIN_QUOTE_WORDS = 3;
const MAX_QUOTE_LENGTH = 320;
const FIRST_PERSON = /\b(?:I|[Mm]y|me|[Ww]e|[Oo]ur)\b/;
/** A sentence that means nothing without the one before it. */
const FRAGMENT =
  /^(?:I think )?that's the\b|^if not\b|\b(?:but|and|or|the)\.$|^(?:about|for|like|since)(?!.*\b(?:I|you|is|take)\b)(?: \S+){1,8}$|^(?:\S+ ){1,8}(?<!with )that(?: first)?\.$/i;
const COPIED_ROW = /^[AB]:/;
const REPORTED_QUESTION = /\b(?:asks|asked|asking|inquired|wants? to know)\b/i;
const LEADING_CONNECTIVES =
  /^(?:(?:and|so|but|well|yeah|yep|ok|okay|alright|right|now|actually|basically)\b[,!]? |(?:yes|no), )+/i;

type ListName = SummaryItem["listName"];

function createItem(listName: ListName, text: string, sources: Statement[]): SummaryItem {
  const { speaker, questionText, text: sourceText, index: sourceIndex } = sources[0]!;
  return {
    listName,
    text: capitalizeSentence(text.replace(LEADING_CONNECTIVES, "").replace(/(?<=\w),?$/, ".")),
    sourceIndex,
    importance: rateImportance(text, `${questionText} ${sourceText}`),
    isOtherSpeakerQuote: speaker === "other" && FIRST_PERSON.test(text),
    needsReview: sources.some((source) => source.needsReview),
  };
}

/** Quotes an answer such as "$500." or "Yes." after its question, when the pair is important. */
function quoteAnswer(statement: Statement): SummaryItem[] {
  const { terms, topicTerms } = statement;
  const hasQuestionTerms = topicTerms.length > 0 || terms.length > extractTerms(statement.text).length;
  const isAnswer = hasQuestionTerms || terms.some(({ quantity }) => quantity);
  if (!statement.questionText || terms.length === 0 || !isAnswer) return [];
  const text = `${statement.questionText} ${statement.text}`;
  const item = createItem("keyPoints", text, [statement]);
  return item.importance >= IMPORTANCE.conclusion ? [{ ...item, isOtherSpeakerQuote: false }] : [];
}

function quoteStatement(statement: Statement): SummaryItem[] {
  if (statement.isCorrected) return [];
  const item = createItem(classifySentence(statement.text), statement.text, [statement]);
  const isSelfContained =
    !FRAGMENT.test(item.text) &&
    (item.listName !== "keyPoints" || item.text.split(" ").length >= MIN_QUOTE_WORDS) &&
    extractTerms(item.text).some(({ quantity }) => !quantity);
  return (isSelfContained ? [item] : quoteAnswer(statement)).filter(
    ({ text }) => text.length <= MAX_QUOTE_LENGTH,
  );
}

function verifySentence(listName: ListName, sentence: string, statements: Statement[]): SummaryItem[] {
  const claim = removeSpeakerLabel(sentence);
  const { sources, overlap, isSupported } = groundItem(claim, statements);
  const [source] = sources;
  if (!source || isQuestion(claim) || REPORTED_QUESTION.test(claim)) return [];

  // "I took Nurofen" has every word of "Take Nurofen", but nobody advised it.
  const isInventedAction =
    statesAction(claim) && !statesAction(source.text) && !statesAction(source.questionText);
  if (
    !isSupported ||
    isInventedAction ||
    COPIED_ROW.test(sentence) ||
    hasInnerSpeakerLabel(claim, source.text)
  ) {
    return overlap >= MIN_QUOTE_OVERLAP ? quoteStatement(source) : [];
  }
  const text = replaceSpeakerLabel(sentence, source.speaker);
  const keepsList = listName !== "keyPoints" && statesAction(source.text);
  const item = createItem(keepsList ? listName : classifySentence(text), text, sources);
  // The model's choice of a detail counts as much as a cue phrase.
  return [item.importance === IMPORTANCE.detail ? { ...item, importance: IMPORTANCE.circumstance } : item];
}

/** Keeps what `turns` support of a generated summary, and adds their essential sentences as quotes. */
export function verifySummary(
  summary: SummaryContent & { title: string },
  turns: Turn[],
): { title?: string; items: SummaryItem[] } {
  const statements = extractStatements(turns);
  const items = SUMMARY_LIST_NAMES.flatMap((listName) =>
    summary[listName]
      .flatMap((text) => splitSentences(text.replace(/[\s\p{C}]+/gu, " ")))
      .flatMap((sentence) => verifySentence(listName, sentence, statements)),
  );
  const quotes = statements
    .flatMap(quoteStatement)
    .filter(({ importance }) => importance > IMPORTANCE.detail);
  return {
    title: isTitleSupported(summary.title, statements) ? summary.title : undefined,
    items: [...items.filter(({ importance }) => importance > IMPORTANCE.formality), ...quotes].sort(
      (left, right) => left.sourceIndex - right.sourceIndex,
    ),
  };
}
