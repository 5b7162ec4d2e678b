import type { Language } from "@/packages/contract";
import { splitClauses } from "../clauses";
import { countMatches, type AnalyzedText, type Check } from "./analyzed-text";
import { NEGATION_PARAPHRASES, NEGATION_PATTERNS } from "./negation-patterns";

/** A negator that repeats the previous one's meaning: "no no", "neither … nor", 不不不. */
const REDUNDANT_NEGATOR = /\b(?:no |neither )(?=no\b|not\b|.*\bnor\b)|([不没别].?)(?=\1)/g;

const OPENING_NO = /^(?:(?:no|不是?|没有)[,，] ?)+/i;

interface Negations {
  text: string;
  /** The distinct negators and the reversals, each of which the other side must express. */
  requiredCount: number;
  /** Negators, reversals and the conjunctions that extend them. */
  markerCount: number;
  optionalCount: number;
  lexicalCount: number;
}

/** A false start is not a negation of its own: "I don't, I don't know". */
function removeRepetitions(text: string): string {
  const clauses = splitClauses(text.toLowerCase()).map((clause) => clause.replace(/[,，.。!！]$/, "").trim());
  const isRestated = (clause: string, index: number): boolean =>
    clauses
      .slice(index + 1)
      .some(
        (later) => later.includes(clause.split(" ").slice(-2).join(" ")) && /n't$|\bnot?$|^\S+$/.test(clause),
      ) || clauses[index + 1] === clause;
  return clauses
    .filter((clause, index) => !isRestated(clause, index))
    .join(" ")
    .replace(REDUNDANT_NEGATOR, "");
}

function countNegations(text: string, language: Language): Negations {
  const { neutral, optional, negator, reversal, lexical, conjunction } = NEGATION_PATTERNS[language];
  const relevantText = text.replace(neutral, " ");
  const plainText = relevantText.replace(optional, " ");
  const negatorCount = countMatches(plainText, negator);
  const reversalCount = countMatches(plainText, reversal);
  const conjunctionCount =
    negatorCount > 0 ? countMatches(plainText.slice(plainText.search(negator)), conjunction) : 0;
  return {
    text,
    requiredCount: countMatches(removeRepetitions(plainText), negator) + reversalCount,
    markerCount: negatorCount + reversalCount + conjunctionCount,
    optionalCount: countMatches(relevantText, optional),
    lexicalCount: countMatches(plainText.replace(reversal, " "), lexical),
  };
}

/** Optional and lexical negatives on both sides cancel out, so that 缺课 does not pass for "do not miss class". */
function isCovered(side: Negations, otherSide: Negations): boolean {
  const paraphrases = NEGATION_PARAPHRASES.filter(
    ([phrase, paraphrase]) => phrase.test(side.text) && paraphrase.test(otherSide.text),
  );
  const countSurplus = (field: "optionalCount" | "lexicalCount"): number =>
    Math.max(0, otherSide[field] - side[field]);
  return (
    side.requiredCount <=
    otherSide.markerCount + countSurplus("optionalCount") + countSurplus("lexicalCount") + paraphrases.length
  );
}

/** No negation is lost or invented. */
export const checkNegation: Check = (source, target) => {
  // An opening "No," that both sides have must not stand in for a later "not".
  const hasSharedOpening = OPENING_NO.test(source.text) && OPENING_NO.test(target.text);
  const countSide = ({ text, language }: AnalyzedText): Negations =>
    countNegations(hasSharedOpening ? text.replace(OPENING_NO, "") : text, language);
  const [sourceNegations, targetNegations] = [countSide(source), countSide(target)];
  return isCovered(sourceNegations, targetNegations) && isCovered(targetNegations, sourceNegations);
};
