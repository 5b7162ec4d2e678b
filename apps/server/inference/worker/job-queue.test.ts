import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { JOB_PRIORITIES, type JobOptions, type JobPriority } from "../engines";
import { SUMMARY_AGEING_MS } from "./job-order";
import { JOB_TIMEOUT_MS, JobQueue, MAX_QUEUED_JOBS, SUMMARY_RESUME_DELAY_MS } from "./job-queue";

vi.mock("node:timers/promises", () => ({ setImmediate: async () => {} }));

const STEP_MS = 100;

let queue: JobQueue;
let steps: string[];

/** Resolves to "done", or to the code or message of the job's error. */
function addJob(
  name: string,
  priority: JobPriority,
  stepCount = 1,
  options: Partial<JobOptions> = {},
): Promise<string> {
  return queue
    .runJob({ priority, ownerId: name[0]!, ...options }, async (job) => {
      for (let index = 0; index < stepCount; index++) {
        if (index > 0) await job.checkpoint();
        steps.push(name);
        await new Promise((resolve) => setTimeout(resolve, STEP_MS));
      }
      return "done";
    })
    .catch((error) => error.code ?? error.message);
}

beforeEach(() => {
  vi.useFakeTimers();
  queue = new JobQueue(() => {});
  steps = [];
});
afterEach(() => vi.useRealTimers());

test("runs queued jobs by priority", async () => {
  addJob("running", "final_recognition");
  for (const priority of JOB_PRIORITIES.toReversed()) addJob(priority, priority);
  await vi.runAllTimersAsync();
  expect(steps).toEqual(["running", ...JOB_PRIORITIES]);
});

test("suspends a job at its checkpoint for a more urgent one, but not for an equal one", async () => {
  addJob("draft", "draft_translation", 2);
  addJob("other draft", "draft_translation");
  addJob("final", "final_recognition", 2);
  await vi.runAllTimersAsync();
  expect(steps).toEqual(["draft", "final", "final", "draft", "other draft"]);
});

test("alternates between owners, also when some submit one job at a time", async () => {
  for (let index = 0; index < 4; index++) addJob("a", "synthesis");
  for (const name of ["b", "c"]) void addJob(name, "synthesis").then(() => addJob(name, "synthesis"));
  await vi.runAllTimersAsync();
  expect(steps.join("")).toBe("aabcabac");
});

test("aborts queued and suspended jobs at once, and a running one at its checkpoint", async () => {
  const controller = new AbortController();
  const { signal } = controller;
  const suspended = addJob("suspended", "summary", 3, { signal });
  const running = addJob("running", "final_translation", 3, { signal });
  const queued = addJob("queued", "synthesis", 3, { signal });
  addJob("next", "synthesis");
  await vi.advanceTimersByTimeAsync(STEP_MS + 1);

  controller.abort(new Error("aborted"));
  expect([await suspended, await queued]).toEqual(["aborted", "aborted"]);
  expect(steps).toEqual(["suspended", "running"]);
  await vi.runAllTimersAsync();
  expect([await running, ...steps]).toEqual(["aborted", "suspended", "running", "next"]);
});

test("keeps a summary out of the gap between a recognition and its translation", async () => {
  addJob("recognition", "final_recognition");
  addJob("summary", "summary");
  await vi.advanceTimersByTimeAsync(STEP_MS + SUMMARY_RESUME_DELAY_MS - 1);
  addJob("translation", "final_translation");
  await vi.runAllTimersAsync();
  expect(steps).toEqual(["recognition", "translation", "summary"]);
});

test.each([
  { priority: "draft_translation", expectedStepCount: 2 },
  { priority: "final_translation", expectedStepCount: 0 },
] as const)(
  "gives waiting summaries $expectedStepCount steps in two ageing periods of $priority",
  async ({ priority, expectedStepCount }) => {
    addJob("caption", priority, 200);
    for (const ownerId of ["a", "b"]) addJob("summary", "summary", 10, { ownerId });
    await vi.advanceTimersByTimeAsync(2.5 * SUMMARY_AGEING_MS);
    expect(steps.filter((name) => name === "summary")).toHaveLength(expectedStepCount);
  },
);

test("when full, drops drafts first, then the jobs of the owner with the most", async () => {
  addJob("running", "final_recognition");
  const drafts = [addJob("draft", "draft_translation"), addJob("partial", "partial_recognition")];
  const finals = Array.from({ length: MAX_QUEUED_JOBS }, () => addJob("a", "final_translation"));
  const otherOwner = addJob("b", "synthesis");
  await vi.runAllTimersAsync();

  expect(await Promise.all(drafts)).toEqual(["server_busy", "server_busy"]);
  expect(await Promise.all(finals)).toEqual([...Array(MAX_QUEUED_JOBS - 1).fill("done"), "server_busy"]);
  expect(await otherOwner).toBe("done");
});

test("times a job out by its running time only", async () => {
  const suspended = addJob("suspended", "synthesis", 3);
  const endless = addJob("endless", "final_translation", Infinity);
  await vi.advanceTimersByTimeAsync(JOB_TIMEOUT_MS + 1_000);
  expect([await suspended, await endless]).toEqual(["done", "engine_timeout"]);
});
