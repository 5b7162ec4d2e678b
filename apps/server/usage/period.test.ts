import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getCurrentUsage } from "./period";

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });

function getLocalMonth(time: number, timeZone: string): string {
  return new Date(time).toLocaleDateString("sv", { timeZone }).slice(0, 7);
}

describe("getCurrentUsage", () => {
  it.each([
    ["a skipped midnight", "America/Asuncion", "2023-09-10", "2023-10-01T04:00:00.000Z"],
    ["a repeated midnight", "America/Havana", "2020-10-10", "2020-11-01T04:00:00.000Z"],
    ["a repeated last hour", "Africa/Cairo", "2024-10-10", "2024-10-31T22:00:00.000Z"],
    ["a new year", "Asia/Shanghai", "2026-12-31", "2026-12-31T16:00:00.000Z"],
  ])("ends the period at the first instant of the 1st with %s", (_name, timeZone, date, expectedEnd) => {
    const { periodEndsAt } = getCurrentUsage(undefined, timeZone, Date.parse(date));
    expect(new Date(periodEndsAt).toISOString()).toBe(expectedEnd);
  });

  it("agrees with Intl on where every month ends", () => {
    const property = fc.property(timeZoneArbitrary, timeArbitrary, (timeZone, now) => {
      const { month, periodEndsAt } = getCurrentUsage(undefined, timeZone, now);
      expect(getLocalMonth(now, timeZone)).toBe(month);
      expect(getLocalMonth(periodEndsAt - 1, timeZone)).toBe(month);
      expect(getLocalMonth(periodEndsAt, timeZone)).not.toBe(month);
    });
    fc.assert(property, { seed: 1 });
  });

  it("never starts a period shorter than 26 days after a change of zone", () => {
    const property = fc.property(
      timeZoneArbitrary,
      timeZoneArbitrary,
      timeArbitrary,
      (oldZone, newZone, now) => {
        const usage = getCurrentUsage(undefined, oldZone, now);
        const nextUsage = getCurrentUsage(usage, newZone, usage.periodEndsAt);
        const durationDays = (nextUsage.periodEndsAt - usage.periodEndsAt) / 86_400_000;
        expect(durationDays).toBeGreaterThan(26);
        expect(durationDays).toBeLessThan(33);
      },
    );
    fc.assert(property, { seed: 2 });
  });
});
