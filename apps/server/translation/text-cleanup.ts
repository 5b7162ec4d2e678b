import type { Language } from "@/packages/contract";
import { toSimplified } from "../inference/transcript-text";

const ENGLISH_FILLER = /(?<![\w-])(?:[Uu]h+|[Uu]m+|[Ee]rm),? (?=\w)/g;
const REPEATED_CHINESE_FILLER = /(那个|这个|就是|然后)(?:，?\1)+/g;
const OUTPUT_LABEL = /^(?:translation|english|chinese|翻译(?:结果)?|译文|中文|英[文语])[:：] ?/i;

function applyEnglishPunctuation(text: string): string {
  return text
    .replace(/(?<=\d)，(?=\d{3}(?!\d))/g, ",")
    .replace(/[，、] ?/g, ", ")
    .replace(/。 ?/g, ". ")
    .replace(/ (?=[,.?!;](?!\d))/g, "");
}

/** Marks between Latin letters or digits stay ASCII: Dr. Smith, 1,500, 11:30. */
function applyFullWidthPunctuation(text: string): string {
  return text
    .replace(/(?<=\p{Script=Han}) | (?=\p{Script=Han})/gu, "")
    .replace(
      /(?<=\p{Script=Han})[,?!:;]|[,?!:;](?=\p{Script=Han}| ?$)/gu,
      (mark) => "，？！：；"[",?!:;".indexOf(mark)]!,
    )
    .replace(/(?<=\p{Script=Han})\.(?![.\d])|(?<=\d)\.(?=\p{Script=Han}| ?$)/gu, "。")
    .replace(/ ?([，。？！：；、]) ?/g, "$1");
}

/** Gives Traditional, full-width and oddly spaced text the form of clean input. */
export function cleanText(rawText: string, language: Language): string {
  const text = toSimplified(rawText)
    // NFKC alone would turn 1½ into 11/2, and the list 100，200 into one number.
    .replace(/(?<=\p{Nd})(?=[¼-¾⅐-⅞])/gu, " ")
    .replace(/(?<=[０-９])，(?=[０-９]{3})|(?<=\d)，(?=000)/g, ",")
    .replace(/[^，²³]+/g, (part) => part.normalize("NFKC"))
    .replaceAll("⁄", "/")
    .replace(/(?<=\w)’/g, "'")
    .replace(/(?<=\d)[–~](?=\d)/g, "-")
    .replace(/\p{Cf}/gu, "")
    .replace(/(?<=\p{Script=Han})[^\S\n]*\n\s*(?=\p{Script=Han})/gu, "，")
    .replace(/\s+/g, " ");
  if (language === "en") return applyEnglishPunctuation(text).trim();
  if (!/\p{Script=Han}/u.test(text)) return text.trim();
  return applyFullWidthPunctuation(text).trim();
}

/** Hesitations cost model time, and a stammered 那个那个 can start a repetition loop. */
export function removeHesitations(sentence: string): string {
  return sentence.replace(ENGLISH_FILLER, "").replace(REPEATED_CHINESE_FILLER, "$1");
}

/** Also removes the label and the quotation marks that chat models put around a translation. */
export function cleanModelOutput(output: string, sourceText: string, language: Language): string {
  const text = output
    .trim()
    .replace(OUTPUT_LABEL, (label) => (/[:：]/.test(sourceText) ? label : ""))
    // Models sometimes write 6.5 as "6. 5".
    .replace(/(\d+[.,:]) (\d+)/g, (match, head: string, tail: string) =>
      sourceText.includes(head + tail) ? head + tail : match,
    );
  return cleanText(/["“「]/.test(sourceText) ? text : text.replace(/^["“]([^"“”]*)["”]$/, "$1"), language);
}

/** Ends `text` with a comma or a period where `sourceText` does, so that joined parts read as the source. */
export function matchEnding(text: string, sourceText: string, language: Language): string {
  const [comma, period] = language === "en" ? ",." : "，。";
  if (/[,;，；]$/.test(sourceText)) return text.replace(/(?:(?<![ap]\.m)\.|[。,;，；])?$/, comma!);
  return /[.。]$/.test(sourceText) && /[\p{L}\d%]$/u.test(text) ? text + period : text;
}
