import { splitSentences } from "@/packages/contract";
import { statesCondition } from "./cues";
import { extractTerms, type Term } from "./terms";
import type { Turn } from "./transcript";

/** A declarative sentence, together with the questions that it answers. */
export interface Statement extends Turn {
  index: number;
  /** Empty unless this sentence answers a question. */
  questionText: string;
  /** What the sentence asserts, including the terms of a question that it confirms or denies. */
  terms: Term[];
  /** Terms of an open question. They name the topic of the answer and assert nothing. */
  topicTerms: Term[];
  /** True when a later sentence corrects one of its values. That value is not in `terms`. */
  isCorrected: boolean;
}

const QUESTION =
  /\?\W*$|^(?:(?:(?:and|so) )?(?:tell|talk to) me (?:about|more|what|how|you)|(?:do|did|have|are|were|can|could|would|will) (?:you|i|we|they)|(?:is|was|does|has) (?:it|that|this|there|he|she))\b/i;
const OPEN_QUESTION =
  /(?:^|,|\b(?:and|so|but|me))\s*(?:what|when|where\w*|which|who|why|how)\b(?! (?:you|about)\b)/i;
const DENIAL =
  /^(?:no|nope|nah|not|nothing|none|never|(?:i|it|we|he|she) (?:\w+n't|\w+ not)(?=\W*$| think so))\b(?! (?:sure|problem|worries|idea)\b)/i;
const EXCEPTION = /\b(?:just|only|except|apart from)\b/i;
const CONFIRMATION =
  /^(?:yes|yeah|yep|sure|ok|okay|fine|correct|exactly|of course|no problem|mm-?hmm|uh-huh|(?:that's )?right|that(?:'s fine| works)|a (?:little|bit)|(?:i|it|we) (?:am|is|do|does|did|have|has|can|will)(?=\W*$|,))\b/i;
const CORRECTION =
  /^(?:no, )?(?:actually|wait)\b|\b(?:sorry|I meant?|make (?:that|it)|instead|correction|my mistake|change (?:that|it))\b/i;
/** Statements before a correction that it can refer to. */
const CORRECTION_RANGE = 4;

export function isQuestion(sentence: string): boolean {
  return QUESTION.test(sentence);
}

function createStatement(sentence: Turn, index: number, questions: string[]): Statement {
  const { text } = sentence;
  const openQuestions = questions.filter((question) => OPEN_QUESTION.test(question));
  const closedQuestions = questions.filter((question) => !OPEN_QUESTION.test(question));
  const terms = extractTerms(text);
  if (DENIAL.test(text) && !EXCEPTION.test(text)) {
    terms.push(
      ...closedQuestions.flatMap(extractTerms).map((term): Term => ({ ...term, polarity: "negative" })),
    );
  } else if (CONFIRMATION.test(text) && !/\bor\b(?! anything)/.test(closedQuestions.at(-1) ?? "")) {
    // "Yes" confirms only the last question, and none of a list of alternatives.
    terms.push(...extractTerms(closedQuestions.at(-1) ?? ""));
  }
  const topicTerms = openQuestions.flatMap(extractTerms);
  return { ...sentence, index, questionText: questions.join(" "), terms, topicTerms, isCorrected: false };
}

function isReplacedBy({ key, quantity }: Term, correction: Statement): boolean {
  const values = correction.terms.filter(
    (term) =>
      term.polarity !== "negative" &&
      term.quantity?.kind === quantity?.kind &&
      term.quantity?.units[0]?.kind === quantity?.units[0]?.kind,
  );
  return quantity !== undefined && values.length > 0 && values.every((term) => term.key !== key);
}

function applyCorrection(statements: Statement[], correction: Statement): void {
  const statement = statements
    .slice(-CORRECTION_RANGE)
    .findLast(({ terms }) => terms.some((term) => isReplacedBy(term, correction)));
  if (!statement) return;
  statement.terms = statement.terms.filter((term) => !isReplacedBy(term, correction));
  statement.isCorrected = true;
}

/** True for the "Or…" or "Then…" of a condition, and for the exception in "No. Just painkillers." */
function isContinuation(sentence: string, previousSentence: string): boolean {
  if (isQuestion(sentence) || isQuestion(previousSentence)) return false;
  return (
    (/^(?:Or|Then)\b/.test(sentence) && statesCondition(previousSentence)) ||
    (/^(?:Just|Only|But)\b/.test(sentence) && DENIAL.test(previousSentence)) ||
    /^(?:Unless|Except|Apart from|(?:But )?only if|But not)\b/i.test(sentence)
  );
}

/** Splits `turns` into sentences, and rejoins those that mean something else apart. */
function splitTurns(turns: Turn[]): (Turn & { isTurnStart: boolean })[] {
  const sentences: ReturnType<typeof splitTurns> = [];
  for (const turn of turns) {
    for (const [index, text] of splitSentences(turn.text).entries()) {
      const previous = sentences.at(-1);
      if (previous?.speaker === turn.speaker && isContinuation(text, previous.text)) {
        previous.text = `${previous.text.replace(/\.$/, ",")} ${text[0]!.toLowerCase()}${text.slice(1)}`;
        previous.needsReview ||= turn.needsReview;
      } else {
        sentences.push({ ...turn, text, isTurnStart: index === 0 });
      }
    }
  }
  return sentences;
}

/** Returns what `turns` assert. A question that gets no answer asserts nothing. */
export function extractStatements(turns: Turn[]): Statement[] {
  const statements: Statement[] = [];
  let questions: string[] = [];
  for (const { isTurnStart, ...sentence } of splitTurns(turns)) {
    if (isQuestion(sentence.text)) {
      questions = isTurnStart ? [sentence.text] : [...questions, sentence.text];
      continue;
    }
    const statement = createStatement(sentence, statements.length, questions);
    if (CORRECTION.test(sentence.text)) applyCorrection(statements, statement);
    statements.push(statement);
    // A bare "Yeah." does not answer an open question; the next sentence does.
    questions =
      statement.terms.length === 0 ? questions.filter((question) => OPEN_QUESTION.test(question)) : [];
  }
  return statements;
}
