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

const BATCH_SIZE = 8;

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
    batchSize: 32,
    threads: threadCount,
  });
  /** Ordered from least to most recently used. */
  const sequences = Array.from({ length: context.totalSequences }, () => context.getSequence());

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
    if (promptTokens.length + request.maxTokens + BATCH_SIZE >= contextSize) {
      throw new ApiError(
        "engine_failed",
        `${promptTokens.length} prompt tokens and maxTokens (${request.maxTokens}) exceed contextSize (${contextSize})`,
      );
    }
    const decoder = request.jsonSchema
      ? await createJsonDecoder(model, request.jsonSchema)
      : createTextDecoder(tokenizeText(request.predictedText ?? ""));
    const outputTokens: Token[] = [];

    while (outputTokens.length <= request.maxTokens) {
      await job.checkpoint();
      const tokens = [...promptTokens, ...outputTokens];
      const sequence = await acquireSequence(tokens.slice(0, -1));
      const inputTokens = tokens.slice(sequence.nextTokenIndex);
      if (inputTokens.length > BATCH_SIZE) {
        await sequence.evaluateWithoutGeneratingNewTokens(inputTokens.slice(0, BATCH_SIZE));
        continue;
      }
      for (const token of await decoder.decodeStep(sequence, inputTokens, outputTokens)) {
        if (model.isEogToken(token)) return model.detokenize(outputTokens);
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
