import { FRAME_SAMPLES } from "./sparse-padding";

/** RMS of the loud frames after normalization: -20 dBFS. */
const TARGET_LEVEL = 0.1;
const MAX_GAIN = 300;
/** A click or a knock is shorter than this many frames, and a vowel is longer. */
const TRANSIENT_FRAMES = 5;

/** Returns the samples at a fixed level, so that the speaker's distance does not change the features. */
export function normalizeGain(samples: Float32Array): Float32Array {
  const frameEnergies = new Float64Array(Math.ceil(samples.length / FRAME_SAMPLES));
  for (let index = 0; index < samples.length; index++) {
    frameEnergies[Math.floor(index / FRAME_SAMPLES)]! += samples[index]! * samples[index]!;
  }
  const [energy = 0] = frameEnergies.sort().subarray(-TRANSIENT_FRAMES - 1);
  const gain = Math.min(TARGET_LEVEL / Math.sqrt(energy / FRAME_SAMPLES), MAX_GAIN);
  return samples.map((sample) => sample * gain);
}
