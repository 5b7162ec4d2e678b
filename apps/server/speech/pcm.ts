const SILENCE_DBFS = -100;

/** Converts signed 16-bit little-endian PCM to samples in [-1, 1]. */
export function decodePcm(bytes: Buffer): Float32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const samples = new Float32Array(bytes.length / 2);
  for (let index = 0; index < samples.length; index++)
    samples[index] = view.getInt16(2 * index, true) / 32_768;
  return samples;
}

/** Returns the RMS level in dBFS, which is `SILENCE_DBFS` for digital silence. */
export function getLevelDbfs(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  return Math.max(10 * Math.log10(energy / samples.length), SILENCE_DBFS);
}

export function joinSamples(chunks: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
