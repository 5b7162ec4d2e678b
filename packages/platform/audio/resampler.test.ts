import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { SAMPLE_RATE } from "@/packages/contract";
import { createResampler } from "./resampler";

const AMPLITUDE = 10_000;
/** Skips the filter's response to the start of the signal. */
const SETTLING_SAMPLE_COUNT = 50;

function createTone(frequency: number, sampleRate: number): Int16Array {
  return Int16Array.from(
    { length: sampleRate / 10 },
    (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}

describe("createResampler", () => {
  it.each([48_000, 44_100, 22_050, 8_000])(
    "keeps the pitch, phase and level of a tone at %i Hz",
    (inputRate) => {
      const output = createResampler(inputRate)(createTone(1_000, inputRate));
      const expected = createTone(1_000, SAMPLE_RATE);
      const errors = output.map((sample, index) => Math.abs(sample - expected[index]!));
      expect(output.length).toBeGreaterThan(expected.length - SETTLING_SAMPLE_COUNT);
      expect(Math.max(...errors.subarray(SETTLING_SAMPLE_COUNT))).toBeLessThan(AMPLITUDE / 100);
    },
  );

  it("attenuates a tone above 8 kHz by 40 dB", () => {
    const output = createResampler(48_000)(createTone(10_000, 48_000));
    expect(Math.max(...output.subarray(SETTLING_SAMPLE_COUNT))).toBeLessThan(AMPLITUDE / 100);
  });

  it("gives the same output wherever the buffers are cut", () => {
    const input = createTone(440, 44_100);
    const expected = [...createResampler(44_100)(input)];
    fc.assert(
      fc.property(fc.array(fc.nat(input.length)), (cutIndexes) => {
        const resample = createResampler(44_100);
        const starts = [0, ...cutIndexes.sort((left, right) => left - right)];
        expect(
          starts.flatMap((start, index) => [...resample(input.subarray(start, starts[index + 1]))]),
        ).toEqual(expected);
      }),
      { seed: 6, numRuns: 20 },
    );
  });
});
