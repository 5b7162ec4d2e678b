import { detectLanguage, type Language, type Line } from "@/packages/contract";

export interface Phrase {
  /** An `empty_relay` makes no line, nor does `blank` text, which the server also sends for fillers and noise. */
  kind: Line["kind"] | "empty_relay" | "blank";
  srcLang: Language;
  srcText: string;
}

/** Punctuation that cannot start a message. It excludes a minus sign, a currency sign and an opening quote. */
const SEPARATOR = "(?:[\\s,，、.。:：;；!！?？…~～—]|-(?!\\d))";
const HESITATION = `(?:\\b[Uu][hm]\\b|[呃嗯啊哦噢唉哎诶额唔]|[那这這][个個]|就是|然[后後]|${SEPARATOR})`;
const LEAD_IN = `(?:${HESITATION}|好的?|麻[烦煩]|[请請你您那就再先]|[帮幫]我)`;

const TRIGGER = new RegExp(
  `^${LEAD_IN}*[帮幫]_我_(?:跟_[他她它牠](?:_[们們])?_[说說]|告_[诉訴]_[他她它牠](?:_[们們])?)`.replaceAll(
    "_",
    `${SEPARATOR}*`,
  ),
);
/** Makes the trigger words part of another sentence: 告诉他的医生, 跟他说过了吗. 的确 and 过两天 start a message. */
const GRAMMATICAL_SUFFIX = new RegExp(
  `^(?:的(?![确確士])|(?:[过過]了?|了)(?:[吗嗎]|[没沒]有?)?${SEPARATOR}*$)`,
);
/** Belongs to the trigger only before a word that it cannot join: 一下雨 and 说话 start a message. */
const TRIGGER_SUFFIX = new RegExp(
  `^(?:一下|一[声聲]|[说說](?!明[^天年早晚])|[吧啊呀])(?=$|${SEPARATOR}|[我你您今明昨])`,
);
const LEADING_SEPARATORS = new RegExp(`^${SEPARATOR}+`);
const HESITATIONS = new RegExp(HESITATION, "g");
const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** True for what people say while they look for words, such as 那个. It is never a relay's message. */
export function isHesitation(text: string): boolean {
  return !LETTER_OR_DIGIT.test(text.replace(HESITATIONS, ""));
}

/** Returns the text after the trigger, which may be repeated, or null if `text` does not start with one. */
function extractRelayMessage(text: string): string | null {
  const trigger = TRIGGER.exec(text);
  if (!trigger) return null;
  const remainder = text.slice(trigger[0].length);
  if (GRAMMATICAL_SUFFIX.test(remainder)) return null;
  const message = remainder.replace(TRIGGER_SUFFIX, "").replace(LEADING_SEPARATORS, "");
  return extractRelayMessage(message) ?? message;
}

/** `spokenLanguage` is the recognizer's, and decides the direction only of text without letters. */
export function classifyPhrase(text: string, spokenLanguage: Language = "en"): Phrase {
  const srcText = text.trim();
  const message = extractRelayMessage(srcText);
  if (message !== null) {
    return isHesitation(message)
      ? { kind: "empty_relay", srcLang: "zh", srcText: "" }
      : { kind: "relay", srcLang: "zh", srcText: message };
  }
  const srcLang = LETTER.test(srcText) ? detectLanguage(srcText) : spokenLanguage;
  if (!LETTER_OR_DIGIT.test(srcText)) return { kind: "blank", srcLang, srcText };
  return { kind: srcLang === "zh" ? "said" : "heard", srcLang, srcText };
}
