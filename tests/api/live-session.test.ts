import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { SAMPLE_RATE } from "@/packages/contract";
import { createApiClient } from "@/packages/lib/api/client";
import { RequestError } from "@/packages/lib/api/request-error";
import { createLiveController } from "@/packages/lib/live/controller";
import type { LiveController } from "@/packages/lib/live/types";
import { createWords, encodeSpeech, type SpeechPart } from "../support/encoded-speech";
import { startScopedServer } from "../support/scoped-server";

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

interface Conversation {
  controller: LiveController;
  /** Captures the audio up to `endSeconds`, and waits until the server has confirmed it. */
  captureAudio(endSeconds: number): Promise<void>;
  loseNextResponse(): void;
  /** Restarts the server during the next request, which fails. */
  restartServer(): Promise<void>;
  getRowTexts(): string[];
}

async function startConversation(parts: SpeechPart[], usedSeconds = 0): Promise<Conversation> {
  const { samples, recognizer } = encodeSpeech(parts);
  const server = await startScopedServer({ engines: { recognizer } });
  const api = createApiClient(server.url, { getToken: async (): Promise<string> => token });
  const { token } = await api.registerGuest({ deviceId: randomUUID(), timeZone: "UTC" });
  await server.anonymous.post("/dev/usage", { usedSeconds }).auth(token, { type: "bearer" });
  let deliverSamples: (samples: Int16Array) => void;
  let capturedCount = 0;
  let confirmedCount = 0;
  let isNextResponseLost = false;
  let onRestarted: (() => void) | undefined;

  // Freezes the stall check and the heartbeat, since this microphone does not run in real time.
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"], shouldClearNativeTimers: true });
  const controller = createLiveController({
    api: {
      ...api,
      async uploadAudio(...request) {
        if (onRestarted) {
          await server.restart().then(onRestarted);
          onRestarted = undefined;
          throw new RequestError("network_error", "Connection was refused");
        }
        const response = await api.uploadAudio(...request);
        if (isNextResponseLost) {
          isNextResponseLost = false;
          throw new RequestError("network_error", "Response was lost");
        }
        confirmedCount = response.nextSampleOffset;
        return response;
      },
    },
    services: {
      microphone: {
        requestPermission: async () => true,
        startCapture: async (onSamples) => void (deliverSamples = onSamples),
        stopCapture: vi.fn(),
      },
      audioPlayer: { playWav: vi.fn() },
      haptics: { playImpact: vi.fn(), playWarning: vi.fn() },
      keepAwake: { setActive: vi.fn() },
      lifecycle: { subscribe: () => vi.fn() },
      random: { createUuid: randomUUID, getRandomBytes: vi.fn() },
    },
    transcriptSink: { saveLine: vi.fn(), endSession: vi.fn() },
    getVoiceId: () => "v1",
  });
  await controller.startSession();
  onTestFinished(() => controller.stopSession().finally(vi.useRealTimers));

  return {
    controller,
    restartServer: () => new Promise((resolve) => (onRestarted = resolve)),
    async captureAudio(endSeconds) {
      const buffer = samples.subarray(capturedCount, endSeconds * SAMPLE_RATE);
      capturedCount += buffer.length;
      deliverSamples(buffer);
      await expect
        .poll(() => confirmedCount === capturedCount || controller.store.getState().outcome, WAIT_OPTIONS)
        .toBeTruthy();
    },
    loseNextResponse: () => void (isNextResponseLost = true),
    getRowTexts() {
      const { rows, captions } = controller.store.getState();
      return rows.map(({ id, type }) => captions.get(id)?.srcText ?? type);
    },
  };
}

describe("the app's live module against the server", () => {
  test("a restart inside a sentence loses and repeats no word", async () => {
    const conversation = await startConversation(["Eat first.", 1, "Please do not drive today."]);
    await conversation.captureAudio(1.5);
    await conversation.captureAudio(2.7);
    await conversation.restartServer();
    await conversation.captureAudio(Infinity);
    await conversation.controller.stopSession();
    expect(conversation.getRowTexts()).toEqual(["Eat first.", "Please do not drive today."]);
  });

  test("a monologue with lost responses has every word once, and no marker", async () => {
    const words = createWords(60, "Word", 9);
    const conversation = await startConversation([words]);
    for (let endSeconds = 2; endSeconds <= 20; endSeconds += 2) {
      if (endSeconds % 6 === 0) conversation.loseNextResponse();
      await conversation.captureAudio(endSeconds);
    }
    await conversation.controller.stopSession();
    expect(conversation.getRowTexts().length).toBeGreaterThan(1);
    expect(conversation.getRowTexts().join(" ")).toBe(words);
  });

  test("the end of the quota keeps and translates the open line", async () => {
    const { controller, captureAudio } = await startConversation([0.8, "Do not drive.", 1], 598);
    await captureAudio(Infinity);
    const { outcome, captions } = controller.store.getState();
    expect(outcome).toMatchObject({ reason: "quota_exhausted", lineCount: 1 });
    expect([...captions.values()]).toMatchObject([{ srcText: "Do not drive.", state: "final" }]);
  });
});
