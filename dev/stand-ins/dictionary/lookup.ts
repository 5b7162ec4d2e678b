import { COMMON_WORDS, IRREGULAR_FORMS } from "./common-words";
import { MAX_PHRASE_WORDS } from "./lexicon";

type PhraseTable = Map<string, string>;

const COMMON_ENGLISH_TABLE = new Map(COMMON_WORDS.en);

const ENGLISH_TOKEN = /[ap]\.m\b\.?|[$£€¥]?\d+(?:[.,:/-]\d+)*(?:%|st|nd|rd|th)?|\p{L}[\p{L}\d']*|\.{3}|\S/giu;
const CHINESE_RUN = /\p{Script=Han}+|[，。？！；：、]|[^\p{Script=Han}\s，。？！；：、]+/gu;
const wordSegmenter = new Intl.Segmenter("zh", { granularity: "word" });

const ENGLISH_PUNCTUATION = ",.?!;:,";
const CHINESE_PUNCTUATION = "，。？！；：、";

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can't|cannot)\b/gi, "can not"],
  [/\bwon't\b/gi, "will not"],
  [/\blet's\b/gi, "let us"],
  [/n't\b/gi, " not"],
  [/'(?:m|re)\b|(?<=\b(?:it|that|there|here|what|who|where|how|s?he))'s\b/gi, " is"],
  [/'ve\b/gi, " have"],
  [/'(?:ll|d)\b/gi, " would"],
  [/'s\b/gi, " 的"],
  [/(?<=\d) ?am\b/gi, " a.m"],
];

/** Regular inflections, as replacements that give a dictionary form. "Noted" is no form of "not". */
const INFLECTIONS: [RegExp, string][] = [
  [/s$/, ""],
  [/ie[sd]$/, "y"],
  [/(?:ed|ing)$/, "e"],
  [/(?:(?<=[sxzo]|[cs]h)es|(?<!not)(?:ed|ing))$/, ""],
  [/(.)\1(?:ed|ing)$/, "$1"],
];

/** Replaces the longest phrase at each index. A token that starts no phrase, such as a number, is kept. */
function replacePhrases(
  tokens: string[],
  maxLength: number,
  findTranslation: (phrase: string[], index: number) => string | undefined,
): string[] {
  const output: string[] = [];
  for (let index = 0; index < tokens.length;) {
    let length = Math.min(maxLength, tokens.length - index);
    while (length > 1 && findTranslation(tokens.slice(index, index + length), index) === undefined) length--;
    output.push(findTranslation(tokens.slice(index, index + length), index) ?? tokens[index]!);
    index += length;
  }
  return output.filter(Boolean);
}

function convertPunctuation(token: string, sourceMarks: string, targetMarks: string): string | undefined {
  return token.length === 1 ? targetMarks[sourceMarks.indexOf(token)] : undefined;
}

function findEnglishPhrase(phrase: string, table: PhraseTable): string | undefined {
  const lowerCasePhrase = phrase.toLowerCase().replace(/\b\.$/, "");
  const forms = [
    IRREGULAR_FORMS.get(lowerCasePhrase) ?? lowerCasePhrase,
    phrase,
    ...INFLECTIONS.map(([suffix, replacement]) => lowerCasePhrase.replace(suffix, replacement)).filter(
      (form) => form.length > 2 || /^[dg]o$/.test(form),
    ),
  ];
  // Common words come first, so that "doing" is a form of "do" and not of "doe".
  const form = forms.find((form) => COMMON_ENGLISH_TABLE.has(form)) ?? forms.find((form) => table.has(form));
  return table.get(form ?? phrase);
}

export function translateEnglish(text: string, table: PhraseTable): string {
  const expandedText = CONTRACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replaceAll("’", "'").replace(/(?<=[a-z]{2})-(?=[a-z]{2})/g, " "),
  );
  const tokens = expandedText.match(ENGLISH_TOKEN) ?? [];
  return replacePhrases(tokens, MAX_PHRASE_WORDS, (words, index) => {
    const phrase = words.join(" ");
    // Inside a sentence, a capital marks a name or a spelled letter: Bill is not 账单.
    const isName = /^(?!I\b|OK|[AP]\.?M)\p{Lu}/u.test(phrase) && !/[.?!]$/.test(tokens[index - 1] ?? ".");
    if (isName) return table.get(phrase);
    return (
      convertPunctuation(phrase, ENGLISH_PUNCTUATION, CHINESE_PUNCTUATION) ?? findEnglishPhrase(phrase, table)
    );
  })
    .join(" ")
    .replace(/ ?([\p{Script=Han}，。？！；：]) ?/gu, "$1");
}

/** Word boundaries keep a phrase from taking half of the next word. An unknown word is split into characters. */
function tokenizeChinese(text: string, table: PhraseTable): string[] {
  return (text.match(CHINESE_RUN) ?? []).flatMap((run) =>
    /\p{Script=Han}/u.test(run)
      ? [...wordSegmenter.segment(run)].flatMap(({ segment }) =>
          table.has(segment) ? segment : [...segment],
        )
      : run,
  );
}

export function translateChinese(text: string, table: PhraseTable): string {
  return replacePhrases(tokenizeChinese(text, table), MAX_PHRASE_WORDS, (words) => {
    const phrase = words.join("");
    return convertPunctuation(phrase, CHINESE_PUNCTUATION, ENGLISH_PUNCTUATION) ?? table.get(phrase);
  })
    .join(" ")
    .replace(/ (?=[,.?!;:](?!\d))/g, "")
    .replace(/^./, (letter) => letter.toUpperCase());
}
