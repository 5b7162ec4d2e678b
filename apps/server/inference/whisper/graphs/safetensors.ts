import { closeSync, openSync, readSync } from "node:fs";

export interface Weight {
  data: Float32Array;
  shape: number[];
}

export type WeightReader = (name: string) => Weight;

type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

const HEADER_LENGTH_BYTES = 8;

function readRange(filePath: string, start: number, end: number): Buffer<ArrayBuffer> {
  const buffer = Buffer.alloc(end - start);
  const descriptor = openSync(filePath, "r");
  try {
    if (readSync(descriptor, buffer, { position: start }) < buffer.length) {
      throw new Error(`${filePath} ends before byte ${end}`);
    }
    return buffer;
  } finally {
    closeSync(descriptor);
  }
}

/** Reads one tensor at a time, so that a 1 GB checkpoint is never in memory as a whole. */
export function createWeightReader(filePath: string): WeightReader {
  const headerLength = Number(readRange(filePath, 0, HEADER_LENGTH_BYTES).readBigUInt64LE());
  const dataStart = HEADER_LENGTH_BYTES + headerLength;
  const header = JSON.parse(readRange(filePath, HEADER_LENGTH_BYTES, dataStart).toString()) as Header;
  return (name) => {
    const entry = header[name];
    if (entry?.dtype !== "F32") throw new Error(`${filePath} has no F32 tensor named ${name}`);
    const [start, end] = entry.data_offsets;
    const bytes = readRange(filePath, dataStart + start, dataStart + end);
    return { data: new Float32Array(bytes.buffer), shape: entry.shape };
  };
}
