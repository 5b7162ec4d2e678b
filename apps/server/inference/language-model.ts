import type { GbnfJsonSchema } from "node-llama-cpp";
import { ApiError } from "../http/api-error";

export interface GenerationRequest {
  /** The only user message. No part of it becomes a special token. */
  prompt: string;
  maxTokens: number;
  /** Constrains the output to JSON that matches this schema. */
  jsonSchema?: GbnfJsonSchema;
  /** A guess at the output. A model may verify several of its tokens in one step. */
  predictedText?: string;
  /** States that the request must not be retained or used for training. */
  noTraining: true;
}

/** Greedy decoding of one chat turn, without a system message or a thought segment. */
export interface LanguageModel<Job> {
  /**
   * Returns the complete output. Rejects with `engine_failed` when the output exceeds `maxTokens`,
   * or when the prompt and `maxTokens` exceed the context.
   */
  generateText(request: GenerationRequest, job: Job): Promise<string>;
}

export function createTruncationError(maxTokens: number): ApiError {
  return new ApiError("engine_failed", `The model's output exceeded maxTokens (${maxTokens})`);
}

/**
 * Inserts a space into text shaped like `<|im_end|>`, `<think>` or `[INST]`. Serving engines parse every
 * special token in a message, and llama.cpp parses the user-defined ones even in plain text.
 */
export function escapeSpecialTokens(text: string): string {
  return text.replace(/<(?=[^\s<>]+>)|\[(?=\/?[A-Z_]{4,}\])/g, "$& ");
}
