import { DataType } from "./graph-builder";
import { type GraphContext, addBias, addLayerNorm, addQuantizedWeight, addWeight } from "./layers";
import { BLOCK_SIZE, BLOCK_ZERO_POINT, quantizePerBlock } from "./quantization";

/** Next tokens returned per position; the full logits never leave the runtime. */
export const CANDIDATE_COUNT = 12;

/** `accuracy_level` at which `MatMulNBits` quantizes the activations too, per token and block. */
const INT8_ACCURACY_LEVEL = 4;

const ACTIVATION_ZERO_POINT = 128;

/** The token embedding, which Whisper ties to the output layer. */
interface TokenMatrix {
  values: string;
  scales: string;
  tokenCount: number;
  hiddenSize: number;
}

/** Has a scale per block, because its rounding error goes directly into the logits. */
function addTokenMatrix({ graph, readWeight }: GraphContext): TokenMatrix {
  const { data, shape } = readWeight("model.decoder.embed_tokens.weight");
  const [tokenCount, hiddenSize] = shape as [number, number];
  const blockCount = hiddenSize / BLOCK_SIZE;
  const { values, scales } = quantizePerBlock(data);
  return {
    values: graph.addConstant(values, [tokenCount, blockCount, BLOCK_SIZE]),
    scales: graph.addConstant(scales, [tokenCount, blockCount]),
    tokenCount,
    hiddenSize,
  };
}

function addLogits({ graph }: GraphContext, input: string, matrix: TokenMatrix): string {
  return graph.addNode("MatMulNBits", [input, matrix.values, matrix.scales], {
    K: matrix.hiddenSize,
    N: matrix.tokenCount,
    bits: 8,
    block_size: BLOCK_SIZE,
    accuracy_level: INT8_ACCURACY_LEVEL,
  });
}

/** Quantizes each token by its own magnitude, so that its result does not depend on the rest of the batch. */
function addProjection(context: GraphContext, input: string, layerName: string): string {
  const { graph } = context;
  const magnitudes = graph.addNode("ReduceMax", [graph.addNode("Abs", [input])], { axes: [-1] });
  const step = graph.addScalar(1 / (ACTIVATION_ZERO_POINT - 1));
  const zeroPoint = graph.addConstant(Uint8Array.of(ACTIVATION_ZERO_POINT), []);
  const activations = graph.addNode("QuantizeLinear", [
    graph.addNode("Div", [input, magnitudes]),
    step,
    zeroPoint,
  ]);
  const { values, scales } = addQuantizedWeight(context, layerName);
  const product = graph.addNode("MatMulIntegerToFloat", [activations, values, step, scales, zeroPoint]);
  const output = graph.addNode("Mul", [product, magnitudes]);
  const bias = addBias(context, layerName);
  return bias ? graph.addNode("Add", [output, bias]) : output;
}

function addEmbedding(context: GraphContext, tokenMatrix: TokenMatrix): string {
  const { graph } = context;
  const tokenIds = graph.addInput("token_ids", DataType.INT32);
  const quantizedRows = graph.addNode("Gather", [tokenMatrix.values, tokenIds]);
  const values = graph.addNode("Cast", [quantizedRows], { to: DataType.FLOAT });
  const scales = graph.addNode("Gather", [tokenMatrix.scales, tokenIds]);
  const blocks = graph.addNode("Mul", [
    graph.addNode("Sub", [values, graph.addScalar(BLOCK_ZERO_POINT)]),
    graph.addNode("Unsqueeze", [scales, graph.addIntegers([-1])]),
  ]);
  const positionTable = addWeight(context, "model.decoder.embed_positions.weight");
  return graph.addNode("Add", [
    graph.addNode("Reshape", [blocks, graph.addIntegers([1, -1, tokenMatrix.hiddenSize])]),
    graph.addNode("Gather", [positionTable, graph.addInput("positions", DataType.INT32)]),
  ]);
}

function addLayer(
  context: GraphContext,
  input: string,
  biases: Record<"self" | "cross", string>,
  layerIndex: number,
): string {
  const { graph, config } = context;
  const layerName = `model.decoder.layers.${layerIndex}`;
  const attributes = { num_heads: config.headCount };
  const addLinear = (value: string, name: string): string =>
    addProjection(context, value, `${layerName}.${name}`);
  const addCacheInputs = (prefix: string): string[] =>
    ["key", "value"].map((kind) => graph.addInput(`${prefix}_${kind}_${layerIndex}`));

  const selfInput = addLayerNorm(context, input, `${layerName}.self_attn_layer_norm`);
  const projections = ["q_proj", "k_proj", "v_proj"].map((name) => addLinear(selfInput, `self_attn.${name}`));
  const selfAttention = graph.addMultiOutputNode(
    "MultiHeadAttention",
    [...projections, "", "", biases.self, ...addCacheInputs("past")],
    ["output", "key", "value"],
    attributes,
  );
  graph.addOutput(`present_key_${layerIndex}`, selfAttention.key);
  graph.addOutput(`present_value_${layerIndex}`, selfAttention.value);
  let hidden = graph.addNode("Add", [input, addLinear(selfAttention.output, "self_attn.out_proj")]);

  const crossInput = addLayerNorm(context, hidden, `${layerName}.encoder_attn_layer_norm`);
  const query = addLinear(crossInput, "encoder_attn.q_proj");
  const crossAttention = graph.addNode(
    "MultiHeadAttention",
    [query, ...addCacheInputs("cross"), "", "", biases.cross],
    attributes,
  );
  hidden = graph.addNode("Add", [hidden, addLinear(crossAttention, "encoder_attn.out_proj")]);

  const feedForwardInput = addLayerNorm(context, hidden, `${layerName}.final_layer_norm`);
  const activations = graph.addNode("Gelu", [addLinear(feedForwardInput, "fc1")]);
  return graph.addNode("Add", [hidden, addLinear(activations, "fc2")]);
}

/**
 * Takes any number of `token_ids` with their `positions`; `attention_bias` decides which cached and new
 * tokens each one sees, and `cross_attention_bias` weights the encoder's frames. Outputs, per token, the
 * likeliest next tokens and the log probabilities of `probe_ids`.
 */
export function addDecoder(context: GraphContext): void {
  const { graph, config } = context;
  const tokenMatrix = addTokenMatrix(context);
  const biases = { self: graph.addInput("attention_bias"), cross: graph.addInput("cross_attention_bias") };
  let hidden = addEmbedding(context, tokenMatrix);
  for (let layerIndex = 0; layerIndex < config.decoderLayerCount; layerIndex++) {
    hidden = addLayer(context, hidden, biases, layerIndex);
  }
  const logits = addLogits(context, addLayerNorm(context, hidden, "model.decoder.layer_norm"), tokenMatrix);
  const logProbabilities = graph.addNode("LogSoftmax", [logits]);
  const candidateCount = graph.addIntegers([CANDIDATE_COUNT]);
  const candidates = graph.addMultiOutputNode("TopK", [logProbabilities, candidateCount], ["values", "ids"]);
  graph.addOutput("candidate_log_probabilities", candidates.values);
  graph.addOutput("candidate_ids", candidates.ids, DataType.INT64);
  const probeIds = graph.addInput("probe_ids", DataType.INT32);
  const probes = graph.addNode("Gather", [logProbabilities, probeIds], { axis: -1 });
  graph.addOutput("probe_log_probabilities", probes);
}
