import { existsSync } from "node:fs";
import path from "node:path";
import pLimit from "p-limit";
import { ApiError } from "@/apps/server/http/api-error";
import type { InferenceConfig } from "../config";
import { spawnWorker, type WorkerOptions } from "../worker/spawn-worker";
import type { CatalogueModel } from "./catalogue";

export class ModelDownloadError extends ApiError {}

export interface ModelStore {
  /**
   * Downloads the missing files, and returns each model's path: its only file, or else its directory.
   * Downloads run in call order. `onProgress` gets a fraction, and is not called when nothing is missing.
   */
  ensureModels(models: CatalogueModel[], onProgress: (fraction: number) => void): Promise<string[]>;
}

export function createModelStore(
  config: Pick<InferenceConfig, "MODEL_DIRECTORY" | "HF_ENDPOINT">,
  workerOptions: WorkerOptions,
): ModelStore {
  const runExclusively = pLimit(1);

  function getFilePath(model: CatalogueModel, file: string): string {
    return path.resolve(config.MODEL_DIRECTORY, model.repository, model.revision, file);
  }

  function listMissingFiles(model: CatalogueModel): string[] {
    return Object.keys(model.files).filter((file) => !existsSync(getFilePath(model, file)));
  }

  /** Uses a process of its own, because ipull reports a lost connection or a full disk as an unhandled rejection. */
  async function downloadModel(model: CatalogueModel, onProgress: (fraction: number) => void): Promise<void> {
    const baseUrl = `${config.HF_ENDPOINT.replace(/\/+$/, "")}/${model.repository}/resolve/${model.revision}`;
    const weightsFile = Object.keys(model.files).at(-1);
    let file = "";
    const worker = spawnWorker(workerOptions, {
      reportDownloadProgress: (fraction) => onProgress(file === weightsFile ? fraction : 0),
    });
    try {
      for (file of listMissingFiles(model)) {
        const filePath = getFilePath(model, file);
        await worker.rpc.downloadFile({ url: `${baseUrl}/${file}`, filePath, sha256: model.files[file]! });
      }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new ModelDownloadError(
        error.code,
        `Cannot download ${model.repository}/${file}: ${error.message}`,
      );
    } finally {
      await worker.terminate();
    }
  }

  async function downloadModels(
    models: CatalogueModel[],
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const totalSize = models.reduce((sum, model) => sum + model.sizeMegabytes, 0);
    let completedSize = 0;
    for (const model of models) {
      if (listMissingFiles(model).length > 0) {
        await downloadModel(model, (fraction) =>
          onProgress((completedSize + fraction * model.sizeMegabytes) / totalSize),
        );
      }
      completedSize += model.sizeMegabytes;
    }
  }

  return {
    async ensureModels(models, onProgress) {
      if (models.flatMap(listMissingFiles).length > 0) {
        onProgress(0);
        await runExclusively(() => downloadModels(models, onProgress));
      }
      return models.map((model) => {
        const files = Object.keys(model.files);
        return getFilePath(model, files.length === 1 ? files[0]! : ".");
      });
    },
  };
}
