import type { GraphBuilder } from "./graph-builder";
import { quantizePerChannel } from "./quantization";
import type { WeightReader } from "./safetensors";
import type { WhisperConfig } from "../model-config";

export interface GraphContext {
  graph: GraphBuilder;
  config: WhisperConfig;
  readWeight: WeightReader;
}

export function addWeight({ graph, readWeight }: GraphContext, name: string): string {
  const { data, shape } = readWeight(name);
  return graph.addConstant(data, shape);
}

/** Adds a linear layer's weights as int8 `values` [inputSize, outputSize] and one scale per output. */
export function addQuantizedWeight(
  { graph, readWeight }: GraphContext,
  layerName: string,
): { values: string; scales: string } {
  const { data, shape } = readWeight(`${layerName}.weight`);
  const { values, scales } = quantizePerChannel(data, shape[0]!);
  return { values: graph.addConstant(values, [...shape].reverse()), scales: graph.addConstant(scales) };
}

/** Whisper's key projections have no bias. */
export function addBias(context: GraphContext, layerName: string): string {
  return layerName.endsWith("k_proj") ? "" : addWeight(context, `${layerName}.bias`);
}

export function addLayerNorm(context: GraphContext, input: string, layerName: string): string {
  const scale = addWeight(context, `${layerName}.weight`);
  return context.graph.addNode("LayerNormalization", [input, scale, addBias(context, layerName)]);
}
