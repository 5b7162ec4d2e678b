import { checkDosage } from "../dosage";
import type { AnalyzedText } from "./analyzed-text";
import { checkCodes } from "./codes";
import { checkCommentary, checkLength, checkQuestion, checkScript } from "./form";
import { checkNegation } from "./negation";
import { checkAmbiguity, checkOrder, checkUnits, checkValues } from "./quantities";
import { checkTerms } from "./terms";

const CHECKS = {
  values: checkValues,
  order: checkOrder,
  units: checkUnits,
  dosage: checkDosage,
  ambiguity: checkAmbiguity,
  terms: checkTerms,
  negation: checkNegation,
  codes: checkCodes,
  script: checkScript,
  question: checkQuestion,
  length: checkLength,
  commentary: checkCommentary,
};

export type CheckName = keyof typeof CHECKS;

export function findFailedChecks(source: AnalyzedText, target: AnalyzedText): CheckName[] {
  return (Object.keys(CHECKS) as CheckName[]).filter((name) => !CHECKS[name](source, target));
}
