import { SAMPLE_RATE } from "@/packages/contract";

/** Zero crossings of the sinc on each side of an output sample. */
const ZERO_CROSSING_COUNT = 8;
/** Cutoff as a fraction of the lower Nyquist frequency. */
const CUTOFF_RATIO = 0.9;

/** Hann-windowed sinc with unit gain, centred `phase` input samples after the tap at `radius - 1`. */
function createKernel(radius: number, cutoff: number, phase: number): Float32Array {
  const kernel = Float32Array.from({ length: 2 * radius }, (_, tapIndex) => {
    const angle = Math.PI * (tapIndex - (radius - 1) - phase);
    const sinc = angle === 0 ? 1 : Math.sin(angle * cutoff) / (angle * cutoff);
    return sinc * (1 + Math.cos(angle / radius));
  });
  const gain = kernel.reduce((sum, weight) => sum + weight, 0);
  return kernel.map((weight) => weight / gain);
}

/**
 * Converts consecutive mono buffers from `inputRate` Hz to `SAMPLE_RATE`. The filter state carries
 * over, so the output does not depend on where the buffers are cut.
 */
export function createResampler(inputRate: number): (samples: Int16Array) => Int16Array {
  if (inputRate === SAMPLE_RATE) return (samples) => samples;

  const cutoff = CUTOFF_RATIO * Math.min(1, SAMPLE_RATE / inputRate);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernels: Record<number, Float32Array> = {};
  let history = new Int16Array(radius - 1);
  /** Position of the next output sample's first tap, in units of 1 / SAMPLE_RATE input samples. */
  let position = 0;

  return (samples) => {
    const input = new Int16Array(history.length + samples.length);
    input.set(history);
    input.set(samples, history.length);

    const output: number[] = [];
    for (; position < (input.length - 2 * radius + 1) * SAMPLE_RATE; position += inputRate) {
      const startIndex = Math.floor(position / SAMPLE_RATE);
      const phase = position % SAMPLE_RATE;
      const kernel = (kernels[phase] ??= createKernel(radius, cutoff, phase / SAMPLE_RATE));
      let sum = 0;
      for (let tapIndex = 0; tapIndex < kernel.length; tapIndex++) {
        sum += kernel[tapIndex]! * input[startIndex + tapIndex]!;
      }
      output.push(Math.max(-32_768, Math.min(32_767, Math.round(sum))));
    }

    history = input.slice(Math.floor(position / SAMPLE_RATE));
    position %= SAMPLE_RATE;
    return Int16Array.from(output);
  };
}
