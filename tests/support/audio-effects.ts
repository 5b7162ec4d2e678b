import { findSpeechBounds } from "@/benchmarks/support/speech-bounds";
import { SAMPLE_RATE } from "@/packages/contract";

/** Joins clips and silences, which are given in seconds. */
export function joinAudio(parts: (Int16Array | number)[]): Int16Array {
  const clips = parts.map((part) => (typeof part === "number" ? new Int16Array(part * SAMPLE_RATE) : part));
  return Int16Array.from(clips.flatMap((clip) => [...clip]));
}

export function trimSilence(samples: Int16Array): Int16Array {
  const { startMs, endMs } = findSpeechBounds(samples);
  return samples.slice((startMs * SAMPLE_RATE) / 1_000, (endMs * SAMPLE_RATE) / 1_000);
}

/** Returns seeded noise. `smoothing` from 0 to 1 makes it darker, and `getAmplitude` takes the time in seconds. */
export function createNoise(
  durationSeconds: number,
  smoothing: number,
  getAmplitude: (time: number) => number,
): Int16Array {
  let state = 1;
  let value = 0;
  return Int16Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, index) => {
    state = (state * 48_271) % 2_147_483_647;
    value = smoothing * value + (1 - smoothing) * (state / 2 ** 30 - 1);
    return value * getAmplitude(index / SAMPLE_RATE);
  });
}

/** Adds 40 reflections that decay by 60 dB in 0.5 s, as in a room with hard walls. */
export function addReverberation(samples: Int16Array): Int16Array {
  const reflections = Array.from({ length: 40 }, (_, index) => {
    const delaySeconds = 0.007 + 0.004 * index ** 1.2;
    return {
      delay: Math.round(delaySeconds * SAMPLE_RATE),
      gain: 0.4 * (-1) ** index * 10 ** (-6 * delaySeconds),
    };
  });
  return samples.map(
    (sample, index) =>
      reflections.reduce((sum, { delay, gain }) => sum + gain * (samples[index - delay] ?? 0), sample) / 2,
  );
}
