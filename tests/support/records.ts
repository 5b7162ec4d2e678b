import { expect, vi } from "vitest";
import type { Line, SessionDetail, Summary } from "@/packages/contract";
import { createLines } from "./lines";
import type { TestClient, TestServer } from "./test-server";

export const CONSULTATION = [
  "You have a throat infection.",
  "Take amoxicillin with food.",
  "Please come back in 10 days.",
];

/** A string stands for an English line with that text. */
export function createTranscript(entries: (string | Partial<Line>)[]): Omit<Line, "sessionId">[] {
  return createLines(entries.length).map((line, index) => {
    const entry = entries[index]!;
    return { ...line, ...(typeof entry === "string" ? { srcText: entry } : entry) };
  });
}

/** Starts a session, saves `lines` and ends it. Resolves to its id. */
export async function createRecord(
  user: TestClient,
  lines = createTranscript(CONSULTATION),
): Promise<string> {
  const id = await user.startSession();
  await user.post(`/sessions/${id}/lines`, { lines }).expect(204);
  await user.post(`/sessions/${id}/end`, {}).expect(200);
  return id;
}

type RecordView = SessionDetail & { en?: Summary; zh?: Summary };

export async function getRecord(user: TestClient, id: string): Promise<RecordView> {
  const detail: SessionDetail = (await user.get(`/sessions/${id}`).expect(200)).body;
  return { ...detail, ...Object.fromEntries(detail.summaries.map((summary) => [summary.lang, summary])) };
}

export function waitForStatus(user: TestClient, id: string, status = "ready"): Promise<RecordView> {
  return vi.waitFor(async () => {
    const record = await getRecord(user, id);
    expect(record.session.status).toBe(status);
    return record;
  }, 20_000);
}

export interface SummarizerGate {
  /** Resolves to the job's signal once the blocked call has started. */
  waitUntilBlocked(): Promise<AbortSignal>;
  release(): void;
}

/** Blocks the summarizer call with the given zero-based index until `release`, or until an abort if `isAbortable`. */
export function blockSummarizer(
  { engines }: TestServer,
  { callIndex = 0, isAbortable = true } = {},
): SummarizerGate {
  const { summarize } = engines.summarizer;
  let callCount = 0;
  let blockedSignal: AbortSignal | undefined;
  let resolveCall: (() => void) | undefined;
  engines.summarizer.summarize = async (request, job) => {
    if (callCount++ === callIndex) {
      blockedSignal = job.signal;
      await new Promise<void>((resolve, reject) => {
        resolveCall = resolve;
        if (isAbortable) job.signal?.addEventListener("abort", () => reject(job.signal?.reason));
      });
    }
    return summarize(request, job);
  };
  return {
    waitUntilBlocked: () => vi.waitUntil(() => blockedSignal, 20_000),
    release: () => resolveCall?.(),
  };
}
