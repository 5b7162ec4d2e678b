import { expect, test } from "@playwright/test";
import { randomUUID } from "node:crypto";
import wavefile from "wavefile";
import { SAMPLE_RATE, voiceIdSchema } from "@/packages/contract";
import { createGuestClient } from "../support/api";

/** -40 dBFS. */
const AUDIBLE_AMPLITUDE = 328;

for (const voiceId of voiceIdSchema.options) {
  test(`voice ${voiceId} starts without silence, and the recognizer hears its "No"`, async () => {
    const client = await createGuestClient();
    const wav = new wavefile.WaveFile(
      new Uint8Array(await client.synthesizeSpeech({ text: "No, I can't come.", voiceId })),
    );
    wav.toSampleRate(SAMPLE_RATE);
    const samples = Int16Array.from(wav.getSamples());
    const onsetSeconds = samples.findIndex((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE) / SAMPLE_RATE;
    expect(onsetSeconds).toBeGreaterThan(0.02);
    expect(onsetSeconds).toBeLessThan(0.15);

    const { id: sessionId } = await client.startSession(randomUUID());
    const { text } = await client.uploadAudio(
      { sessionId, sampleOffset: 0, fromSegmentIndex: 0, flush: true },
      samples,
    );
    await client.endSession(sessionId);
    expect(text).toMatch(/^No\b.*can't come/i);
  });
}
