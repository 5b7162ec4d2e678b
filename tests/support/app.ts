import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import { composeAudio, writeMicrophoneFile, type AudioPart } from "./audio";

/** Hidden screens stay mounted, so a test id alone can match more than one element. */
export function getVisible(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function openApp(page: Page): Promise<void> {
  await page.goto("/");
  await expect(page.getByTestId("start")).toBeEnabled();
}

/** Presses Start on the Live screen with `parts` as the microphone's input. */
export async function startSpeaking(page: Page, parts: AudioPart[]): Promise<void> {
  writeMicrophoneFile(composeAudio(parts));
  await page.getByTestId("start").click();
  await expect(page.getByTestId("pause")).toBeVisible();
}

export function getFinalCaptions(scope: Page | Locator, kind = "heard|said|relay"): Locator {
  return scope.getByTestId(new RegExp(`^caption-(${kind})$`)).and(scope.locator('[aria-busy="false"]'));
}

/** Chooses who the provider button signs in, and what the fake store does with the next purchase. */
export async function setDevOptions(
  page: Page,
  options: { subject?: string; purchaseOutcome?: "succeed" | "cancel" | "fail" },
): Promise<void> {
  await page.getByTestId("dev-open-tools").click();
  if (options.subject) await page.getByTestId("dev-subject").fill(options.subject);
  if (options.purchaseOutcome) await page.getByTestId(`dev-purchase-${options.purchaseOutcome}`).click();
  await page.getByTestId("dev-tools-close").click();
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }))).toEqual([]);
}
