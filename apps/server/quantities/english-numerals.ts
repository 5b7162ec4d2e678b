import { DIGIT_NUMBER, parseDigits } from "./digits";

const ONES_WORDS = "one two three four five six seven eight nine".split(" ");
const TEEN_WORDS = "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
  " ",
);
const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const ORDINAL_WORDS = [
  ..."first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(" "),
  ...TEEN_WORDS.slice(3).map((word) => `${word}th`),
  "twentieth",
];

const WORD_VALUES = new Map<string, number>([
  ...[...ONES_WORDS, ...TEEN_WORDS].map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + 10 * index] as const),
  ...ORDINAL_WORDS.map((word, index) => [word, index + 1] as const),
  ...Object.entries({ thirtieth: 30, a: 1, an: 1, and: 0, zero: 0, nought: 0, oh: 0, o: 0 }),
]);
const SCALE_VALUES = new Map(
  Object.entries({ thousand: 1e3, grand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 }),
);

export const DIGIT_NAMES = ["zero", ...ONES_WORDS];

export const ONES = String.raw`(?:${ONES_WORDS.join("|")})\b`;
export const DIGIT_WORD = String.raw`(?:${ONES}|(?:zero|nought|oh|o)\b(?!'))`;
/** 10 to 99. */
export const TWO_DIGIT_WORDS = String.raw`(?:(?:${TENS_WORDS.join("|")})(?:[ -]${ONES})?|${TEEN_WORDS.join("|")})\b`;
export const BELOW_HUNDRED = `(?:${TWO_DIGIT_WORDS}|${ONES})`;
export const SCALE = String.raw`(?:hundred|${[...SCALE_VALUES.keys()].join("|")})\b(?!(?<=grand) (?:child|kid|son|daughter|parent|slam))`;
/** 1st to 31st. */
export const ORDINAL = String.raw`(?:(?:(?:twenty|thirty)[ -])?(?:${ORDINAL_WORDS.join("|")})|thirtieth)\b`;

const NEXT_GROUP = "[a-z-]+(?:(?<=ty) [a-z]+)?";
/** Continues a number after a scale word. The lookaheads keep "two hundred and three hundred" apart. */
const GROUP_SEPARATOR = [
  `(?<=hundred)(?: and)? (?!${NEXT_GROUP} hundred)`,
  `(?<=thousand|illion) and (?!${NEXT_GROUP} ${SCALE})`,
  `(?<=thousand)(?:,(?= [a-z]+ hundred))? (?!${NEXT_GROUP} thousand)`,
  `(?<=illion) (?!${NEXT_GROUP} [a-z]+illion)|(?<=billion) (?=${NEXT_GROUP} million)`,
].join("|");
/** A whole number in words. One loop over its groups compiles far faster than nested alternatives. */
export const CARDINAL = String.raw`(?:${BELOW_HUNDRED}|a(?= (?!grand)${SCALE})|zero\b|nought\b)(?:[ -]${SCALE}(?:(?:${GROUP_SEPARATOR})${BELOW_HUNDRED})?){0,7}`;
export const NUMBER = `(?:${CARDINAL}|${DIGIT_NUMBER})`;

/** Takes a match of `NUMBER` or `ORDINAL`, optionally followed by scale words. */
export function parseEnglishNumber(text: string): number {
  let total = 0;
  let group = 0;
  for (const word of text.toLowerCase().split(/,? |-/)) {
    const scale = SCALE_VALUES.get(word);
    if (scale) [total, group] = [total + group * scale, 0];
    else if (word === "hundred") group *= 100;
    else group += WORD_VALUES.get(word) ?? parseDigits(word);
  }
  return total + group;
}

/** Turns "oh two double five" into "0255". */
export function parseEnglishDigits(text: string): string {
  return text
    .replace(/double (\w+)/gi, "$1 $1")
    .replace(/(?:triple|treble) (\w+)/gi, "$1 $1 $1")
    .split(/[ ,-]+/)
    .filter(Boolean)
    .map((word) => WORD_VALUES.get(word.toLowerCase()) ?? word)
    .join("");
}

const ordinalRules = new Intl.PluralRules("en", { type: "ordinal" });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = { one: "st", two: "nd", few: "rd" };

export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)] ?? "th"}`;
}
