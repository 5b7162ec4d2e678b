import wavefile from "wavefile";

/** Encodes mono samples in [-1, 1] as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Buffer<ArrayBuffer> {
  const pcm = new DataView(new ArrayBuffer(2 * samples.length));
  for (let index = 0; index < samples.length; index++) {
    pcm.setInt16(2 * index, Math.round(Math.max(-1, Math.min(1, samples[index]!)) * 32_767), true);
  }
  const wav = new wavefile.WaveFile();
  // `fromScratch` packs samples far more slowly, on the thread that serves requests.
  wav.fromScratch(1, sampleRate, "16", []);
  Object.assign(wav.data, { samples: new Uint8Array(pcm.buffer) });
  return Buffer.from(wav.toBuffer());
}
