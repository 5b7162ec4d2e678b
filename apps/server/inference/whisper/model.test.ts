import { mkdtempSync, readdirSync, rmSync, truncateSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { writeTinyWhisper } from "@/tests/support/tiny-whisper";
import { type WhisperModel, loadWhisperModel } from "./model";
import { TokenTree } from "./token-tree";

vi.hoisted(() => vi.stubEnv("ORT_DISABLE_TELEMETRY", "1"));

const PADDING = { denseFrameCount: 2, sparseStride: 300 };
const SAMPLES = Float32Array.from({ length: 3_000 }, (_, index) => Math.sin(index));

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "tingdong-whisper-"));
  writeTinyWhisper(directory);
  return () => rmSync(directory, { recursive: true });
});

function loadModel(): Promise<WhisperModel> {
  return loadWhisperModel(directory, { languageTokenIds: { en: 1, zh: 2 }, noSpeechTokenId: 3 }, 1);
}

function listGraphFiles(): string[] {
  return readdirSync(directory).filter((fileName) => fileName.includes(".onnx"));
}

/** Runs one decoder pass per path, and returns a log probability after the last one. */
async function evaluatePaths(model: WhisperModel, paths: number[][]): Promise<number> {
  const tree = new TokenTree(await model.encodeAudio(SAMPLES, PADDING, { checkpoint: async () => {} }));
  const nodes = paths.map((tokenIds) => tree.addPath(tree.root, tokenIds));
  for (const node of nodes) await tree.evaluatePath(node);
  return nodes.at(-1)!.prediction!.controlLogProbabilities.en;
}

describe("inference", () => {
  it("predicts the same in one pass, token by token and after rejected tokens, when interleaved", async () => {
    const model = await loadModel();
    const tokenIds = [5, 6, 7];
    const otherTokenIds = [5, 9, 7];
    const [expected, stepwise, corrected, other] = await Promise.all([
      evaluatePaths(model, [tokenIds]),
      evaluatePaths(model, [[5], [5, 6], tokenIds]),
      evaluatePaths(model, [otherTokenIds, tokenIds]),
      evaluatePaths(model, [otherTokenIds]),
    ]);
    expect(stepwise).toBeCloseTo(expected, 4);
    expect(corrected).toBeCloseTo(expected, 4);
    expect(other).not.toBeCloseTo(expected, 4);
  });

  it("stops between encoder stages when the job is aborted", async () => {
    const checkpoint = vi.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error("aborted"));
    await expect((await loadModel()).encodeAudio(SAMPLES, PADDING, { checkpoint })).rejects.toThrow(
      "aborted",
    );
  });
});

describe("graph cache", () => {
  it("survives concurrent first starts, and a later start reads no weights", async () => {
    await Promise.all([loadModel(), loadModel()]);
    expect(listGraphFiles()).toEqual(Array(3).fill(expect.stringMatching(/\.v\d+\.onnx$/)));
    rmSync(path.join(directory, "model.safetensors"));
    expect(await evaluatePaths(await loadModel(), [[5]])).toBeLessThan(0);
  });

  it("removes the temporary file of an interrupted start, but not that of a running one", async () => {
    for (const name of ["old", "new"])
      writeFileSync(path.join(directory, `decoder.onnx.${name}.tmp`), "partial");
    utimesSync(path.join(directory, "decoder.onnx.old.tmp"), 0, 0);
    await loadModel();
    expect(listGraphFiles().filter((name) => name.endsWith(".tmp"))).toEqual(["decoder.onnx.new.tmp"]);
  });

  it("names a truncated checkpoint and caches nothing from it", async () => {
    truncateSync(path.join(directory, "model.safetensors"), 100_000);
    await expect(loadModel()).rejects.toThrow(/model\.safetensors ends before byte/);
    expect(listGraphFiles()).toEqual([]);
  });
});
