import type { SummaryContent } from "@/packages/contract";
import type { Term } from "./terms";

const IMPERATIVE =
  /(?:^|, |\b(?:and|then|so|just) )(?:don't|do not|never|apply|ask|avoid|book|bring|buy|call|check|come|consider|consult|contact|continue|drink|eat|email|fill|follow|get|give|go|keep|make|monitor|pay|prescribe|read|rest|return|ring|schedule|see|seek|send|sign|start|stay|stop|take|try|use|visit|wait)\b/i;
const COMMITMENT =
  /'ll\b|\b(?:will|won't|should\w*|must\w*|needs?|ha(?:ve|s) to|going to|gonna|let's|please|(?:you|we|I) (?:can|could|would)|I'd|(?:like|want) you to|worth|due|suggest\w*|recommend\w*|advi[sc]\w+|prescrib\w+|agree\w*|decide\w*|booked|scheduled)\b/i;
const FOLLOW_UP =
  /\b(?:(?:come|call|ring|get|check) (?:\w+ )?back|(?:call|ring|contact|text|email) (?:us|me|you|the|\d+)|a call|in touch|follow[- ]up|appointment|see (?:you|me|us) (?:again|in|on|next)|let (?:me|us|you) know|bring)\b/i;
const WARNING =
  /\ballergic to\b|^(?:please |but |and )?(?:don't|do not|never|avoid|stop)\b(?! worry| know| think)|\b(?:mustn't|must not|(?:not|n't) allowed)|n't allowed\b/i;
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
  return IMPERATIVE.test(text) || COMMITMENT.test(text);
}

/** True for an allergy, a prohibition, a dose, a price, a date, a time or a phone number. */
export function isCritical(text: string, terms: Term[]): boolean {
  return (
    WARNING.test(text) ||
    terms.some(
      ({ quantity }) =>
        quantity &&
        (quantity.kind !== "number" || quantity.units.some(({ kind }) => CRITICAL_UNIT_KINDS.has(kind))),
    )
  );
}

export function classifySentence(text: string): keyof SummaryContent {
  if (!statesAction(text)) return "keyPoints";
  return FOLLOW_UP.test(text) ? "followUps" : "decisions";
}
