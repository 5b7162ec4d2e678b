import {
  LlamaGrammarEvaluationState,
  TokenBias,
  type ControlledEvaluateInputItem,
  type GbnfJsonObjectSchema,
  type GbnfJsonSchema,
  type LlamaContextSequence,
  type LlamaModel,
  type Token,
} from "node-llama-cpp";
import { predictTokens } from "./token-prediction";

/** Chooses the output tokens of one request. */
interface Decoder {
  /** Evaluates `inputTokens` in one batch, and returns at least one token that follows `outputTokens`. */
  decodeStep(sequence: LlamaContextSequence, inputTokens: Token[], outputTokens: Token[]): Promise<Token[]>;
  /** Ends the output without an end-of-generation token. */
  isComplete?(outputTokens: Token[]): boolean;
}

function assertSampled(token: Token | null | undefined): Token {
  if (token === null || token === undefined) throw new Error("llama.cpp sampled no token");
  return token;
}

/**
 * Greedy decoding that verifies tokens of `guessTokens` in the same batch as the input.
 * Refuted tokens stay in the sequence until it is next aligned.
 */
export function createTextDecoder(guessTokens: Token[]): Decoder {
  return {
    async decodeStep(sequence, inputTokens, outputTokens) {
      // A recurrent state, such as Qwen3.5's, cannot be rolled back after a refuted prediction.
      const predictedTokens = sequence.needsCheckpoints
        ? []
        : predictTokens(outputTokens, guessTokens, inputTokens.length);
      const lastInputIndex = inputTokens.length - 1;
      const results = await sequence.controlledEvaluate(
        [...inputTokens, ...predictedTokens].map((token, index): ControlledEvaluateInputItem =>
          index < lastInputIndex ? token : [token, { generateNext: { token: true } }],
        ),
      );
      const sampledTokens = results.slice(lastInputIndex).map((result) => assertSampled(result?.next.token));
      const confirmedCount = sampledTokens.findIndex((token, index) => token !== predictedTokens[index]);
      return sampledTokens.slice(0, confirmedCount + 1);
    },
  };
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Greedy decoding within the grammar of `jsonSchema`, which describes an object. */
export async function createJsonDecoder(model: LlamaModel, jsonSchema: GbnfJsonSchema): Promise<Decoder> {
  const grammar = await model.llama.createGrammarForJsonSchema(jsonSchema as GbnfJsonObjectSchema);
  const grammarEvaluationState = new LlamaGrammarEvaluationState({ model, grammar });
  // A model that opens the object without a line break spends no tokens on indentation later.
  const openingBias = new TokenBias(model.tokenizer).set(model.tokenize('{"').slice(0, 1), { logit: 100 });
  return {
    async decodeStep(sequence, inputTokens, outputTokens) {
      const generator = sequence.evaluate(inputTokens, {
        grammarEvaluationState,
        tokenBias: outputTokens.length === 0 ? openingBias : undefined,
        yieldEogToken: true,
      });
      const result = await generator.next();
      await generator.return();
      return [assertSampled(result.done ? null : result.value)];
    },
    // After the value, the grammar allows any number of line breaks.
    isComplete: (outputTokens) => isJson(model.detokenize(outputTokens)),
  };
}
