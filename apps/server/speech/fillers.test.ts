import { expect, test } from "vitest";
import { isFillerOnly } from "./fillers";

test.each(["", "...", "Um.", "Uh, ummm…", "Erm, er", "Hmm?", "呃，呃。"])("%j holds only fillers", (text) => {
  expect(isFillerOnly(text)).toBe(true);
});

test.each([
  "No.",
  "Um, no.",
  "Uh-huh.",
  "Uh huh.",
  "Mm-hmm.",
  "Uh-uh.",
  "嗯。",
  "呃，对",
  "M",
  "5",
  "ER.",
  "额头",
])("%j carries meaning", (text) => {
  expect(isFillerOnly(text)).toBe(false);
});
