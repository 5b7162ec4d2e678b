import { expect, test } from "vitest";
import { toSpokenEnglish } from "./spoken-english";

test.each([
  ["The rent is $1250/month.", "The rent is 1,250 dollars per month."],
  ["The deposit is 1950.", "The deposit is 1,950."],
  ["$12.50, $0.99, £1.00 or €20", "12 dollars and 50 cents, 99 cents, 1 pound or 20 euros"],
  ["$1.5 million", "1.5 million dollars"],
  ["$300-400", "300 to 400 dollars"],
  ["1000-1500", "1,000-1,500"],
  ["It is 4155550100.", "It is four one five, five five five, zero one zero zero."],
  ["(415) 555-0100", "four one five, five five five, zero one zero zero"],
  ["+44 20 7946 0123", "plus four four, two zero, seven nine four six, zero one two three"],
  ["Call 911.", "Call nine one one."],
  ["The code is 1482.", "The code is one four eight two."],
  ["3:00 p.m. today or 9 a.m.", "3 PM today or 9 AM."],
  ["15:30", "3:30 PM"],
  ["2024-03-05", "March 5th, 2024"],
  ["0.5mg in 1 ml", "0.5 milligrams in 1 milliliter"],
  ["7.8 mmol/L", "7.8 millimoles per liter"],
  ["38.5°C", "38.5 degrees Celsius"],
  ["120/80", "120 over 80"],
  ["1½ tablets", "1 and a half tablets"],
  ["W-A-N-G", "W, A, N, G"],
  ["SW1A", "S, W, 1, A"],
])("%s is spoken as %s", (text, expected) => {
  expect(toSpokenEnglish(text)).toBe(expected);
});

test.each(["No, I can't come.", "I was born in 1960.", "Am I 3rd at 11:30?", "2-3 days", "65,000"])(
  "%s is unchanged",
  (text) => {
    expect(toSpokenEnglish(text)).toBe(text);
  },
);
