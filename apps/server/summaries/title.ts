import { MAX_TITLE_LENGTH, type Line, type TranslateResponse } from "@/packages/contract";
import type { Statement } from "./evidence";
import { extractTerms, hasKey, type Term } from "./terms";

const HAN = /\p{Script=Han}/u;
/** A shorter line is usually a greeting. */
const MIN_TITLE_LINE_LENGTH = 8;
const GENERIC_TITLE_WORDS =
  /\b(?:apartment|appointment|concern|consultation|conversation|detail|diagnosis|discussion|health|information|inquiry|instruction|management|medical|medication|meeting|rental|summary|term|treatment|visit)s?\b/gi;

function extractTitleTerms(title: string): Term[] {
  return extractTerms(title.replace(GENERIC_TITLE_WORDS, ""));
}

/** Every specific word of a title was said and not denied, so it never names a diagnosis that was ruled out. */
export function isTitleSupported(title: string, statements: Statement[]): boolean {
  const statedTerms = statements
    .flatMap(({ terms }) => terms)
    .filter(({ polarity }) => polarity !== "negative");
  return /\p{L}/u.test(title) && extractTitleTerms(title).every(({ key }) => hasKey(statedTerms, key));
}

/** Prefers the first title that is more specific than "Medical consultation". */
export function selectTitle(titles: string[]): string | undefined {
  return titles.find((title) => extractTitleTerms(title).length > 0) ?? titles[0];
}

function formatTitle(text: string): string {
  const title = text.replace(/\s+/g, " ").replace(/^ |[ 。.]+$/g, "");
  if (title.length <= MAX_TITLE_LENGTH) return title;
  // Cuts neither a surrogate pair nor a number in two.
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/(?:\p{Surrogate}|[\d,.:]+)$/u, "")}…`;
}

/** Returns no title when the user could not read or trust the translation. */
export function toTitle({ text, needsReview }: TranslateResponse): string | undefined {
  return HAN.test(text) && !needsReview ? formatTitle(text) : undefined;
}

/** The title of a record that has no generated one: the Chinese of its first substantial line. */
export function getTranscriptTitle(lines: Line[]): string {
  const texts = lines
    .filter((line) => !line.needsReview)
    .map((line) => (line.srcLang === "zh" ? line.srcText : line.dstText))
    .filter((text) => HAN.test(text));
  return formatTitle(
    texts.find((text) => text.length >= MIN_TITLE_LINE_LENGTH) ?? texts[0] ?? lines[0]?.srcText ?? "",
  );
}
