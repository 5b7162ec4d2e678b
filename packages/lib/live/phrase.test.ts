import { readFileSync } from "node:fs";
import fc from "fast-check";
import { Converter } from "opencc-js";
import { describe, expect, it } from "vitest";
import { classifyPhrase } from "./phrase";

const PHRASE_CASES = readFileSync("tests/fixtures/cases/phrases.jsonl", "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line) as { text: string; expectedKind: string; expectedSrcText: string });

describe("classifyPhrase", () => {
  it.each(PHRASE_CASES)("classifies $text as $expectedKind", ({ text, expectedKind, expectedSrcText }) => {
    expect(classifyPhrase(text)).toMatchObject({ kind: expectedKind, srcText: expectedSrcText });
  });

  it.each([
    ["那个那个，麻烦你帮我跟他说一声，我不去", "我不去"],
    ["帮我跟他说一下我头晕", "我头晕"],
    ["帮我告诉他说我不同意", "我不同意"],
    ["帮我帮我跟他说，帮我跟他说不行", "不行"],
    ["帮我 跟 她们 说: 不行", "不行"],
    ["帮我跟他说一下午都没水", "一下午都没水"],
    ["帮我告诉他说明书丢了", "说明书丢了"],
    ["帮我告诉他说话慢一点", "说话慢一点"],
    ["帮我跟他说过两天再来", "过两天再来"],
    ["帮我跟他说过敏了", "过敏了"],
    ["帮我告诉他的确很疼", "的确很疼"],
    ["帮我跟他说，-5度太冷", "-5度太冷"],
    ["帮我跟他说$50可以", "$50可以"],
    ["帮我跟他说：“不行”", "“不行”"],
    ["帮我跟他说那个药没用", "那个药没用"],
    ["帮我跟他说I do not have the insurance card", "I do not have the insurance card"],
  ])("relays %s", (text, srcText) => {
    expect(classifyPhrase(text)).toEqual({ kind: "relay", srcLang: "zh", srcText });
  });

  it.each([
    ["你帮我跟他说过了吗？", "said"],
    ["帮我告诉他们的老师", "said"],
    ["不要帮我跟他说这件事", "said"],
    ["别帮我告诉他", "said"],
    ["帮我跟他说一下。", "empty_relay"],
    ["帮我跟他说，呃，那个……", "empty_relay"],
    [" … ", "blank"],
  ])("classifies %s as %s", (text, kind) => {
    expect(classifyPhrase(text).kind).toBe(kind);
  });

  it("takes the direction of digits alone from the recognizer", () => {
    expect(classifyPhrase("1500.", "zh").kind).toBe("said");
    expect(classifyPhrase("1500.", "en").kind).toBe("heard");
    expect(classifyPhrase("OK", "zh").kind).toBe("heard");
  });

  it("keeps the whole message after any form of the trigger", () => {
    const toTraditional = Converter({ from: "cn", to: "tw" });
    const trigger = fc
      .tuple(
        fc.constantFrom("", "嗯", "呃，", "请", "那个，"),
        fc.constantFrom("帮我|跟X|说", "帮我|告诉|X"),
        fc.constantFrom("他", "她", "它", "他们", "她们"),
        fc.constantFrom("", "，", ", ", " ", "。"),
      )
      .map(
        ([leadIn, words, pronoun, separator]) =>
          leadIn + `${words}|`.replace("X", pronoun).replaceAll("|", separator),
      );
    const message = fc.constantFrom(
      "不",
      "下午不行",
      "一下车就疼",
      "一千五",
      "他没来",
      "请慢一点",
      "了解了",
      "3.5毫克",
    );
    fc.assert(
      fc.property(trigger, message, fc.boolean(), (prefix, srcText, isTraditional) => {
        const text = (isTraditional ? toTraditional(prefix) : prefix) + srcText;
        expect(classifyPhrase(text)).toMatchObject({ kind: "relay", srcText });
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
