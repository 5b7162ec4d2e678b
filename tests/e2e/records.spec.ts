import { expect, test, type Page } from "@playwright/test";
import { openSignedIn, recordOpenedUrls, seedRecord } from "../support/accounts";
import { expectNoAxeViolations, getFinalCaptions, getVisible, startSpeaking } from "../support/app";
import { requireRealModels } from "../support/real-models";
import { FOLLOW_UP, getSummary, openSummary } from "../support/summary-screen";

function readSummaryText(page: Page): Promise<string> {
  return page
    .getByTestId("summary-item")
    .evaluateAll((items: HTMLTextAreaElement[]) => items.map(({ value }) => value).join(" "));
}

test("Acceptance check 7: summary", async ({ page }) => {
  test.slow();
  await openSignedIn(page);
  await page.getByTestId("tab-live").click();
  await startSpeaking(page, [
    0.5,
    "zh-symptom",
    0.8,
    "en-dose",
    0.8,
    "en-negation",
    0.8,
    "zh-question",
    0.8,
    "en-follow-up",
    1,
  ]);
  await page.getByTestId("tab-settings").click();
  await expect(page.getByTestId("sign-out")).toBeDisabled();
  await page.getByTestId("tab-live").click();
  await expect(getFinalCaptions(page)).toHaveCount(5, { timeout: 90_000 });
  await page.getByTestId("stop").click();

  await expect(page.getByTestId("summary-summarising")).toContainText("Summarising…");
  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByTestId("transcript-line")).toContainText([
    /^Me/,
    /^Other person.*tablets/,
    /drive/,
    /检查结果/,
    /Tuesday/,
  ]);
  await expectNoAxeViolations(page);
  await page.getByRole("tab", { name: "Summary" }).click();

  const listNames = page.getByRole("heading", { level: 2 });
  await expect(listNames).toHaveText(["Key points", "Decisions", "Follow-ups"], { timeout: 180_000 });
  const englishText = await readSummaryText(page);
  expect(englishText).toMatch(/[a-z]{3}/);
  await page.getByRole("radio", { name: "Chinese" }).click();
  await expect(listNames).toHaveCount(3);
  const chineseText = await readSummaryText(page);
  expect(chineseText).toMatch(/\p{Script=Han}/u);

  await requireRealModels();
  expect(englishText).toMatch(/(?=.*tablets)(?=.*Tuesday)/);
  expect(chineseText).toMatch(/(周|星期)二/);
});

test("Acceptance check 8: edit and send", async ({ page }) => {
  const editedText = "Come back on Monday at 3 & bring 100% of the forms?";
  const user = await openSignedIn(page);
  const sessionId = await openSummary(page, user);
  const openedUrls = await recordOpenedUrls(page);

  await page.getByRole("textbox", FOLLOW_UP).fill(editedText);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByTestId("summary-sync-status")).toHaveText("Saved");
  await page.getByRole("button", { name: "Send English summary" }).click();
  await expect.poll(() => openedUrls[0]?.protocol).toBe("mailto:");
  expect(openedUrls[0]!.searchParams.get("body")).toContain(`Follow-ups\n- ${editedText}`);
  expect(await getSummary(user, sessionId, "en")).toMatchObject({ followUps: [editedText] });

  await page.getByRole("radio", { name: "Chinese" }).click();
  await expect(page.getByTestId("summary-outdated")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("Acceptance check 11: delete record", async ({ page }) => {
  const user = await openSignedIn(page);
  const sessionId = await seedRecord(user);
  await page.getByTestId("tab-records").click();
  const row = page.getByTestId("record-row");
  await expect(row).toBeVisible();
  await expectNoAxeViolations(page);

  await row.dragTo(row, { sourcePosition: { x: 300, y: 40 }, targetPosition: { x: 150, y: 40 }, steps: 10 });
  await page.getByTestId("record-swipe-delete").click();
  await page.getByTestId("delete-record-confirm").click();
  await expect(page.getByText("No conversations yet")).toBeVisible();
  await expect(() =>
    expect(user.getSessionDetail(sessionId)).rejects.toMatchObject({ code: "not_found" }),
  ).toPass();
  await page.getByTestId("records-open-live").click();
  await expect(page.getByTestId("start")).toBeVisible();
});

test("Send saves a Chinese edit and shows its translation before sharing", async ({ page }) => {
  const user = await openSignedIn(page);
  const sessionId = await openSummary(page, user);
  const openedUrls = await recordOpenedUrls(page);
  await page.route("**/translate", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), needsReview: true } });
  });

  await page.getByRole("radio", { name: "Chinese" }).click();
  await page.getByRole("button", { name: "Add a decision" }).click();
  await page.keyboard.insertText("休息14天。");
  await page.getByTestId("summary-send").click();
  await page.getByTestId("update-translate").click();
  await expect(page.getByTestId("translated-item")).toHaveText([/^休息14天。.*14.*May be wrong/]);
  expect(openedUrls).toEqual([]);
  await page.getByRole("button", { name: "Save and send" }).click();

  await expect
    .poll(() => openedUrls[0]?.searchParams.get("body"))
    .toMatch(/Take the medicine with food\.\n\nDecisions\n- .*14/);
  await expect(page.getByTestId("summary-sync-status")).toHaveText("Saved");
  expect(await getSummary(user, sessionId, "zh")).toMatchObject({
    decisions: ["休息14天。"],
    isOutdated: false,
  });
  expect(await getSummary(user, sessionId, "en")).toMatchObject({
    decisions: [expect.stringContaining("14")],
    isOutdated: false,
  });
});

test("Records loads older pages, and a record without a summary explains why", async ({ page }) => {
  const user = await openSignedIn(page);
  const oldestId = await seedRecord(user, { srcText: "This is the oldest record.", needsReview: true });
  for (let index = 0; index < 30; index++) await seedRecord(user);
  let hasFailed = true;
  await page.route("**/summarize", async (route) => {
    hasFailed = false;
    expect(route.request().postDataJSON()).toEqual({ sessionId: oldestId, noTraining: true });
    await route.continue();
  });
  await page.route(`**/sessions/${oldestId}`, async (route) => {
    const response = await route.fetch();
    const detail = await response.json();
    if (hasFailed) detail.session.status = "summary_failed";
    await route.fulfill({ response, json: detail });
  });

  await page.getByTestId("tab-records").click();
  const lastRow = page.getByTestId("record-row").last();
  await expect(async () => {
    await lastRow.scrollIntoViewIfNeeded();
    await expect(lastRow).toContainText("oldest record", { timeout: 200 });
  }).toPass({ timeout: 30_000 });
  await lastRow.click();
  await page.getByTestId("summary-failed").getByRole("button", { name: "Retry" }).click();
  await expect(page.getByTestId("summary-too-short")).toContainText("at least 3 lines");
  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByTestId("review-mark")).toHaveCount(2);
  const [request] = await Promise.all([
    page.waitForRequest("**/tts"),
    getVisible(page, "speaker").first().click(),
  ]);
  expect(request.postDataJSON().text).toMatch(/^This is the oldest/);
});
