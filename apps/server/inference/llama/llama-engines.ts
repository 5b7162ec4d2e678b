import { stat } from "node:fs/promises";
import { readGgufFileInfo } from "node-llama-cpp";
import { createSummarizer, SUMMARIZER_CONTEXT_SIZE } from "../summarizer";
import { checkTranslator, createTranslator, TRANSLATOR_CONTEXT } from "../translator";
import type { JobQueue } from "../worker/job-queue";
import type { LoadOptions } from "../worker/protocol";
import type { WorkerEngine } from "../worker/serve-engines";
import { renderChatTemplate } from "./chat-template";
import type { LlamaLanguageModel } from "./llama-context";
import { loadLlamaModel } from "./llama-model";
import { SharedResource } from "./shared-resource";

export const SUMMARIZER_IDLE_TIMEOUT_MS = 120_000;

export async function loadTranslatorEngine(
  { modelPaths, threadCount }: LoadOptions,
  queue: JobQueue,
): Promise<WorkerEngine<"translator">> {
  const model = await loadLlamaModel({ modelPath: modelPaths[0]!, threadCount, ...TRANSLATOR_CONTEXT });
  const translator = createTranslator(model);
  try {
    await queue.runJob({ priority: "final_translation", ownerId: "self-check" }, (job) =>
      checkTranslator(translator, job),
    );
  } catch (error) {
    await model.dispose();
    throw error;
  }
  return { runJob: translator.translate };
}

/** Finds a wrong or truncated file from its header, without loading the weights. */
async function checkModelFile(modelPath: string): Promise<void> {
  const { size } = await stat(modelPath);
  const fileInfo = await readGgufFileInfo(modelPath, { sourceType: "filesystem" });
  if (fileInfo.tensorInfo?.some(({ fileOffset }) => fileOffset >= size)) {
    throw new Error(`The GGUF file is truncated at ${size} bytes`);
  }
  renderChatTemplate({ fileInfo });
}

/** The model is in memory from its first job until it has been idle. */
export async function loadSummarizerEngine({
  modelPaths,
  threadCount,
}: LoadOptions): Promise<WorkerEngine<"summarizer">> {
  const options = { modelPath: modelPaths[0]!, threadCount, contextSize: SUMMARIZER_CONTEXT_SIZE };
  await checkModelFile(options.modelPath);
  const resource = new SharedResource<LlamaLanguageModel>(SUMMARIZER_IDLE_TIMEOUT_MS);
  let model: LlamaLanguageModel;
  return {
    async prepareJob(onLoadProgress) {
      const lease = await resource.acquire(() => loadLlamaModel({ ...options, onLoadProgress }));
      model = lease.value;
      return lease;
    },
    runJob: (request, job) => createSummarizer(model).summarize(request, job),
  };
}
