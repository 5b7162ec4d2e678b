import wavefile from "wavefile";

/** Encodes mono samples in [-1, 1] as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Buffer<ArrayBuffer> {
  const wav = new wavefile.WaveFile();
  const scaledSamples = samples.map((sample) => Math.round(Math.max(-1, Math.min(1, sample)) * 32_767));
  wav.fromScratch(1, sampleRate, "16", new Int16Array(scaledSamples));
  return Buffer.from(wav.toBuffer());
}
