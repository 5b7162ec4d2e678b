import { describe, expect, it } from "vitest";
import { getLevelDbfs } from "@/apps/server/speech/pcm";
import { normalizeGain } from "./gain";

function createTone(amplitude: number): Float32Array {
  return Float32Array.from({ length: 8_000 }, (_, index) => amplitude * Math.sin((index * Math.PI) / 16));
}

describe("normalizeGain", () => {
  it.each([1, 0.1, 0.002])("scales amplitude %d to -20 dBFS", (amplitude) => {
    expect(getLevelDbfs(normalizeGain(createTone(amplitude)))).toBeCloseTo(-20);
  });

  it("ignores silence and a click beside quiet speech", () => {
    const samples = new Float32Array(80_000).fill(1, 40_000, 40_400);
    samples.set(createTone(0.005));
    expect(getLevelDbfs(normalizeGain(samples).subarray(0, 8_000))).toBeCloseTo(-20);
  });

  it.each([0, 100, 16_000])("leaves %d samples of digital silence unchanged", (sampleCount) => {
    expect(normalizeGain(new Float32Array(sampleCount))).toEqual(new Float32Array(sampleCount));
  });
});
