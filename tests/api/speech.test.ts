import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { ApiError } from "@/apps/server/http/api-error";
import { ENDED_SESSION_RETENTION_MS } from "@/apps/server/speech/service";
import { SAMPLE_RATE, type SttQuery, type SttResponse } from "@/packages/contract";
import { createWords, encodeSpeech, type EncodedSpeech, type SpeechPart } from "../support/encoded-speech";
import { startScopedServer } from "../support/scoped-server";
import { createSilence, expectError, type TestClient } from "../support/test-client";
import type { TestServer } from "../support/test-server";

interface Conversation extends EncodedSpeech {
  server: TestServer;
  client: TestClient;
  sessionId: string;
  /** Uploads the audio between two times in seconds. */
  sendAudio(start: number, end: number, query?: Partial<SttQuery>): ReturnType<TestClient["uploadAudio"]>;
}

const FLUSH = { flush: true };
const TWO_LINES = ["Take two tablets.", 1, "Eat first."];

async function startConversation(parts: SpeechPart[]): Promise<Conversation> {
  const speech = encodeSpeech(parts);
  const server = await startScopedServer({ engines: { recognizer: speech.recognizer } });
  const client = await server.createGuest();
  const sessionId = await client.startSession();
  const sendAudio: Conversation["sendAudio"] = (start, end, query) => {
    const sampleOffset = Math.min(Math.round(start * SAMPLE_RATE), speech.samples.length);
    const samples = speech.samples.subarray(sampleOffset, Math.round(end * SAMPLE_RATE));
    return client.uploadAudio(sessionId, samples, { sampleOffset, ...query });
  };
  return { ...speech, server, client, sessionId, sendAudio };
}

async function readResponse(request: ReturnType<TestClient["uploadAudio"]>): Promise<SttResponse> {
  return (await request.expect(200)).body;
}

describe("delivery", () => {
  test("repeated, overlapping and concurrent uploads double no word and are charged once", async () => {
    const { client, sessionId, samples, sendAudio } = await startConversation([...TWO_LINES, 7.54]);
    await Promise.all(
      [sendAudio(0, 0.4), sendAudio(0, 2.1), sendAudio(0, 0.4), sendAudio(0, 9), sendAudio(0, 9)].map(
        readResponse,
      ),
    );
    const response = await readResponse(sendAudio(1, Infinity, FLUSH));
    expect(response).toMatchObject({
      text: "Take two tablets. Eat first.",
      nextSampleOffset: samples.length,
    });
    expect((await client.post("/usage/tick", { sessionId })).body.remainingSeconds).toBe(590);
  });

  test("finals are repeated until fromSegmentIndex releases them", async () => {
    const { sendAudio } = await startConversation(TWO_LINES);
    const response = await readResponse(sendAudio(0, Infinity, FLUSH));
    expect(response.segments).toMatchObject([
      { index: 0, isFinal: true },
      { index: 1, isFinal: true },
    ]);
    expect(await readResponse(sendAudio(0, Infinity, FLUSH))).toEqual(response);
    expect((await readResponse(sendAudio(0, 0, { fromSegmentIndex: 1 }))).text).toBe("Eat first.");
    expect((await readResponse(sendAudio(0, 0))).text).toBe("Eat first.");
  });

  test("a gap closes the open segment, and times still count from sample 0", async () => {
    const { client, sessionId, samples, sendAudio } = await startConversation(["One two three four"]);
    await sendAudio(0, 0.64).expect(200);
    const rest = samples.subarray(0.64 * SAMPLE_RATE);
    const { segments } = await readResponse(
      client.uploadAudio(sessionId, rest, { sampleOffset: 10 * SAMPLE_RATE, flush: true }),
    );
    expect(segments).toMatchObject([{ text: "One two" }, { text: "Three four", startMs: 10_000 }]);
  });

  test("a restarted server resumes at the request's sampleOffset and fromSegmentIndex", async () => {
    const { server, sendAudio } = await startConversation(TWO_LINES);
    await sendAudio(0, 1.5, FLUSH).expect(200);
    await server.restart();
    expect(await readResponse(sendAudio(1.5, Infinity, { fromSegmentIndex: 1, flush: true }))).toMatchObject({
      segments: [{ index: 1, text: "Eat first.", startMs: 1_884 }],
    });
  });

  test("a segment in which the recognizer hears nothing withdraws its partial", async () => {
    const { recognizer, sendAudio } = await startConversation(["Thank you very much"]);
    await sendAudio(0, Infinity).expect(200);
    expect(await readResponse(sendAudio(0, 0))).toMatchObject({
      text: "",
      isSpeechActive: true,
      segments: [{ index: 0, isFinal: false, text: "Thank you very" }],
    });
    recognizer.recognize = async () => ({
      text: "",
      language: "en",
      languageProbability: 1,
      isLowConfidence: false,
    });
    expect((await readResponse(sendAudio(0, 0, FLUSH))).segments).toMatchObject([
      { index: 0, isFinal: true, text: "" },
    ]);
  });

  test("low recognition confidence sets needsReview", async () => {
    const { recognizer, sendAudio } = await startConversation(["fifteen"]);
    recognizer.recognize = async () => ({
      text: "50",
      language: "en",
      languageProbability: 1,
      isLowConfidence: true,
    });
    expect((await readResponse(sendAudio(0, 1, FLUSH))).segments).toMatchObject([{ needsReview: true }]);
  });

  test("a speculative final is translated before the endpoint, and /translate reuses it", async () => {
    const { server, client, sessionId, sendAudio } = await startConversation(["Please sit down here.", 1]);
    const translate = vi.spyOn(server.engines.translator, "translate");
    await sendAudio(0, 1.4).expect(200);
    await vi.waitFor(() => expect(translate).toHaveBeenCalledOnce());
    const { text } = await readResponse(sendAudio(1.4, 1.9));
    await client.post("/translate", { text, srcLang: "en", sessionId }).expect(200);
    expect(translate).toHaveBeenCalledOnce();
    expect(server.logLines.join()).not.toContain("sit down");
  });
});

