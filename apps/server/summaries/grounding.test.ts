import fc from "fast-check";
import { expect, it } from "vitest";
import { extractStatements } from "./evidence";
import { groundItem } from "./grounding";

/** `transcript` separates its turns with " | ". */
function isSupported(itemText: string, transcript: string): boolean {
  const turns = transcript
    .split(" | ")
    .map((text) => ({ speaker: "other", text, needsReview: false }) as const);
  return groundItem(itemText, extractStatements(turns)).isSupported;
}

// prettier-ignore
const CASES = [
  ["a new number", "The rent is eighteen hundred dollars.", "The rent is $1,800.", "The rent is $1,500."],
  ["a changed unit", "Come back in two weeks.", "Come back in 2 weeks.", "Come back in 2 days."],
  ["an invented currency", "The deposit is 900.", "The deposit is 900.", "The deposit is $900."],
  ["an invented half of the day", "See you on Friday at 8:30.", "See you at 8:30 on Friday.", "See you at 8:30 p.m. on Friday."],
  ["swapped values", "The rent is $900 and the deposit is $700.", "The deposit is $700.", "The deposit is $900."],
  ["another drug's dose", "Take ibuprofen twice a day. | Take paracetamol 4 times a day.", "Take ibuprofen 2 times a day.", "Take ibuprofen 4 times a day."],
  ["another drug's amount", "Take 200 mg of ibuprofen. | Take 500 mg of paracetamol.", "Take 200 mg of ibuprofen.", "Take 500 mg of ibuprofen."],
  ["another drug's advice", "Take ibuprofen with food. | Take paracetamol at night.", "Take paracetamol at night.", "Take ibuprofen at night."],
  ["swapped clauses", "Lily is good at maths but she's behind in reading.", "Lily is good at maths.", "Lily is behind in maths."],
  ["swapped phrases", "Take iron in the morning and zinc at night.", "Take iron in the morning.", "Take iron at night."],
  ["a corrected value", "The scan is on Tuesday. | Sorry, it's on Thursday.", "The scan is on Thursday.", "The scan is on Tuesday."],
  ["an invented drug", "Take a stronger painkiller regularly with food.", "Take the painkiller with food.", "Take codeine regularly with food."],
  ["a lost negation", "Don't take ibuprofen. | Take paracetamol.", "Avoid taking ibuprofen.", "Take ibuprofen."],
  ["an added negation", "Pets are allowed. | Smoking is not allowed.", "Smoking isn't allowed.", "Pets are not allowed."],
  ["a negated stop word", "The rash has got worse.", "The rash got worse.", "The rash hasn't."],
  ["a negated reporting verb", "The rent includes water.", "Water is included in the rent.", "Water is not included."],
  ["a moved negation", "Take paracetamol, not ibuprofen.", "Take paracetamol instead of ibuprofen.", "Take ibuprofen, not paracetamol."],
  ["a negation in another clause", "No, it's a dry cough but there's no fever.", "The cough is dry.", "There is a fever."],
  ["a denied question", "Any fever or rash? | No.", "No fever or rash.", "The patient has a fever."],
  ["a denial with an exception", "Any medication? | No. Just painkillers.", "Uses painkillers.", "No medication."],
  ["a condition after a pause", "Take the codeine. | But only if it hurts.", "Take codeine only if it hurts.", "Take the codeine."],
  ["a confirmed question", "Do you smoke? | Yes.", "The patient smokes.", "The patient doesn't smoke."],
  ["a confirmed negative question", "No fever? | That's right.", "No fever.", "The patient has a fever."],
  ["an unanswered question", "Do you have diabetes? | Do you have asthma? | Yes.", "The patient has asthma.", "The patient has diabetes."],
  ["an open question", "When did the headache start? | Yesterday.", "The headache started yesterday.", "The headache started."],
  ["an uncertain answer", "Is there parking? | Not sure, I'll check.", "The landlord will check.", "There is no parking."],
  ["a supposition", "It might be asthma.", "It could be asthma.", "The patient has asthma."],
  ["a lost condition", "If it bleeds, go to hospital.", "Go to hospital if it bleeds.", "Go to hospital."],
  ["a lost limit", "Take up to 8 tablets a day.", "Take up to 8 tablets daily.", "Take 8 tablets a day."],
  ["an opposite", "Take it before meals, and rest after.", "Take it before meals.", "Take it after meals."],
];

it.each(CASES)("rejects %s", (_kind, transcript, supportedItem, unsupportedItem) => {
  expect(isSupported(supportedItem, transcript)).toBe(true);
  expect(isSupported(unsupportedItem, transcript)).toBe(false);
});

it("supports an item only with the stated value, unit and polarity", () => {
  const sentence = fc
    .tuple(
      fc.constantFrom("Take", "Don't take"),
      fc.constantFrom("0.5", "5", "50"),
      fc.constantFrom("mg", "ml"),
    )
    .map((parts) => `${parts.join(" ")} at bedtime.`);
  fc.assert(
    fc.property(
      sentence,
      sentence,
      (item, transcript) => isSupported(item, transcript) === (item === transcript),
    ),
    { seed: 1, numRuns: 150 },
  );
});
