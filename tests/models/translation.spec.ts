import { expect, test } from "@playwright/test";
import { createGuestClient } from "../support/api";
import { requireRealModels } from "../support/real-models";
import { isExpectedTranslation, loadTranslationCases } from "../support/translation-cases";

test("at least 29 of the 30 cases are right, and none is wrong without needsReview", async () => {
  test.slow();
  await requireRealModels();
  const client = await createGuestClient();
  const cases = loadTranslationCases("translations");
  const failures = [];
  let flaggedCount = 0;
  for (const translationCase of cases) {
    const response = await client.translateText({ text: translationCase.text });
    flaggedCount += Number(response.needsReview);
    if (!isExpectedTranslation(translationCase, response.text))
      failures.push({ source: translationCase.text, ...response });
  }
  expect(failures.filter(({ needsReview }) => !needsReview)).toEqual([]);
  expect(cases.length - failures.length, JSON.stringify(failures)).toBeGreaterThanOrEqual(29);
  expect(flaggedCount).toBeLessThanOrEqual(2);
});

test("the last of three sentences in 45 words is translated", async () => {
  await requireRealModels();
  const client = await createGuestClient();
  const { text } = await client.translateText({
    text:
      "Your son is doing well in mathematics, but he needs more practice with his reading. " +
      "I would like him to read aloud with you for twenty minutes every single evening. " +
      "Please sign the permission form for the trip and return it to me by Friday.",
  });
  expect(text).toMatch(/数学.*20分钟.*(周|星期)五/);
});

test("repeated words start no repetition loop", async () => {
  await requireRealModels();
  const client = await createGuestClient();
  for (const source of ["那个那个", "慢慢来"]) {
    const { text } = await client.translateText({ text: source });
    expect(text).toMatch(/^[ -~]{2,40}$/);
  }
});
