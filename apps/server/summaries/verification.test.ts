import { expect, it } from "vitest";
import { createExtractiveSummarizer } from "@/dev/stand-ins/extractive-summarizer";
import type { SummaryContent } from "@/packages/contract";
import { renderItem, type SummaryItem } from "./item";
import { selectItems } from "./selection";
import { replaceSpeakerLabel } from "./speaker-label";
import type { Turn } from "./transcript";
import { verifySummary } from "./verification";

const EMPTY_SUMMARY = { title: "", keyPoints: [], decisions: [], followUps: [] };

function createTurns(texts: string[]): Turn[] {
  return texts.map((text) => ({ speaker: "user", text, needsReview: false }));
}

function createItem(text: string, importance = 2): SummaryItem {
  return {
    listName: "keyPoints",
    text,
    sourceIndex: 0,
    importance,
    isOtherSpeakerQuote: false,
    needsReview: false,
  };
}

function listItems(texts: string[], summary: Partial<SummaryContent>): string[] {
  const { items } = verifySummary({ ...EMPTY_SUMMARY, ...summary }, createTurns(texts));
  return selectItems(items, texts.length).map(({ listName, text }) => `${listName}: ${text}`);
}

it("quotes an allergy, a dose, a prohibition and a follow-up that the model missed", () => {
  const texts = [
    "My date of birth is 3 May 1980.",
    "The weather is lovely today.",
    "Yeah, I'm allergic to penicillin.",
    "So take 5 ml at night.",
    "Don't drive.",
    "If it bleeds again.",
    "Then give us a call.",
  ];
  expect(listItems(texts, {})).toEqual([
    "keyPoints: I'm allergic to penicillin.",
    "decisions: Take 5 ml at night.",
    "decisions: Don't drive.",
    "followUps: If it bleeds again, then give us a call.",
  ]);
});

it("quotes a short answer with its question", () => {
  const texts = [
    "How much is the deposit?",
    "$500.",
    "Are you allergic to nuts?",
    "No.",
    "Nice day?",
    "Yes.",
  ];
  expect(listItems(texts, {})).toEqual([
    "keyPoints: How much is the deposit? $500.",
    "keyPoints: Are you allergic to nuts? No.",
  ]);
});

it("quotes neither an unanswered question nor a medicine without its name", () => {
  expect(
    listItems(["Are you allergic to anything?", "Moving on.", "I've been taking that fairly regularly."], {}),
  ).toEqual([]);
});

it("reports neither a question as a fact nor a past event as advice", () => {
  const summary = {
    keyPoints: ["Do you smoke?", "B asked about smoking.", "A smokes."],
    decisions: ["Take Nurofen."],
  };
  expect(listItems(["Do you smoke?", "I took Nurofen yesterday."], summary)).toEqual([
    "keyPoints: I took Nurofen yesterday.",
  ]);
});

it("replaces speaker labels, moves items to the list they belong in, and merges duplicates", () => {
  const texts = ["I have a dry cough at night.", "I should rest for 3 days."];
  const summary = {
    keyPoints: ["A has a cough", "A should rest for 3 days"],
    decisions: ["A has a dry cough at night"],
  };
  expect(listItems(texts, summary)).toEqual([
    "keyPoints: I have a dry cough at night.",
    "decisions: I should rest for 3 days.",
  ]);
});

it.each([
  ["A has a cough and doesn't smoke", "user", "I have a cough and don't smoke"],
  ["A is due back on Friday", "other", "You are due back on Friday"],
  ["B recommends rest", "other", "I recommend rest"],
  ["B advises A to rest", "other", "rest"],
  ["A stress test is needed", "other", "stress test is needed"],
] as const)("words %j as the %s would", (text, speaker, expectedText) => {
  expect(replaceSpeakerLabel(text, speaker)).toBe(expectedText);
});

it("does not combine the words of two speakers", () => {
  const turns: Turn[] = [
    { speaker: "other", text: "I work at Babylon.", needsReview: false },
    ...createTurns(["I'm John."]),
  ];
  const { items } = verifySummary({ ...EMPTY_SUMMARY, keyPoints: ["John works at Babylon."] }, turns);
  expect(items).toMatchObject([{ text: "I work at Babylon.", isOtherSpeakerQuote: true }]);
});

it.each([
  ["Take 200 mg of ibuprofen twice a day with food.", "Take 200 mg of naproxen twice a day with food."],
  ["Take 1 tablet at night with food.", "Take 2 tablets at night with food."],
  ["Take the white tablet before lunch.", "Take the white tablet after lunch."],
  ["The rent includes water.", "The rent doesn't include water."],
])("does not merge %j with %j", (...texts) => {
  expect(
    selectItems(
      texts.map((text) => createItem(text)),
      3,
    ),
  ).toHaveLength(2);
});

it("shortens a long list evenly, and keeps its most important item", () => {
  const items = Array.from({ length: 301 }, (_, index) =>
    createItem(`Box ${100 + index}`, index === 7 ? 4 : 2),
  );
  const numbers = selectItems(items, 100).map(({ text }) => Number(text.slice(4)));
  expect(numbers).toEqual([100, 107, 151, 201, 251, 300, 350, 400]);
});

it.each([
  ["Cough consultation", true],
  ["Cough and pneumonia", false],
  ["Cough for 9 days", false],
  ["Medical consultation", true],
])("accepts the title %j: %s", (title, isAccepted) => {
  const turns = createTurns(["It's a cough, not pneumonia."]);
  expect(verifySummary({ ...EMPTY_SUMMARY, title }, turns).title).toBe(isAccepted ? title : undefined);
});

it("marks a doubtful translation, and withholds one with another number", () => {
  const item = createItem("Don't take 5 mg.");
  expect(renderItem(item, { text: "服用5毫克。", detectedLang: "en", needsReview: true }).zh).toBe(
    "服用5毫克。（译文待核对，原文：Don't take 5 mg.）",
  );
  expect(renderItem(item, { text: "不要服用50毫克。", detectedLang: "en", needsReview: true }).zh).toBe(
    "（未能可靠翻译）Don't take 5 mg.",
  );
});

it("accepts the extractive stand-in's items unchanged", async () => {
  const texts = ["Is it serious?", "You have a mild cold.", "Drink warm water.", "Come back next week."];
  const summary = await createExtractiveSummarizer().summarize(
    { turns: createTurns(texts), noTraining: true },
    undefined,
  );
  expect(listItems(texts, summary)).toEqual([
    "keyPoints: You have a mild cold.",
    "decisions: Drink warm water.",
    "followUps: Come back next week.",
  ]);
});
