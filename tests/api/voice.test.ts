import { expect, test, vi } from "vitest";
import wavefile from "wavefile";
import { MAX_TEXT_LENGTH } from "@/packages/contract";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";

test("/tts joins every sentence of the longest text into one WAV file", async () => {
  const server = await startScopedServer();
  const synthesize = vi.spyOn(server.engines.synthesizer, "synthesize");
  const text = "I cannot come. ".repeat(132) + "Call Ｚｏë 👍 instead.";
  expect(text).toHaveLength(MAX_TEXT_LENGTH);

  const guest = await server.createGuest();
  const response = await guest
    .post("/tts", { text, voiceId: "v3" })
    .responseType("blob")
    .expect("Content-Type", "audio/wav");

  expect(synthesize.mock.lastCall).toMatchObject([
    { text: "Call Zoë instead.", voiceId: "v3" },
    { priority: "synthesis" },
  ]);
  const wav = new wavefile.WaveFile(response.body);
  expect(wav.fmt).toMatchObject({ sampleRate: 24_000, numChannels: 1, bitsPerSample: 16 });
  expect(wav.getSamples()).toHaveLength(133 * 2_400);
});

test("/tts refuses text that the voices would read incompletely or not at all", async () => {
  const server = await startScopedServer();
  const synthesize = vi.spyOn(server.engines.synthesizer, "synthesize");
  const guest = await server.createGuest();
  for (const [text, expectedMessage] of [
    ["I 不 agree.", "must be English"],
    ["Нет", "must be English"],
    ["… ?! 👍", "must contain a word"],
  ]) {
    expect(await expectError(guest.post("/tts", { text, voiceId: "v1" }), "invalid_request")).toContain(
      expectedMessage,
    );
  }
  expect(synthesize).not.toHaveBeenCalled();
});

test("/tts aborts synthesis when the client disconnects", async () => {
  const server = await startScopedServer();
  const synthesize = vi
    .spyOn(server.engines.synthesizer, "synthesize")
    .mockReturnValue(new Promise(() => {}));
  const request = (await server.createGuest()).post("/tts", { text: "Hello.", voiceId: "v1" });
  request.catch(() => {});
  await vi.waitFor(() => expect(synthesize).toHaveBeenCalled(), 10_000);

  request.abort();
  await vi.waitFor(() => expect(synthesize.mock.lastCall?.[1].signal?.aborted).toBe(true), 10_000);
});
