import { Converter } from "opencc-js/t2cn";
import { detectLanguage } from "@/packages/contract";

const convertCharacters = Converter({ from: "t", to: "cn" });
/** Taiwan writes the particle 着 as 著, which Simplified Chinese keeps in words such as 显著 and 著名. */
const TAIWAN_PARTICLE = /(?<![显土名原专巨卓编论昭所合])著(?![名作称述者])/g;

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
  return convertCharacters(text).replace(TAIWAN_PARTICLE, "着").replaceAll("妳", "你");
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
