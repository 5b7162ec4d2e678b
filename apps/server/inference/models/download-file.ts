import { downloadFile, StatusCodeError } from "ipull";
import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError } from "@/apps/server/http/api-error";
import { createUnavailableError, describeError } from "../errors";

export interface FileDownload {
  url: string;
  filePath: string;
  sha256: string;
}

const RETRY_OPTIONS = { retries: 3, minTimeout: 100, factor: 2 };
/** A second attempt starts from byte 0, which repairs a partial file that a crash corrupted. */
const CHECKSUM_ATTEMPTS = 2;

async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
}

async function transferFile(
  url: string,
  savePath: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    const transfer = await downloadFile({
      url,
      savePath,
      // Some mirrors serve ranges without sending Accept-Ranges, and ipull would then not resume.
      acceptRangeIsKnown: true,
      retry: RETRY_OPTIONS,
      // Behind a firewall that drops packets, each attempt lasts a whole connection timeout.
      retryFetchDownloadInfo: { ...RETRY_OPTIONS, maxRetryTime: 3_000 },
    });
    transfer.on("progress", ({ percentage }) => onProgress(percentage / 100));
    await transfer.download();
  } catch (error) {
    throw toDownloadError(error);
  }
}

/** A refusal is permanent (`engine_failed`); any other failure is worth a retry (`engine_unavailable`). */
export function toDownloadError(error: unknown): ApiError {
  if (!(error instanceof StatusCodeError)) return createUnavailableError(describeError(error));
  const message = `the hub answered HTTP ${error.statusCode}`;
  const isRefusal = error.statusCode < 500 && error.statusCode !== 429;
  return isRefusal ? new ApiError("engine_failed", message) : createUnavailableError(message);
}

/** Resumes a partial download. `filePath` appears only once its content is complete and verified. */
export async function downloadVerifiedFile(
  { url, filePath, sha256 }: FileDownload,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const unverifiedPath = `${filePath}.unverified`;
  await mkdir(path.dirname(filePath), { recursive: true });
  for (let attempt = 0; attempt < CHECKSUM_ATTEMPTS; attempt++) {
    await transferFile(url, unverifiedPath, onProgress);
    if ((await computeSha256(unverifiedPath)) === sha256) return rename(unverifiedPath, filePath);
    await rm(unverifiedPath);
  }
  throw new ApiError("engine_failed", `its SHA-256 is not ${sha256}`);
}
