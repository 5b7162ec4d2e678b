import { JOB_PRIORITIES, type JobPriority } from "../engines";

/** A summary that has waited this long runs one step before drafts. */
export const SUMMARY_AGEING_MS = 5_000;

/** In the order in which a full queue drops them. */
export const DRAFT_PRIORITIES: JobPriority[] = ["partial_recognition", "draft_translation"];

export interface QueueEntry {
  priority: JobPriority;
  ownerId: string;
  /** Fair queuing: an owner has at most one job per round at each priority. */
  round: number;
  hasStarted: boolean;
  waitingSinceMs: number;
}

/** A lower rank is more urgent. */
export function getRank({ priority, waitingSinceMs }: QueueEntry, nowMs: number): number {
  const isAged = priority === "summary" && nowMs - waitingSinceMs >= SUMMARY_AGEING_MS;
  return isAged ? JOB_PRIORITIES.indexOf("draft_translation") - 0.5 : JOB_PRIORITIES.indexOf(priority);
}

/** Takes `entries` in arrival order. A started job finishes before another of its priority starts. */
export function selectNextJob<Entry extends QueueEntry>(entries: Entry[], nowMs: number): Entry | undefined {
  const fairOrder = entries.toSorted(
    (a, b) => Number(b.hasStarted) - Number(a.hasStarted) || a.round - b.round,
  );
  return JOB_PRIORITIES.flatMap(
    (priority) => fairOrder.find((entry) => entry.priority === priority) ?? [],
  ).sort((a, b) => getRank(a, nowMs) - getRank(b, nowMs))[0];
}

/** Chooses what a full queue refuses: its oldest draft, or else the newest job of the owner with the most jobs. */
export function selectRefusedJob<Entry extends QueueEntry>(entries: Entry[]): Entry {
  const [draft] = DRAFT_PRIORITIES.flatMap((priority) =>
    entries.filter((entry) => entry.priority === priority),
  );
  const jobCounts = entries.map(({ ownerId }) => entries.filter((entry) => entry.ownerId === ownerId).length);
  return draft ?? entries[jobCounts.lastIndexOf(Math.max(...jobCounts))]!;
}
