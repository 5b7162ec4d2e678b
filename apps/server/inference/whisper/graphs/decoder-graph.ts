import { DataType } from "./graph-builder";
import { type GraphContext, addBias, addLayerNorm, addWeight } from "./layers";
import { BLOCK_SIZE, BLOCK_ZERO_POINT, quantizePerBlock } from "./quantization";

/** Next tokens returned per position; the full logits never leave the runtime. */
export const CANDIDATE_COUNT = 12;

/** `accuracy_level` at which `MatMulNBits` quantizes the activations too, per token and block. */
const INT8_ACCURACY_LEVEL = 4;

interface QuantizedMatrix {
  values: string;
  scales: string;
  outputSize: number;
  inputSize: number;
}

function addQuantizedMatrix({ graph, readWeight }: GraphContext, name: string): QuantizedMatrix {
  const { data, shape } = readWeight(name);
  const [outputSize, inputSize] = shape as [number, number];
  const blockCount = inputSize / BLOCK_SIZE;
  const { values, scales } = quantizePerBlock(data);
  return {
    values: graph.addConstant(values, [outputSize, blockCount, BLOCK_SIZE]),
    scales: graph.addConstant(scales, [outputSize, blockCount]),
    outputSize,
    inputSize,
  };
}

function addProduct({ graph }: GraphContext, input: string, matrix: QuantizedMatrix, bias = ""): string {
  return graph.addNode("MatMulNBits", [input, matrix.values, matrix.scales, "", "", bias], {
    K: matrix.inputSize,
    N: matrix.outputSize,
    bits: 8,
    block_size: BLOCK_SIZE,
    accuracy_level: INT8_ACCURACY_LEVEL,
  });
}

function addProjection(context: GraphContext, input: string, layerName: string): string {
  const matrix = addQuantizedMatrix(context, `${layerName}.weight`);
  return addProduct(context, input, matrix, addBias(context, layerName));
}

/** Dequantizes rows of the output matrix, which Whisper ties to the token embedding. */
function addEmbedding(context: GraphContext, tokenMatrix: QuantizedMatrix): string {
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
    graph.addNode("Reshape", [blocks, graph.addIntegers([1, -1, tokenMatrix.inputSize])]),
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
  const tokenMatrix = addQuantizedMatrix(context, "model.decoder.embed_tokens.weight");
  const biases = { self: graph.addInput("attention_bias"), cross: graph.addInput("cross_attention_bias") };
  let hidden = addEmbedding(context, tokenMatrix);
  for (let layerIndex = 0; layerIndex < config.decoderLayerCount; layerIndex++) {
    hidden = addLayer(context, hidden, biases, layerIndex);
  }
  const logits = addProduct(context, addLayerNorm(context, hidden, "model.decoder.layer_norm"), tokenMatrix);
  const logProbabilities = graph.addNode("LogSoftmax", [logits]);
  const candidateCount = graph.addIntegers([CANDIDATE_COUNT]);
  const candidates = graph.addMultiOutputNode("TopK", [logProbabilities, candidateCount], ["values", "ids"]);
  graph.addOutput("candidate_log_probabilities", candidates.values);
  graph.addOutput("candidate_ids", candidates.ids, DataType.INT64);
  const probeIds = graph.addInput("probe_ids", DataType.INT32);
  const probes = graph.addNode("Gather", [logProbabilities, probeIds], { axis: -1 });
  graph.addOutput("probe_log_probabilities", probes);
}
