import { expect, test } from "@playwright/test";
import { randomUUID } from "node:crypto";
import type { Segment } from "@/packages/contract";
import { type TestClient, createGuestClient } from "../support/api";
import { readFixture } from "../support/audio";

async function recognizeFixture(client: TestClient, fixtureId: string): Promise<Segment[]> {
  const { id: sessionId } = await client.startSession(randomUUID());
  const query = { sessionId, sampleOffset: 0, fromSegmentIndex: 0, flush: true };
  const { segments } = await client.uploadAudio(query, readFixture(fixtureId));
  await client.endSession(sessionId);
  return segments;
}

test("each relay fixture keeps its words and is not flagged for review", async () => {
  const client = await createGuestClient();
  const patterns = {
    "zh-relay": /^帮我跟[他她]说，?明天下午[三3]点可以。?$/,
    "zh-relay-tell": /^帮我告诉[他她]，?我下个星期五没有时间。?$/,
    "zh-trigger-only": /^帮我跟[他她]说。?$/,
    "zh-relay-message": /^我需要再考虑一下。?$/,
  };
  for (const [fixtureId, pattern] of Object.entries(patterns)) {
    expect(await recognizeFixture(client, fixtureId)).toMatchObject([
      { text: expect.stringMatching(pattern), language: "zh", needsReview: false },
    ]);
  }
});

test("simultaneous sessions each get their own amount, negation and language", async () => {
  const [englishSegments, chineseSegments] = await Promise.all(
    ["en-rent", "zh-symptom"].map(async (fixtureId) =>
      recognizeFixture(await createGuestClient(), fixtureId),
    ),
  );
  expect(englishSegments![0]).toMatchObject({ text: expect.stringMatching(/\b1,?250\b/), language: "en" });
  expect(chineseSegments).toMatchObject([
    { text: expect.stringMatching(/^我已经头疼[三3]天了，?但是没有发烧。?$/), language: "zh" },
  ]);
});
