import { expect, test } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { captureAppClient, openSignedIn, recordOpenedUrls, seedRecord } from "../support/accounts";
import { createUserClient } from "../support/api";
import { expectNoAxeViolations, getVisible, openApp, setDevOptions, startSpeaking } from "../support/app";

const STORE_URL_PATTERN = "**/account/subscriptions";

test("Acceptance check 4: quota end", async ({ page }) => {
  const guest = await captureAppClient(page, () => openApp(page));
  await guest.postDevRoute("/dev/usage", { usedSeconds: 595 });
  await startSpeaking(page, [1]);

  await expect(page.getByTestId("paywall-quota")).toContainText("This month's minutes are used up");
  expect((await guest.getAccount()).remainingSeconds).toBe(0);
  await expectNoAxeViolations(page);
  await getVisible(page, "back").click();
  await expect(page.getByTestId("start")).toBeVisible();
  await expect(page.getByTestId("quota")).toHaveText("0:00 left");
});

test("Acceptance check 5: Pro cap", async ({ page }) => {
  const user = await openSignedIn(page);
  await page.getByTestId("open-paywall").click();
  await page.getByTestId("subscribe").click();
  await expect(page.getByTestId("pro-active")).toBeVisible();
  await page.getByTestId("tab-live").click();
  await startSpeaking(page, [1]);

  const endResponse = page.waitForResponse("**/sessions/*/end");
  await user.postDevRoute("/dev/session-elapsed", { elapsedSeconds: 7_199 });
  await expect(page.getByTestId("session-limit")).toContainText("2-hour limit");
  expect(await (await endResponse).json()).toMatchObject({ durationSec: 7_200 });
  await page.getByTestId("session-limit-close").click();
  await expect(page.getByTestId("start")).toBeEnabled();
});

test("Acceptance check 10: invite", async ({ page }) => {
  const inviter = await createUserClient();
  const code = (await inviter.getAccount()).inviteCode!;
  const invitee = await openSignedIn(page);

  await page.getByLabel("A friend's code").fill(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await page.getByTestId("invite-redeem").click();
  await expect(page.getByTestId("invite-success")).toBeVisible();
  await expect(page.getByTestId("plan-bonus")).toHaveText("60 min");

  await page.getByLabel("A friend's code").fill(code);
  await page.getByTestId("invite-redeem").click();
  await expect(page.getByText("Code not valid")).toBeVisible();
  expect((await inviter.getAccount()).bonusSeconds).toBe(3_600);
  const { bonusSeconds, inviteCode } = await invitee.getAccount();
  expect(bonusSeconds).toBe(3_600);
  await expectNoAxeViolations(page);

  const openedUrls = await recordOpenedUrls(page);
  await page.getByTestId("invite-share").click();
  await expect.poll(() => openedUrls[0]?.searchParams.get("body")).toContain(inviteCode);
});

test("A guest's purchase resumes after sign-in, and survives cancellation, failure and a lost receipt", async ({
  page,
}) => {
  const outcome = page.getByTestId("billing-outcome");
  await page.goto("/");
  await setDevOptions(page, { subject: randomUUID(), purchaseOutcome: "cancel" });
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("open-paywall").click();
  await page.getByTestId("offer-yearly").click();
  await page.getByTestId("subscribe").click();
  await page.getByTestId("sign-in-privacy").click();
  await expect(page.getByTestId("privacy-screen")).toContainText("Only text is stored");
  await expectNoAxeViolations(page);
  await getVisible(page, "back").click();
  await expectNoAxeViolations(page);
  await page.getByTestId("sign-in-provider").click();
  await expect(outcome).toContainText("cancelled");

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(outcome).toContainText("no subscription");
  await setDevOptions(page, { purchaseOutcome: "fail" });
  await page.getByTestId("subscribe").click();
  await expect(outcome).toContainText("could not complete");

  await setDevOptions(page, { purchaseOutcome: "succeed" });
  await page.route("**/billing/entitlement", (route) => route.abort(), { times: 1 });
  await page.getByTestId("subscribe").click();
  await expect(outcome).toContainText("Do not pay again");
  await page.getByTestId("restore-purchases").click();
  await page.getByTestId("paywall-done").click();
  await expect(getVisible(page, "plan-name")).toHaveText("Pro, yearly");
});

test("Deleting the account removes its records, signs out and links to the store", async ({ page }) => {
  const subject = randomUUID();
  const user = await openSignedIn(page, subject);
  await seedRecord(user);
  // A 204 answers in place of the store, and leaves the browser on the app.
  await page.route(STORE_URL_PATTERN, (route) => route.fulfill({ status: 204 }));

  await page.getByTestId("delete-account").click();
  await expectNoAxeViolations(page);
  await page.getByTestId("delete-account-confirm").click();
  await expect(page.getByTestId("account-deleted")).toBeVisible();
  await Promise.all([
    page.waitForRequest(STORE_URL_PATTERN),
    page.getByTestId("manage-subscription").click(),
  ]);
  await expect(user.getAccount()).rejects.toMatchObject({ code: "unauthorized" });
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain("account.");

  await page.getByTestId("tab-records").click();
  await page.getByTestId("prompt-sign-in").click();
  await page.getByTestId("sign-in-provider").click();
  await expect(page.getByText("No conversations yet")).toBeVisible();
});
