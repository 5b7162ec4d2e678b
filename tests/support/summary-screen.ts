import { expect, type Page } from "@playwright/test";
import type { Language, Summary } from "@/packages/contract";
import { seedRecord } from "./accounts";
import type { TestClient } from "./api";

export const FOLLOW_UP = { name: "Follow-ups, item 1", exact: true };

/** Seeds a record with both summaries, and opens it. */
export async function openSummary(page: Page, user: TestClient): Promise<string> {
  const sessionId = await seedRecord(user);
  await user.saveSummary(sessionId, "en", {
    keyPoints: ["Take the medicine with food."],
    decisions: [],
    followUps: ["Come back on Friday."],
  });
  await user.saveSummary(sessionId, "zh", {
    keyPoints: ["随餐服药。"],
    decisions: [],
    followUps: ["周五复诊。"],
    isTranslation: true,
  });
  await page.getByTestId("tab-records").click();
  await page.getByTestId("record-row").first().click();
  await expect(page.getByRole("textbox", FOLLOW_UP)).toHaveValue("Come back on Friday.");
  return sessionId;
}

export async function getSummary(
  user: TestClient,
  sessionId: string,
  lang: Language,
): Promise<Summary | undefined> {
  return (await user.getSessionDetail(sessionId)).summaries.find((summary) => summary.lang === lang);
}
