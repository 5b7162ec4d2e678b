import type { SummaryContent } from "@/packages/contract";
import { extractTerms, type Term } from "./terms";

/** A sentence above `detail` is quoted when the model misses it. */
export const IMPORTANCE = {
  formality: 0,
  denial: 1,
  detail: 2,
  circumstance: 3,
  conclusion: 4,
  critical: 5,
} as const;

function compilePhrases(...phrases: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${phrases.join("|")})\b`, "i");
}

const CLAUSE_START = String.raw`(?<=^|, |\b(?:and|but|then|so|just|please) )`;
const IMPERATIVE = compilePhrases(
  `${CLAUSE_START}(?:don't|do not|apply|ask|avoid|book|bring|buy|call|check|come|consider|consult|contact|continue)`,
  `${CLAUSE_START}(?:drink|eat|email|fill|follow|get|give|go|keep|make|monitor|pay|read|rest|return|ring|schedule)`,
  `${CLAUSE_START}(?:see|seek|send|sign|start|stay|stop|take(?! care)|try|use|visit|wait)`,
);
const COMMITMENT = compilePhrases(
  String.raw`(?:I|we|you|they|he|she)'ll|will|won't|should\w*|must\w*|needs?|ha(?:ve|s) to|going to|gonna|let's|please|I'd`,
  String.raw`(?:we|I) would|(?:you|we|I) (?:can|could)(?!'t| see| think| hear| remember)|due(?! to)|agree\w*|decide\w*|booked|scheduled`,
  "appointment (?:is|on|at|in)|see you (?:in|on|at|next|tomorrow)",
);
const ADVICE = compilePhrases(
  String.raw`suggest\w*|recommend\w*|advis\w+|prescrib\w+|best (?:thing|course)|(?:be|it's) worth|(?:like|want) you to`,
  String.raw`(?:you|we)(?:'ll|'d| will| would)? (?:should|must|need|have to)|(?:gonna|going to) have to|make sure|instead of`,
  String.raw`you (?:can|could) (?:also )?(?:take|try|use)|(?:I|we) can (?:give you|arrange)|important`,
);
const ASSESSMENT = compilePhrases(
  String.raw`(?:it|this|that)\b.{0,12} (?:looks?|sounds?) (?:quite )?like|you (?:may|might|probably) have`,
  String.raw`^you(?:'ve got| have) an?|something called|diagnos\w+|indicates?|rule out|I'm (?:worried|concerned) about`,
);
const FOLLOW_UP = compilePhrases(
  String.raw`(?:come|call|ring|get|check) (?:\w+ )?back|(?:call|ring|contact|text|email) (?:us|me|you|the|\d+)`,
  String.raw`a call|in touch|follow[- ]up|appointment|(?:see|speak to) (?:you|me|us) (?:in|on|next|straight)`,
  String.raw`need to (?:see|speak to) you|let (?:me|us|you) know|bring`,
);
const WARNING = compilePhrases(
  String.raw`allerg(?:ic|y) to|have (?:an? )?(?:\w+ )?allergy|mustn't|must not|(?:not|\w+n't) allowed`,
  String.raw`${CLAUSE_START}(?:don't|do not|avoid|stop)(?! worry| know| think| have)|instead of|(?<!\b(?!have|need|going)\w+ to )call (?:an ambulance|999|911|000)`,
);
const OPENING_QUESTION = compilePhrases(
  "how (?:can|may) (?:I|we) help|what can (?:I|we) do for you|what brings you|what(?:'s| is| seems to be) (?:been going on|the (?:problem|matter)|wrong)",
);
const AMOUNT_QUESTION = compilePhrases("how (?:many|much|often|long|soon)");
const CIRCUMSTANCE = compilePhrases(
  String.raw`I(?:'ve|,)? (?:(?:also|just|only|sometimes|occasionally|used to) )?(?:got|have|had|take|took|get|noticed|started|smoke)`,
  String.raw`I(?:'m|'ve been) (?:\w+ly )?(?:an?|feeling|having|taking)|my \w+(?:'s)? (?:has|had|died)`,
  String.raw`you(?:'ve)? (?:mentioned|been saying)|it says`,
);
/** Quoted alone, it would seem to mean the medicine of the previous item. */
const UNNAMED_MEDICINE = compilePhrases("(?:take|taking|taken|took) (?:it|that|them)");
const FORMALITY = compilePhrases(
  String.raw`date of birth|born|name(?:'s| is)|hear (?:you|me)|private (?:place|and quiet)|nice to (?:see|meet)|full name|take care(?! of)|all the best|good day|welcome to|I'm (?:Dr|doctor)`,
);
const CONDITION = compilePhrases("if|unless|until|in case|as long as|provided");
const CRITICAL_UNIT_KINDS = new Set([
  "currency",
  "dayPeriod",
  "mass",
  "volume",
  "dose",
  "temperature",
  "percentage",
]);

/** True for advice, a request, a promise or an agreement. */
export function statesAction(text: string): boolean {
  return [IMPERATIVE, COMMITMENT, ADVICE].some((pattern) => pattern.test(text));
}

export function statesCondition(text: string): boolean {
  return CONDITION.test(text);
}

export function classifySentence(text: string): keyof SummaryContent {
  if (!statesAction(text)) return "keyPoints";
  return FOLLOW_UP.test(text) ? "followUps" : "decisions";
}

/** True for a dose, a price, a date, a time or a phone number. */
function isCriticalValue({ quantity }: Term): boolean {
  if (!quantity) return false;
  return quantity.kind !== "number" || quantity.units.some(({ kind }) => CRITICAL_UNIT_KINDS.has(kind));
}

/** `sourceText` is the sentence that `text` reports, preceded by the question that it answers. */
export function rateImportance(text: string, sourceText: string): number {
  if (WARNING.test(text)) return IMPORTANCE.critical;
  if (FORMALITY.test(sourceText) && (text.includes("?") || !statesAction(text))) return IMPORTANCE.formality;
  const terms = extractTerms(text);
  if (OPENING_QUESTION.test(sourceText) || terms.some(isCriticalValue)) return IMPORTANCE.critical;

  if (AMOUNT_QUESTION.test(sourceText) && terms.some(({ quantity }) => quantity))
    return IMPORTANCE.conclusion;

  const listName = classifySentence(text);
  const hasMeasure = terms.some(({ quantity }) => quantity?.units.length);
  const isPlan = listName === "followUps" || (listName === "decisions" && hasMeasure);
  if (isPlan || ADVICE.test(text) || ASSESSMENT.test(text)) return IMPORTANCE.conclusion;
  if (terms.every(({ polarity }) => polarity !== "positive")) return IMPORTANCE.denial;
  const isCircumstance = terms.length > 1 && CIRCUMSTANCE.test(text) && !UNNAMED_MEDICINE.test(text);
  return isCircumstance ? IMPORTANCE.circumstance : IMPORTANCE.detail;
}
