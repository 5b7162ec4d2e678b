import { describe, expect, it } from "vitest";
import { findTrailingLoop, removeTrailingLoop } from "./repetition";

function encodeText(text: string): number[] {
  return [...text].map((character) => character.codePointAt(0)!);
}

describe("findTrailingLoop", () => {
  it.each(["", "那个那个", "慢慢来", "对对对对对", "555 5555", "no,no,no", "6-5-6-5-6-5-6-5 ok"])(
    "finds none in %j",
    (text) => {
      expect(findTrailingLoop(encodeText(text))).toBeUndefined();
    },
  );

  it.each([
    ["is 6-5-6-5-6-5-6", { start: 3, period: 4 }],
    [`好${"啊".repeat(12)}`, { start: 1, period: 1 }],
    ["我明天不能来。我明天不能来。", { start: 0, period: 7 }],
  ])("finds the start and period in %s", (text, expected) => {
    expect(findTrailingLoop(encodeText(text))).toEqual(expected);
  });
});

describe("removeTrailingLoop", () => {
  it.each([
    ["is 6-5-6-5-6-5-6", "is 6-5-"],
    ["555 5555", "555 5555"],
  ])("turns %s into %s", (text, expected) => {
    expect(removeTrailingLoop(encodeText(text))).toEqual(encodeText(expected));
  });
});
