import type { Language } from "@/packages/contract";
import type { AnalyzedText, Check } from "./analyzed-text";

interface Term {
  /** Words that clearly state the term. */
  statement: Record<Language, RegExp>;
  /** The statement, and any word that can stand for it in a translation. */
  paraphrase: Record<Language, RegExp>;
}

type Wording = [english: string, chinese: string];

function compileWording([english, chinese]: Wording): Record<Language, RegExp> {
  return { en: new RegExp(`(?<![a-z])(?:${english})(?![a-z])`, "i"), zh: new RegExp(chinese) };
}

function createTerm(statement: Wording, paraphrase: Wording = statement): Term {
  return {
    statement: compileWording(statement),
    paraphrase: compileWording([`${statement[0]}|${paraphrase[0]}`, `${statement[1]}|${paraphrase[1]}`]),
  };
}

function createRateTerm(period: Wording, paraphrase: Wording): Term {
  const english = String.raw`(?:per|every|each|(?:\d|once|twice|times|\d [a-z]+s) an?) ${period[0]}|(?:once|twice|times) ${period[0].replace(/y$/, "i")}ly`;
  return createTerm(
    [english, `每个?(?:${period[1]})`],
    [`${period[0]}s?|${paraphrase[0]}`, `${period[1]}|${paraphrase[1]}`],
  );
}

const MEAL = "(?:(?:a|the|your|each|every|you|I) )?(?:meals?|food|eat(?:ing)?|breakfast|lunch|dinner)";
const WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)days?";
const PERIOD = `(?:week(?:end)?|month|year|${WEEKDAY})`;
/** A counted period is a quantity, which may be converted: 2 weeks are 14天. */
const UNCOUNTED = String.raw`(?<!\d[ -])`;
const CHINESE_PERIOD = "一?个?(?:周|星期|礼拜|月)";

const TOMORROW = createTerm(["(?<!day after )tomorrow", "明[天日早晚]"]);
const YESTERDAY = createTerm(["(?<!day before )yesterday|last (?:night|evening)", "昨"]);

/** When to take a medicine: a translation may not add these either. */
const DOSE_TIMING_TERMS = [
  createTerm([`before ${MEAL}`, "[饭餐]之?前"], ["before|prior|pre", "[饭餐食吃].{0,3}前"]),
  createTerm([`after ${MEAL}`, "[饭餐]之?后"], ["after|post|postprandial", "[饭餐食吃].{0,3}后|吃[完过了]"]),
  createTerm(
    ["(?:every|each) night|at bedtime", "每晚|每天晚上|睡前"],
    ["(?:night|evening|bed|sleep)[a-z]*", "晚|夜|睡|寝"],
  ),
];

/** A translation must keep these. */
const REQUIRED_TERMS = [
  TOMORROW,
  YESTERDAY,
  createTerm(["day after tomorrow", "(?<![大以之然最午饭])后天(?![性气])"], ["2 days", "2天"]),
  createTerm(["day before yesterday", "(?<![大以之目])前天"], ["2 (?:day|night)s ago|before last", "前晚"]),
  createTerm(["3 days (?:ago|from now)", "大[前后]天"], ["3 days", "3天|3日"]),
  createTerm(
    [`(?<!the )next ${PERIOD}`, `(?<![一下])下${CHINESE_PERIOD}|明年`],
    ["next|following|coming", "[来次]年|下一?个?学?年"],
  ),
  createTerm(
    [`(?<!the )last ${PERIOD}`, `(?<![早晚马加上])上${CHINESE_PERIOD}|去年`],
    ["last|previous|past", "过去"],
  ),
  createTerm(["after next", `下下${CHINESE_PERIOD}`], ["2 (?:week|month)s", "再下|2周"]),
  createRateTerm(["hour", "小时"], ["hourly", "钟头|时[薪速]"]),
  createRateTerm(["day", "天|日"], ["daily|everyday|nightly|(?:night|morning|afternoon|evening)s?", "24"]),
  createRateTerm(["week", "周|星期|礼拜"], [`weekly|weekends?|${WEEKDAY}`, "7天"]),
  createRateTerm(["month", "月"], ["monthly", "30天"]),
  createRateTerm(["year", "年"], ["yearly|annual(?:ly)?|annum", "12个月"]),
  createTerm(["for (?:a|1) week", "持续[一1]个?(?:周|星期)"], ["week|7 days", "周|星期|礼拜|7天"]),
  createTerm(["for (?:a|1) month", "持续[一1]个月"], ["month|30 days", "月|30天"]),
  ...DOSE_TIMING_TERMS,
  createTerm(
    [String.raw`every \d+`, String.raw`每隔?\d+(?=小时|天|周|个)`],
    ["every|each|per|once|apart", "每|隔|[一1]次"],
  ),
  createTerm(
    [String.raw`at least\W+\d+`, String.raw`(?:[至最]少|起码).{0,3}\d`],
    ["least|minimum|less than|or more", "[至最]少|起码|最低|以上|[少低]于"],
  ),
  createTerm(
    [String.raw`(?:at most|maximum of)\W+\d+`, String.raw`[至最]多.{0,3}\d`],
    ["most|max|maximum|up to|more than|exceed", "[至最]多|最[高大长]|超过|以内"],
  ),
  createTerm(["empty stomach", "空腹"], ["fast(?:ing)?", "空着?肚|空胃"]),
  createTerm(
    ["(?:%|percent) off", String.raw`优惠\d`],
    ["off|discount(?:ed)?|reduc[a-z]+|sav[a-z]+|cheaper|less|lower", "优惠|折|减|降|便宜|省"],
  ),
  createTerm(
    [String.raw`minus \d+ degrees?|below zero`, "零下"],
    [String.raw`minus|below|negative|-\d+`, String.raw`以下|负|-\d`],
  ),
];

