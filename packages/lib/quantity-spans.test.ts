import fc from "fast-check";
import { expect, test } from "vitest";
import { splitQuantitySpans } from "./quantity-spans";

test.each([
  ["每天3次，每次服用两片。", ["3次", "两片"]],
  ["房租是每月1,250美元，下周五到期。", ["1,250美元", "下周五"]],
  ["明天下午三点半再来", ["下午三点半"]],
  ["每周三次，每次0.5 mg", ["三次", "0.5 mg"]],
  ["请等一下，我十分抱歉，有一点疼。", []],
  ["It is $1,500 on Friday at 2:45 p.m.", ["$1,500", "Friday", "2:45 p.m."]],
  ["Take twenty-five milligrams twice, in 2 glasses", ["twenty-five milligrams", "twice", "2"]],
  ["Which one do you prefer?", []],
])("emphasises the quantities of %s", (text, expected) => {
  const quantities = splitQuantitySpans(text).filter((span) => span.isQuantity);
  expect(quantities.map((span) => span.text)).toEqual(expected);
});

test("keeps every character in order", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."12.,:$% 一两三点半片周mg𠮷") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(
        splitQuantitySpans(text)
          .map((span) => span.text)
          .join(""),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
