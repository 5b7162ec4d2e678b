import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_TEXT_LENGTH, type TranslateRequest, type TranslateResponse } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import { toSpokenEnglish } from "../quantities/spoken-english";
import { translatePassage } from "./pipeline";

/** The model gives `outputs` in order, and then repeats the last one. */
async function runPipeline(
  text: string,
  outputs: (string | Error)[],
  options: Partial<TranslateRequest> = {},
): Promise<TranslateResponse & { prompts: string[] }> {
  const prompts: string[] = [];
  const response = await translatePassage({ text, ...options }, async (prompt) => {
    const output = outputs[prompts.push(prompt) - 1] ?? outputs.at(-1)!;
    if (output instanceof Error) throw output;
    return output;
  });
  return { ...response, prompts };
}

test.each([
  ["Your balance is $171.", "你的余额是171元。", "你的余额是171美元。"],
  ["It is £45 or £60.", "是45美元或60元。", "是45英镑或60英镑。"],
  ["It is 45 pounds.", "是45元。", "是45英镑。"],
  ["The fee is €30.", "费用是30。", "费用是30欧元。"],
  ["The rent is eighteen hundred.", "房租是1800元。", "房租是1800。"],
  ["我付了八百块。", "I paid $800.", "I paid 800."],
  ["要几百块。", "It costs a few hundred yuan.", "It costs a few hundred."],
  ["我有五百人民币。", "I have 500 dollars.", "I have 500 yuan."],
  ["我的年薪是六万五。", "My annual salary is six million five.", "My annual salary is 65,000."],
  ["The car costs 25,000 dollars.", "这辆车要25万元。", "这辆车要25,000美元。"],
  ["他六岁半。", "He is 6. 5 years old.", "He is 6.5 years old."],
  ["Take 50 micrograms.", "服用50毫克。", "服用50微克。"],
  ["Wait two to three weeks.", "等2到3天。", "等2到3周。"],
  ["Three times a day, take two tablets.", "每天三次，每次两片", "每天3次，每次2片。"],
  ["Come at a quarter to three.", "三点一刻来。", "2:45来。"],
  ["Come at 2:45.", "三点钟来。", "2:45来。"],
  ["我下午两点到。", "I arrive at 2:30 PM.", "I arrive at 2:00 PM."],
  ["Come at 9 p.m.", "上午9点来。", "下午9点来。"],
  ["我十一点半到。", "I will arrive at 11:30 p.m.", "I will arrive at 11:30."],
  ["我周四来。", "I will come on Wednesday.", "I will come on Thursday."],
  ["我后天能到。", "I can arrive tomorrow.", "I can arrive the day after tomorrow."],
  ["周五上午十点可以。", "10am Friday", "10am Friday is fine."],
  ["It ends in June.", "七月结束。", "6月结束。"],
  ["电话是四一五五五五零幺零零。", "The number is 415-555-010.", "The number is 4155550100."],
  ["Go to room 12B.", "去12D房间。", "去12B房间。"],
  ["Does it hurt?", "翻译：“這裡疼嗎。”", "这里疼吗？"],
  ["对，没有发烧。", "Yes, no fever.", "That's right, no fever."],
])("%s → %s is repaired without a retry", async (source, output, expected) => {
  const result = await runPipeline(source, [output]);
  expect(result).toMatchObject({ text: expected, needsReview: false, prompts: [expect.any(String)] });
});

test.each([
  ["Take 2 tablets.", "服用3天。"],
  ["It is 20 or 30.", "是25或35。"],
  ["It sold for 2 mill.", "卖了2,000,000。"],
  ["Take 5 mg for 2 g of it.", "每2毫克服用5克。"],
])("%s → %s has no unambiguous repair and is flagged", async (source, output) => {
  expect(await runPipeline(source, [output])).toMatchObject({ text: output, needsReview: true });
});

test.each([
  ["No.", "不。"],
  ["no, no, no", "不。"],
  ["Okay, thanks!", "好的，谢谢。"],
  ["OK?", "可以吗？"],
  ["對對對", "That's right."],
  ["是的。", "That's right."],
  ["好的，谢谢", "OK, thank you."],
  ["一千五", "1500"],
  ["020 7946 0123", "020 7946 0123"],
  ["W-A-N-G.", "W-A-N-G."],
  ["SW1A 2AA", "SW1A 2AA"],
  ["?!", "?!"],
])("%s needs no model", async (source, expected) => {
  expect(await runPipeline(source, [])).toMatchObject({ text: expected, needsReview: false, prompts: [] });
});

