import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import type { Translator } from "@/apps/server/inference/engines";
import { COMMON_WORDS } from "./common-words";
import type { Lexicon } from "./lexicon";
import { translateChinese, translateEnglish } from "./lookup";

const CACHE_DIRECTORY = path.join(import.meta.dirname, "../../../node_modules/.cache/tingdong");

/** Builds the lexicon once per installation and per version of its builder. */
async function loadLexicon(): Promise<Lexicon> {
  const builderSource = await readFile(path.join(import.meta.dirname, "lexicon.ts"));
  const version = createHash("sha256").update(builderSource).digest("hex").slice(0, 8);
  const lexiconPath = path.join(CACHE_DIRECTORY, `lexicon-${version}.json`);
  if (!existsSync(lexiconPath)) {
    const parameters = ["--import", "tsx", "write-lexicon.ts", lexiconPath];
    await promisify(execFile)(process.execPath, parameters, { cwd: import.meta.dirname });
  }
  return JSON.parse(await readFile(lexiconPath, "utf8"));
}

/** Replaces each longest known phrase with its most common sense in CC-CEDICT, in the source's word order. */
export async function createDictionaryTranslator(): Promise<Translator<unknown>> {
  const { en, zh } = await loadLexicon();
  const englishTable = new Map([...en, ...COMMON_WORDS.en]);
  const chineseTable = new Map([...zh, ...COMMON_WORDS.zh]);
  return {
    async translate({ text, srcLang }) {
      const translation =
        srcLang === "en" ? translateEnglish(text, englishTable) : translateChinese(text, chineseTable);
      // Articles and particles have no counterpart, so a draft of them alone would be empty.
      return /[\p{Letter}\p{Number}]/u.test(translation) ? translation : text;
    },
  };
}
