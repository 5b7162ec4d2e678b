import fc from "fast-check";
import nzh from "nzh";
import { expect, test } from "vitest";
import { normalizeQuantities } from "./normalize";
import { extractValues } from "./values";

const SMALL_WORDS =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const SCALES = Object.entries({ million: 1e6, thousand: 1e3, hundred: 100 });

function spellEnglish(value: number, isBritish = false): string {
  if (value < 20) return SMALL_WORDS[value]!;
  if (value < 100) {
    return (
      TENS_WORDS[Math.floor(value / 10) - 2] +
      (value % 10 ? (isBritish ? "-" : " ") + SMALL_WORDS[value % 10] : "")
    );
  }
  const [word, scale] = SCALES.find(([, candidate]) => value >= candidate)!;
  const remainder = value % scale;
  const tail = remainder
    ? `${isBritish && remainder < 100 ? " and" : ""} ${spellEnglish(remainder, isBritish)}`
    : "";
  return `${spellEnglish(Math.floor(value / scale), isBritish)} ${word}${tail}`;
}

/** Colloquial speech says 两 for a leading 二 and drops the last magnitude. */
function spellChinese(value: number, isColloquial = false): string {
  const text = nzh.cn.encodeS(value);
  return isColloquial
    ? text.replace(/^二(?=[百千万])/, "两").replace(/(?<=百.)十$|(?<=千.)百$|(?<=万.)千$/, "")
    : text;
}

function spellDigits(digits: string, names: string[], separator: string): string {
  return [...digits].map((digit) => names[Number(digit)]).join(separator);
}

function assertProperty<Values extends [unknown, ...unknown[]]>(
  arbitraries: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> },
  assertValues: (...values: Values) => void,
): void {
  fc.assert(
    fc.property(fc.tuple<Values>(...arbitraries), (values) => assertValues(...values)),
    { seed: 4, numRuns: 300 },
  );
}

const amounts = fc.oneof(
  fc.noBias(fc.integer({ min: 2, max: 999_999_999 })),
  fc
    .tuple(fc.noBias(fc.integer({ min: 2, max: 999 })), fc.nat(5))
    .map(([mantissa, exponent]) => mantissa * 10 ** exponent),
);
const hours = fc.integer({ min: 1, max: 12 });

test("amounts", () => {
  assertProperty([amounts, fc.boolean()], (amount: number, isVariant: boolean) => {
    expect(extractValues(`It costs ${spellEnglish(amount, isVariant)} dollars a month.`, "en")).toEqual([
      `${amount}`,
    ]);
    expect(extractValues(`押金是${spellChinese(amount, isVariant)}块钱。`, "zh")).toEqual([`${amount}`]);
  });
});

test("decimal doses", () => {
  assertProperty([fc.nat(200), fc.stringMatching(/^\d?[1-9]$/)], (whole: number, decimals: string) => {
    const english = `Take ${spellEnglish(whole)} point ${spellDigits(decimals, SMALL_WORDS, " ")} milligrams.`;
    expect(normalizeQuantities(english, "en")).toBe(`Take ${whole}.${decimals} milligrams.`);
    expect(normalizeQuantities(`吃${spellChinese(Number(`${whole}.${decimals}`))}毫克`, "zh")).toBe(
      `吃${whole}.${decimals}毫克`,
    );
  });
});

test("clock times after a weekday", () => {
  assertProperty(
    [hours, fc.integer({ min: 1, max: 59 }), fc.constantFrom(..."一二三四五六日")],
    (hour: number, minute: number, weekday: string) => {
      const time = `${hour}:${String(minute).padStart(2, "0")}`;
      const english = `Friday at ${spellEnglish(hour)} ${minute < 10 ? "oh " : ""}${spellEnglish(minute)}.`;
      expect(normalizeQuantities(english, "en")).toBe(`Friday at ${time}.`);
      const chinese = `周${weekday}${spellChinese(hour)}点${minute < 10 ? "零" : ""}${spellChinese(minute)}分见`;
      expect(normalizeQuantities(chinese, "zh")).toBe(`周${weekday}${time}见`);
    },
  );
});

test("minutes before the hour", () => {
  assertProperty([hours, fc.constantFrom(5, 10, 20, 25)], (hour: number, minutes: number) => {
    const time = `${hour - 1 || 12}:${60 - minutes}`;
    expect(normalizeQuantities(`at ${spellEnglish(minutes)} to ${spellEnglish(hour)}`, "en")).toBe(
      `at ${time}`,
    );
    expect(normalizeQuantities(`差${spellChinese(minutes)}分${spellChinese(hour)}点`, "zh")).toBe(time);
  });
});

test("phone numbers", () => {
  assertProperty([fc.stringMatching(/^\d{7,11}$/), fc.boolean()], (digits: string, isColloquial: boolean) => {
    const words = spellDigits(digits, SMALL_WORDS, " ");
    const english = isColloquial
      ? words.replaceAll("zero", "oh").replace(/\b(\w+) \1\b/g, "double $1")
      : words;
    expect(normalizeQuantities(`Call ${english}.`, "en")).toBe(`Call ${digits}.`);
    const chinese = spellDigits(digits, [...`零${isColloquial ? "幺" : "一"}二三四五六七八九`], "");
    expect(normalizeQuantities(`电话是${chinese}。`, "zh")).toBe(`电话是${digits}。`);
  });
});

test("discounts and percentages", () => {
  assertProperty([fc.integer({ min: 10, max: 99 })], (percentage: number) => {
    const share = spellChinese(percentage).replace(/^十/, "一").replace("十", "");
    expect(normalizeQuantities(`打${share}折`, "zh")).toBe(`优惠${100 - percentage}%`);
    expect(normalizeQuantities(`涨百分之${spellChinese(percentage)}`, "zh")).toBe(`涨${percentage}%`);
    expect(normalizeQuantities(`${spellEnglish(percentage)} percent`, "en")).toBe(`${percentage} percent`);
  });
});

test("dates of birth", () => {
  assertProperty(
    [fc.integer({ min: 1910, max: 1999 }), hours, fc.integer({ min: 1, max: 31 })],
    (year: number, month: number, day: number) => {
      const chinese = `${spellDigits(`${year}`, [..."零一二三四五六七八九"], "")}年${spellChinese(month)}月${spellChinese(day)}号`;
      expect(normalizeQuantities(chinese, "zh")).toBe(`${year}年${month}月${day}号`);
      expect(normalizeQuantities(`born in nineteen ${spellEnglish(year % 100)}`, "en")).toBe(
        `born in ${year}`,
      );
    },
  );
});
