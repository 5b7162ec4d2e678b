import fc from "fast-check";
import { expect, test } from "vitest";
import { splitSentences } from "./sentences";

test.each([
  [["Take 0.5 mg.", "Call Dr. Lee at 3 p.m. on Friday.", "Any questions?"]],
  [["Come at 3 p.m.", "Bring your passport."]],
  [["Come at 9 a.m. Tuesday."]],
  [["Ask J. Smith in Apt. 4 at No. 12 St. John Street, e.g. by email."]],
  [["Take vitamin D.", "It helps."]],
  [["No.", "3 is too many."]],
  [["Well... I think so."]],
  [['"Why?" he asked.', 'She said "Stop."', "Then she left."]],
  [["See nhs.uk for details"]],
  [["我头疼。", "你呢？！", "他说“好。”", "体温38.5度"]],
  [["我头疼.", "没有发烧?", "对"]],
  [[]],
])("splits %j", (sentences: string[]) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences);
});

test("loses nothing but whitespace", () => {
  const tokens = fc.constantFrom(
    "Dr.",
    "p.m.",
    "No",
    "0.5",
    "好",
    "。",
    ".",
    "?",
    '"',
    " ",
    "\n",
    "𠮷",
    "It",
  );
  fc.assert(
    fc.property(fc.string({ unit: tokens, maxLength: 30 }), (text) => {
      expect(splitSentences(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
    { seed: 1, numRuns: 500 },
  );
});
