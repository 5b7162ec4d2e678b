import { realpath } from "node:fs/promises";
import { getLlama, LlamaLogLevel, type Llama, type LlamaModel } from "node-llama-cpp";
import { createLlamaContext, type LlamaContextOptions, type LlamaLanguageModel } from "./llama-context";
import { SharedResource } from "./shared-resource";

export interface LlamaModelOptions extends LlamaContextOptions {
  modelPath: string;
  onLoadProgress?(): void;
}

let llamaPromise: Promise<Llama> | undefined;
const weightsByPath = new Map<string, SharedResource<LlamaModel>>();

async function loadWeights({ modelPath, onLoadProgress }: LlamaModelOptions): Promise<LlamaModel> {
  llamaPromise ??= getLlama({ build: "never", logLevel: LlamaLogLevel.error, maxThreads: 0 });
  // llama.cpp repacks most weights for the CPU, so a mapped file would keep a second copy resident.
  return (await llamaPromise).loadModel({ modelPath, onLoadProgress, useMmap: false });
}

/** Loads a GGUF file, on a GPU when llama.cpp finds one. Models of the same file share its weights. */
export async function loadLlamaModel(options: LlamaModelOptions): Promise<LlamaLanguageModel> {
  const canonicalPath = await realpath(options.modelPath);
  if (!weightsByPath.has(canonicalPath)) weightsByPath.set(canonicalPath, new SharedResource(0));
  const weights = await weightsByPath.get(canonicalPath)!.acquire(() => loadWeights(options));
  try {
    const context = await createLlamaContext(weights.value, options);
    return { ...context, dispose: () => context.dispose().finally(weights.release) };
  } catch (error) {
    weights.release();
    throw error;
  }
}
