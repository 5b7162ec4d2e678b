import { expect, test } from "@playwright/test";
import { getEngineStates } from "../support/api";
import { expectNoAxeViolations, getFinalCaptions, getVisible, openApp, startSpeaking } from "../support/app";
import { createNumberedLines, scriptSpeech, type ScriptedLine } from "../support/scripted-speech";

test("shows download progress, not the offline message, while models download", async ({ page }) => {
  const recognizer = { name: "whisper", status: "downloading", downloadProgress: 0.25 };
  const engines = { ...(await getEngineStates()), recognizer };
  await page.route("**/health", (route) => route.fulfill({ status: 503, json: { engines } }));
  await page.goto("/");
  await expect(page.getByTestId("notice-preparing")).toContainText("75%");
  await expect(page.getByTestId("start")).toBeDisabled();
  await page.unroute("**/health");
  await expect(page.getByTestId("start")).toBeEnabled();
});

test("explains a refused microphone and offers the system settings", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await page.getByTestId("start").click();
  await expect(page.getByTestId("notice-permission")).toContainText("needs the microphone");
  await expect(page.getByTestId("open-system-settings")).toBeVisible();
  await expect(page.getByTestId("quota")).toHaveText("10:00 left");
});

test("keeps the original of a failed line, and marks a doubtful one in both halves", async ({ page }) => {
  const line: ScriptedLine = { text: "Take 15 mg." };
  await scriptSpeech(page, [line]);
  await openApp(page);
  await startSpeaking(page, [1]);
  await expect(page.getByTestId("retry-translation")).toBeVisible();
  await expect(page.getByTestId("caption-original")).toHaveText("Take 15 mg.");

  Object.assign(line, { translation: "服用50毫克。", needsReview: true });
  await page.getByTestId("retry-translation").click();
  await expect(page.getByTestId("quantity")).toHaveText("50毫克");
  await page.getByTestId("open-split").click();
  await expect(page.getByTestId("split-top").getByTestId("review-mark")).toBeVisible();
  await expect(page.getByTestId("split-bottom").getByTestId("review-mark")).toBeVisible();
});

test("shows the guest notice once, and stops from the session bar", async ({ page }) => {
  await scriptSpeech(page, createNumberedLines(1));
  await openApp(page);
  for (const expectedNoticeCount of [1, 0]) {
    await startSpeaking(page, [1]);
    await expect(getFinalCaptions(page)).toHaveCount(1);
    await page.getByTestId("tab-settings").click();
    await expect(page.getByTestId("session-bar")).toContainText(/Live 0:\d\d/);
    await page.getByTestId("session-bar-stop").click();
    await expect(page.getByTestId("session-bar")).toBeHidden();
    await expect(page.getByTestId("guest-notice")).toHaveCount(expectedNoticeCount);
    await openApp(page);
  }
});

test("follows new lines only at the bottom", async ({ page }) => {
  const allLines = createNumberedLines(24);
  const lines = allLines.slice(0, 20);
  await scriptSpeech(page, lines);
  await openApp(page);
  await startSpeaking(page, [1]);
  await expect(page.getByText("请在19天后")).toBeInViewport({ ratio: 1 });

  const list = page.getByTestId("caption-list");
  await list.evaluate((element) => (element.scrollTop = 600));
  await expect(page.getByTestId("jump-to-latest")).toBeVisible();
  lines.push(...allLines.slice(20));
  await expect(page.getByText("I have waited 23 days.")).toBeAttached();
  expect(await list.evaluate((element) => element.scrollTop)).toBe(600);

  await page.getByTestId("jump-to-latest").click();
  await expect(page.getByText("I have waited 23 days.")).toBeInViewport({ ratio: 1 });
});

for (const [locale, colorScheme, width] of [
  ["zh-CN", "light", 320],
  ["en-US", "dark", 390],
] as const) {
  test.describe(`${locale}, ${colorScheme}, ${width} pt`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 700 } });

    test("Live, split view and Settings pass axe and clip no caption at XL", async ({ page }) => {
      await scriptSpeech(page, [
        { text: "我对布洛芬过敏。", translation: "I have hypersensitivity to ibuprofen." },
        { text: "Take 2 tablets.", translation: "每次服用2片，饭后服用".repeat(4), needsReview: true },
      ]);
      await openApp(page);
      await expectNoAxeViolations(page);
      await page.getByTestId("tab-settings").click();
      await getVisible(page, "caption-size-XL").click();
      await page.getByTestId("split-default").click();
      await expectNoAxeViolations(page);

      await page.getByTestId("tab-live").click();
      await startSpeaking(page, [1]);
      await expect(getFinalCaptions(page)).toHaveCount(4);
      await page.getByTestId("pause").click();
      await expect(page.getByTestId("split-top")).toContainText("Paused. Not listening.");
      await expectNoAxeViolations(page);

      await page.getByTestId("close-split").click();
      await expect(page.getByTestId("review-mark")).toBeInViewport();
      await expectNoAxeViolations(page);
      const overflows = await page
        .getByTestId(/^caption-(list|translation|original)$/)
        .evaluateAll((elements) => elements.map((element) => element.scrollWidth - element.clientWidth));
      expect(overflows).toEqual([0, 0, 0, 0, 0]);
    });
  });
}
