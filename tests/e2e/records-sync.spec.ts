import { expect, test } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { openSignedIn, seedRecord } from "../support/accounts";
import { createUserClient } from "../support/api";
import { getFinalCaptions, getVisible, setDevOptions, startSpeaking } from "../support/app";
import { createNumberedLines, scriptSpeech } from "../support/scripted-speech";
import { FOLLOW_UP, getSummary, openSummary } from "../support/summary-screen";

test("Offline edits and deletions survive a restart and are sent on reconnection", async ({
  page,
  context,
}) => {
  const user = await openSignedIn(page);
  await seedRecord(user);
  const sessionId = await openSummary(page, user);
  await context.setOffline(true);
  await page.getByRole("textbox", FOLLOW_UP).fill("Offline marker");
  await getVisible(page, "back").click();
  await page.getByTestId("unsaved-save").click();
  await page.getByTestId("record-row").last().click({ delay: 1_000 });
  await page.getByTestId("delete-record-confirm").click();
  await expect(page.getByTestId("record-row")).toHaveText([/Waiting to sync/]);
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("sign-out").click();
  await expect(page.getByTestId("sign-out-dialog")).toContainText("2 conversations");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Offline marker|medicine|服药/);

  // Reloading needs the bundle, so from here on only the record routes are unreachable.
  await page.route(/\/sessions/, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await page.getByTestId("tab-records").click();
  await context.setOffline(true);
  await page.getByTestId("record-row").click();
  await expect(page.getByRole("textbox", FOLLOW_UP)).toHaveValue("Offline marker");
  await expect(page.getByTestId("summary-sync-status")).toContainText("waiting to sync");

  await page.unrouteAll();
  await context.setOffline(false);
  await expect.poll(async () => (await user.listSessions()).sessions).toMatchObject([{ id: sessionId }]);
  expect(await getSummary(user, sessionId, "en")).toMatchObject({ followUps: ["Offline marker"] });
});

test("An unsaved draft survives a restart, and its save survives an expired token", async ({ page }) => {
  const subject = randomUUID();
  const appClient = await openSignedIn(page, subject);
  const sessionId = await openSummary(page, appClient);
  await page.getByRole("textbox", FOLLOW_UP).fill("Bring the passport.");
  await page.getByTestId("tab-records").click();
  await expect(page.getByTestId("record-row")).toContainText("Unsaved edits");
  await page.reload();
  await setDevOptions(page, { subject });
  await page.getByTestId("tab-records").click();
  await Promise.all([
    page.waitForResponse(`**/sessions/${sessionId}`),
    page.getByTestId("record-row").click(),
  ]);

  await appClient.signOut();
  await page.getByTestId("summary-save").click();
  await expect(page.getByTestId("sign-in-expired")).toBeVisible();
  await page.getByTestId("sign-in-provider").click();
  await expect(page.getByRole("textbox", FOLLOW_UP)).toHaveValue("Bring the passport.");
  const user = await createUserClient(subject);
  await expect
    .poll(() => getSummary(user, sessionId, "en"))
    .toMatchObject({ followUps: ["Bring the passport."] });
});

test("A session stopped offline stays readable, and its refused lines can be retried", async ({
  page,
  context,
}) => {
  const user = await openSignedIn(page);
  await scriptSpeech(page, createNumberedLines(2));
  const error = { code: "invalid_request", message: "Scripted refusal" };
  await page.route("**/lines", (route) => route.fulfill({ status: 400, json: { error } }));
  await page.getByTestId("tab-live").click();
  await startSpeaking(page, [1]);
  await expect(getFinalCaptions(page)).toHaveCount(2);
  await context.setOffline(true);
  await page.getByTestId("stop").click();
  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByTestId("transcript-line")).toHaveCount(2);

  await Promise.all([page.waitForResponse("**/end"), context.setOffline(false)]);
  await Promise.all([page.waitForResponse("**/sessions"), page.getByTestId("tab-records").click()]);
  await page.unroute("**/lines");
  await page.getByTestId("refused-retry").click();
  await expect(page.getByTestId("record-row")).toHaveText(/Ready\W*$/);
  const { sessions } = await user.listSessions();
  expect((await user.getSessionDetail(sessions[0]!.id)).lines).toHaveLength(2);
});
