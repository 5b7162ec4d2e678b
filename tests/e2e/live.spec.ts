import { expect, test } from "@playwright/test";
import { getFinalCaptions, getVisible, openApp, startSpeaking } from "../support/app";
import { requireRealModels } from "../support/real-models";

const HAN_PATTERN = /\p{Script=Han}/u;

test.beforeEach(({ page }) => openApp(page));

test("Acceptance check 1: guest start", async ({ page }) => {
  await expect(page.getByTestId("quota")).toHaveText("10:00 left");
  await startSpeaking(page, [0.5, "en-rent", 1]);

  const caption = getFinalCaptions(page, "heard").first();
  const translation = caption.getByTestId("caption-translation");
  const original = caption.getByTestId("caption-original");
  await expect(original).toHaveText(/rent is \$?1,?250/i);
  await expect(translation).toHaveText(HAN_PATTERN);
  await expect(translation).toHaveCSS("font-size", "30px");
  const [translationBox, originalBox] = await Promise.all([
    translation.boundingBox(),
    original.boundingBox(),
  ]);
  expect(originalBox!.x).toBeGreaterThan(translationBox!.x + translationBox!.width);
  await expect(page.getByTestId("direction")).toHaveText("EN → 中");
  await expect(page.getByTestId("quota")).toHaveText(/^9:\d\d left$/);

  await page.getByTestId("stop").click();
  await expect(page.getByTestId("guest-notice")).toContainText("Guest sessions are not saved");

  await requireRealModels();
  await expect(translation).toHaveText(/租.*1,?250/);
});

test("Acceptance check 2: Chinese to English", async ({ page }) => {
  const ttsBodies: unknown[] = [];
  page.on("request", (request) => request.url().endsWith("/tts") && ttsBodies.push(request.postDataJSON()));
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("voice-v3").click();
  await page.getByTestId("tab-live").click();
  await startSpeaking(page, [0.5, "zh-question", 1]);

  const caption = getFinalCaptions(page, "said");
  await expect(caption.getByTestId("caption-original")).toContainText("什么时候");
  await expect(page.getByTestId("direction")).toHaveText("中 → EN");
  expect(ttsBodies).toEqual([]);
  await caption.getByTestId("speaker").click();
  await expect(page.getByTestId("notice-speaking")).toBeVisible();
  expect(ttsBodies[0]).toMatchObject({ voiceId: "v3" });

  await requireRealModels();
  await expect(caption.getByTestId("caption-translation")).toHaveText(/when.*result/i);
});

test("Acceptance check 3: relay trigger", async ({ page }) => {
  await startSpeaking(page, [0.5, "zh-relay", 1]);
  await page.getByTestId("notice-speaking").waitFor();

  const caption = getFinalCaptions(page, "relay");
  await expect(caption.getByTestId("relay-badge")).toBeVisible();
  await expect(caption.getByTestId("caption-original")).toHaveText(/^明天下午[三3]点可以/);

  await requireRealModels();
  await expect(caption.getByTestId("caption-translation")).toHaveText(/(?=.*tomorrow)(?=.*(3|three))/i);
});

test("Acceptance check 6: split view", async ({ page }) => {
  await startSpeaking(page, [0.5, "en-negation", "zh-symptom", 1]);
  await page.getByTestId("open-split").click();

  const top = page.getByTestId("split-top");
  const bottom = page.getByTestId("split-bottom");
  await expect(top).toHaveCSS("transform", "matrix(-1, 0, 0, -1, 0, 0)");
  await expect(getFinalCaptions(top, "said")).toBeVisible();
  await expect(top.getByTestId("caption-text")).toHaveText([/do not drive/i, /^[^\p{Script=Han}…]+$/u]);
  await expect(bottom.getByTestId("caption-text")).toHaveText([HAN_PATTERN, /没有发烧/]);
  await expect(bottom.getByTestId("stop")).toBeVisible();

  await requireRealModels();
  await expect(bottom.getByTestId("caption-text").first()).toHaveText(/[不勿别].*(驾|开车)/);
  await expect(top.getByTestId("caption-text").last()).toHaveText(/(no|n't).*fever/i);
});

test("Acceptance check 9: caption size", async ({ page }) => {
  await page.getByTestId("tab-settings").click();
  await getVisible(page, "caption-size-XL").click();
  await openApp(page);
  await startSpeaking(page, [0.5, "en-no", 1]);
  await expect(getFinalCaptions(page).getByTestId("caption-translation")).toHaveCSS("font-size", "54px");
});

test("Acceptance check 12: offline", async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByText("Live translation needs a connection")).toBeVisible();
  await expect(page.getByTestId("start")).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByTestId("start")).toBeEnabled();
});

test("shows Chinese while the person is still speaking", async ({ page }) => {
  await startSpeaking(page, ["en-monologue"]);
  const draft = page.getByTestId("caption-heard").and(page.locator('[aria-busy="true"]'));
  await draft.getByTestId("caption-translation").filter({ hasText: HAN_PATTERN }).first().waitFor();
  await expect(page.getByTestId("caption-list")).not.toContainText("meeting");
});

test("catches up on speech from a lost connection", async ({ page, context }) => {
  await startSpeaking(page, [1, "en-dose", 1]);
  await context.setOffline(true);
  await expect(page.getByTestId("notice-reconnecting")).toBeVisible();
  await expect(page.getByTestId("quota")).toHaveText(/9:5[0-5] left/);
  await context.setOffline(false);
  await expect(getFinalCaptions(page).getByTestId("caption-original")).toHaveText(/^take .* after meals/i);
  await expect(page.getByTestId("notice-reconnecting")).toBeHidden();
});
