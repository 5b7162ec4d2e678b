import type { SynthesizedAudio } from "../engines";

/** -40 dB from the peak: above the model's noise floor, and below the start of a nasal or a fricative. */
const AUDIBLE_PEAK_FRACTION = 0.01;
const LEADING_MARGIN_SECONDS = 0.06;
/** With the next clip's leading margin, this is the pause between sentences. */
const TRAILING_MARGIN_SECONDS = 0.15;

export function trimSilence({ samples, sampleRate }: SynthesizedAudio): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const isAudible = (sample: number): boolean => Math.abs(sample) >= peak * AUDIBLE_PEAK_FRACTION;
  const start = samples.findIndex(isAudible) - Math.round(LEADING_MARGIN_SECONDS * sampleRate);
  const end = samples.findLastIndex(isAudible) + Math.round(TRAILING_MARGIN_SECONDS * sampleRate);
  return samples.subarray(Math.max(0, start), end);
}
