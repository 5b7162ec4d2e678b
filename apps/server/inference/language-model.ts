import type { GbnfJsonSchema } from "node-llama-cpp";

export interface GenerationRequest {
  /** The only user message. It is tokenized as plain text, so it cannot contain a special token. */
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
   * Returns the complete output. Rejects with `engine_failed` when the output reaches `maxTokens`,
   * or when the prompt and `maxTokens` exceed the context.
   */
  generateText(request: GenerationRequest, job: Job): Promise<string>;
}
