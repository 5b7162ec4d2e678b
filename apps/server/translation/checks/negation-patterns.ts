import type { Language } from "@/packages/contract";

interface NegationPatterns {
  /** Contains a negator and negates nothing: 对不起, 非常, "no. 5". */
  neutral: RegExp;
  /** May or may not be translated with a negator: 不错, 有没有, "…, isn't it?". */
  optional: RegExp;
  negator: RegExp;
  /** Reverses an instruction as a negator does: "avoid", 禁止. */
  reversal: RegExp;
  /** A negative meaning that the other language may express with a negator: "unwell", 缺. */
  lexical: RegExp;
  /** Extends one negation to another item, as "or" does in "no fever or cough". */
  conjunction: RegExp;
}

function joinPatterns(...alternatives: string[]): RegExp {
  return new RegExp(alternatives.join("|"), "gi");
}

export const NEGATION_PATTERNS: Record<Language, NegationPatterns> = {
  en: {
    neutral: /\bno\. ?\d|\bnon-?stop/gi,
    optional: joinPatterns(
      String.raw`\b(?:or not|not (?:only|just|bad|at all)|no (?:matter|wonder|problem|worries|doubt)|why (?:not|don't)|never mind|can't (?:wait to|help \w+ing))\b`,
      String.raw`\w+n't (?:i|you|he|she|it|we|they|there|that)\b(?=[^,]*\?)`,
      String.raw`^(?:(?:oh|well|no), )*no,(?=.*(?:n't|\b(?:not?|never|nothing|none)\b))`,
      String.raw`(?<=(?:n't|\b(?:not|never|nothing))\b.*), no(?=[.!]?$)`,
    ),
    negator:
      /\b(?:not?|never|none|nothing|nobody|nowhere|neither|nor|cannot|without|nope|dont|cant|wont)\b|n't\b/gi,
    reversal:
      /\b(?:(?:avoid|refus|prohibit|forb[ia]d|disagree|discontinu)\w*|(?:stop|stopped|quit)(?= \w+ing\b| (?:the|your|it|them|all)\b)|unable|impossible|non-\w+|nonrefundable)\b/gi,
    lexical: joinPatterns(
      String.raw`\b(?:un(?!der|til|i[tvoqf]|cle\b)\w{3,}|\w{3,}less(?:ly|ness)?|\w+-free|dis(?:like|allow|comfort|satisf|honest|approv|abl|regard|obey)\w*)`,
      String.raw`\b(?:i(?:m(?:polite|patien|proper)|n(?:correct|conven|suffic|valid|effect|complet|elig|appropr|adequ|accur|abil|somn|digest|evit|toler)|lleg|rre)|abnormal)\w*`,
      String.raw`\b(?:stop|quit\b|reject|declin|den[yi]|oppos|prevent|fail|lack|miss|absen|ignor|exclud|skip)\w*`,
      String.raw`\b(?:ban(?:ned|s)?|hardly|barely|rarely|seldom|scarcely|except|refrain|give up|(?:stay|keep)(?: \w+)? (?:out|away|off)|reluctant(?:ly)?)\b`,
    ),
    conjunction: /\b(?:or|either)\b|,(?=[^,]*,? or\b)/gi,
  },
  zh: {
    neutral: joinPatterns(
      "对不起|不好意思|不过(?!敏|去|来|气)|非常|非洲|南非|未来|无线|无锡",
      "[特分区性级识告类个差辨鉴派离道]别|别(?:人|的|墅|处)|[淹沉埋出]没|没收(?!到)|是否|能否|可否|否则",
    ),
    optional: joinPatterns(
      String.raw`(.)[不没]\1|(?<=.{3})(?<![都也还并是])(?:没有?|不)(?=[啊呢呀]?[？?])|不是(?=[^，]*吗)|^不，(?=.*[不没别])`,
      "差不多|要不|不然|不得不|不得了|了不起|说不定|怪不得|[忍禁]不住|不由得|舍不得|不一会",
      "不(?:错|但|仅|光|止|管(?!用)|论|久|少(?!于)|断|停(?![止药用])|已|同(?!意)|幸|安(?!全|排)|满|良|适(?![合用应])|足|小心|客气|用谢|如|妨|禁(?!止)|愧|见了|时|耐烦|舒服|可思议)",
      "没(?:关系|问题|事|错|准(?!备)|想到)|无(?:论|聊|数|比|辜|疑|奈|限|情|所谓)|除非|非(?:法|得|要|处方)|未(?:成年|婚)",
    ),
    negator: /[不没别勿未无非甭]/g,
    reversal: /禁止|严禁|避免|拒绝|停(?:止|药|用|掉|服)|戒[烟酒]/g,
    lexical: /禁|免(?![费疫])|停(?!车)|戒|否|反对|防|阻止|失[败眠效]|缺|忽[略视]|除[了外]|[很极]少|难以/g,
    conjunction: /[或和、及]/g,
  },
};

/** A negated phrase, and the words that translate it without a negator. */
export const NEGATION_PARAPHRASES: [negatedPhrase: RegExp, paraphrase: RegExp][] = [
  [/until|unless|nothing but/i, /才|只/],
  [/\w+ than|exceed/i, /[最至][多少晚迟早]|以[内下上]/],
  [/forget/i, /记[得住]/],
  [/worry|hesitate/i, /放心|随时|尽管/],
  [/\byet\b/i, /[还仍]在/],
  [/charge|cost/i, /免费/],
  [/work/i, /坏|故障/],
  [/\blike\b/i, /讨厌/],
  [/easy|\bwell\b/i, /难/],
  [/right|correct/i, /错/],
  [
    /[不未]得?(?:超过|到|满|[多少低高晚早]于)/,
    /up to|at (?:most|least)|within|m(?:ax|in)imum|less than|under|\bby\b/i,
  ],
  [/[别要]忘/, /remember/i],
  [/不太?(?:好|容易)/, /\b(?:bad|poor|hard|difficult)/i],
  [/不(?:[着下动清了起畅]|[过上]来?气)/, /trouble|hard|difficult|short(?:ness)? of|out of breath|too \w+/i],
  [/不(?:同意|赞成|支持)/, /against/i],
  [/不(?:营业|开门|上班)/, /closed|\boff\b/i],
  [/太.*(?:不能|无法)/, /too \w+ to/i],
  [/不一样/, /differ/i],
  [/不对/, /wrong/i],
  [/没有?(?:空|时间)/, /busy/i],
  [/没.{0,2}了/, /out of|dead|gone|lost/i],
  [/而[不非]|宁[可愿]/, /instead|rather/i],
  [/[不无][收用要需].?[费钱]/, /free/i],
  [/还没|尚未/, /\byet\b|still|too \w+ to/i],
  [/不通/, /block|stuff|clog/i],
  [/不在/, /\b(?:away|out)\b/i],
];
