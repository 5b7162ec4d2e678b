import { stemmer } from "stemmer";
import { splitSentences } from "@/packages/contract";
import { normalizeQuantities } from "../quantities/normalize";
import { findQuantities, type Quantity } from "../quantities/values";

/** A content word or a value, as one English sentence uses it. */
export interface Term {
  /** The word's stem, or the canonical value. */
  key: string;
  quantity?: Quantity;
  /** `subject` precedes a negated verb, like "pets" in "pets aren't allowed". */
  polarity: "positive" | "negative" | "subject";
  /** True after "if", "might be" and the like. */
  isHypothetical: boolean;
}

const STOP_WORDS = new Set(
  `a about actually again all along already also am an and any anything are around as at be because been being bit both but by can
  could did do does doing done due during each either else even for from get gets getting go going gonna got had has have having he
  her here him his how i in into is it its just kind let like may maybe me might much must my now of off ok okay on onto or other our out
  over per please probably quite really shall she should since so some someone something sort still such than that the their them then there
  these they thing things this those to too up us very was we well were what when where which while who why will with would yeah yep yes
  you your`.split(/\s+/),
);

/** Words that summaries use to report what was said. They add no fact. */
const REPORTING_STEMS = new Set(
  `advice advise agree arrange condition confirm consider currently customer decide describe doctor experience feel include issue
  landlord located make mention need parent patient person plan problem recommend report said say schedule speaker state suggest symptom
  teacher tenant think try use user want`
    .split(/\s+/)
    .map(stemmer),
);

/** Forms that the Porter stemmer does not join. */
const BASE_FORMS = new Map(
  `took:take taken:take began:start begin:start brought:bring came:come gave:give given:give paid:pay sent:send saw:see seen:see ate:eat
  eaten:eat drank:drink slept:sleep felt:feel lost:lose worsen:worse worsens:worse worsening:worse daily:day weekly:week monthly:month`
    .split(/\s+/)
    .map((pair) => pair.split(":") as [string, string]),
);

const CLAUSE_BOUNDARY =
  /;|:\s|\b(?=(?:but|because|although|however|except|apart from|so|then|if|unless|until|in case|which)\b)|(?:,|\band\b)\s*(?=(?:i|you|he|she|it|we|they|there|that's|the \w+ is|is|are|has|have|do|does|don't|doesn't|just|only|please|take|call|come|go|use|bring|keep)\b)/i;
const INTERJECTION = /^(?:\W*\b(?:no|nope|nah)\s*(?:[,.!]|$))+/i;
const NEGATION =
  /\b(?:no|not|cannot|never|none|nothing|neither|nor|nobody|without|unable|avoid\w*|stop|den(?:y|ies|ied)|instead of|rather than)\b|\b\w+n't\b/i;
const NEGATED_VERB =
  /n't\b|\b(?:cannot|never|(?:is|are|was|were|do|does|did|has|have|will|must|should) not)\b/i;
const HYPOTHESIS =
  /\b(?:if|unless|whether|in case|rule out|exclude|possibl[ey]|not sure|(?:could|might|may) (?:be|have|need))\b/i;
const WORD = /\p{L}[\p{L}\d]*(?:'\p{L}+)?/gu;

function extractStems(text: string): { key: string }[] {
  return (text.toLowerCase().match(WORD) ?? []).flatMap((token) => {
    const word = token.replace(/'.*/, "");
    const key = stemmer(BASE_FORMS.get(word) ?? word);
    return STOP_WORDS.has(word) || REPORTING_STEMS.has(key) || NEGATION.test(token) ? [] : [{ key }];
  });
}

function extractKeys(normalizedText: string): Pick<Term, "key" | "quantity">[] {
  const keys: Pick<Term, "key" | "quantity">[] = [];
  let offset = 0;
  for (const quantity of findQuantities(normalizedText, "en")) {
    if (quantity.value === undefined) continue;
    keys.push(...extractStems(normalizedText.slice(offset, quantity.unitSpan.start)), {
      key: quantity.value,
      quantity,
    });
    offset = quantity.unitSpan.end;
  }
  return [...keys, ...extractStems(normalizedText.slice(offset))];
}

function extractClauseTerms(clause: string): Term[] {
  const negationIndex = NEGATION.exec(clause)?.index ?? clause.length;
  const hypothesisIndex = HYPOTHESIS.exec(clause)?.index ?? clause.length;
  const initialPolarity = NEGATED_VERB.test(clause) ? "subject" : "positive";
  const boundaries = [0, Math.min(negationIndex, hypothesisIndex), Math.max(negationIndex, hypothesisIndex)];
  return boundaries.flatMap((start, index) =>
    extractKeys(clause.slice(start, boundaries[index + 1])).map((term) => ({
      ...term,
      polarity: start >= negationIndex ? "negative" : initialPolarity,
      isHypothetical: start >= hypothesisIndex,
    })),
  );
}

/** A negation or a hypothesis extends to the end of its clause. */
export function extractTerms(text: string): Term[] {
  return splitSentences(text.replaceAll("’", "'"))
    .map((sentence) => normalizeQuantities(sentence, "en").replace(/[ -]years?[ -]old\b/gi, ""))
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY))
    .flatMap((clause) => extractClauseTerms(clause.replace(INTERJECTION, "")));
}
