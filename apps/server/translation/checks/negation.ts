import type { Language } from "@/packages/contract";
import { splitClauses } from "../clauses";
import { countMatches, type AnalyzedText, type Check } from "./analyzed-text";

interface NegationPatterns {
  /** Contains a negator and negates nothing: 对不起, 非常, "no. 5". */
  neutral: RegExp;
  /** May or may not be translated with a negator: 不错, 有没有, "…, isn't it?". */
  optional: RegExp;
  negator: RegExp;
  /** A negative meaning without a negator, which the other language may express with one: "avoid", 禁止. */
  lexical: RegExp;
  /** Extends one negation to another item, as "or" does in "no fever or cough". */
  conjunction: RegExp;
}

function joinPatterns(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join("|"), "gi");
}

const PATTERNS: Record<Language, NegationPatterns> = {
  en: {
    neutral: /\bno\. ?\d/gi,
    optional: joinPatterns(
      String.raw`\b(?:or not|not (?:only|just|bad|at all)|no (?:matter|wonder|problem|worries|doubt)|why (?:not|don't)|never mind|can't (?:wait|help)|nothing but)\b`,
      String.raw`\w+n't (?:i|you|he|she|it|we|they|there|that)\b(?=[^,]*\?)|^(?:(?:oh|well|no), )*no,(?=.*(?:n't|\b(?:not?|never|nothing)\b))`,
    ),
    negator: /\b(?:not?|never|none|nothing|nobody|nowhere|neither|nor|cannot|without|nope)\b|n't\b/gi,
    lexical: joinPatterns(
      String.raw`\b(?:un(?!der|i[tvoqf]|cle)\w{3,}|non-?\w{3,}|\w{3,}less(?:ly|ness)?|dis(?:agree|like|allow|continu|comfort|satisf|honest|approv|abl|regard|obey)\w*)`,
      String.raw`\b(?:i(?:m(?:poss|polite|patien|proper)|n(?:correct|conven|suffic|valid|effect|complet|elig|appropr|adequ|accur|abil|somn|digest|evit|cred|nocen)|lleg|rre)|abnormal)\w*`,
      String.raw`\b(?:avoid|stop|quit|refus|reject|declin|den[yi]|oppos|object|prohibit|forb[ia]d|prevent|fail|lack|miss|absen|ignor|exclud|forg[eo]t|rememb|skip|hate|doubt)\w*`,
      String.raw`\b(?:ban(?:ned|s)?|hardly|barely|rarely|seldom|scarcely|except|only|until|less|least|most|under|within|up to|instead|rather|out of|free|wrong|bad(?:ly)?|poor(?:ly)?|hard|difficult\w*|trouble|sick|ill|short\w*|too \w+ to|yet|still|keep|busy|lost|blocked)\b`,
    ),
    conjunction: /\b(?:or|either)\b|,(?=[^,]*,? or\b)/gi,
  },
  zh: {
    neutral: joinPatterns(
      "对不起|不好意思|不过(?!敏|去|来)|非常|非洲|南非|未来|无线|无锡",
      "[特分区性级识告类个差辨鉴派离道]别|别(?:人|的|墅|处)|[淹沉埋出]没|没收|是否|能否|可否|否则",
    ),
    optional: joinPatterns(
      String.raw`(.)[不没]\1|(?<=.{3})(?<![都也还并是])(?:没有?|不)(?=[？?]|[啊呢呀][？?])|不是(?=[^，]*吗)|^不，(?=.*[不没别])`,
      "差不多|要不|不然|不得不|不得了|了不起|说不定|怪不得|[忍禁]不住|不由得|舍不得|不一会",
      "不(?:错|但|仅|光|止|管|论|久|少|断|停|已|同(?!意)|幸|安(?!全|排)|满|良|适(?![合用应])|足|小心|客气|用谢|如|妨|禁|愧|见了|时|耐烦|舒服|可思议)",
      "没(?:关系|问题|事|错|准|想到)|无(?:论|聊|数|比|辜|疑|奈|限|情|所谓)|除非|非(?:法|得|要)|未(?:成年|婚)",
    ),
    negator: /[不没别勿未无非甭]/g,
    lexical:
      /禁|免|停|戒|拒|否|反对|防|阻止|失|缺|忽[略视]|除|忘|记[得住]|漏|讨厌|怀疑|[很极]少|难|只|仅|才|[以之]内|以[下上]|[最至][多少]|错|差|坏|必须|保持|继续|还|仍|阴性/g,
    conjunction: /[或和、及]/g,
  },
};

interface NegationCounts {
  /** Distinct clauses with a negator. */
  clauseCount: number;
  /** Words that can correspond to a negated clause of the other side. */
  markerCount: number;
  lexicalCount: number;
}

function countNegations({ text, language }: AnalyzedText): NegationCounts {
  const { neutral, optional, negator, lexical, conjunction } = PATTERNS[language];
  const relevantText = text.replace(neutral, " ");
  const plainText = relevantText.replace(optional, " ");
  const negatorCount = countMatches(plainText, negator);
  const negatedClauses = splitClauses(plainText).filter((clause) => countMatches(clause, negator) > 0);
  const conjunctionCount = negatorCount > 0 ? countMatches(plainText, conjunction) : 0;
  return {
    clauseCount: new Set(negatedClauses.map((clause) => clause.toLowerCase().replace(/\p{P}/gu, ""))).size,
    markerCount: negatorCount + conjunctionCount + countMatches(relevantText, optional),
    lexicalCount: countMatches(plainText, lexical),
  };
}

/** Lexical negatives on both sides cancel out, so that 停药 does not pass for "do not stop". */
function isCovered(side: NegationCounts, otherSide: NegationCounts): boolean {
  return side.clauseCount <= otherSide.markerCount + Math.max(0, otherSide.lexicalCount - side.lexicalCount);
}

/** No negation is lost or invented. */
export const checkNegation: Check = (source, target) => {
  const [sourceCounts, targetCounts] = [countNegations(source), countNegations(target)];
  return isCovered(sourceCounts, targetCounts) && isCovered(targetCounts, sourceCounts);
};
