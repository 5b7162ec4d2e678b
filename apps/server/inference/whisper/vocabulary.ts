import { PreTrainedTokenizer } from "@huggingface/transformers";
import { z } from "zod";
import type { Language } from "@/packages/contract";
import { readModelJson } from "./model-config";

const generationConfigSchema = z.object({
  decoder_start_token_id: z.int(),
  eos_token_id: z.int(),
  no_timestamps_token_id: z.int(),
  task_to_id: z.object({ transcribe: z.int() }),
  lang_to_id: z.object({ "<|en|>": z.int(), "<|zh|>": z.int() }),
  suppress_tokens: z.array(z.int()),
});

const UNSUPPORTED_LETTER = /(?![\p{Script=Latin}\p{Script=Han}])\p{Letter}/u;

export interface Vocabulary {
  startTokenId: number;
  endTokenId: number;
  noSpeechTokenId: number;
  languageTokenIds: Record<Language, number>;
  /** Follow the language token and select transcription without timestamps. */
  taskTokenIds: number[];
  encodeText(text: string): number[];
  decodeTokens(tokenIds: number[]): string;
  /** False for control tokens, the brackets of sound annotations, and scripts other than Latin and Han. */
  isTokenAllowed(tokenId: number): boolean;
}

export async function loadVocabulary(modelDirectory: string): Promise<Vocabulary> {
  const config = generationConfigSchema.parse(await readModelJson(modelDirectory, "generation_config.json"));
  const tokenizer = new PreTrainedTokenizer(
    await readModelJson(modelDirectory, "tokenizer.json"),
    await readModelJson(modelDirectory, "tokenizer_config.json"),
  );
  const suppressedTokenIds = new Set(config.suppress_tokens);
  const decodeTokens = (tokenIds: number[]): string =>
    tokenIds.length > 0 ? tokenizer.decode(tokenIds) : "";

  return {
    startTokenId: config.decoder_start_token_id,
    endTokenId: config.eos_token_id,
    noSpeechTokenId: config.no_timestamps_token_id - 1,
    languageTokenIds: { en: config.lang_to_id["<|en|>"], zh: config.lang_to_id["<|zh|>"] },
    taskTokenIds: [config.task_to_id.transcribe, config.no_timestamps_token_id],
    encodeText: (text) => tokenizer.encode(text, { add_special_tokens: false }),
    decodeTokens,
    isTokenAllowed(tokenId) {
      if (tokenId >= config.eos_token_id) return tokenId === config.eos_token_id;
      return !suppressedTokenIds.has(tokenId) && !UNSUPPORTED_LETTER.test(decodeTokens([tokenId]));
    },
  };
}
