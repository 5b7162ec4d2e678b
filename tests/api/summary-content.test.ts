import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";
import { ApiError } from "@/apps/server/http/api-error";
import { MAX_TITLE_LENGTH } from "@/packages/contract";
import { CONSULTATION, createRecord, createTranscript, waitForStatus } from "../support/records";
import { startTestServer, type TestServer } from "../support/test-server";

const TRANSLATIONS: Record<string, string> = {
  "Throat infection": "咽喉感染",
  "You have a throat infection.": "你的咽喉感染了。",
  "Take amoxicillin with food.": "随餐服用阿莫西林。",
  "Please come back in 10 days.": "请10天后复诊。",
  "I will call you tomorrow.": "我明天给你打电话。",
  "我对青霉素过敏。": "I am allergic to penicillin.",
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    engines: { translator: { translate: async ({ text }) => TRANSLATIONS[text] ?? text } },
  });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function summarizeTranscript(
  entries: Parameters<typeof createTranscript>[0],
): ReturnType<typeof waitForStatus> {
  const user = await server.signIn();
  return waitForStatus(user, await createRecord(user, createTranscript(entries)));
}

it("generates once, drops what was not said, and translates each item and the title at summary priority", async () => {
  const translate = vi.spyOn(server.engines.translator, "translate");
  const summarize = vi.spyOn(server.engines.summarizer, "summarize").mockResolvedValue({
    title: "Throat infection",
    keyPoints: [CONSULTATION[0]!, "You have no infection.", "You have pneumonia."],
    decisions: [CONSULTATION[1]!, "Take 500 mg of amoxicillin."],
    followUps: [CONSULTATION[2]!, "Please come back in 10 weeks."],
  });
  expect(await summarizeTranscript(CONSULTATION)).toMatchObject({
    session: { title: "咽喉感染" },
    en: {
      keyPoints: [CONSULTATION[0]],
      decisions: [CONSULTATION[1]],
      followUps: [CONSULTATION[2]],
      editedAt: null,
    },
    zh: {
      keyPoints: ["你的咽喉感染了。"],
      decisions: ["随餐服用阿莫西林。"],
      followUps: ["请10天后复诊。"],
      isOutdated: false,
    },
  });
  expect(summarize.mock.calls).toMatchObject([[{ noTraining: true }, { priority: "summary" }]]);
  expect(translate.mock.calls.map(([, { priority }]) => priority)).toEqual(Array(4).fill("summary"));
});

it("translates a Chinese line that has no translation, omits a doubtful one, and marks a doubtful English one", async () => {
  const { en, zh } = await summarizeTranscript([
    { srcLang: "zh", kind: "said", srcText: "我对青霉素过敏。", dstText: "" },
    { srcLang: "zh", kind: "said", srcText: "我不抽烟。", dstText: "I smoke.", needsReview: true },
    { srcText: "Take amoxicillin with food.", needsReview: true },
  ]);
  expect(en).toMatchObject({
    keyPoints: ["I am allergic to penicillin."],
    decisions: ["Take amoxicillin with food. (Please confirm.)"],
    followUps: [],
  });
  expect(zh?.decisions).toEqual(["随餐服用阿莫西林。（请向对方确认）"]);
});

it("attributes a first-person sentence to the other person", async () => {
  const { en, zh } = await summarizeTranscript([
    { srcLang: "zh", kind: "said", srcText: "我对青霉素过敏。", dstText: "I am allergic to penicillin." },
    "You have a throat infection.",
    "I will call you tomorrow.",
  ]);
  expect([en?.followUps, zh?.followUps]).toEqual([
    ["You said: I will call you tomorrow."],
    ["对方说：我明天给你打电话。"],
  ]);
});

it("attributes it to nobody when the user spoke no Chinese", async () => {
  const { en } = await summarizeTranscript([...CONSULTATION.slice(0, 2), "I will call you tomorrow."]);
  expect(en?.followUps).toEqual(["“I will call you tomorrow.”"]);
});

it("gives empty lists and a title from the transcript when nothing was said", async () => {
  const { session, en } = await summarizeTranscript([
    { srcText: "Hello.", dstText: "𠮷".repeat(40) },
    "OK.",
    "Bye.",
  ]);
  expect(en).toMatchObject({ keyPoints: [], decisions: [], followUps: [] });
  expect(session.title).toBe(`${"𠮷".repeat(MAX_TITLE_LENGTH / 2 - 1)}…`);
});

it("keeps the English of one item that cannot be translated", async () => {
  vi.spyOn(server.engines.translator, "translate").mockImplementation(async ({ text }) => {
    if (text.includes("amoxicillin")) throw new ApiError("engine_failed", "Injected failure");
    return TRANSLATIONS[text] ?? text;
  });
  const { zh } = await summarizeTranscript(CONSULTATION);
  expect(zh).toMatchObject({
    decisions: [`（未能可靠翻译）${CONSULTATION[1]}`],
    followUps: ["请10天后复诊。"],
  });
});
