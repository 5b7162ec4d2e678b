import { randomUUID } from "node:crypto";
import type { Line } from "@/packages/contract";

export function createLines(lineCount: number, fields: Partial<Line> = {}): Omit<Line, "sessionId">[] {
  return Array.from({ length: lineCount }, (_, seq) => ({
    id: randomUUID(),
    seq,
    ts: "2027-03-15T12:00:00.000Z",
    srcLang: "en",
    srcText: "Please take this medicine with food.",
    dstText: "请随餐服用这个药。",
    kind: "heard",
    spoken: false,
    ...fields,
  }));
}
