import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BLOCK_SIZE, BLOCK_ZERO_POINT, quantizePerBlock, quantizePerChannel } from "./quantization";

describe("quantizePerChannel", () => {
  it("scales each output to ±63 and transposes the matrix", () => {
    const { values, scales } = quantizePerChannel(Float32Array.of(126, -50.8, 3.2, -31.5, 0, 10), 2);
    expect([...scales]).toEqual([2, 0.5]);
    expect([...values]).toEqual([63, -63, -25, 0, 2, 20]);
  });

  it("gives an all-zero output a finite scale", () => {
    expect(quantizePerChannel(new Float32Array(2), 1)).toEqual({
      values: new Int8Array(2),
      scales: Float32Array.of(1),
    });
  });
});

describe("quantizePerBlock", () => {
  it("restores each weight to within half a step of its own block", () => {
    const integers = fc.int16Array({ minLength: 2 * BLOCK_SIZE, maxLength: 2 * BLOCK_SIZE });
    fc.assert(
      fc.property(integers, (source) => {
        const blockMagnitudes = [100, 0.01];
        const getMagnitude = (index: number): number => blockMagnitudes[Math.floor(index / BLOCK_SIZE)]!;
        const weights = Float32Array.from(source, (value, index) => (value / 32_768) * getMagnitude(index));
        const { values, scales } = quantizePerBlock(weights);
        const relativeErrors = weights.map((weight, index) => {
          const restored = (values[index]! - BLOCK_ZERO_POINT) * scales[Math.floor(index / BLOCK_SIZE)]!;
          return Math.abs(restored - weight) / getMagnitude(index);
        });
        expect(Math.max(...relativeErrors)).toBeLessThan(0.501 / 127);
      }),
      { seed: 1 },
    );
  });
});