test("a relayed message that is already English is unchanged", async () => {
  expect(await runPipeline("Dr. Lee", [], { srcLang: "zh" })).toMatchObject({
    text: "Dr. Lee",
    detectedLang: "zh",
  });
});

test.each([
  ["押金是1,500块，对吗？", " 押金 是 １，５００ 塊 , 對嗎 ?"],
  ["两万五太贵了。", "兩萬\u200b五太貴了."],
  ["Don't take 1 1/2 tablets, please.", "Ｄｏｎ’ｔ　take\n1½  tablets ，please。"],
])("%s reaches the model the same way however it is typed", async (cleanInput, typedInput) => {
  expect(await runPipeline(typedInput, ["好 OK"])).toEqual(await runPipeline(cleanInput, ["好 OK"]));
});

const TWO_CLAUSES = "You can walk, but do not drive.";
const LOST_NEGATION = "你可以走路和开车。";
const ENGINE_FAILURE = new ApiError("engine_failed", "The output exceeded maxTokens");

test.each([LOST_NEGATION, ENGINE_FAILURE])(
  "a final is retried clause by clause after %s",
  async (firstOutput) => {
    expect(await runPipeline(TWO_CLAUSES, [firstOutput, "你可以走路。", "但不要开车。"])).toMatchObject({
      text: "你可以走路，但不要开车。",
      needsReview: false,
      prompts: [TWO_CLAUSES, "You can walk,", "but do not drive."],
    });
  },
);

test.each(["可以走路。", ENGINE_FAILURE])(
  "the first translation is flagged when the retry gives %s",
  async (retryOutput) => {
    expect(await runPipeline(TWO_CLAUSES, [LOST_NEGATION, retryOutput])).toMatchObject({
      text: LOST_NEGATION,
      needsReview: true,
    });
  },
);

test("an engine that keeps failing fails the request", async () => {
  await expect(runPipeline(TWO_CLAUSES, [ENGINE_FAILURE])).rejects.toBe(ENGINE_FAILURE);
});

test("a draft is not retried", async () => {
  expect(await runPipeline(TWO_CLAUSES, [LOST_NEGATION], { isDraft: true })).toMatchObject({
    needsReview: true,
    prompts: [TWO_CLAUSES],
  });
});

test.each([
  ["It is spelled S-M-Y-T-H.", "拼写是史密斯。", "拼写是史密斯。 (S-M-Y-T-H)"],
  ["Please sit.", "请坐です。", "请坐。"],
  ["Please sit.", "앉으세요.", "Please sit."],
])("%s → %s is flagged, keeps its codes and shows no other script", async (source, output, expected) => {
  expect(await runPipeline(source, [output])).toMatchObject({ text: expected, needsReview: true });
});

test("every sentence is translated, and one doubtful sentence flags the line", async () => {
  const result = await runPipeline("我头疼。我没发烧。好的。", ["I have a headache", "I have a fever."]);
  expect(result).toMatchObject({ text: "I have a headache. I have a fever. OK.", needsReview: true });
});

test.each(["then take 250 mg ", "然后再吃250毫克"])(
  "an overlong sentence of %s is cut without loss",
  async (phrase) => {
    const text = phrase.repeat(Math.floor(MAX_TEXT_LENGTH / phrase.length));
    const { prompts } = await runPipeline(text, ["好 OK"], { isDraft: true });
    expect(prompts.join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
    expect(prompts.filter((prompt) => prompt.length > 320 || /\d$|毫$/.test(prompt))).toEqual([]);
  },
);

test("arbitrary numerals never throw or produce NaN", async () => {
  const tokens = [
    ..."零一两三五十百千万亿点半分之块毛度斤折到周多，:./-$",
    "0",
    "15",
    "007",
    "9".repeat(25),
    ..."a one twenty hundred thousand, million point half and oh double to third mg pounds at"
      .split(" ")
      .map((word) => ` ${word} `),
  ];
  const texts = fc.string({ unit: fc.constantFrom(...tokens), minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(texts, texts, async (source, output) => {
      const { text, prompts } = await runPipeline(source, [output]);
      expect([text, toSpokenEnglish(output), ...prompts].join()).not.toMatch(
        /NaN|undefined|Infinity|∞|e[+-]\d/,
      );
    }),
    { seed: 4, numRuns: 1_000 },
  );
});
