import type { Turn } from "./transcript";

// The prompt calls the user "A" and the other person "B", which means nothing to the reader.

const LEADING_LABEL =
  /^[AB](?::|'s)? (?!few|little|lot|bit|couple|day|week|month|year|quarter|half|hundred|thousand)(?:\w+ [AB] to )?/;
const LABEL_AS_SUBJECT =
  /^([AB]) (?=(?:is|was|has|had|does|did|will|would|should|can|must)(?:n't)?\b|(?:agree|advise|feel|need|recommend|suggest|take|want)s\b(?! [AB]\b))/;
const THIRD_PERSON_VERB =
  /(?<=^(?:I|You) |\b(?:and|but) )(?:(is|has|does)(?=\b|n't)|(agree|advise|feel|need|recommend|suggest|take|want)s\b)/g;

export function removeSpeakerLabel(text: string): string {
  return text.replace(LEADING_LABEL, "");
}

/** True for "Suggests A stay", but not for a "vitamin A" that `sourceText` has. */
export function hasInnerSpeakerLabel(text: string, sourceText: string): boolean {
  return (text.match(/\S+ [AB]\b/g) ?? []).some(
    (phrase) => !sourceText.toLowerCase().includes(phrase.toLowerCase()),
  );
}

/** Words `text` as `speaker` would: "A has a cough" becomes "I have a cough" or "You have a cough". */
export function replaceSpeakerLabel(text: string, speaker: Turn["speaker"]): string {
  const label = LABEL_AS_SUBJECT.exec(text)?.[1];
  if (!label) return removeSpeakerLabel(text);
  const pronoun = (label === "A") === (speaker === "user") ? "I" : "You";
  const verbs: Record<string, string> = { is: pronoun === "I" ? "am" : "are", has: "have", does: "do" };
  return (pronoun + text.slice(1))
    .replace(THIRD_PERSON_VERB, (_verb, auxiliary: string, stem?: string) => stem ?? verbs[auxiliary]!)
    .replace("amn't", "am not")
    .replace(/^You was/, "You were");
}
