import { Converter } from "opencc-js/t2cn";
import { detectLanguage } from "@/packages/contract";

// The Taiwan table also maps the particle 著 to 着, and keeps words such as 著名.
const convertTaiwanScript = Converter({ from: "tw", to: "cn" });

/** Subtitles, which recognizers learn from, describe sounds as [MUSIC], (coughs), *sighs* or ♪. */
const SOUND_ANNOTATION = /\[[^\]\d]*\]|\([^)\d]*\)|（[^）\d]*）|【[^】\d]*】|\*[^*\d]*\*|<\|[^|]*\|>|[♩-♯]/gu;
const UNSUPPORTED_CHARACTER =
  /(?![\p{Script=Latin}\p{Script=Han}µμ])\p{Letter}|[\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{Emoji_Presentation}\p{Cf}\p{Surrogate}\0\uFFFD]/gu;
/** A dialogue dash, ">>" or stray punctuation; the sign of -5 and the point of .5 are not. */
const LEADING_PUNCTUATION = /^(?:[\s>,;:!?…，。、；：！？]|\.{2,}|[-–—.](?!\d))+/u;

const CHINESE_PUNCTUATION: Record<string, string> = {
  ",": "，",
  "﹐": "，",
  ".": "。",
  "?": "？",
  "﹖": "？",
  "!": "！",
  ":": "：",
  ";": "；",
};

/** Leaves Simplified text unchanged. */
export function toSimplified(text: string): string {
  // The Taiwan table reads 么 as a variant of 幺, the spoken digit 1.
  return convertTaiwanScript(text.replaceAll("么", "麼"));
}

/** Keeps ASCII punctuation inside 1,500, 2.5, 11:30 and example.com. */
function applyChinesePunctuation(text: string): string {
  return (
    text
      .replace(/\.{3,}/g, "……")
      .replace(
        /[?!;﹐﹖]|(?<!\d)[,:]|:(?!\d)|,(?!\d{3}(?!\d))|(?<![a-z\d])\.(?!\d)|\.(?![a-z\d])/gi,
        (mark) => CHINESE_PUNCTUATION[mark]!,
      )
      .replace(/ ?([，。？！：；、]) ?/g, "$1")
      // Chinese subtitles separate clauses with a space.
      .replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, "，")
  );
}

/** Turns a recognizer's output into caption text: English or Simplified Chinese, or "" if no word is left. */
export function cleanTranscript(rawText: string): string {
  const text = toSimplified(rawText.normalize("NFC"))
    .replace(/[０-９Ａ-Ｚａ-ｚ]/g, (character) => character.normalize("NFKC"))
    .replace(SOUND_ANNOTATION, " ")
    .replace(UNSUPPORTED_CHARACTER, "")
    .replace(/\s+/g, " ")
    .replace(/ (?=[,.?!](?!\d))/g, "")
    .replace(LEADING_PUNCTUATION, "")
    .trim();
  if (!/[\p{Letter}\p{Number}]/u.test(text)) return "";
  return detectLanguage(text) === "zh" ? applyChinesePunctuation(text) : text;
}
