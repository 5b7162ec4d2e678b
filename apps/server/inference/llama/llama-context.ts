import type { LlamaContextSequence, LlamaModel, Token } from "node-llama-cpp";
import { ApiError } from "@/apps/server/http/api-error";
import type { JobContext } from "../engines";
import {
  createTruncationError,
  escapeSpecialTokens,
  type GenerationRequest,
  type LanguageModel,
} from "../language-model";
import { renderChatTemplate } from "./chat-template";
import { createJsonDecoder, createTextDecoder } from "./decoders";
import { TOKEN_GROUP_SIZE } from "./token-prediction";

/** Long batches cost less per token, and short ones reach the next checkpoint sooner. */
const MAX_BATCH_SIZE = 32;
const PREEMPTIBLE_BATCH_SIZE = TOKEN_GROUP_SIZE;

export interface LlamaContextOptions {
  threadCount: number;
  /** Tokens per sequence. */
  contextSize: number;
  /** Creates one KV cache sequence per entry, holding that start of a prompt. Default: one empty sequence. */
  cachedInstructions?: string[];
}

export interface LlamaLanguageModel extends LanguageModel<JobContext> {
  dispose(): Promise<void>;
}

/**
 * Jobs may interleave only at their checkpoints. No job owns a sequence: each step takes the one that
 * shares the longest prefix with the job's tokens and evaluates what is missing. A job whose sequence
 * was overwritten while it was suspended therefore resumes correctly.
 */
export async function createLlamaContext(
  model: LlamaModel,
  { threadCount, contextSize, cachedInstructions = [] }: LlamaContextOptions,
): Promise<LlamaLanguageModel> {
  const template = renderChatTemplate(model);
  const prefixTokens = template.prefix.tokenize(model.tokenizer);
  const suffixTokens = template.suffix.tokenize(model.tokenizer, "trimLeadingSpace");
  const context = await model.createContext({
    contextSize,
    sequences: Math.max(1, cachedInstructions.length),
    batchSize: MAX_BATCH_SIZE,
    threads: threadCount,
  });
  /** Ordered from least to most recently used. */
  const sequences = Array.from({ length: context.totalSequences }, () => context.getSequence());

  let lastGeneration = { prompt: "", outputTokens: [] as Token[] };

  /** Decoding is greedy, so a final can go on from where it interrupted a draft of the same text. */
  function resumeOutput(prompt: string): Token[] {
    lastGeneration = {
      prompt,
      outputTokens: lastGeneration.prompt === prompt ? [...lastGeneration.outputTokens] : [],
    };
    return lastGeneration.outputTokens;
  }

  function tokenizeText(text: string): Token[] {
    return model.tokenize(escapeSpecialTokens(text), false, "trimLeadingSpace");
  }

  /** Returns a sequence that holds a prefix of `tokens` and nothing else. */
  async function acquireSequence(tokens: Token[]): Promise<LlamaContextSequence> {
    const matchCounts = sequences.map(
      (sequence) => sequence.compareContextTokens(tokens).firstDifferentIndex,
    );
    const sequence = sequences.splice(matchCounts.indexOf(Math.max(...matchCounts)), 1)[0]!;
    sequences.push(sequence);
    // Shifting would keep cells that attended to erased text. A recurrent model restarts from token 0.
    await sequence.adaptStateToTokens(tokens, false);
    return sequence;
  }

  async function generateText(request: GenerationRequest, job: JobContext): Promise<string> {
    const promptTokens = [...prefixTokens, ...tokenizeText(request.prompt), ...suffixTokens];
    if (promptTokens.length + request.maxTokens + TOKEN_GROUP_SIZE >= contextSize) {
      throw new ApiError(
        "engine_failed",
        `${promptTokens.length} prompt tokens and maxTokens (${request.maxTokens}) exceed contextSize (${contextSize})`,
      );
    }
    const decoder = request.jsonSchema
      ? await createJsonDecoder(model, request.jsonSchema)
      : createTextDecoder(tokenizeText(request.predictedText ?? ""));
    const outputTokens = request.jsonSchema ? [] : resumeOutput(request.prompt);

    while (outputTokens.length <= request.maxTokens) {
      await job.checkpoint();
      const tokens = [...promptTokens, ...outputTokens];
      const sequence = await acquireSequence(tokens.slice(0, -1));
      const inputTokens = tokens.slice(sequence.nextTokenIndex);
      const batchSize = job.expectsPreemption?.() ? PREEMPTIBLE_BATCH_SIZE : MAX_BATCH_SIZE;
      if (inputTokens.length > batchSize) {
        await sequence.evaluateWithoutGeneratingNewTokens(inputTokens.slice(0, batchSize));
        continue;
      }
      for (const token of await decoder.decodeStep(sequence, inputTokens, outputTokens)) {
        // A template can end a turn with a control token that the GGUF metadata does not declare as an end.
        if (model.isEogToken(token) || model.getTokenAttributes(token).control)
          return model.detokenize(outputTokens);
        outputTokens.push(token);
      }
      if (decoder.isComplete?.(outputTokens)) return model.detokenize(outputTokens);
    }
    throw createTruncationError(request.maxTokens);
  }

  for (const [index, instruction] of cachedInstructions.entries()) {
    await sequences[index]!.evaluateWithoutGeneratingNewTokens([
      ...prefixTokens,
      ...tokenizeText(instruction),
    ]);
  }
  return { generateText, dispose: () => context.dispose() };
}
