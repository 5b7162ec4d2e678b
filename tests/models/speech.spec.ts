import { expect, test } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import wavefile from "wavefile";
import { normalizeEnglish } from "@/benchmarks/error-rate";
import { loadManifest } from "@/benchmarks/manifest";
import { mixNoise, setLevel } from "@/benchmarks/support/degraded-audio";
import { FIXTURE_DIRECTORY } from "@/benchmarks/support/options";
import { detectLanguage, MAX_UPLOAD_SECONDS, SAMPLE_RATE } from "@/packages/contract";
import { createGuestClient, type TestClient } from "../support/api";
import { readFixture } from "../support/audio";
import { addReverberation, createNoise, joinAudio, trimSilence } from "../support/audio-effects";
import { requireRealModels } from "../support/real-models";

const NEGATION_WORDS = normalizeEnglish("Please do not drive after taking this medicine.");
const FAN_NOISE = createNoise(4, 0.95, () => 6_000);

let client: TestClient;
test.beforeAll(async () => {
  client = await createGuestClient();
});

function readSpeech(fixtureId: string): Int16Array {
  return trimSilence(readFixture(fixtureId));
}

async function synthesizeSpeech(text: string): Promise<Int16Array> {
  const wav = new wavefile.WaveFile(new Uint8Array(await client.synthesizeSpeech({ text, voiceId: "v1" })));
  wav.toSampleRate(SAMPLE_RATE);
  return trimSilence(Int16Array.from(wav.getSamples()));
}

/** Uploads 100 ms buffers in real time, or everything at once as after a lost connection, and then stops. */
async function transcribeAudio(
  samples: Int16Array,
  isLive = false,
): Promise<{ lines: string[]; drafts: string[] }> {
  const { id: sessionId } = await client.startSession(randomUUID());
  const uploadLength = (isLive ? 0.1 : MAX_UPLOAD_SECONDS) * SAMPLE_RATE;
  const [finals, drafts]: [string[], string[]] = [[], []];

  /** Resolves to the number of pending segments. */
  async function uploadRange(sampleOffset: number, flush = false): Promise<number> {
    const query = { sessionId, sampleOffset, fromSegmentIndex: finals.length, flush };
    const { segments } = await client.uploadAudio(
      query,
      samples.subarray(sampleOffset, sampleOffset + uploadLength),
    );
    for (const { text, isFinal } of segments) (isFinal ? finals : drafts).push(text);
    return segments.filter(({ isFinal }) => !isFinal).length;
  }

  for (let sampleOffset = 0; sampleOffset < samples.length; sampleOffset += uploadLength) {
    await Promise.all([uploadRange(sampleOffset), sleep(100)]);
  }
  // Like the app, it polls a backlog instead of flushing it, which could exceed the request timeout.
  while ((await uploadRange(samples.length)) > 1) await sleep(100);
  await uploadRange(samples.length, true);
  await client.endSession(sessionId);
  return { lines: finals.filter(Boolean), drafts: drafts.filter(Boolean) };
}

async function expectLines(samples: Int16Array, patterns: RegExp[]): Promise<void> {
  expect((await transcribeAudio(samples)).lines).toEqual(
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );
}

test("speech from the first sample, stopped 100 ms after the last word, gives the whole line", async () => {
  const { lines } = await transcribeAudio(joinAudio([readSpeech("en-negation"), 0.1]));
  expect(lines.map(normalizeEnglish)).toEqual([NEGATION_WORDS]);
});

test("20 s of speech uploaded after a lost connection gives every word once", async () => {
  const { transcript } = loadManifest(FIXTURE_DIRECTORY).find(({ id }) => id === "en-monologue")!;
  const { lines } = await transcribeAudio(readFixture("en-monologue"));
  expect(normalizeEnglish(lines.join(" "))).toEqual(normalizeEnglish(transcript));
  expect(lines.length).toBeGreaterThan(1);
});

