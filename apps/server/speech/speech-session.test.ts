import { setImmediate } from "node:timers/promises";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { SAMPLE_RATE, type Segment } from "@/packages/contract";
import {
  createWords,
  encodeSpeech,
  type EncodedSpeech,
  type SpeechPart,
} from "@/tests/support/encoded-speech";
import { createFakeEngines } from "@/tests/support/fake-engines";
import { ApiError } from "../http/api-error";
import type { SpeechRecognizer } from "../inference/engines";
import { decodePcm } from "./pcm";
import { SpeechSession } from "./speech-session";

interface StreamOptions {
  /** Cycled through, one per upload. */
  uploads?: { sampleCount: number; isResponseLost?: boolean }[];
  recognizer?: SpeechRecognizer;
  isTranslating?: boolean;
}

interface StreamResult {
  finals: Segment[];
  lines: string[];
  /** `time` is the audio uploaded so far, in seconds. */
  events: { type: "draft" | "speculative" | "final"; text: string; time: number }[];
}

const LIVE_UPLOADS = [{ sampleCount: 0.1 * SAMPLE_RATE }];
const CATCH_UP_UPLOADS = [{ sampleCount: 30 * SAMPLE_RATE }];

/** Behaves like the app: it resends everything that was not acknowledged, and flushes at the end. */
async function streamSpeech(
  speech: EncodedSpeech,
  { uploads = LIVE_UPLOADS, recognizer = speech.recognizer, isTranslating = false }: StreamOptions = {},
): Promise<StreamResult> {
  const samples = decodePcm(Buffer.from(speech.samples.buffer));
  const finals: Segment[] = [];
  const events: StreamResult["events"] = [];
  let capturedCount = 0;
  const addEvent = (type: StreamResult["events"][number]["type"], text: string): void =>
    void events.push({ type, text, time: capturedCount / SAMPLE_RATE });
  const session = new SpeechSession(0, {
    engines: { ...createFakeEngines(), recognizer },
    ownerId: "owner",
    logger: { debug: () => undefined },
    isTranslating: () => isTranslating,
    onSpeculativeFinal: ({ text }) => addEvent("speculative", text),
  });

  for (let uploadIndex = 0, sampleOffset = 0; ; uploadIndex++) {
    const { sampleCount, isResponseLost } = uploads[uploadIndex % uploads.length]!;
    capturedCount += sampleCount;
    const flush = capturedCount >= samples.length;
    const upload = { samples: samples.subarray(sampleOffset, capturedCount), sampleOffset, flush };
    const response = await session
      .handleUpload({ ...upload, fromSegmentIndex: finals.length, chargeSamples: (count) => count })
      .catch((error: unknown) => void expect(error).toBeInstanceOf(ApiError));
    await setImmediate();
    if (!response || (isResponseLost && !flush)) continue;
    sampleOffset = response.nextSampleOffset;
    finals.push(...response.segments.filter((segment) => segment.isFinal));
    for (const { isFinal, text } of response.segments) if (text) addEvent(isFinal ? "final" : "draft", text);
    if (flush) return { finals, lines: finals.map(({ text }) => text).filter(Boolean), events };
  }
}

