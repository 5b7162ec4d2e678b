export const BLOCK_SIZE = 128;
export const BLOCK_ZERO_POINT = 128;

/** Without VNNI, x86 adds two uint8 × int8 products in 16 bits, which saturates above ±63. */
const MAX_CHANNEL_VALUE = 63;
const MAX_BLOCK_VALUE = 127;

function getScale(values: Float32Array, start: number, end: number, maxQuantizedValue: number): number {
  let maxMagnitude = 0;
  for (let index = start; index < end; index++) {
    const magnitude = Math.abs(values[index]!);
    if (magnitude > maxMagnitude) maxMagnitude = magnitude;
  }
  return maxMagnitude === 0 ? 1 : maxMagnitude / maxQuantizedValue;
}

/** Quantizes an [outputSize, inputSize] matrix with one scale per output, and transposes it. */
export function quantizePerChannel(
  weights: Float32Array,
  outputSize: number,
): { values: Int8Array; scales: Float32Array } {
  const inputSize = weights.length / outputSize;
  const values = new Int8Array(weights.length);
  const scales = new Float32Array(outputSize);
  for (let row = 0; row < outputSize; row++) {
    const start = row * inputSize;
    const scale = getScale(weights, start, start + inputSize, MAX_CHANNEL_VALUE);
    scales[row] = scale;
    for (let column = 0; column < inputSize; column++) {
      values[column * outputSize + row] = Math.floor(weights[start + column]! / scale + 0.5);
    }
  }
  return { values, scales };
}

/** Quantizes with one scale per `BLOCK_SIZE` consecutive weights, in the layout of `MatMulNBits`. */
export function quantizePerBlock(weights: Float32Array): { values: Uint8Array; scales: Float32Array } {
  const values = new Uint8Array(weights.length);
  const scales = new Float32Array(weights.length / BLOCK_SIZE);
  for (let start = 0; start < weights.length; start += BLOCK_SIZE) {
    const scale = getScale(weights, start, start + BLOCK_SIZE, MAX_BLOCK_VALUE);
    scales[start / BLOCK_SIZE] = scale;
    for (let index = start; index < start + BLOCK_SIZE; index++) {
      values[index] = Math.floor(weights[index]! / scale + BLOCK_ZERO_POINT + 0.5);
    }
  }
  return { values, scales };
}
