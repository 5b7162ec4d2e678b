import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { startLoopbackServer } from "@/tests/support/loopback-server";
import { FAULTY_WORKER } from "@/tests/support/scoped-engines";
import { createTemporaryDirectory } from "@/tests/support/server-process";
import type { CatalogueModel } from "./catalogue";
import { createModelStore, ModelDownloadError, type ModelStore } from "./model-store";

const MEBIBYTE = 2 ** 20;
const WEIGHTS = Buffer.from(new Uint32Array(3 * MEBIBYTE).map((_, index) => index).buffer);
const MODEL: CatalogueModel = {
  repository: "publisher/model",
  revision: "abc123",
  sizeMegabytes: 12,
  files: { "weights.bin": createHash("sha256").update(WEIGHTS).digest("hex") },
};

interface Hub {
  /** `stall` sends only the first 3 MiB of the file. */
  mode: "serve" | "corrupt" | "stall" | "disconnect";
  requestPaths: string[];
  rangeStarts: number[];
  revisionDirectory: string;
  createStore(): ModelStore & { close(): void };
}

async function startHub(mode: Hub["mode"]): Promise<Hub> {
  const MODEL_DIRECTORY = createTemporaryDirectory();
  const url = await startLoopbackServer((request, response) => {
    hub.requestPaths.push(request.url!);
    const [start = 0, end = WEIGHTS.length - 1] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    const body = hub.mode === "corrupt" ? Buffer.alloc(end + 1 - start) : WEIGHTS.subarray(start, end + 1);
    if (request.headers.range) hub.rangeStarts.push(start);
    if (request.headers.range && hub.mode === "disconnect") return void response.destroy();
    response.writeHead(request.headers.range ? 206 : 200, {
      "content-length": body.length,
    });
    if (hub.mode === "stall") response.write(WEIGHTS.subarray(start, Math.min(end + 1, 3 * MEBIBYTE)));
    else response.end(body);
  });
  const hub: Hub = {
    mode,
    requestPaths: [],
    rangeStarts: [],
    revisionDirectory: path.join(MODEL_DIRECTORY, "publisher/model/abc123"),
    createStore() {
      const controller = new AbortController();
      const close = (): void => controller.abort();
      onTestFinished(close);
      return {
        ...createModelStore(
          { MODEL_DIRECTORY, HF_ENDPOINT: `${url}/` },
          { ...FAULTY_WORKER, signal: controller.signal },
        ),
        close,
      };
    },
  };
  return hub;
}

test("downloads pinned revisions in call order with progress, and only once", async () => {
  const hub = await startHub("serve");
  const store = hub.createStore();
  const fractions: number[] = [];
  const [modelPaths] = await Promise.all([
    store.ensureModels([MODEL], (fraction) => fractions.push(fraction)),
    store.ensureModels([{ ...MODEL, repository: "publisher/second" }], () => {}),
  ]);

  expect(modelPaths).toEqual([path.join(hub.revisionDirectory, "weights.bin")]);
  expect(readFileSync(modelPaths[0]!).equals(WEIGHTS)).toBe(true);
  expect(hub.requestPaths[0]).toBe("/publisher/model/resolve/abc123/weights.bin");
  expect(hub.requestPaths).toEqual(hub.requestPaths.toSorted());
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);

  const onProgress = vi.fn();
  hub.requestPaths = [];
  await hub.createStore().ensureModels([MODEL], onProgress);
  expect([...hub.requestPaths, ...onProgress.mock.calls]).toEqual([]);
});

test("resumes after the downloading process was killed", async () => {
  const hub = await startHub("stall");
  const store = hub.createStore();
  const interrupted = store.ensureModels([MODEL], () => {});
  // ipull appends its progress record to the partial file.
  const getPartialSize = (): number =>
    statSync(path.join(hub.revisionDirectory, readdirSync(hub.revisionDirectory)[0]!)).size;
  await vi.waitFor(() => expect(getPartialSize()).toBeGreaterThan(WEIGHTS.length), 20_000);
  store.close();
  await expect(interrupted).rejects.toThrow(ModelDownloadError);
  expect(readdirSync(hub.revisionDirectory)).not.toContain("weights.bin");

  Object.assign(hub, { mode: "serve", rangeStarts: [] });
  const [modelPath] = await hub.createStore().ensureModels([MODEL], () => {});
  expect(readFileSync(modelPath!).equals(WEIGHTS)).toBe(true);
  expect(hub.rangeStarts).not.toContain(0);
});

test("keeps no file whose checksum differs", async () => {
  const hub = await startHub("corrupt");
  await expect(hub.createStore().ensureModels([MODEL], () => {})).rejects.toMatchObject({
    code: "engine_failed",
    message: expect.stringMatching(/^Cannot download publisher\/model\/weights.bin: its SHA-256 is not/),
  });
  expect(readdirSync(hub.revisionDirectory)).toEqual([]);
});

test("reports a lost connection as worth a retry", async () => {
  const hub = await startHub("disconnect");
  await expect(hub.createStore().ensureModels([MODEL], () => {})).rejects.toMatchObject({
    code: "engine_unavailable",
  });
});
