import { writeFileSync } from "node:fs";
import path from "node:path";

const HIDDEN_SIZE = 128;
const MEL_BAND_COUNT = 4;
const LAYER_COUNTS = { encoder: 4, decoder: 1 };

function listTensorShapes(): Record<string, number[]> {
  const shapes: Record<string, number[]> = {
    "encoder.conv1": [HIDDEN_SIZE, MEL_BAND_COUNT, 3],
    "encoder.conv2": [HIDDEN_SIZE, HIDDEN_SIZE, 3],
    "encoder.embed_positions": [1_500, HIDDEN_SIZE],
    "decoder.embed_positions": [16, HIDDEN_SIZE],
    "decoder.embed_tokens": [32, HIDDEN_SIZE],
  };
  for (const [part, layerCount] of Object.entries(LAYER_COUNTS)) {
    shapes[`${part}.layer_norm`] = [HIDDEN_SIZE];
    const projections = ["self_attn", "encoder_attn"].flatMap((attention) =>
      ["q", "k", "v", "out"].map((name) => `${attention}.${name}_proj`),
    );
    for (let index = 0; index < layerCount; index++) {
      const layer = `${part}.layers.${index}`;
      for (const name of [...projections, "fc1", "fc2"])
        shapes[`${layer}.${name}`] = [HIDDEN_SIZE, HIDDEN_SIZE];
      for (const name of ["self_attn", "encoder_attn", "final"])
        shapes[`${layer}.${name}_layer_norm`] = [HIDDEN_SIZE];
    }
  }
  return shapes;
}

/** Writes a Whisper checkpoint of 32 tokens whose tensors are all prefixes of one pseudo-random array. */
export function writeTinyWhisper(directory: string): void {
  const weights = Float32Array.from(
    { length: 1_500 * HIDDEN_SIZE },
    (_, index) => 0.3 * Math.sin(index ** 2),
  );
  const describeTensor = (shape: number[]): object => ({
    dtype: "F32",
    shape,
    data_offsets: [0, shape.reduce((product, size) => product * size, weights.BYTES_PER_ELEMENT)],
  });
  const tensors = Object.entries(listTensorShapes()).flatMap(([name, shape]) => [
    [`model.${name}.weight`, describeTensor(shape)],
    [`model.${name}.bias`, describeTensor([HIDDEN_SIZE])],
  ]);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(tensors)));
  const headerLength = Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer);
  const files = {
    "model.safetensors": Buffer.concat([headerLength, header, Buffer.from(weights.buffer)]),
    "config.json": JSON.stringify({
      d_model: HIDDEN_SIZE,
      encoder_attention_heads: 2,
      encoder_layers: LAYER_COUNTS.encoder,
      decoder_layers: LAYER_COUNTS.decoder,
    }),
    "preprocessor_config.json": JSON.stringify({
      n_fft: 400,
      hop_length: 160,
      mel_filters: Array(MEL_BAND_COUNT).fill(Array(201).fill(0.01)),
    }),
  };
  for (const [fileName, content] of Object.entries(files))
    writeFileSync(path.join(directory, fileName), content);
}