/** A translation may leave out a term of a group, but not replace it with another term of that group. */
const EXCLUSIVE_TERMS = [
  [createTerm(["today|tonight", "今[天日早晚]"], ["this|now|nowadays", "今|现在"]), TOMORROW, YESTERDAY],
  [
    createTerm([String.raw`mornings?|a\.m|\d ?am`, "上午|早[上晨]"], ["early", "早|晨"]),
    createTerm(["afternoons?", "下午"], [String.raw`p\.?m`, "午后"]),
    createTerm(
      ["evenings?|(?:to)?nights?", "晚上"],
      [String.raw`[ap]\.m|pm|(?:mid|over)night|nightly`, "晚|夜"],
    ),
  ],
  [
    createTerm([`${UNCOUNTED}minutes?`, "[每一几]分钟"], ["minutes?|mins?|hour", "分|一[下会]"]),
    createTerm([`${UNCOUNTED}hours?|hourly`, "[每一几]个?小时"], ["hours?|minutes", "钟|时"]),
    createTerm(
      [`${UNCOUNTED}days?|daily`, "[每一两几半]天"],
      ["[a-z]*(?:day|night|morning|noon|evening)s?", "[天日]"],
    ),
    createTerm(
      [`${UNCOUNTED}weeks?|weekly`, "[每一几这本上下]个?(?:周|星期|礼拜)"],
      [`week(?:end)?s?|${WEEKDAY}`, "周|星期|礼拜"],
    ),
    createTerm([`${UNCOUNTED}months?|monthly`, "[每一几半这本上下]个?月"], ["months?|quarterly", "月"]),
    createTerm([`${UNCOUNTED}years?|yearly`, "[每一几]年"], ["years?|annual(?:ly)?|grade", "[年岁]"]),
  ],
  [
    createTerm(
      ["before|ago", String.raw`[之以天周月年点号\d]前`],
      ["prior|earl(?:y|ier)|by|until|previous(?:ly)?|advance|used|past", "前|先|才"],
    ),
    createTerm(
      ["after|later", String.raw`[之以天周月年点号\d]后`],
      ["afterwards?|then|following|since|once|when|in|from|future|past", "后|完"],
    ),
  ],
  [createTerm(["left", "左(?!右)"]), createTerm(["right", "(?<!左)右"])],
  [
    createTerm(["at least|minimum", "[至最]少|起码"], ["less than|or more", "最[低小]|以上|[少低]于"]),
    createTerm(["at most|maximum|up to", "[至最]多"], ["most|more than", "最[高大长]|超过|达"]),
  ],
  [
    createTerm(
      ["more than|above", "超过|[高多大]于"],
      ["over|exceed[a-z]*|[a-z]+er than|within", "[多上过超]"],
    ),
    createTerm(["less than|below", "[低少小]于"], ["under|[a-z]+er than|least", "[少下]|不[到足]|未满"]),
  ],
  [
    createTerm(
      ["increas[a-z]+|go(?:es|ing)? up", "增加|涨|提高"],
      ["rais[a-z]+|r[io]s[a-z]+|more|add|higher|improv[a-z]+", "[增升加高]"],
    ),
    createTerm(
      ["decreas[a-z]+|reduc[a-z]+|go(?:es|ing)? down", "减少|降低|下降"],
      ["lower[a-z]*|less|cut|drop[a-z]*", "[减降低少]"],
    ),
  ],
  [
    createTerm(["high", "高"], ["hyper[a-z]+|higher|tall", "大"]),
    createTerm(["low", "低"], ["hypo[a-z]+|lower", "[少小]"]),
  ],
  [createTerm(["positive", "阳性"]), createTerm(["negative", "阴性"])],
  [createTerm(["benign", "良性"]), createTerm(["malignant", "恶性"])],
];

function isLost(term: Term, side: AnalyzedText, otherSide: AnalyzedText): boolean {
  return (
    term.statement[side.language].test(side.text) && !term.paraphrase[otherSide.language].test(otherSide.text)
  );
}

/** Relative days, rates and opposites such as before and after, or left and right, are kept. */
export const checkTerms: Check = (source, target) =>
  !REQUIRED_TERMS.some((term) => isLost(term, source, target)) &&
  !DOSE_TIMING_TERMS.some((term) => isLost(term, target, source)) &&
  !EXCLUSIVE_TERMS.some(
    (terms) =>
      terms.some((term) => isLost(term, source, target)) &&
      terms.some((term) => isLost(term, target, source)),
  );
