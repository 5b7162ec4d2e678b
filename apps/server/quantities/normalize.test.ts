import { describe, expect, test } from "vitest";
import { detectLanguage } from "@/packages/contract";
import { normalizeQuantities } from "./normalize";
import { extractValues } from "./values";

const REWRITES_BY_KIND: Record<string, Record<string, string>> = {
  magnitudes: {
    "eighteen hundred dollars": "1800 dollars",
    "two and a half thousand": "2500",
    "one point five million": "1,500,000",
    "£11million": "£11,000,000",
    "two thousand, three hundred": "2300",
    "between one thousand and two thousand": "between 1000 and 2000",
    "two grand": "2000",
    $25k: "$25,000",
    "6万5": "65,000",
    "1.5万": "15,000",
    一亿二: "120,000,000",
    十多万: "100,000多",
    五千克: "5千克",
  },
  ranges: {
    "between two hundred and three hundred": "between 200 and 300",
    "two or three thousand": "2000 or 3000",
    "five to ten minutes": "5 to 10 minutes",
    "one or two tablets": "1 or 2 tablets",
    两三天: "2-3天",
    十五六岁: "15-16岁",
    三四百块: "300-400块",
    三到五万: "30,000到50,000",
  },
  fractions: {
    "half a tablet": "0.5 tablet",
    "1 1/2 tablets": "1.5 tablets",
    "an hour and a half": "1.5 hours",
    "three quarters of an hour": "45 minutes",
    "two thirds of them": "2/3 of them",
    "point five milligrams": "0.5 milligrams",
    一个半小时: "1.5个小时",
    两年半: "2.5年",
    四分之一片: "0.25片",
    三分之二: "2/3",
  },
  "clock times": {
    "a quarter to one": "12:45",
    "It's ten to three.": "It's 2:50.",
    "see you at half five": "see you at 5:30",
    "at 3.30": "at 3:30",
    "930 a.m.": "9:30 a.m.",
    "nine thirty a m": "9:30 a.m.",
    差一刻三点: "2:45",
    三点零五: "3:05",
    十点十分: "10:10",
    下午一点: "下午1点",
    三点一起去: "3点一起去",
    早上八点一次: "早上8点一次",
  },
  "dates and weekdays": {
    "March twenty-first, twenty twenty-four": "March 21st, 2024",
    "due on the first": "due on the 1st",
    "every other day": "every 2 days",
    周一三五: "周一、周三、周五",
    周一到五: "周一到周五",
    一周三次: "每周3次",
    九八年: "98年",
    七八年: "7-8年",
  },
  "number pairs": {
    "The rent is twelve fifty.": "The rent is 1250.",
    "That'll be twelve fifty.": "That'll be 12.50.",
    "Come at twelve fifty.": "Come at 12:50.",
    "room three oh five": "room 305",
    "one twenty over eighty": "120/80",
    "ten fifteen minutes": "10-15 minutes",
    "Take one twenty minutes before bed.": "Take one 20 minutes before bed.",
    "one ten milligram tablet": "one 10 milligram tablet",
    血压一百四十九十: "血压140，90",
    九点十点都行: "9点10点都行",
    早一点十点吧: "早一点10点吧",
    "two ten-minute breaks": "two 10-minute breaks",
  },
  money: {
    "twelve pounds fifty": "£12.50",
    "five dollars and five cents": "$5.05",
    "The fee is forty-five pounds": "The fee is £45",
    三块五: "3.50块",
    三块零五: "3.05块",
    十二块九毛九: "12.99块",
    三千一个月: "3000每个月",
    一千二百五十一个月: "1250每个月",
    "a dollar fifty": "$1.50",
    七点五折: "优惠25%",
  },
  measurements: {
    "You weigh 150 pounds": "You weigh 150 lb",
    "five foot ten": "5 feet 10 inches",
    "five mils": "5 ml",
    "38度5": "38.5度",
    一米七五: "1.75米",
    一百二十斤: "60公斤",
    二两白酒: "100克白酒",
    三斤: "1.5公斤",
    七斤二两: "3.6公斤",
  },
};

describe.each(Object.entries(REWRITES_BY_KIND))("%s", (_kind, rewrites) => {
  test.each(Object.entries(rewrites))("%s becomes %s, which is stable", (text, expected) => {
    expect(normalizeQuantities(text, detectLanguage(text))).toBe(expected);
    expect(normalizeQuantities(expected, detectLanguage(text))).toBe(expected);
  });
});

test.each([
  "Which one do you prefer?",
  "No one came, but one day they will.",
  "First of all, wait a second.",
  "At this point one may march on.",
  "Thanks a million.",
  "请等一下，我十分抱歉。",
  "千万别吃，万一过敏呢？",
  "我有一点头疼，一点都不想吃。",
  "十二指肠溃疡能吃二甲双胍吗？",
  "这两天乱七八糟，八成是感冒了。",
  "我下周一定来。",
  "他十几岁，有几百块。",
])("%s states no value and is unchanged", (text) => {
  expect(normalizeQuantities(text, detectLanguage(text))).toBe(text);
  expect(extractValues(text, detectLanguage(text))).toEqual([]);
});

test.each([
  "We're open ten to two.",
  "9-11 a.m.",
  "two 50 mg tablets",
  "one, two, three",
  "at 2.50 a pill",
  "June 12 10 am",
])("%s is unchanged", (text) => {
  expect(normalizeQuantities(text, "en")).toBe(text);
});

test("extractValues gives the same values in both languages", () => {
  const expected = ["Friday", "March", "5", "3:30", "1500", "4155550100"];
  expect(
    extractValues(
      "Friday, March fifth at half past three. Bring fifteen hundred. Call (415) 555-0100.",
      "en",
    ),
  ).toEqual(expected);
  expect(extractValues("星期五三月五号15:30。带一千五。打四一五五五五零幺零零。", "zh")).toEqual(expected);
});
