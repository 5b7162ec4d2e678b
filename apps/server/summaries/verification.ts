import { splitSentences, SUMMARY_LIST_NAMES, type SummaryContent } from "@/packages/contract";
import { classifySentence, ESSENTIAL_IMPORTANCE, rateImportance, statesAction } from "./cues";
import { extractStatements, isQuestion, type Statement } from "./evidence";
import { groundItem } from "./grounding";
import type { SummaryItem } from "./item";
import { extractTerms } from "./terms";
import { capitalizeSentence, type Turn } from "./transcript";

/** A rejected item is replaced by the sentence that holds at least this share of its terms. */
const MIN_QUOTE_OVERLAP = 0.5;
const MIN_QUOTE_WORDS = 4;
const MAX_QUOTE_LENGTH = 320;
const FIRST_PERSON = /\b(?:I|[Mm]y|me|[Ww]e|[Oo]ur)\b/;
/** A sentence that means nothing without the one before it. */
const DANGLING_REFERENCE = /^(?:I think )?that's the\b|^if not\b|^(?:\S+ ){1,8}that(?: first)?\.$/i;
const REPORTED_QUESTION = /\b(?:asks|asked|asking|inquired|wants? to know)\b/i;
/** The prompt's speaker labels mean nothing to the reader. */
const SPEAKER_LABEL =
  /^[AB](?::|'s)? (?!few|little|lot|bit|couple|day|week|month|year|quarter|half|hundred|thousand)(?:\w+ [AB] to )?/;
const LEADING_CONNECTIVES =
  /^(?:(?:and|so|but|well|yeah|yep|ok|okay|alright|right|now|actually|basically)\b[,!]? |(?:yes|no), )+/i;
const GENERIC_TITLE_WORDS =
  /\b(?:apartment|appointment|concern|consultation|conversation|detail|diagnosis|discussion|health|information|inquiry|instruction|management|medical|medication|meeting|rental|summary|term|treatment|visit)s?\b/gi;

type ListName = SummaryItem["listName"];

function createItem(listName: ListName, text: string, sources: Statement[]): SummaryItem {
  const { speaker, questionText } = sources[0]!;
  return {
    listName,
    text: capitalizeSentence(text.replace(LEADING_CONNECTIVES, "").replace(/(?<=\w),?$/, ".")),
    importance: rateImportance(text, questionText),
    isOtherSpeakerQuote: speaker === "other" && FIRST_PERSON.test(text),
    needsReview: sources.some((source) => source.needsReview),
  };
}

function quoteStatement(statement: Statement): SummaryItem[] {
  const item = createItem(classifySentence(statement.text), statement.text, [statement]);
  const isSelfContained =
    !DANGLING_REFERENCE.test(item.text) &&
    (item.listName !== "keyPoints" || item.text.split(" ").length >= MIN_QUOTE_WORDS) &&
    extractTerms(item.text).some(({ quantity }) => !quantity);
  return isSelfContained && !statement.isCorrected && item.text.length <= MAX_QUOTE_LENGTH ? [item] : [];
}

function verifySentence(listName: ListName, sentence: string, statements: Statement[]): SummaryItem[] {
  const text = sentence.replace(/\s+/g, " ").replace(SPEAKER_LABEL, "");
  if (isQuestion(text) || REPORTED_QUESTION.test(text)) return [];
  const { sources, overlap, isSupported } = groundItem(text, statements);
  const isAction = sources.some((source) => statesAction(source.text) || statesAction(source.questionText));
  // "I took Nurofen" has every word of "Take Nurofen", but nobody advised it.
  if (!isSupported || (statesAction(text) && !isAction))
    return overlap >= MIN_QUOTE_OVERLAP ? quoteStatement(sources[0]!) : [];
  return [
    createItem(isAction && listName !== "keyPoints" ? listName : classifySentence(text), text, sources),
  ];
}

/** Every word of a title was said and not denied, so a title never names a diagnosis that was ruled out. */
function isTitleSupported(title: string, statements: Statement[]): boolean {
  const statedTerms = statements
    .flatMap(({ terms }) => terms)
    .filter(({ polarity }) => polarity !== "negative");
  const terms = extractTerms(title.replace(GENERIC_TITLE_WORDS, ""));
  return terms.length > 0 && terms.every(({ key }) => statedTerms.some((term) => term.key === key));
}

/** Keeps what `turns` support of a generated summary, and adds their essential sentences as quotes. */
export function verifySummary(
  summary: SummaryContent & { title: string },
  turns: Turn[],
): { title?: string; items: SummaryItem[] } {
  const statements = extractStatements(turns);
  const items = SUMMARY_LIST_NAMES.flatMap((listName) =>
    summary[listName]
      .flatMap(splitSentences)
      .flatMap((sentence) => verifySentence(listName, sentence, statements)),
  );
  const quotes = statements
    .flatMap(quoteStatement)
    .filter(({ importance }) => importance >= ESSENTIAL_IMPORTANCE);
  return {
    title: isTitleSupported(summary.title, statements) ? summary.title : undefined,
    items: [...items.filter(({ importance }) => importance > 0), ...quotes],
  };
}
