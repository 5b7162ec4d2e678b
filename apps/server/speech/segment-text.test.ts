import { expect, test } from "vitest";
import { toSegmentText } from "./segment-text";

test.each(["", "...", "Um.", "Uh, ummm…", "Erm, er", "Hmm?", "呃，呃。"])("%j holds only fillers", (text) => {
  expect(toSegmentText({ text, isFinal: true })).toBe("");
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
  expect(toSegmentText({ text, isFinal: true })).toBe(text);
});

test.each([
  ["which car?", "Which"],
  ["The rent is $1,200.", "The rent is"],
  ["You can't...", "You"],
  ["iPhone repair", "iPhone"],
  ["Um, I", ""],
  ["The brand.", ""],
  ["押金是一千。", "押金是"],
  ["我已经头疼", "我已经头"],
  ["我对penicil", "我对"],
])("the partial %j is shown as %j", (text, expected) => {
  expect(toSegmentText({ text, isFinal: false })).toBe(expected);
});
