import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_CHUNK_LENGTH, splitPhonemes } from "./phoneme-chunks";

test("bounds every chunk and loses no phoneme", () => {
  const phonemes = fc.string({ unit: fc.constantFrom(..."nˈoʊkæt ,."), maxLength: 1_500, size: "max" });
  fc.assert(
    fc.property(phonemes, (text) => {
      const chunks = splitPhonemes(text);
      expect(chunks.every(({ length }) => length > 0 && length <= MAX_CHUNK_LENGTH)).toBe(true);
      expect(chunks.join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
    }),
    { seed: 1, examples: [["n".repeat(900)]] },
  );
});

test("prefers a clause boundary to the middle", () => {
  const clauses = [`${"wˈʌn ".repeat(5)}tˈuː,`, `${"θɹˈiː ".repeat(14)}fˈɔːɹ.`];
  expect(splitPhonemes(clauses.join(" "))).toEqual(clauses);
});
