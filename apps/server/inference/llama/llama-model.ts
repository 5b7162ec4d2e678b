import { getLlama, LlamaLogLevel, type LlamaModel } from "node-llama-cpp";
import type { JobContext } from "../engines";
import type { LanguageModel } from "../language-model";
import { createLlamaContext, type LlamaContextOptions } from "./llama-context";

let llamaPromise: ReturnType<typeof getLlama> | undefined;

/** Loads a GGUF file, on a GPU when llama.cpp finds one. */
export async function loadLlamaWeights(modelPath: string): Promise<LlamaModel> {
  llamaPromise ??= getLlama({ build: "never", logLevel: LlamaLogLevel.error, maxThreads: 0 });
  // llama.cpp repacks most weights for the CPU, so a mapped file would keep a second copy resident.
  return (await llamaPromise).loadModel({ modelPath, useMmap: false });
}

export async function loadLlamaModel(
  options: LlamaContextOptions & { modelPath: string },
): Promise<LanguageModel<JobContext>> {
  return createLlamaContext(await loadLlamaWeights(options.modelPath), options);
}
