import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FRAME_SAMPLES, WINDOW_FRAMES, createFrameLayout } from "./sparse-padding";

const PADDING = { denseFrameCount: 25, sparseStride: 29 };
const WINDOW_SAMPLES = WINDOW_FRAMES * FRAME_SAMPLES;

describe("createFrameLayout", () => {
  it("numbers the audio consecutively and spreads the sparse frames to the end of the window", () => {
    const { positions } = createFrameLayout(100 * FRAME_SAMPLES, PADDING);
    expect(positions).toHaveLength(173);
    expect([...positions.subarray(123, 128)]).toEqual([123, 124, 151, 180, 209]);
    expect([...positions.subarray(-3)]).toEqual([1_456, 1_485, 1_499]);
  });

  it("biases every sparse frame except the last by the number of frames that it represents", () => {
    const { keyBias } = createFrameLayout(100 * FRAME_SAMPLES, PADDING);
    const expectedBias = Math.fround(Math.log(1_374 / 47));
    expect([...keyBias]).toEqual([...Array(125).fill(0), ...Array(47).fill(expectedBias), 0]);
  });

  it("samples the same positions for any duration", () => {
    const { positions } = createFrameLayout(0, PADDING);
    expect(createFrameLayout(50_000, PADDING).positions.slice(-40)).toEqual(positions.slice(-40));
  });

  it("covers the audio and the whole window for any duration", () => {
    const sampleCounts = fc.oneof(
      fc.nat(WINDOW_SAMPLES),
      fc.nat(80).map((frameCount) => WINDOW_SAMPLES - frameCount * FRAME_SAMPLES),
    );
    fc.assert(
      fc.property(sampleCounts, (sampleCount) => {
        const { positions, keyBias } = createFrameLayout(sampleCount, PADDING);
        expect(positions.length * FRAME_SAMPLES).toBeGreaterThanOrEqual(sampleCount);
        expect(positions.every((position, index) => position > (positions[index - 1] ?? -1))).toBe(true);
        expect(positions.at(-1)).toBe(WINDOW_FRAMES - 1);
        const representedCount = keyBias.reduce((sum, bias) => sum + Math.exp(bias), 0);
        expect(Math.abs(representedCount / WINDOW_FRAMES - 1)).toBeLessThan(0.021);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("refuses audio longer than the window instead of dropping its end", () => {
    expect(() => createFrameLayout(WINDOW_SAMPLES + 1, PADDING)).toThrow(/sampleCount 480001/);
  });
});