describe("engine faults", () => {
  const engineError = new ApiError("engine_unavailable", "The engine is restarting", {
    retryAfterSeconds: 1,
  });

  test("a failed final gives one typed 5xx, and the next calls recover every word", async () => {
    const { recognizer, sendAudio } = await startConversation(TWO_LINES);
    const recognize = vi.spyOn(recognizer, "recognize").mockRejectedValue(engineError);
    await sendAudio(0, 1.6).expect(200);
    await expectError(sendAudio(1.6, 2), "engine_unavailable");
    await expectError(sendAudio(1.6, Infinity, FLUSH), "engine_unavailable");
    recognize.mockRestore();
    expect((await readResponse(sendAudio(1.6, Infinity, FLUSH))).text).toBe("Take two tablets. Eat first.");
  });

  test("a VAD failure in the middle of an upload loses no word", async () => {
    const { server, sendAudio } = await startConversation(TWO_LINES);
    const stream = server.engines.vad.createStream();
    let frameCount = 0;
    server.engines.vad.createStream = () => ({
      getSpeechProbability: (frame) =>
        ++frameCount === 15 ? Promise.reject(engineError) : stream.getSpeechProbability(frame),
    });
    await expectError(sendAudio(0, Infinity, FLUSH), "engine_unavailable");
    expect((await readResponse(sendAudio(0, Infinity, FLUSH))).text).toBe("Take two tablets. Eat first.");
  });

  test("a stalled recognizer delays no response, and above 60 s of speech new audio gets 429", async () => {
    const { recognizer, words, sendAudio } = await startConversation([createWords(210)]);
    const { recognize } = recognizer;
    let resumeEngine!: () => void;
    const resumed = new Promise<void>((resolve) => (resumeEngine = resolve));
    recognizer.recognize = (request, job) => resumed.then(() => recognize(request, job));

    for (const [start, end] of [
      [0, 30],
      [30, 60],
      [60, 61],
    ] as const)
      await sendAudio(start, end).expect(200);
    await expectError(sendAudio(61, Infinity).expect("Retry-After", "1"), "backlog_full");
    expect(await readResponse(sendAudio(61, 61))).toMatchObject({
      text: "",
      nextSampleOffset: 61 * SAMPLE_RATE,
    });
    resumeEngine();
    expect((await readResponse(sendAudio(61, Infinity, FLUSH))).text).toBe(words.join(" "));
  });
});

describe("the end of a session", () => {
  test("an empty flush returns the last words that the quota covered", async () => {
    const { client, sendAudio } = await startConversation([1, "Do not drive", 0.2, "unpaid words"]);
    await client.post("/dev/usage", { usedSeconds: 598 });
    expect((await readResponse(sendAudio(0, Infinity))).nextSampleOffset).toBe(2 * SAMPLE_RATE);
    await expectError(sendAudio(2, Infinity), "quota_exhausted");
    expect((await readResponse(sendAudio(2, 2, FLUSH))).text).toBe("Do not drive");
  });

  test("audio is refused after the end, and the last text is released after the retention time", async () => {
    const { client, sessionId, sendAudio } = await startConversation(TWO_LINES);
    await sendAudio(0, 1).expect(200);
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    onTestFinished(() => void vi.useRealTimers());
    await client.post(`/sessions/${sessionId}/end`, {}).expect(200);
    await expectError(sendAudio(1, 2), "session_ended");
    expect((await readResponse(sendAudio(1, 1, FLUSH))).text).toBe("Take two tablets.");
    vi.advanceTimersByTime(ENDED_SESSION_RETENTION_MS);
    await expectError(sendAudio(1, 1, FLUSH), "session_ended");
  });
});

test("invalid uploads get a typed 4xx and leave the stream unchanged", async () => {
  const { server, client, sessionId, samples, sendAudio } = await startConversation(TWO_LINES);
  const postBytes = (contentType: string, body: Buffer | string): ReturnType<TestClient["post"]> =>
    client.post("/stt").query({ sessionId, sampleOffset: SAMPLE_RATE }).type(contentType).send(body);
  await sendAudio(0, 0.5).expect(200);

  expect(
    await expectError(postBytes("application/octet-stream", Buffer.alloc(3_201)), "invalid_audio"),
  ).toContain("3201");
  await expectError(postBytes("audio/wav", Buffer.alloc(3_200)), "unsupported_media_type");
  await expectError(postBytes("application/json", "{}"), "unsupported_media_type");
  const oversizedUpload = client.uploadAudio(sessionId, new Int16Array(30 * SAMPLE_RATE + 1));
  expect(await expectError(oversizedUpload, "payload_too_large")).toContain("960000");
  for (const sampleOffset of [-1, 0.5, NaN, 2 ** 53])
    await expectError(sendAudio(0, 1, { sampleOffset }), "invalid_request");
  await expectError(client.uploadAudio(randomUUID(), samples), "not_found");
  await expectError(
    (await server.createGuest()).uploadAudio(sessionId, createSilence(0), FLUSH),
    "not_found",
  );

  expect((await readResponse(sendAudio(0.5, Infinity, FLUSH))).text).toBe("Take two tablets. Eat first.");
  await client.uploadAudio(sessionId, createSilence(30), { sampleOffset: samples.length }).expect(200);
  await client.post("/stt").query({ sessionId, sampleOffset: 0 }).expect(200);
});
