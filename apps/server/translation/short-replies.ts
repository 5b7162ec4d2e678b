import type { Language } from "@/packages/contract";

/** Maps each translation to the replies that it stands for. A reply that is a question ends in "?". */
function indexReplies(repliesByTranslation: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(repliesByTranslation).flatMap(([translation, replies]) =>
      replies.split("|").map((reply) => [reply, translation] as const),
    ),
  );
}

/** 对 agrees with the speaker. After "No fever?", "Yes" would reverse the answer. */
const CONFIRMATION = "that's right";

const REPLIES: Record<Language, Map<string, string>> = {
  en: indexReplies({
    是的: "yes|yeah|yep|yup",
    不: "no|nope|nah|uh-uh",
    好的: "ok|okay|o.k|all right|alright|yes please",
    对: "right|correct|that's right|that's correct|exactly",
    嗯: "mm-hmm|mm-hm|mhm|uh-huh|hmm|mm|um|uh",
    哦: "oh|ah",
    当然: "sure|of course|certainly",
    当然不: "of course not",
    还没有: "not yet",
    不算是: "not really",
    一点也不: "not at all",
    没有: "none",
    从来没有: "never",
    没问题: "no problem",
    没关系: "no worries|never mind",
    "不用了，谢谢": "no thanks|no thank you",
    谢谢: "thanks|thank you",
    不客气: "you're welcome",
    对不起: "sorry",
    明白了: "i see|got it",
    也许: "maybe|perhaps",
    你好: "hello|hi",
    再见: "bye|goodbye|bye-bye|bye bye",
    "可以吗？": "ok?|okay?|all right?|alright?",
    "对吗？": "right?|correct?",
    "能再说一遍吗？": "sorry?|pardon?|pardon me?",
  }),
  zh: indexReplies({
    [CONFIRMATION]: "对|对的|是|是的|没错",
    "that's not right": "不对",
    no: "不|不是|不是的|没|没有|不要",
    yes: "有|有的|要",
    OK: "好|好的|好吧|行|可以|可以的|ok",
    "no, that won't work": "不行|不可以",
    "no need": "不用|不用了|不需要",
    "not yet": "还没|还没有",
    "no problem": "没问题",
    "that's all right": "没关系",
    "mm-hmm": "嗯",
    oh: "哦|噢",
    "thank you": "谢谢|谢谢你|谢谢您|多谢",
    "you're welcome": "不客气|不用谢",
    "I'm sorry": "对不起|抱歉",
    "I understand": "明白|明白了|知道了|懂了",
    "I don't know": "不知道",
    "I don't understand": "不明白|听不懂|没听懂",
    hello: "你好|您好",
    goodbye: "再见|拜拜",
    "is that right?": "对吗?|是吗?|对吧?|对不对?",
    "is that OK?": "可以吗?|行吗?|好吗?|行不行?",
  }),
};

function lookUpReply(phrase: string, language: Language): string | undefined {
  const key = phrase
    .toLowerCase()
    .replace("？", "?")
    .replace(/[.!。！…\s]+$/, "")
    .trim();
  // 对对对 and 好啊 are 对 and 好.
  return (
    REPLIES[language].get(key) ??
    REPLIES[language].get(key.replace(/[啊呀啦]/g, "").replace(/^(\p{Script=Han}+?)\1+$/u, "$1"))
  );
}

/** Translates a sentence made only of stock replies, such as "No." or 好的，谢谢. A model lacks the context for these. */
export function translateShortReply(sentence: string, srcLang: Language): string | undefined {
  const wholeReply = lookUpReply(sentence.replaceAll(",", ""), srcLang);
  const phrases = sentence.split(/[,，、]/).filter(Boolean);
  const replies = wholeReply ? [wholeReply] : phrases.map((phrase) => lookUpReply(phrase, srcLang));
  if (replies.length === 0 || replies.includes(undefined)) return undefined;
  const text = [...new Set(replies)].join(srcLang === "en" ? "，" : ", ");
  const terminator = /[?？]$/.test(text) ? "" : { en: "。", zh: "." }[srcLang];
  return text.charAt(0).toUpperCase() + text.slice(1) + terminator;
}

/** Applies the rule for 对 to a sentence that only starts with it: 对，没有发烧. */
export function correctLeadingConfirmation(sentence: string, translation: string): string {
  const isConfirmation = lookUpReply(sentence.split("，")[0]!, "zh") === CONFIRMATION;
  return isConfirmation ? translation.replace(/^(?:(?:yes|yeah|no), )+/i, "That's right, ") : translation;
}
