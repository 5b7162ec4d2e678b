import { randomUUID } from "node:crypto";
import supertest, { type Test } from "supertest";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { startScopedServer } from "../support/scoped-server";
import { createSilence, expectError } from "../support/test-client";
import { startTestServer, type TestServer } from "../support/test-server";

const APP_ORIGIN = "http://localhost:8081";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ allowedOrigins: [APP_ORIGIN] })));
afterAll(() => server.close());

describe("headers", () => {
  it("lets only the configured origin call the API, and caches its preflight", async () => {
    const sendPreflight = (origin: string): Test =>
      supertest(server.url).options("/stt").set({ Origin: origin, "Access-Control-Request-Method": "POST" });
    expect((await sendPreflight(APP_ORIGIN).expect(204)).headers).toMatchObject({
      "access-control-allow-origin": APP_ORIGIN,
      "access-control-max-age": "7200",
    });
    expect((await sendPreflight("https://other.example")).headers).not.toHaveProperty(
      "access-control-allow-origin",
    );
  });

  it("sets security headers and forbids caching, on errors too", async () => {
    const { headers } = await server.anonymous.get("/account").set("Origin", APP_ORIGIN).expect(401);
    expect(headers).toMatchObject({
      "access-control-allow-origin": APP_ORIGIN,
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
    });
    expect(headers).not.toHaveProperty("x-powered-by");
  });
});

describe("rate limits", () => {
  function registerGuest({ anonymous }: TestServer, forwardedFor: string): Test {
    return anonymous
      .post("/auth/guest", { deviceId: randomUUID(), timeZone: "UTC" })
      .set("X-Forwarded-For", forwardedFor);
  }

  it("allows 60 guests a minute per address, whatever X-Forwarded-For claims", async () => {
    const directServer = await startScopedServer();
    for (let index = 0; index < 60; index++)
      await registerGuest(directServer, `192.0.2.${index}`).expect(200);
    await expectError(
      registerGuest(directServer, "192.0.2.99").expect("Retry-After", /^\d+$/),
      "rate_limited",
    );
  });

  it("uses only the address that a trusted proxy appended", async () => {
    const proxiedServer = await startScopedServer({ trustedProxyCount: 1 });
    for (let index = 0; index <= 60; index++) {
      await registerGuest(proxiedServer, `192.0.2.${index}, 198.51.100.1`).expect(index < 60 ? 200 : 429);
    }
    await registerGuest(proxiedServer, "198.51.100.2").expect(200);
  });

  it("limits invite attempts per user, so a new token does not reset them", async () => {
    const user = await server.signIn("invitee");
    for (let index = 0; index < 30; index++) await user.post("/invites/redeem", { code: "A" }).expect(400);
    await expectError(
      (await server.signIn("invitee")).post("/invites/redeem", { code: "A" }),
      "rate_limited",
    );
  });

  it("limits speech synthesis per token, and leaves the token's other routes alone", async () => {
    const guest = await server.createGuest();
    for (let index = 0; index < 120; index++) await guest.post("/tts", {}).expect(400);
    await expectError(guest.post("/TTS/", {}), "rate_limited");
    await guest.startSession();
    await (await server.createGuest()).post("/tts", { text: "Hello", voiceId: "v1" }).expect(200);
  });

  it("applies the higher limits only within the caller's live session", async () => {
    const guest = await server.createGuest();
    const sessionId = await guest.startSession();
    const body = { text: "Hello there", sessionId };
    await guest.uploadAudio(sessionId, createSilence(0)).expect("RateLimit-Policy", "500;w=5");
    await guest.post("/translate", body).expect("RateLimit-Policy", "250;w=5");
    await guest.post("/translate", { text: body.text }).expect("RateLimit-Policy", "240;w=60");
    await (await server.createGuest()).post("/translate", body).expect("RateLimit-Policy", "240;w=60");
    await guest.post(`/sessions/${sessionId}/end`, {});
    await guest.post("/translate", body).expect("RateLimit-Policy", "240;w=60");
  });
});
