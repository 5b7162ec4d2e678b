import type { StoreApi } from "zustand/vanilla";
import type { EnumerableStorage } from "@/packages/platform/storage/types";
import { getErrorCode } from "../api/request-error";
import { getRetryDelayMs, isTransientError } from "../api/retry-policy";
import type { ApiClient } from "../api/types";
import { createWriteLog, type LogEntry, type WriteLogState } from "./write-log";
import type { Write } from "./writes";

/** Small enough to upload within the request timeout on a slow connection. */
const MAX_BATCH_SIZE = 50;
/** A write that fails with `internal_error` this often counts as refused. */
const MAX_INTERNAL_ERROR_COUNT = 5;

export interface WriteQueue {
  store: StoreApi<WriteLogState>;
  /** Resolves once `write` is stored on the device. */
  enqueueWrite(write: Write): Promise<void>;
  /** Sends the pending writes without waiting for the backoff. Resolves after the attempt, and never rejects. */
  flushWrites(): Promise<void>;
  retryRefusedWrites(): Promise<void>;
  discardRefusedWrites(): Promise<void>;
  close(): void;
}

export interface WriteQueueOptions {
  api: Pick<ApiClient, "saveLines" | "endSession" | "saveSummary" | "deleteSession">;
  storage: EnumerableStorage;
  /** Called with acknowledged writes to one record, before they leave `store`. */
  onAcknowledged(sessionId: string, writes: Write[]): Promise<void>;
  onStorageError(error: unknown): void;
}

type Batch = [LogEntry, ...LogEntry[]];

/** Selects the oldest pending write, with the consecutive lines of its session if it is a line. */
function selectBatch(entries: readonly LogEntry[], maxSize: number): Batch | null {
  const [head, ...tail] = entries.filter((entry) => !entry.refusalCode).slice(0, maxSize);
  if (head?.write.type !== "line") return head ? [head] : null;
  const endIndex = tail.findIndex(
    ({ write }) => write.type !== "line" || write.sessionId !== head.write.sessionId,
  );
  return [head, ...(endIndex < 0 ? tail : tail.slice(0, endIndex))];
}

function sendBatch(api: WriteQueueOptions["api"], batch: Batch): Promise<unknown> {
  const [{ write }] = batch;
  switch (write.type) {
    case "line":
      return api.saveLines(
        write.sessionId,
        batch.flatMap((entry) => (entry.write.type === "line" ? [entry.write.line] : [])),
      );
    case "summary":
      return api.saveSummary(write.sessionId, write.lang, write.request);
    case "end":
      return api.endSession(write.sessionId).catch(ignoreMissingRecord);
    case "delete":
      return api.deleteSession(write.sessionId).catch(ignoreMissingRecord);
  }
}

/** Returns null for `not_found`, and rethrows any other error. */
export function ignoreMissingRecord(error: unknown): null {
  if (getErrorCode(error) === "not_found") return null;
  throw error;
}

/** Sends writes in order, one request at a time, and removes each only after the server has acknowledged it. */
export function createWriteQueue({
  api,
  storage,
  onAcknowledged,
  onStorageError,
}: WriteQueueOptions): WriteQueue {
  const log = createWriteLog(storage);
  let lastFlush = Promise.resolve();
  let isFlushScheduled = false;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let internalErrorCount = 0;
  let maxBatchSize = MAX_BATCH_SIZE;

  /** Resolves to whether the next batch may be sent at once. */
  async function handleFailure(batch: Batch, error: unknown): Promise<boolean> {
    const code = getErrorCode(error);
    // The next sign-in flushes the queue.
    if (code === "unauthorized") return false;
    if (code === "internal_error") internalErrorCount++;
    if (
      isTransientError(error) &&
      (code !== "internal_error" || internalErrorCount < MAX_INTERNAL_ERROR_COUNT)
    ) {
      if (!isClosed) retryTimer = setTimeout(flushWrites, getRetryDelayMs(retryCount++));
      return false;
    }
    if (batch.length > 1 && code !== "not_found") {
      // Bisect, so that one invalid line does not take the valid ones with it.
      maxBatchSize = Math.floor(batch.length / 2);
    } else {
      resetCounters();
      await log.setRefusalCode(batch, code).catch(onStorageError);
    }
    return true;
  }

  async function handleSuccess(batch: Batch): Promise<boolean> {
    resetCounters();
    if (!isClosed)
      await onAcknowledged(
        batch[0].write.sessionId,
        batch.map(({ write }) => write),
      );
    await log.removeEntries(batch).catch(onStorageError);
    return true;
  }

  function resetCounters(): void {
    retryCount = 0;
    internalErrorCount = 0;
    maxBatchSize = MAX_BATCH_SIZE;
  }

  async function sendPendingWrites(): Promise<void> {
    isFlushScheduled = false;
    clearTimeout(retryTimer);
    await log.loadEntries();
    let canContinue = true;
    while (canContinue && !isClosed) {
      const batch = selectBatch(log.store.getState().entries, maxBatchSize);
      if (!batch) return;
      canContinue = await sendBatch(api, batch).then(
        () => handleSuccess(batch),
        (error: unknown) => handleFailure(batch, error),
      );
    }
  }

  function flushWrites(): Promise<void> {
    if (!isFlushScheduled) lastFlush = lastFlush.then(sendPendingWrites).catch(onStorageError);
    isFlushScheduled = true;
    return lastFlush;
  }

  function getRefusedEntries(): LogEntry[] {
    return log.store.getState().entries.filter((entry) => entry.refusalCode);
  }

  return {
    store: log.store,
    flushWrites,
    enqueueWrite: (write) => log.appendWrite(write).finally(() => void flushWrites()),
    retryRefusedWrites: () =>
      log.setRefusalCode(getRefusedEntries(), undefined).catch(onStorageError).then(flushWrites),
    discardRefusedWrites: () => log.removeEntries(getRefusedEntries()).catch(onStorageError),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
