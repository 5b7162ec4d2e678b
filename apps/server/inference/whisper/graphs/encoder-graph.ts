import { DataType } from "./graph-builder";
import { type GraphContext, addBias, addLayerNorm, addQuantizedWeight, addWeight } from "./layers";
import { addLogMel } from "./log-mel";

/** A native run cannot be cancelled, so the encoder is a chain of graphs with this many layers each. */
export const LAYERS_PER_STAGE = 3;

function addLinear(context: GraphContext, input: string, layerName: string, bias: string): string {
  const { values, scales } = addQuantizedWeight(context, layerName);
  return context.graph.addNode("DynamicQuantizeMatMul", [input, values, scales, "", bias]);
}

/** Quantizes the activations with one scale for all frames. */
function addProjection(context: GraphContext, input: string, layerName: string): string {
  return addLinear(context, input, layerName, addBias(context, layerName));
}

/** Scales each frame separately: after GELU a few frames have outliers that would round the rest to zero. */
function addFrameScaledProjection(context: GraphContext, input: string, layerName: string): string {
  const { graph } = context;
  const frameMaxima = graph.addNode("ReduceMax", [input], { axes: [-1] });
  const scales = graph.addNode("Max", [frameMaxima, graph.addScalar(1)]);
  const product = addLinear(context, graph.addNode("Div", [input, scales]), layerName, "");
  return graph.addNode("Add", [graph.addNode("Mul", [product, scales]), addBias(context, layerName)]);
}

function addConvolution(context: GraphContext, input: string, layerName: string, stride: number): string {
  const inputs = [input, addWeight(context, `${layerName}.weight`), addBias(context, layerName)];
  const output = context.graph.addNode("Conv", inputs, { pads: [1, 1], strides: [stride] });
  return context.graph.addNode("Gelu", [output]);
}

function addEmbedding(context: GraphContext): string {
  const { graph } = context;
  const features = addLogMel(context, graph.addInput("samples"));
  const filtered = addConvolution(context, features, "model.encoder.conv1", 1);
  const frames = addConvolution(context, filtered, "model.encoder.conv2", 2);
  const positionTable = addWeight(context, "model.encoder.embed_positions.weight");
  return graph.addNode("Add", [
    graph.addNode("Transpose", [frames], { perm: [0, 2, 1] }),
    graph.addNode("Gather", [positionTable, graph.addInput("positions", DataType.INT32)]),
  ]);
}

function addLayer(context: GraphContext, input: string, attentionBias: string, layerName: string): string {
  const { graph, config } = context;
  const normalized = addLayerNorm(context, input, `${layerName}.self_attn_layer_norm`);
  const projections = ["q_proj", "k_proj", "v_proj"].map((name) =>
    addProjection(context, normalized, `${layerName}.self_attn.${name}`),
  );
  const attention = graph.addNode("MultiHeadAttention", [...projections, "", "", attentionBias], {
    num_heads: config.headCount,
  });
  const attentionOutput = addProjection(context, attention, `${layerName}.self_attn.out_proj`);
  const hidden = graph.addNode("Add", [input, attentionOutput]);

  const feedForwardInput = addLayerNorm(context, hidden, `${layerName}.final_layer_norm`);
  const activations = graph.addNode("Gelu", [addProjection(context, feedForwardInput, `${layerName}.fc1`)]);
  return graph.addNode("Add", [hidden, addFrameScaledProjection(context, activations, `${layerName}.fc2`)]);
}

function addCrossAttentionOutputs(context: GraphContext, hidden: string): void {
  const { graph, config } = context;
  const encoded = addLayerNorm(context, hidden, "model.encoder.layer_norm");
  const headShape = graph.addIntegers([1, -1, config.headCount, config.headSize]);
  for (let layerIndex = 0; layerIndex < config.decoderLayerCount; layerIndex++) {
    for (const [kind, name] of Object.entries({ key: "k_proj", value: "v_proj" })) {
      const layerName = `model.decoder.layers.${layerIndex}.encoder_attn.${name}`;
      const heads = graph.addNode("Reshape", [addProjection(context, encoded, layerName), headShape]);
      const output = graph.addNode("Transpose", [heads], { perm: [0, 2, 1, 3] });
      graph.addOutput(`cross_${kind}_${layerIndex}`, output);
    }
  }
}

/**
 * Every stage takes `attention_bias`. The first takes `samples` and `positions`, and the others take the
 * previous stage's `next_hidden` as `hidden`. The last outputs the decoder's cross-attention keys and values.
 */
export function addEncoderStage(context: GraphContext, stageIndex: number): void {
  const { graph, config } = context;
  const attentionBias = graph.addInput("attention_bias");
  const startLayer = stageIndex * LAYERS_PER_STAGE;
  const endLayer = Math.min(startLayer + LAYERS_PER_STAGE, config.encoderLayerCount);
  let hidden = stageIndex === 0 ? addEmbedding(context) : graph.addInput("hidden");
  for (let layerIndex = startLayer; layerIndex < endLayer; layerIndex++) {
    hidden = addLayer(context, hidden, attentionBias, `model.encoder.layers.${layerIndex}`);
  }
  if (endLayer === config.encoderLayerCount) addCrossAttentionOutputs(context, hidden);
  else graph.addOutput("next_hidden", hidden);
}
