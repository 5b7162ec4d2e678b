import { expect, test } from "vitest";
import { FrameReader } from "@/apps/server/speech/frame-reader";
import { decodePcm } from "@/apps/server/speech/pcm";
import { Segmenter } from "@/apps/server/speech/segmenter";
import { mixNoise, setLevel } from "@/benchmarks/support/degraded-audio";
import { composeAudio } from "@/tests/support/audio";
import { createNoise } from "@/tests/support/audio-effects";
import { createEnergyVad } from "./energy-vad";

const SPEECH = composeAudio(["en-dose", 1, "zh-yes", 1, "en-no", 1]);
const FAN_NOISE = createNoise(5, 0.8, () => 500);

async function countSegments(samples: Int16Array): Promise<number> {
  const segmenter = new Segmenter();
  const frameReader = new FrameReader(createEnergyVad().createStream(), 0);
  frameReader.appendSamples(decodePcm(Buffer.from(samples.buffer)));
  await frameReader.readFrames((frame) => segmenter.addFrame(frame));
  return segmenter.segments.length;
}

test.each([
  ["three phrases", SPEECH, 3],
  ["three quiet phrases", setLevel(SPEECH, -46), 3],
  ["three phrases over a fan", mixNoise(SPEECH, FAN_NOISE, 15), 3],
  ["a fan alone", FAN_NOISE, 0],
])("finds the segments of %s", async (_, samples, expectedCount) => {
  expect(await countSegments(samples)).toBe(expectedCount);
});
