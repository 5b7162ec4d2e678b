import { mentionsUnit } from "../quantities/units";
import { statesCondition } from "./cues";
import type { Statement } from "./evidence";
import { extractTerms, hasKey, type Term } from "./terms";

const MAX_SOURCES = 3;

function hasSameUnit({ quantity }: Term, sourceTerm: Term, source: Statement): boolean {
  const [units, sourceUnits] = [quantity?.units ?? [], sourceTerm.quantity?.units ?? []];
  if (units.length === 0) return true;
  if (sourceUnits.length > 0) return units.some((unit) => sourceUnits.includes(unit));
  return units.some((unit) => mentionsUnit(`${source.questionText} ${source.text}`, unit, "en"));
}

function findOccurrences(term: Term, source: Statement, sourceTerms: Term[]): Term[] {
  return sourceTerms.filter(
    (sourceTerm) => sourceTerm.key === term.key && hasSameUnit(term, sourceTerm, source),
  );
}

function hasSameSense(term: Term, sourceTerm: Term): boolean {
  const hasSamePolarity = (term.polarity === "positive") === (sourceTerm.polarity === "positive");
  return term.qualifier === sourceTerm.qualifier && (hasSamePolarity || term.polarity === "subject");
}

interface Match {
  source: Statement;
  /** The item's terms that `source` contains. */
  terms: Term[];
  /** How many of them it negates or qualifies differently, or only supposes. */
  conflictCount: number;
}

function matchStatement(itemTerms: Term[], source: Statement, isItemHypothetical: boolean): Match {
  const terms = itemTerms.filter(
    (term) => findOccurrences(term, source, [...source.terms, ...source.topicTerms]).length > 0,
  );
  const conflicts = terms.filter((term) => {
    const occurrences = findOccurrences(term, source, source.terms);
    if (occurrences.length === 0) return term.polarity === "negative";
    return !occurrences.some(
      (sourceTerm) => hasSameSense(term, sourceTerm) && (isItemHypothetical || !sourceTerm.isHypothetical),
    );
  });
  return { source, terms, conflictCount: conflicts.length };
}

/** Returns each value with the word before it. */
function getLabelledValues(terms: Term[]): { label: string; term: Term }[] {
  return terms.flatMap((term, index) => {
    const label = terms[index - 1];
    return term.quantity && label ? [{ label: label.key, term }] : [];
  });
}

/** Detects "The deposit is $1,800" where that is the rent and the deposit has another value. */
function hasMisattributedValue(itemTerms: Term[], statements: Statement[]): boolean {
  const statedValues = statements.flatMap(({ terms }) => getLabelledValues(terms));
  return getLabelledValues(itemTerms).some(({ label, term }) => {
    const candidates = statedValues.filter(
      (stated) => stated.label === label && stated.term.quantity?.kind === term.quantity?.kind,
    );
    return candidates.length > 0 && candidates.every((stated) => stated.term.key !== term.key);
  });
}

/** Detects "Take ibuprofen at night" for "Take paracetamol at night", where another phrase has ibuprofen. */
function hasSubstitution(itemTerms: Term[], source: Statement): boolean {
  return itemTerms.some((term, index) => {
    const direction = index === 0 ? -1 : 1;
    const anchors = source.terms.filter(({ key }) => key === itemTerms[index - direction]?.key);
    const replacesNeighbor = (anchor: Term): boolean => {
      const phraseTerms = source.terms.filter(({ phrase }) => phrase === anchor.phrase);
      const neighbor = phraseTerms[phraseTerms.indexOf(anchor) + direction];
      return neighbor !== undefined && !hasKey(itemTerms, neighbor.key) && !hasKey(phraseTerms, term.key);
    };
    return anchors.length > 0 && anchors.every(replacesNeighbor);
  });
}

export interface Grounding {
  /** The statements that contain the item's terms, best match first. */
  sources: Statement[];
  /** Share of the item's terms that the first source contains. */
  overlap: number;
  isSupported: boolean;
}

/**
 * Covers the terms of `itemText` greedily with statements. The item is supported when a few statements of one
 * speaker hold every word and value of it, with the same units, negation and condition.
 */
export function groundItem(itemText: string, statements: Statement[]): Grounding {
  const itemTerms = extractTerms(itemText);
  const isHypothetical = itemTerms.some((term) => term.isHypothetical);
  const matches: Match[] = [];
  let remainingTerms = itemTerms;
  while (matches.length < MAX_SOURCES) {
    const [match] = statements
      .map((statement) => matchStatement(remainingTerms, statement, isHypothetical))
      .sort(
        (left, right) => right.terms.length - left.terms.length || left.conflictCount - right.conflictCount,
      );
    if (!match?.terms.length) break;
    matches.push(match);
    remainingTerms = remainingTerms.filter((term) => !match.terms.includes(term));
  }
  const [bestMatch] = matches;
  if (!bestMatch) return { sources: [], overlap: 0, isSupported: false };
  return {
    sources: matches.map(({ source }) => source),
    overlap: bestMatch.terms.length / itemTerms.length,
    isSupported:
      remainingTerms.length === 0 &&
      matches.every(
        ({ source, conflictCount }) => conflictCount === 0 && source.speaker === bestMatch.source.speaker,
      ) &&
      matches.some(({ source, terms }) =>
        terms.some((term) => findOccurrences(term, source, source.terms).length > 0),
      ) &&
      (statesCondition(itemText) || !statesCondition(bestMatch.source.text)) &&
      !hasSubstitution(itemTerms, bestMatch.source) &&
      !hasMisattributedValue(itemTerms, statements),
  };
}
