import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { Line, Session, Summary } from "@/packages/contract";
import { createLines } from "@/tests/support/lines";
import { createMemoryStorage } from "@/tests/support/memory-storage";
import { RequestError, type RequestErrorCode } from "../api/request-error";
import { createWriteQueue, type WriteQueue } from "./write-queue";
import type { Write } from "./writes";

function createLineWrite(seq: number, dstText = `line ${seq}`, sessionId = "a"): Write {
  return {
    type: "line",
    sessionId,
    line: { ...createLines(1)[0], id: `${seq}`, sessionId, seq, dstText } as Line,
  };
}

function createSummaryWrite(item: string): Write {
  const request = { keyPoints: [item], decisions: [], followUps: [] };
  return { type: "summary", sessionId: "a", lang: "en", request, editedAt: "2027-03-15T12:00:00Z" };
}

const END_WRITE: Write = { type: "end", sessionId: "a", session: null };

/** `handleRequest` gets the labels of a request's writes, and returns the error code to fail with. */
function createQueue(
  handleRequest: (labels: string[]) => RequestErrorCode | undefined,
  storage = createMemoryStorage(),
): WriteQueue & { acknowledgedLabels: string[] } {
  const acknowledgedLabels: string[] = [];
  async function sendRequest<Response>(labels: string[]): Promise<Response> {
    const code = handleRequest(labels);
    if (code) throw new RequestError(code, "Scripted failure");
    acknowledgedLabels.push(...labels);
    return undefined as Response;
  }
  const queue = createWriteQueue({
    api: {
      saveLines: (_id, lines) => sendRequest(lines.map(({ dstText }) => dstText)),
      saveSummary: (_id, _lang, { keyPoints }) => sendRequest<Summary>(keyPoints),
      endSession: () => sendRequest<Session>(["end"]),
      deleteSession: () => sendRequest(["delete"]),
    },
    storage,
    onAcknowledged: async () => undefined,
    onStorageError: (error) => expect.unreachable(String(error)),
  });
  return { ...queue, acknowledgedLabels };
}

async function enqueueWrites(queue: WriteQueue, writes: Write[]): Promise<void> {
  await Promise.all(writes.map(queue.enqueueWrite));
  await vi.advanceTimersByTimeAsync(0);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("delivers every write in order across failures and restarts", async () => {
  const stepArbitrary = fc.constantFrom(
    "write",
    "write",
    "restart",
    "network_error",
    "unauthorized",
    "storage_full",
    "recover",
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }), async (steps) => {
      const storage = createMemoryStorage();
      const expectedLabels: string[] = [];
      const deliveredLabels: string[] = [];
      let failureCode: RequestErrorCode | undefined;
      const handleRequest = (labels: string[]): RequestErrorCode | undefined =>
        failureCode ?? void deliveredLabels.push(...labels);
      let queue = createQueue(handleRequest, storage);
      for (const [index, step] of steps.entries()) {
        if (step === "write") {
          expectedLabels.push(`line ${index}`);
          await enqueueWrites(queue, [createLineWrite(index)]);
        } else if (step === "restart") {
          queue.close();
          queue = createQueue(handleRequest, storage);
        } else {
          failureCode = step === "recover" ? undefined : step;
        }
      }
      failureCode = undefined;
      await enqueueWrites(queue, [END_WRITE]);
      expect(deliveredLabels).toEqual([...expectedLabels, "end"]);
      expect(storage.values.size).toBe(0);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test("retries with exponential backoff up to 30 s, and never gives up on a network error", async () => {
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  const queue = createQueue(() =>
    attemptSeconds.push((Date.now() - startTime) / 1_000) < 8 ? "network_error" : undefined,
  );
  await enqueueWrites(queue, [END_WRITE]);
  await vi.runAllTimersAsync();
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  expect(queue.acknowledgedLabels).toEqual(["end"]);
});

test("batches the lines of one session and sends only the latest version of each", async () => {
  const batches: string[][] = [];
  const queue = createQueue((labels) => void batches.push(labels));
  const lineWrites = Array.from({ length: 60 }, (_, seq) => createLineWrite(seq));
  await enqueueWrites(queue, [
    ...lineWrites,
    createLineWrite(0, "retranslated"),
    createLineWrite(0, "other", "b"),
  ]);
  expect(batches.map((batch) => batch.length)).toEqual([50, 10, 1]);
  expect(queue.acknowledgedLabels).not.toContain("line 0");
  expect(queue.acknowledgedLabels.slice(-2)).toEqual(["retranslated", "other"]);
});

test.each(["invalid_request", "internal_error"] as const)(
  "sets aside only the line that fails with %s, also after a restart",
  async (code) => {
    const storage = createMemoryStorage();
    const queue = createQueue((labels) => (labels.includes("line 1") ? code : undefined), storage);
    await enqueueWrites(queue, [createLineWrite(0), createLineWrite(1), createLineWrite(2), END_WRITE]);
    await vi.runAllTimersAsync();
    expect(queue.acknowledgedLabels).toEqual(["line 0", "line 2", "end"]);

    const restartedQueue = createQueue(() => undefined, storage);
    await restartedQueue.flushWrites();
    expect(restartedQueue.store.getState().entries).toMatchObject([
      { write: createLineWrite(1), refusalCode: code },
    ]);
    await restartedQueue.retryRefusedWrites();
    expect(restartedQueue.acknowledgedLabels).toEqual(["line 1"]);
  },
);

test("does not let the retry of a refused edit overwrite a later edit", async () => {
  let failureCode: RequestErrorCode | undefined = "invalid_request";
  const queue = createQueue(() => failureCode);
  await enqueueWrites(queue, [createSummaryWrite("first")]);
  failureCode = undefined;
  await enqueueWrites(queue, [createSummaryWrite("second")]);
  await queue.retryRefusedWrites();
  expect(queue.acknowledgedLabels).toEqual(["second"]);
});

test("removes a deleted record's queued text from the device at once", async () => {
  const storage = createMemoryStorage();
  const queue = createQueue(() => "network_error", storage);
  await enqueueWrites(queue, [
    createLineWrite(0, "secret"),
    createSummaryWrite("secret"),
    createLineWrite(0, "kept", "b"),
  ]);
  await enqueueWrites(queue, [{ type: "delete", sessionId: "a" }]);
  expect([...storage.values.values()].join()).not.toContain("secret");
  expect(queue.store.getState().entries.map(({ write }) => write.type)).toEqual(["line", "delete"]);
});

test("keeps an edit to a missing record until it is discarded, but not its end or deletion", async () => {
  const queue = createQueue(() => "not_found");
  await enqueueWrites(queue, [END_WRITE, createSummaryWrite("edit"), { type: "delete", sessionId: "b" }]);
  expect(queue.store.getState().entries).toMatchObject([
    { write: { type: "summary" }, refusalCode: "not_found" },
  ]);
  await queue.discardRefusedWrites();
  expect(queue.store.getState().entries).toEqual([]);
});

test("reports a full disk and still sends the write", async () => {
  const queue = createQueue(() => undefined, {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("SQLITE_FULL")),
  });
  await expect(queue.enqueueWrite(createLineWrite(0))).rejects.toThrow("SQLITE_FULL");
  await vi.runAllTimersAsync();
  expect(queue.acknowledgedLabels).toEqual(["line 0"]);
});
