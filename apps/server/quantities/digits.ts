/** A number in digits, with optional thousands separators and decimals, that a double holds exactly. */
export const DIGIT_NUMBER = String.raw`(?<!\d)(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,13})(?!\d)(?:\.\d+)?`;

/** Seven or more digits, possibly in groups: a phone, account or reference number. */
export const DIGIT_STRING = String.raw`(?<![\d,.:])\d(?:(?:[ -]|\) ?| \()?\d){6,}(?![\d:]|[,.]\d)`;

const groupedFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 6 });

export function parseDigits(text: string): number {
  return Number(text.replaceAll(",", ""));
}

/** Removes binary rounding noise, as in 1.1 × 10,000. */
export function roundValue(value: number): number {
  return Number(value.toPrecision(14));
}

/** Groups thousands from 10,000 on, so that a year has no comma. */
export function formatNumber(value: number): string {
  return value < 10_000 ? String(roundValue(value)) : groupedFormat.format(roundValue(value));
}

/** A negative `minuteOffset` counts back from `hour`; the hour before 1 is 12. */
export function formatTime(hour: number, minuteOffset: number): string {
  const [shownHour, minute] =
    minuteOffset < 0 ? [hour > 1 ? hour - 1 : hour + 11, 60 + minuteOffset] : [hour, minuteOffset];
  return `${shownHour}:${String(minute).padStart(2, "0")}`;
}

/** Tells "1000-1500" and "2019-2024" from a phone number such as "555-0100". */
export function isDigitRange(text: string): boolean {
  const match =
    /^([1-9]\d*[05]0)-([1-9]\d*[05]0)$/.exec(text) ?? /^((?:19|20)\d\d)-(20\d\d|19\d\d)$/.exec(text);
  return match !== null && Number(match[1]) < Number(match[2]);
}