describe.each([
  ["live audio", LIVE_UPLOADS],
  ["one catch-up upload", CATCH_UP_UPLOADS],
])("segmentation of %s", (_, uploads) => {
  test.each<[string, SpeechPart[], string[]]>([
    ["silence makes no line", [5], []],
    ["speech from the first to the last sample is kept", ["Do not drive"], ["Do not drive"]],
    ["a one-word reply makes a line", [1, "对", 1, "No.", 1], ["对", "No."]],
    ["a quiet first word is kept", [2, "(Don't)", 0.3, "take it", 1], ["Don't take it"]],
    [
      "a short pause in one language does not split",
      ["Do not", 0.4, "drive today", 1],
      ["Do not drive today"],
    ],
    [
      "the pre-roll repeats no word of the previous line",
      ["Take two", 0.6, "Three times"],
      ["Take two", "Three times"],
    ],
    ["English then Mandarin", ["Any fever", 0.25, "我 没 有 发 烧", 1], ["Any fever", "我 没 有 发 烧"]],
    ["Mandarin then English", ["我 头 疼", 0.25, "Since when", 1], ["我 头 疼", "Since when"]],
    [
      "a short reply between two turns",
      ["No fever", 0.25, "对", 0.25, "Very good", 1],
      ["No fever", "对", "Very good"],
    ],
    ["fillers alone make no line", ["Um, uh...", 1, "呃", 1, "Um, no.", 1], ["Um, no."]],
  ])("%s", async (_, parts, expectedLines) => {
    expect((await streamSpeech(encodeSpeech(parts), { uploads })).lines).toEqual(expectedLines);
  });

  test("90 s without a pause gives lines of at most 12 s with every word once", async () => {
    const speech = encodeSpeech([createWords(280)]);
    const { finals, lines } = await streamSpeech(speech, { uploads });
    expect(lines.join(" ").split(" ")).toEqual(speech.words);
    expect(Math.max(...finals.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThanOrEqual(12_000);
  });

  test("startMs and endMs are the bounds of the speech, to one frame", async () => {
    const { finals } = await streamSpeech(encodeSpeech([2, "good morning", 2]), { uploads });
    expect(finals).toMatchObject([{ index: 0, startMs: 1_984, endMs: 2_592, language: "en" }]);
  });
});

describe("overlap of the stages", () => {
  test("drafts appear during speech, and the one final recognition runs before the endpoint", async () => {
    const speech = encodeSpeech([createWords(8), 2]);
    const speechEnd = speech.samples.length / SAMPLE_RATE - 2;
    const recognize = vi.spyOn(speech.recognizer, "recognize");
    const { events } = await streamSpeech(speech);
    const getTime = (type: string): number => events.find((event) => event.type === type)!.time;

    expect(events.map(({ text }) => text).join()).not.toContain("guess");
    expect(getTime("draft")).toBeLessThan(0.7);
    expect(getTime("speculative") - speechEnd).toBeLessThan(0.25);
    expect(getTime("final") - speechEnd).toBeGreaterThan(0.5);
    expect(getTime("final") - speechEnd).toBeLessThan(0.7);
    expect(recognize.mock.calls.filter(([request]) => request.isFinal)).toMatchObject([
      [{ hypothesis: { text: expect.stringContaining("Word5") } }, { priority: "final_recognition" }],
    ]);
  });

  test("a partial that never finishes is aborted for the final", async () => {
    const speech = encodeSpeech([createWords(8), 1]);
    const partialSignals: AbortSignal[] = [];
    const recognize: SpeechRecognizer["recognize"] = (request, job) =>
      request.isFinal
        ? speech.recognizer.recognize(request, job)
        : new Promise(() => partialSignals.push(job.signal!));
    expect((await streamSpeech(speech, { recognizer: { recognize } })).lines).toEqual([createWords(8)]);
    expect(new Set(partialSignals.map((signal) => signal.aborted))).toEqual(new Set([true]));
  });

  test("a pending translation postpones partials and never a final", async () => {
    const speech = encodeSpeech([createWords(5), 1]);
    const recognize = vi.spyOn(speech.recognizer, "recognize");
    expect((await streamSpeech(speech, { isTranslating: true })).lines).toEqual([createWords(5)]);
    expect(recognize.mock.calls.map(([, job]) => job.priority)).toEqual(["final_recognition"]);
  });

  test("a backlog takes turns with translations until it has caught up", async () => {
    const speech = encodeSpeech([createWords(20), 1, createWords(20), 1, createWords(20)]);
    const recognize = vi.spyOn(speech.recognizer, "recognize");
    await streamSpeech(speech, { uploads: CATCH_UP_UPLOADS });
    expect(recognize.mock.calls.map(([, job]) => job.priority)).toEqual([
      "final_translation",
      "final_recognition",
      "final_recognition",
    ]);
  });

  test("a finished sentence is final while the speaker continues", async () => {
    const sentences = [
      "Your blood test came back quite good last week.",
      "Please take these pills every night with some water.",
    ];
    const { events, lines } = await streamSpeech(encodeSpeech([sentences[0]!, 0.13, sentences[1]!, 1]));
    expect(lines).toEqual(sentences);
    expect(events.find((event) => event.type === "final")!.time).toBeLessThan(4.5);
  });

  test("sentences of a monologue are split even while translations occupy the engines", async () => {
    const sentence = createWords(10, "Word", 10);
    const speech = encodeSpeech([sentence, 0.13, sentence, 0.13, sentence]);
    const { lines } = await streamSpeech(speech, { isTranslating: true });
    expect(lines).toEqual([sentence, sentence, sentence]);
  });

  test("no word is lost when the quietest point follows the first word of the next sentence", async () => {
    const speech = encodeSpeech([
      "These pills can make you feel very sleepy. Don't",
      0.13,
      "drive a car this week.",
    ]);
    const recognize: SpeechRecognizer["recognize"] = async (request, job) => {
      const recognition = await speech.recognizer.recognize(request, job);
      return { ...recognition, text: recognition.text.replace(/ Don't$/, "") };
    };
    expect((await streamSpeech(speech, { recognizer: { recognize } })).lines.join(" ")).toBe(
      speech.words.join(" "),
    );
  });

  test("a period at a hesitation does not part a negation from its verb", async () => {
    const parts = [
      "While you take these pills please do not.",
      0.13,
      "Drive a car or use any heavy machines.",
    ];
    expect((await streamSpeech(encodeSpeech(parts))).lines).toHaveLength(1);
  });

  test("a partial that stops early does not erase the draft", async () => {
    const speech = encodeSpeech([createWords(14)]);
    const recognize: SpeechRecognizer["recognize"] = async (request, job) => {
      const recognition = await speech.recognizer.recognize(request, job);
      return request.isFinal || !recognition.text.includes("Word9")
        ? recognition
        : { ...recognition, text: "Word0 Word1" };
    };
    const lengths = (await streamSpeech(speech, { recognizer: { recognize } })).events.map(
      ({ text }) => text.length,
    );
    expect(lengths).toEqual(lengths.toSorted((left, right) => left - right));
  });

  test("partial text in a doubtful language is not shown", async () => {
    const speech = encodeSpeech([createWords(6), 1]);
    const recognize: SpeechRecognizer["recognize"] = async (request, job) =>
      request.isFinal
        ? speech.recognizer.recognize(request, job)
        : { text: "我的", language: "zh", languageProbability: 0.6, isLowConfidence: true };
    const { events } = await streamSpeech(speech, { recognizer: { recognize } });
    expect(new Set(events.map(({ text }) => text))).toEqual(new Set([createWords(6)]));
  });
});

test("any turns, chunk sizes, lost responses, delays and engine failures give every word once, in order", async () => {
  const turnArbitrary = fc.record({
    stem: fc.constantFrom("Word", "字"),
    wordCount: fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 50 })),
    sentenceLength: fc.integer({ min: 1, max: 60 }),
    pauseMs: fc.integer({ min: 250, max: 1_200 }),
  });
  const uploadArbitrary = fc.record({
    sampleCount: fc.oneof(fc.integer({ min: 700, max: 4_000 }), fc.integer({ min: 700, max: 200_000 })),
    isResponseLost: fc.boolean(),
  });
  const jobArbitrary = fc.record({
    delayTurns: fc.nat(12),
    isFailing: fc.nat(4).map((value) => value === 0),
  });

  const property = fc.asyncProperty(
    fc.array(turnArbitrary, { minLength: 1, maxLength: 6 }),
    fc.array(uploadArbitrary, { minLength: 1 }),
    fc.array(jobArbitrary, { maxLength: 40, size: "max" }),
    async (turns, uploads, jobs) => {
      const speech = encodeSpeech(
        turns.flatMap((turn) => [
          createWords(turn.wordCount, turn.stem, turn.sentenceLength),
          turn.pauseMs / 1_000,
        ]),
      );
      let jobIndex = 0;
      const recognize: SpeechRecognizer["recognize"] = async (request, job) => {
        const { delayTurns = 0, isFailing = false } = jobs[jobIndex++] ?? {};
        for (let turn = 0; turn < delayTurns; turn++) await setImmediate();
        if (isFailing) throw new ApiError("engine_failed", "Injected failure");
        return speech.recognizer.recognize(request, job);
      };
      const { finals, lines } = await streamSpeech(speech, { uploads, recognizer: { recognize } });

      expect(lines.join(" ").split(" ")).toEqual(speech.words);
      finals.forEach((segment, index) => {
        expect(segment.index).toBe(index);
        expect(segment.startMs).toBeGreaterThanOrEqual(finals[index - 1]?.endMs ?? 0);
      });
    },
  );
  await fc.assert(property, { seed: 20_270_107, numRuns: 40 });
});
