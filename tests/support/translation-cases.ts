import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const caseSchema = z.object({
  kind: z.string(),
  text: z.string(),
  expectedPatterns: z.array(z.string()),
  forbiddenPatterns: z.array(z.string()).default([]),
});
export type TranslationCase = z.infer<typeof caseSchema>;

export function readJsonLines<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const lines = readFileSync(filePath, "utf8").trim().split("\n");
  return lines.map((line) => rowSchema.parse(JSON.parse(line)));
}

export function loadTranslationCases(name: string): TranslationCase[] {
  return readJsonLines(path.join(import.meta.dirname, `../fixtures/cases/${name}.jsonl`), caseSchema);
}

/** Patterns ignore letter case, and spaces next to Han characters. */
export function isExpectedTranslation(translationCase: TranslationCase, translation: string): boolean {
  const text = translation.replace(/(?<=\p{Script=Han}) | (?=\p{Script=Han})/gu, "");
  const isMatch = (pattern: string): boolean => new RegExp(pattern, "i").test(text);
  return translationCase.expectedPatterns.every(isMatch) && !translationCase.forbiddenPatterns.some(isMatch);
}