test.describe("with the VAD model", () => {
  test.beforeEach(requireRealModels);

  test("other requests are answered while the VAD reads a 30 s upload", async () => {
    const { id: sessionId } = await client.startSession(randomUUID());
    const query = { sessionId, sampleOffset: 0, fromSegmentIndex: 0, flush: false };
    let isUploading = true;
    const upload = client
      .uploadAudio(query, joinAudio([MAX_UPLOAD_SECONDS]))
      .finally(() => (isUploading = false));
    // The audio is charged before the VAD reads it.
    while (isUploading && (await client.sendTick({ sessionId })).elapsedSeconds < MAX_UPLOAD_SECONDS)
      await sleep(1);
    expect(isUploading).toBe(true);
    await upload;
  });

  test("silence, a fan, a keyboard and a cough make no line", async () => {
    const keyboard = createNoise(4, 0, (time) => 12_000 * Math.exp(-200 * (time % 0.17)));
    const cough = createNoise(1.2, 0.7, (time) => 30_000 * Math.exp(-12 * (time % 0.4)));
    await expectLines(joinAudio([3, FAN_NOISE, 1, keyboard, 1, cough, 1]), []);
  });

  test('"Thank you" over a fan is one line', async () => {
    await expectLines(mixNoise(joinAudio([1.5, await synthesizeSpeech("Thank you."), 1.5]), FAN_NOISE, 5), [
      /^thank you\W*$/i,
    ]);
  });

  test("each one-word reply is one line in its own language", async () => {
    const replies = [
      readSpeech("en-no"),
      readSpeech("zh-yes"),
      await synthesizeSpeech("Yes."),
      await synthesizeSpeech("Passport."),
    ];
    await expectLines(joinAudio(replies.flatMap((reply) => [1, reply])), [
      /^no\W*$/i,
      /^好的。?$/,
      /^yes\W*$/i,
      /^passport\W*$/i,
    ]);
  });

  test('a first word "Don\'t" that is 20 dB quieter is kept', async () => {
    const speech = await synthesizeSpeech("Don't take it with alcohol.");
    const quietStart = speech.map((sample, index) => (index < 0.25 * SAMPLE_RATE ? sample / 10 : sample));
    await expectLines(joinAudio([2, quietStart, 1]), [/^don't take it with alcohol/i]);
  });

  test("the level and a room's reverberation change no word", async () => {
    const speech = readFixture("en-negation");
    const versions = [
      ...[-20, -35, -46].map((levelDbfs) => setLevel(speech, levelDbfs)),
      addReverberation(speech),
    ];
    const { lines } = await transcribeAudio(joinAudio(versions.flatMap((version) => [version, 0.5])));
    expect(lines.map(normalizeEnglish)).toEqual(versions.map(() => NEGATION_WORDS));
  });

  test("10 turns in alternating languages with gaps of 0.3 s and 1 s give 10 lines", async () => {
    const englishIds = ["en-appointment", "en-no", "en-negation", "en-dose", "en-follow-up"];
    const chineseIds = [
      "zh-relay-message",
      "zh-homophone-receipt",
      "zh-yes",
      "zh-homophone-medicine",
      "zh-symptom",
    ];
    const ids = englishIds.flatMap((id, index) => [id, chineseIds[index]!]);
    const { lines } = await transcribeAudio(
      joinAudio(ids.flatMap((id, index) => [readSpeech(id), index % 3 === 2 ? 1 : 0.3])),
    );
    expect(lines.map(detectLanguage), lines.join("\n")).toEqual(ids.map((id) => id.slice(0, 2)));
  });

  test("live English, Mandarin and English with gaps of 0.25 s give drafts and three lines", async () => {
    const turns = [
      readSpeech("en-negation"),
      0.25,
      readSpeech("zh-relay-message"),
      0.25,
      readSpeech("en-dose"),
      0.3,
    ];
    const { lines, drafts } = await transcribeAudio(joinAudio(turns), true);
    expect(lines).toEqual(
      [/^please do not drive.*medicine\.$/i, /^我需要.考虑一下/, /^take.*after meals\.$/i].map((pattern) =>
        expect.stringMatching(pattern),
      ),
    );
    expect(drafts).toContainEqual(expect.stringMatching(/^please/i));
  });
});
