import { expect, test } from "vitest";
import { trimSilence } from "./silence";

test("keeps a quiet onset, with 60 ms before it and 150 ms after the speech", () => {
  const samples = new Float32Array(2_000).fill(0.001).fill(0.02, 400, 500).fill(-0.8, 500, 1_001);
  expect(trimSilence({ samples, sampleRate: 1_000 })).toEqual(samples.subarray(340, 1_150));
});
