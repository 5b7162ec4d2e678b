import { splitClauses } from "../clauses";
import { countMatches, type AnalyzedText, type Check } from "./analyzed-text";
import { NEGATION_PARAPHRASES, NEGATION_PATTERNS } from "./negation-patterns";

interface Negations {
  text: string;
  /** What the other side must express: each distinct negated clause, and each reversal. */
  requiredCount: number;
  /** Words that can express one of the other side's. */
  markerCount: number;
  lexicalCount: number;
}

function countNegations({ text, language }: AnalyzedText): Negations {
  const { neutral, optional, negator, reversal, lexical, conjunction } = NEGATION_PATTERNS[language];
  const relevantText = text.replace(neutral, " ");
  const plainText = relevantText.replace(optional, " ");
  const negatedClauses = splitClauses(plainText)
    .filter((clause) => countMatches(clause, negator) > 0)
    .map((clause) => clause.toLowerCase().replace(/[\p{P}\s]/gu, ""));
  // A false start is not a negation of its own: "I don't, I don't know".
  const distinctClauses = negatedClauses.filter(
    (clause, index) => !negatedClauses[index + 1]?.includes(clause),
  );
  const reversalCount = countMatches(plainText, reversal);
  const conjunctionCount =
    negatedClauses.length > 0 ? countMatches(plainText.slice(plainText.search(negator)), conjunction) : 0;
  return {
    text,
    requiredCount: distinctClauses.length + reversalCount,
    markerCount:
      countMatches(plainText, negator) +
      reversalCount +
      conjunctionCount +
      countMatches(relevantText, optional),
    lexicalCount: countMatches(plainText.replace(reversal, " "), lexical),
  };
}

/** Lexical negatives on both sides cancel out, so that 缺课 does not pass for "do not miss class". */
function isCovered(side: Negations, otherSide: Negations): boolean {
  const paraphrases = NEGATION_PARAPHRASES.filter(
    ([phrase, paraphrase]) => phrase.test(side.text) && paraphrase.test(otherSide.text),
  );
  const extraLexicalCount = Math.max(0, otherSide.lexicalCount - side.lexicalCount);
  return side.requiredCount <= otherSide.markerCount + extraLexicalCount + paraphrases.length;
}

/** No negation is lost or invented. */
export const checkNegation: Check = (source, target) => {
  const [sourceNegations, targetNegations] = [countNegations(source), countNegations(target)];
  return isCovered(sourceNegations, targetNegations) && isCovered(targetNegations, sourceNegations);
};
