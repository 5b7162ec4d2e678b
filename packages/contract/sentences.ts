/** Terminal punctuation with its closing quotes and brackets, or a line break. */
const TERMINATOR = /[.!?。！？]+["'”’」』)）]*|\n/g;
const HAN_AT_START = /^\s*\p{Script=Han}/u;
const HAN_AT_END = /\p{Script=Han}$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Abbreviations that never end a sentence. */
const PREFIX_ABBREVIATION = /\b(?:dr|mr|mrs|ms|mx|prof|rev|sgt|mt|e\.g|i\.e|vs|approx)$/i;
/** Abbreviations that continue the sentence when a number follows: "No. 5", "Jan. 3". */
const NUMBER_ABBREVIATION = /\b(?:no|apt|ext|rm|ste|tel|ref|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i;
/** Initials and abbreviations that end a sentence only before a word that typically starts one. */
const AMBIGUOUS_ABBREVIATION = /(?:(?:^|[\s.\d])[a-z]|\b(?:st|ave|rd|blvd|etc|inc|ltd|co|jr|sr|dept))$/i;
const SENTENCE_OPENER =
  /^\s+(?:I|You|Your|We|Our|He|She|It|They|The|This|That|There|Then|Please|If|And|But|So|Do|Don|Does|Did|Is|Are|Can|Could|Would|What|When|Where|Why|How|Take|Bring|Call|Come|Thanks?|OK|Okay)\b(?!\.\s?[A-Z]\b)/;
/** Characters on each side of a terminator that the rules above can need. */
const CONTEXT_LENGTH = 16;

function isPeriodBoundary(before: string, after: string): boolean {
  if (HAN_AT_END.test(before)) return true;
  if (PREFIX_ABBREVIATION.test(before)) return false;
  if (NUMBER_ABBREVIATION.test(before) && /^\s*\d/.test(after)) return /(?:^|[.!?])\s*no$/i.test(before);
  if (AMBIGUOUS_ABBREVIATION.test(before)) return SENTENCE_OPENER.test(after);
  return HAN_AT_START.test(after) || /^\s+[^\sa-z]/.test(after);
}

function isBoundary(before: string, terminator: string, after: string): boolean {
  if (/[\n。！？]/.test(terminator)) return true;
  if (/[!?]$/.test(terminator)) return true;
  if (/[!?]/.test(terminator)) return !/^\s*[a-z,]/.test(after);
  return !terminator.startsWith("..") && isPeriodBoundary(before, after);
}

/**
 * Splits English or Chinese text into trimmed sentences. Only whitespace between sentences is lost.
 * "Dr.", "p.m.", initials, decimals and an ellipsis do not end a sentence.
 */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(TERMINATOR)) {
    const end = match.index + match[0].length;
    const before = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const sentence = text.slice(start, end);
    if (
      LETTER_OR_DIGIT.test(sentence) &&
      isBoundary(before, match[0], text.slice(end, end + CONTEXT_LENGTH))
    ) {
      sentences.push(sentence.trim());
      start = end;
    }
  }
  const remainder = text.slice(start).trim();
  return remainder ? [...sentences, remainder] : sentences;
}
