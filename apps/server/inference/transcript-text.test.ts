import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { textSchema } from "@/packages/contract/text";
import { cleanTranscript } from "./transcript-text";

describe("cleanTranscript", () => {
  it.each([
    ["請問這個藥怎麼吃?", "请问这个药怎么吃？"],
    ["他拿著一本著名的書", "他拿着一本著名的书"],
    ["好的, 謝謝!", "好的，谢谢！"],
    ["我頭疼 但是沒有發燒.", "我头疼，但是没有发烧。"],
    ["我吃了2片,3小時以後好了", "我吃了2片，3小时以后好了"],
    ["房租是1500.", "房租是1500。"],
    ["那個...我想想", "那个……我想想"],
    ["１２號房", "12号房"],
  ])("writes %s in Simplified script with Chinese punctuation", (rawText, expected) => {
    expect(cleanTranscript(rawText)).toBe(expected);
  });

  it.each([
    "什么时候，怎么去，要么这么办，多么好，那么，你去么？",
    "电话是幺三八",
    "效果显著",
    "11:30吃2.5毫克，一共1,500元",
    "我对 penicillin 过敏",
    "请发到example.com",
    "那个那个，慢慢来",
    "No, no, no. It's 555 5555.",
    "-5 degrees",
    ".5 milligrams, not 5.",
    "Take .5 milligrams.",
    "Call (415) 555-0100.",
    "Take 50 μg at the café.",
  ])("leaves %s unchanged", (text) => {
    expect(cleanTranscript(text)).toBe(text);
  });

  it.each([
    [" [MUSIC] Come in (door closes), please. *sighs*", "Come in, please."],
    [">> Next, please.", "Next, please."],
    ["- Yes.", "Yes."],
    ["...and then rest.", "and then rest."],
    ["（笑）好的", "好的"],
    ["好的です 네\uFFFD", "好的"],
  ])("removes everything but the words from %s", (rawText, expected) => {
    expect(cleanTranscript(rawText)).toBe(expected);
  });

  it.each(["", " ...", "[BLANK_AUDIO]", "♪♪", "ありがとう", "감사합니다.", "【音樂】", "<|nospeech|>"])(
    "returns no text for %j",
    (rawText) => {
      expect(cleanTranscript(rawText)).toBe("");
    },
  );

  it("returns valid text without kana or hangul for any input", () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (rawText) => {
        const text = textSchema.parse(cleanTranscript(rawText));
        expect(text).not.toMatch(/[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
