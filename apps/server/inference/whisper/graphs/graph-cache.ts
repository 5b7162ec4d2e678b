import { randomUUID } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { addDecoder } from "./decoder-graph";
import { LAYERS_PER_STAGE, addEncoderStage } from "./encoder-graph";
import { GraphBuilder } from "./graph-builder";
import type { GraphContext } from "./layers";
import { createWeightReader } from "./safetensors";
import type { WhisperConfig } from "../model-config";

/** Part of each cached file's name. Increment it with every change to the generated graphs. */
const GRAPH_VERSION = 3;
/** A younger temporary file may belong to a running process. */
const MAX_WRITE_DURATION_MS = 600_000;

export interface GraphPaths {
  encoderStagePaths: string[];
  decoderPath: string;
}

/** `filePath` is complete whenever it exists, even after a crash or with concurrent writers. */
async function writeFileAtomically(filePath: string, data: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function removeInterruptedWrites(modelDirectory: string): Promise<void> {
  const fileNames = await readdir(modelDirectory);
  for (const fileName of fileNames.filter((name) => /\.onnx\..+\.tmp$/.test(name))) {
    const filePath = path.join(modelDirectory, fileName);
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_WRITE_DURATION_MS) await rm(filePath, { force: true });
  }
}

/** Builds the graphs that `modelDirectory` lacks from its model.safetensors. */
export async function ensureGraphs(modelDirectory: string, config: WhisperConfig): Promise<GraphPaths> {
  async function ensureGraph(name: string, addNodes: (context: GraphContext) => void): Promise<string> {
    const graphPath = path.join(modelDirectory, `${name}.v${GRAPH_VERSION}.onnx`);
    if (!existsSync(graphPath)) {
      const graph = new GraphBuilder();
      const readWeight = createWeightReader(path.join(modelDirectory, "model.safetensors"));
      addNodes({ graph, config, readWeight });
      await writeFileAtomically(graphPath, graph.serializeModel());
    }
    return graphPath;
  }

  await removeInterruptedWrites(modelDirectory);
  const encoderStagePaths: string[] = [];
  for (let index = 0; index * LAYERS_PER_STAGE < config.encoderLayerCount; index++) {
    encoderStagePaths.push(
      await ensureGraph(`encoder-${index}`, (context) => addEncoderStage(context, index)),
    );
  }
  return { encoderStagePaths, decoderPath: await ensureGraph("decoder", addDecoder) };
}
