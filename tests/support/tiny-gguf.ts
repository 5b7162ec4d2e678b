import { createHash } from "node:crypto";

export type TinyArchitecture = "hunyuan-dense" | "qwen35";

const WIDTH = 64;
const ALIGNMENT = 32;
const CONTROL_TOKENS = ["<|user|>", "<|assistant|>", "<|eos|>", "<|end_of_turn|>"];
const CHAT_TEMPLATE =
  "{% for turn in messages %}<|{{ turn.role }}|>{{ turn.content }}<|end_of_turn|>{% endfor %}";
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };

type MetadataValue = number | string | number[] | string[];

const toBytes = ({ buffer }: ArrayBufferView): Buffer => Buffer.from(buffer);
const encodeUint32 = (value: number): Buffer => toBytes(Uint32Array.of(value));
const encodeUint64 = (value: number): Buffer => toBytes(BigUint64Array.of(BigInt(value)));
const encodeString = (text: string): Buffer =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
const alignBytes = (bytes: Buffer): Buffer =>
  Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);

function encodeValue(value: MetadataValue): Buffer[] {
  if (typeof value === "string") return [encodeUint32(VALUE_TYPES.string), encodeString(value)];
  if (typeof value === "number") {
    if (Number.isInteger(value)) return [encodeUint32(VALUE_TYPES.uint32), encodeUint32(value)];
    return [encodeUint32(VALUE_TYPES.float32), toBytes(Float32Array.of(value))];
  }
  const itemType = typeof value[0] === "string" ? VALUE_TYPES.string : VALUE_TYPES.int32;
  const items = value.map((item) => encodeValue(item)[1]!);
  return [encodeUint32(VALUE_TYPES.array), encodeUint32(itemType), encodeUint64(value.length), ...items];
}

/** The 256 characters with which byte-level BPE spells bytes. */
function listByteTokens(): string[] {
  const codePoints = Array.from({ length: 324 }, (_, index) => index);
  return codePoints
    .filter((code) => (code > 32 && code < 127) || (code > 160 && code !== 173))
    .map((code) => String.fromCodePoint(code));
}

const TOKENS = [...listByteTokens(), "ĠĠ", ...CONTROL_TOKENS];

function listTensorShapes(architecture: TinyArchitecture): [string, number[]][] {
  const [vector, matrix] = [[WIDTH], [WIDTH, WIDTH]];
  const isHybrid = architecture === "qwen35";
  const shared = {
    attn_norm: vector,
    [isHybrid ? "post_attention_norm" : "ffn_norm"]: vector,
    ffn_gate: matrix,
    ffn_down: matrix,
    ffn_up: matrix,
  };
  const attention = {
    attn_q: [WIDTH, isHybrid ? 2 * WIDTH : WIDTH],
    attn_k: matrix,
    attn_v: matrix,
    attn_output: matrix,
    attn_q_norm: vector,
    attn_k_norm: vector,
  };
  const recurrent = {
    attn_qkv: [WIDTH, 3 * WIDTH],
    attn_gate: matrix,
    ssm_conv1d: [4, 3 * WIDTH],
    ssm_beta: [WIDTH, 1],
    ssm_alpha: [WIDTH, 1],
    ssm_norm: vector,
    ssm_out: matrix,
  };
  const shapes: Record<string, number[]> = {
    "token_embd.weight": [WIDTH, TOKENS.length],
    "output.weight": [WIDTH, TOKENS.length],
    "output_norm.weight": vector,
    ...(isHybrid && { "blk.0.ssm_dt.bias": [1], "blk.0.ssm_a": [1] }),
  };
  for (const [index, layer] of [isHybrid ? recurrent : attention, attention].entries()) {
    for (const [name, shape] of Object.entries({ ...shared, ...layer }))
      shapes[`blk.${index}.${name}.weight`] = shape;
  }
  return Object.entries(shapes);
}

function createWeights(name: string, shape: number[]): Float32Array {
  const outputLength = shape.reduce((product, size) => product * size);
  return Float32Array.from(createHash("shake128", { outputLength }).update(name).digest(), (byte, index) => {
    if (name.endsWith("norm.weight")) return 1;
    if (name.endsWith("ssm_a")) return -0.1;
    if (name === "output.weight" && !/^[a-z]$|end_of_turn/.test(TOKENS[Math.floor(index / WIDTH)]!)) return 0;
    return (byte - 127.5) / 512;
  });
}

/** Returns a GGUF file with two layers of seeded random weights. The model writes lower-case letters. */
export function createTinyGguf(architecture: TinyArchitecture): Buffer {
  const parameters = {
    block_count: 2,
    context_length: 4_096,
    embedding_length: WIDTH,
    feed_forward_length: WIDTH,
    "attention.head_count": 1,
    "attention.layer_norm_rms_epsilon": 1e-6,
    ...(architecture === "qwen35" && {
      full_attention_interval: 2,
      "rope.dimension_sections": [11, 11, 10, 0],
      "ssm.conv_kernel": 4,
      "ssm.inner_size": WIDTH,
      "ssm.state_size": WIDTH,
      "ssm.time_step_rank": 1,
      "ssm.group_count": 1,
    }),
  };
  const metadata: [string, MetadataValue][] = [
    ["general.architecture", architecture],
    ...Object.entries(parameters).map(([key, value]): [string, MetadataValue] => [
      `${architecture}.${key}`,
      value,
    ]),
    ["tokenizer.ggml.model", "gpt2"],
    ["tokenizer.ggml.pre", architecture],
    ["tokenizer.ggml.tokens", TOKENS],
    ["tokenizer.ggml.token_type", TOKENS.map((token) => (CONTROL_TOKENS.includes(token) ? 3 : 1))],
    ["tokenizer.ggml.merges", ["Ġ Ġ"]],
    ["tokenizer.ggml.bos_token_id", TOKENS.indexOf("<|eos|>")],
    ["tokenizer.ggml.eos_token_id", TOKENS.indexOf("<|eos|>")],
    ["tokenizer.chat_template", CHAT_TEMPLATE],
  ];
  const tensors = listTensorShapes(architecture);
  const header = [
    Buffer.from("GGUF"),
    encodeUint32(3),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
  ];
  for (const [key, value] of metadata) header.push(encodeString(key), ...encodeValue(value));
  let data: Buffer = Buffer.alloc(0);
  for (const [name, shape] of tensors) {
    // Tensor type 0 is float32.
    header.push(
      encodeString(name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(0),
      encodeUint64(data.length),
    );
    data = Buffer.concat([data, alignBytes(toBytes(createWeights(name, shape)))]);
  }
  return Buffer.concat([alignBytes(Buffer.concat(header)), data]);
}
