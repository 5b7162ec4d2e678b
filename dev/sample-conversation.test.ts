import { readFile } from "node:fs/promises";
import { afterEach, expect, it, vi } from "vitest";
import { createSampleMicrophone } from "./sample-conversation";

// Vite imports an asset as its path from the repository root.
vi.mock("expo-asset", () => ({ Asset: { fromModule: (assetPath: string) => ({ uri: `.${assetPath}` }) } }));
afterEach(() => vi.useRealTimers().unstubAllGlobals());

it("feeds one session in real time, across a pause, and then returns to the microphone", async () => {
  vi.useFakeTimers().stubGlobal("fetch", async (uri: string) => new Response(await readFile(uri)));
  const microphone = {
    requestPermission: vi.fn(async () => false),
    startCapture: vi.fn(),
    stopCapture: vi.fn(),
  };
  const sampleMicrophone = createSampleMicrophone(microphone);
  const peaks: number[] = [];

  sampleMicrophone.queueSampleConversation();
  expect(await sampleMicrophone.requestPermission()).toBe(true);
  for (const durationMs of [30_000, 20_000]) {
    await sampleMicrophone.startCapture((samples) => peaks.push(Math.max(...samples)));
    vi.advanceTimersByTime(durationMs);
    await sampleMicrophone.stopCapture();
    vi.advanceTimersByTime(5_000);
  }
  expect(peaks).toHaveLength(500);
  expect(Math.max(...peaks.slice(300, 400))).toBeGreaterThan(1_000);
  expect(Math.max(...peaks.slice(400))).toBe(0);
  expect(microphone.startCapture).not.toHaveBeenCalled();
  expect(await sampleMicrophone.requestPermission()).toBe(false);
});
