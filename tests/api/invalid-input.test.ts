import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { errorResponseSchema, MAX_LINES_PER_REQUEST, MAX_TEXT_LENGTH } from "@/packages/contract";
import { createLines } from "../support/lines";
import { createSilence, expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";

const JSON_PATHS = [
  "/auth/guest",
  "/auth/session",
  "/sessions",
  "/translate",
  "/tts",
  "/usage/tick",
  "/sessions/:id/lines",
  "/summarize",
  "/invites/redeem",
  "/billing/entitlement",
];
const FIELD_NAMES = [
  "deviceId",
  "timeZone",
  "providerToken",
  "id",
  "sessionId",
  "text",
  "lines",
  "code",
  "receipt",
];

let server: TestServer;
let user: TestClient;
let sessionId: string;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
  sessionId = await user.startSession();
});
afterAll(() => server.close());

describe.each(JSON_PATHS)("POST %s", (pathPattern) => {
  const createRequest = (): ReturnType<TestClient["post"]> =>
    user.post(pathPattern.replace(":id", sessionId));

  it("answers 415 for another content type", async () => {
    for (const type of ["text/plain", "form", "application/json; charset=gbk"]) {
      await expectError(createRequest().type(type).send("{}"), "unsupported_media_type");
    }
  });

  it("answers 400 for a malformed, non-object or missing body", async () => {
    for (const body of ['{"text": ', "[]", "null", undefined]) {
      await expectError(createRequest().type("json").send(body), "invalid_request");
    }
  });

  it("answers a typed 4xx for fields of any other value", async () => {
    for (const value of fc.sample(fc.jsonValue(), { seed: 3, numRuns: 8 })) {
      const response = await createRequest().send(
        Object.fromEntries(FIELD_NAMES.map((name) => [name, value])),
      );
      expect(response.clientError).toBe(true);
      errorResponseSchema.parse(response.body);
    }
  });
});

it("accepts text at the length limit, and names the limit above it", async () => {
  await user.post("/translate", { text: "好".repeat(MAX_TEXT_LENGTH) }).expect(200);
  const body = { text: "a".repeat(MAX_TEXT_LENGTH + 1), voiceId: "v1" };
  for (const path of ["/translate", "/tts"]) {
    expect(await expectError(user.post(path, body), "invalid_request")).toMatch(/text.*2000/);
  }
});

it.each(["", " \u200b\n", "a\0b", "a\ud842"])("refuses the text %j", async (text) => {
  expect(await expectError(user.post("/translate", { text }), "invalid_request")).toContain("text: must not");
});

it("refuses bytes that are not UTF-8", async () => {
  const request = user
    .post("/translate")
    .type("json")
    .serialize((bytes) => bytes);
  expect(
    await expectError(request.send(Buffer.from('{"text":"café"}', "latin1")), "invalid_request"),
  ).toContain("UTF-8");
});

it("names the byte limit of an oversized body", async () => {
  const request = user.post("/translate", { text: "a".repeat(200_000) });
  expect(await expectError(request, "payload_too_large")).toContain("131072");
  expect(
    await expectError(user.uploadAudio(sessionId, createSilence(30.001)), "payload_too_large"),
  ).toContain("960000");
});

it("stores the largest batch of lines exactly", async () => {
  const text = "字".repeat(MAX_TEXT_LENGTH);
  const lines = createLines(MAX_LINES_PER_REQUEST, { sessionId, srcText: text, dstText: text });
  lines[0]!.srcText = "𠮷".repeat(MAX_TEXT_LENGTH);
  await user.post(`/sessions/${sessionId}/lines`, { lines }).expect(204);
  expect((await user.get(`/sessions/${sessionId}`)).body.lines).toEqual(lines);
});

it("answers a typed error for an unknown or undecodable path", async () => {
  await expectError(server.anonymous.get("/unknown"), "not_found");
  await expectError(user.get("/translate"), "not_found");
  await expectError(user.post("/sessions/not-a-uuid/end", {}), "not_found");
  await expectError(user.get("/sessions/%E0%A4%A"), "invalid_request");
});
