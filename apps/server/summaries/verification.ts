import { SUMMARY_LIST_NAMES, type SummaryContent } from "@/packages/contract";
import { classifySentence, isCritical, statesAction } from "./cues";
import { extractStatements, isQuestion, type Statement } from "./evidence";
import { groundItem } from "./grounding";
import type { SummaryItem } from "./item";
import { extractTerms } from "./terms";
import type { Turn } from "./transcript";

/** A rejected item is replaced by the sentence that holds at least this share of its terms. */
const MIN_QUOTE_OVERLAP = 0.6;
const MIN_QUOTE_WORDS = 4;
const MAX_QUOTE_LENGTH = 240;
const FIRST_PERSON = /\b(?:I|[Mm]y|me|[Ww]e|[Oo]ur)\b/;
const REPORTED_QUESTION = /\b(?:asks|asked|asking|inquired|wants? to know)\b/i;

function createItem(listName: SummaryItem["listName"], text: string, sources: Statement[]): SummaryItem {
  return {
    listName,
    text,
    isOtherSpeakerQuote: sources[0]?.speaker === "other" && FIRST_PERSON.test(text),
    needsReview: sources.some((source) => source.needsReview),
  };
}

function quoteStatement(statement: Statement): SummaryItem[] {
  const { text, isCorrected } = statement;
  const isQuotable =
    !isCorrected &&
    text.length <= MAX_QUOTE_LENGTH &&
    text.split(" ").length >= MIN_QUOTE_WORDS &&
    extractTerms(text).some(({ quantity }) => !quantity);
  return isQuotable ? [createItem(classifySentence(text), text, [statement])] : [];
}

function verifyItem(listName: SummaryItem["listName"], text: string, statements: Statement[]): SummaryItem[] {
  if (isQuestion(text) || REPORTED_QUESTION.test(text)) return [];
  const { sources, overlap, isSupported } = groundItem(text, statements);
  const isAction = sources.some((source) => statesAction(source.text) || statesAction(source.questionText));
  // "I took Nurofen" has every word of "Take Nurofen", but nobody advised it.
  if (isSupported && (isAction || !statesAction(text)))
    return [createItem(isAction ? listName : "keyPoints", text, sources)];
  return overlap >= MIN_QUOTE_OVERLAP ? quoteStatement(sources[0]!) : [];
}

/** Quotes the sentences that a summary must not miss. `selectItems` merges those that the model covered. */
function quoteEssentialStatements(statements: Statement[]): SummaryItem[] {
  return statements
    .filter(({ text }) => {
      const [terms, listName] = [extractTerms(text), classifySentence(text)];
      const hasQuantity = terms.some(({ quantity }) => quantity?.units.length);
      return isCritical(text, terms) || listName === "followUps" || (listName === "decisions" && hasQuantity);
    })
    .flatMap(quoteStatement);
}

/** A title may generalise, but it states no other number and shares a word with the transcript. */
function isTitleSupported(title: string, statements: Statement[]): boolean {
  const keys = new Set(
    statements
      .flatMap(({ terms }) => terms)
      .filter(({ polarity }) => polarity !== "negative")
      .map(({ key }) => key),
  );
  const terms = extractTerms(title);
  return (
    terms.some(({ key }) => keys.has(key)) && terms.every(({ key, quantity }) => !quantity || keys.has(key))
  );
}

/** Keeps what `turns` support of a generated summary, and adds the essential sentences. */
export function verifySummary(
  summary: SummaryContent & { title: string },
  turns: Turn[],
): { title?: string; items: SummaryItem[] } {
  const statements = extractStatements(turns);
  const items = SUMMARY_LIST_NAMES.flatMap((listName) =>
    summary[listName].flatMap((text) => verifyItem(listName, text.replace(/\s+/g, " ").trim(), statements)),
  );
  return {
    title: isTitleSupported(summary.title, statements) ? summary.title : undefined,
    items: [...items, ...quoteEssentialStatements(statements)],
  };
}
