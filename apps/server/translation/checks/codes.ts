import { getLeadingUnitKind } from "@/apps/server/quantities/units";
import type { Check } from "./analyzed-text";

const ALPHANUMERIC_GROUP = String.raw`(?=[A-Z\d-]*\d)(?=[A-Z\d-]*[A-Z])[A-Z\d]+(?:-[A-Z\d]+)*`;

const CODE = new RegExp(
  String.raw`(?<![A-Za-z\d'°.,:/-])(?:${[
    // Spelled letters: "W-A-N-G", "W, A, N, G", "w-a-n-g".
    String.raw`[A-Z](?:(?:-|[,、，] ?|\.? )(?:double )?[A-Z](?![A-Za-z'])){2,}|[A-Za-z](?:-[A-Za-z](?![A-Za-z]))+`,
    // Email and web addresses.
    String.raw`[\w.+-]+@[\w-]+(?:\.\w+)+|[\w.-]+\.(?:com|org|net|gov|edu|uk)(?:\.[a-z]{2})?`,
    // Postcodes and references: "SW1A 1AA", "B12", "4B".
    `${ALPHANUMERIC_GROUP}(?: ${ALPHANUMERIC_GROUP})?`,
    // A date whose order of day and month depends on the country.
    String.raw`(?:0?[1-9]|1[0-2])/(?:0?[1-9]|1[0-2])/\d{2,4}`,
    // One letter as a label: "vitamin D", "B as in boy".
    String.raw`(?<=(?:[Vv]itamin|[Rr]oom|[Bb]uilding|[Bb]lock|[Gg]ate|[Ff]lat|[Uu]nit|[Aa]partment|[Ww]ard|[Pp]art|[Ll]etter|with an?|got an?) |维生素)[A-Z]|[A-Z](?= as in |[座栋区])`,
  ].join("|")})(?![A-Za-z\d])`,
  "g",
);

/** "3PM" and "500MG" are quantities, "I, I, I" is a stammer, and COVID-19 and A1C have Chinese names. */
function isTranslatable(code: string): boolean {
  return (
    /^COVID|^A1C$|^[I, -]{3,}$/.test(code) ||
    (/^\d+[A-Z]{2,}$/.test(code) && getLeadingUnitKind(code.replace(/^\d+/, ""), "en") !== undefined)
  );
}

export function findCodes(text: string): string[] {
  return (text.match(CODE) ?? []).filter((code) => !isTranslatable(code));
}

/** Separators and letter case may differ, but not the characters or their order. */
function containsCode(text: string, code: string): boolean {
  const characters = code.replace(/double (\w)/g, "$1$1").match(/[a-z\d]/gi)!;
  const pattern = new RegExp(
    String.raw`(?<![a-z\d])${characters.join(String.raw`[\s.,，、@/_+-]*`)}(?![a-z\d])`,
    "i",
  );
  return pattern.test(text.replace(/double (\w)/g, "$1$1"));
}

export function findMissingCodes(text: string, otherText: string): string[] {
  return findCodes(text).filter((code) => !containsCode(otherText, code));
}

/** Spelled letters, postcodes and references are copied, with no character added. */
export const checkCodes: Check = (source, target) =>
  findCodes(source.text).length === 0 ||
  (findMissingCodes(source.text, target.text).length === 0 &&
    findMissingCodes(target.text, source.text).length === 0);
