import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";

const modelConfigSchema = z.object({
  d_model: z.int(),
  encoder_attention_heads: z.int(),
  encoder_layers: z.int(),
  decoder_layers: z.int(),
});

const preprocessorConfigSchema = z.object({
  n_fft: z.int(),
  hop_length: z.int(),
  mel_filters: z.array(z.array(z.number())),
});

export interface WhisperConfig {
  headCount: number;
  headSize: number;
  encoderLayerCount: number;
  decoderLayerCount: number;
  /** Samples per Fourier transform. */
  windowSize: number;
  hopSize: number;
  /** Weights by mel band and frequency bin. */
  melFilters: number[][];
}

export async function readModelJson(modelDirectory: string, fileName: string): Promise<object> {
  return JSON.parse(await readFile(path.join(modelDirectory, fileName), "utf8")) as object;
}

export async function readWhisperConfig(modelDirectory: string): Promise<WhisperConfig> {
  const model = modelConfigSchema.parse(await readModelJson(modelDirectory, "config.json"));
  const preprocessor = preprocessorConfigSchema.parse(
    await readModelJson(modelDirectory, "preprocessor_config.json"),
  );
  return {
    headCount: model.encoder_attention_heads,
    headSize: model.d_model / model.encoder_attention_heads,
    encoderLayerCount: model.encoder_layers,
    decoderLayerCount: model.decoder_layers,
    windowSize: preprocessor.n_fft,
    hopSize: preprocessor.hop_length,
    melFilters: preprocessor.mel_filters,
  };
}
