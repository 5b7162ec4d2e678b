import fc from "fast-check";
import { expect, test } from "vitest";
import { summaryContentSchema } from "@/packages/contract";
import { EMPTY_CONTENT, formatEnglishSummary, isSameContent, normalizeContent } from "./content";

test("normalizes any typed text to content that the API accepts", () => {
  const unit = fc.constantFrom("a", "药", "𠮷", " ", "\u3000", "\n", "\0", "\ud842", "\u200b");
  fc.assert(
    fc.property(fc.array(fc.string({ unit })), (keyPoints) => {
      const content = summaryContentSchema.parse(normalizeContent({ ...EMPTY_CONTENT, keyPoints }));
      expect(content.keyPoints.join().match(/\p{L}/gu)).toEqual(keyPoints.join().match(/\p{L}/gu));
    }),
    { seed: 7 },
  );
});

test("ignores blank items and outer spaces, but not the list that holds an item", () => {
  const content = { ...EMPTY_CONTENT, decisions: ["Pay"] };
  expect(isSameContent(content, { ...EMPTY_CONTENT, decisions: [" Pay ", ""] })).toBe(true);
  expect(isSameContent(content, { ...EMPTY_CONTENT, followUps: ["Pay"] })).toBe(false);
});

test("formats plain text without the empty lists", () => {
  const content = { keyPoints: ["Rent is $1,250 & <due>"], decisions: [], followUps: ["Call\non Friday"] };
  const { title, text } = formatEnglishSummary(content, new Date(2027, 2, 15, 12).toISOString());
  expect(title).toBe("Summary of our conversation on March 15, 2027");
  expect(text).toContain("Key points\n- Rent is $1,250 & <due>\n\nFollow-ups\n- Call\n  on Friday\n\n");
});
