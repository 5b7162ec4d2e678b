import { expect, test } from "vitest";
import { detectLanguage } from "./language";

test.each(["我对penicillin过敏", "押金1500", "我姓Z-H-A-N-G", "是M5V 2T6", "我叫 Ｌ Ｉ Ｕ"])(
  "%s is Chinese",
  (text) => {
    expect(detectLanguage(text)).toBe("zh");
  },
);

test.each(["Is your family name 王?", "I am 王", "It's spelled 王, W-A-N-G", "OK.", "1500"])(
  "%s is English",
  (text) => {
    expect(detectLanguage(text)).toBe("en");
  },
);
