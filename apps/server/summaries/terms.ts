import { stemmer } from "stemmer";
import { splitSentences } from "@/packages/contract";
import { normalizeQuantities } from "../quantities/normalize";
import { findQuantities, type Quantity } from "../quantities/values";

/** A content word or a value, as one English sentence uses it. */
export interface Term {
  /** The word's stem, or the canonical value. */
  key: string;
  quantity?: Quantity;
  /** The words before it that change its meaning: "before" in "before meals", "up to" in "up to 8". */
  qualifier?: string;
  /** `subject` precedes a negated verb, like "pets" in "pets aren't allowed". */
  polarity: "positive" | "negative" | "subject";
  /** True after "if", "might be" and the like. */
  isHypothetical: boolean;
  /** The words around it, up to the nearest "and" or clause boundary. */
  phrase: string;
}

const STOP_WORDS = new Set(
  `a about actually again all along already also am an and any anything are around as at be because been being
  bit both but by can could did do does doing done due during each either else even for from get gets getting
  go going gonna got had has have having he her here him his how i in instead into is it its just kind let like
  may maybe me might much must my now of off ok okay on onto or other our out over per please probably quite
  rather really shall she should since so some someone something sort still such than that the their them then
  there these they thing things this those to too up us very was we well were what when where which while who
  why will with would yeah yep yes you your`.split(/\s+/),
);

/** Words that summaries use to report what was said. They add no fact. */
const REPORTING_STEMS = new Set(
  `advice advise agree arrange condition confirm consider currently customer decide describe doctor experience
  experienced feel issue landlord located make mention need patient person plan problem recommend report said
  say schedule speaker state suggest symptom teacher tenant think try use user want`
    .split(/\s+/)
    .map(stemmer),
);

/** Forms that the Porter stemmer does not join. */
const BASE_FORMS = new Map(
  `took:take taken:take began:start begin:start brought:bring came:come gave:give given:give paid:pay sent:send
  saw:see seen:see ate:eat eaten:eat drank:drink slept:sleep felt:feel lost:lose worsen:worse worsens:worse
  worsening:worse daily:day weekly:week monthly:month`
    .split(/\s+/)
    .map((pair) => pair.split(":") as [string, string]),
);

const CONJUNCTION = "but|because|although|however|except|apart from|so|then|if|unless|until|in case|which";
const CLAUSE_START =
  "i|you|he|she|it|we|they|there|that's|the \\w+ is|is|are|has|have|do|does|don't|doesn't|just|only|please|take|call|come|go|use|bring|keep";
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`;|:\s|\b(?=(?:${CONJUNCTION})\b)|(?:,|\band\b)\s*(?=(?:that )?(?:${CLAUSE_START})\b)`,
  "i",
);
const INTERJECTION = /^(?:\W*\b(?:no|nope|nah)\s*(?:[,.!]|$))+/i;
const NEGATION =
  /\b(?:no|not|cannot|never|none|nothing|neither|nor|nobody|without|unable|avoid\w*|stop\w*|quit|den(?:y|ies|ied)|instead of|rather than|\w+n't)\b/i;
const NEGATED_VERB =
  /n't\b|\b(?:cannot|never|(?:is|are|was|were|do|does|did|has|have|will|must|should) not)\b/i;
const HYPOTHESIS =
  /\b(?:if|unless|whether|in case|rule out|exclude|possibl[ey]|not sure|(?:could|might|may) (?:be|have|need))\b/i;
const QUALIFIER =
  /\b(before|after|up to|at (?:least|most)|(?:more|less|longer) than|within)(?: (?:an?|the|your|about))? $/;
const WORD = /\p{L}[\p{L}\d]*(?:'\p{L}+)?/gu;

interface Token extends Pick<Term, "key" | "quantity"> {
  offset: number;
}

function tokenizeClause(clause: string): Token[] {
  const quantities = findQuantities(clause, "en").filter(({ value }) => value !== undefined);
  const tokens = quantities.map((quantity): Token => ({
    key: quantity.value!,
    quantity,
    offset: quantity.unitSpan.start,
  }));
  for (const { 0: text, index: offset } of clause.matchAll(WORD)) {
    const word = text.toLowerCase().replace(/'.*/, "");
    const key = stemmer(BASE_FORMS.get(word) ?? word);
    const isInQuantity = quantities.some(({ unitSpan }) => offset >= unitSpan.start && offset < unitSpan.end);
    if (!isInQuantity && !STOP_WORDS.has(word) && !REPORTING_STEMS.has(key) && !NEGATION.test(text))
      tokens.push({ key, offset });
  }
  return tokens.sort((left, right) => left.offset - right.offset);
}

function extractClauseTerms(clause: string): Term[] {
  const tokens = tokenizeClause(clause);
  const negationOffset = NEGATION.exec(clause)?.index ?? Infinity;
  const hypothesisOffset = HYPOTHESIS.exec(clause)?.index ?? Infinity;
  // With nothing after it, as in "the rash hasn't", the negation applies to the subject.
  const subjectPolarity = tokens.some(({ offset }) => offset > negationOffset) ? "subject" : "negative";
  const initialPolarity = NEGATED_VERB.test(clause) ? subjectPolarity : "positive";
  return tokens.map(({ offset, ...token }) => ({
    ...token,
    qualifier: QUALIFIER.exec(clause.slice(0, offset).toLowerCase())?.[1],
    polarity: offset > negationOffset ? "negative" : initialPolarity,
    isHypothetical: offset >= hypothesisOffset,
    phrase: clause.slice(0, offset).split(" and ").at(-1)! + clause.slice(offset).split(" and ")[0],
  }));
}

/** A negation or a hypothesis extends to the end of its clause. */
export function extractTerms(text: string): Term[] {
  return splitSentences(text.replaceAll("’", "'"))
    .map((sentence) => normalizeQuantities(sentence, "en").replace(/[ -]years?[ -]old\b/gi, ""))
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY))
    .flatMap((clause) => extractClauseTerms(clause.replace(INTERJECTION, "")));
}

export function hasKey(terms: Term[], key: string): boolean {
  return terms.some((term) => term.key === key);
}
