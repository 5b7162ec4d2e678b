import { DateTime } from "luxon";

const MONTH_FORMAT = "yyyy-MM";
/** The process locale could otherwise select other digits or another calendar. */
const LOCALE = "en-US";

export interface PeriodUsage {
  /** `YYYY-MM`. */
  month: string;
  periodEndsAt: number;
  usedSeconds: number;
  transferredSeconds: number;
}

/** Returns the first instant of the month after `date`, also where DST skips or repeats that midnight. */
function getMonthEnd(date: DateTime<true>): number {
  const midMonth = date.set({ day: 15 }).startOf("day");
  return midMonth.set({ month: date.month + 1, day: 1, hour: 0 }).toMillis();
}

/**
 * Returns `usage` while its period lasts, and otherwise an unused period in `timeZone`.
 * The month always advances, so moving to a zone that is still in the old month resets nothing twice.
 */
export function getCurrentUsage(usage: PeriodUsage | undefined, timeZone: string, now: number): PeriodUsage {
  if (usage && now < usage.periodEndsAt) return usage;
  let date = DateTime.fromMillis(now, { zone: timeZone, locale: LOCALE }) as DateTime<true>;
  if (usage && date.toFormat(MONTH_FORMAT) <= usage.month) date = date.plus({ months: 1 });
  return {
    month: date.toFormat(MONTH_FORMAT),
    periodEndsAt: getMonthEnd(date),
    usedSeconds: 0,
    transferredSeconds: 0,
  };
}
