import { randomUUID } from "node:crypto";
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { TOKEN_LIFETIME_MS } from "@/apps/server/auth/tokens";
import { owners, tokens, users } from "@/apps/server/database/schema";
import { startLocalIssuer } from "@/dev/server/issuer";
import { startScopedServer } from "../support/scoped-server";
import { createTestClient, expectError } from "../support/test-client";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe("guest registration", () => {
  it("gives a new device 600 s and no account", async () => {
    expect(await (await server.createGuest()).getAccount()).toMatchObject({
      userId: null,
      plan: "free",
      remainingSeconds: 600,
      bonusSeconds: 0,
      inviteCode: null,
    });
  });

  it("keeps a device's usage when it registers again, in any letter case", async () => {
    const deviceId = randomUUID();
    const first = await server.createGuest({ deviceId });
    await first.post("/dev/usage", { usedSeconds: 200 }).expect(200);
    const second = await server.createGuest({ deviceId: deviceId.toUpperCase() });
    expect((await second.getAccount()).remainingSeconds).toBe(400);
    expect((await first.getAccount()).remainingSeconds).toBe(400);
  });

  it("does not treat a user's id as that user when it is sent as deviceId", async () => {
    const { userId } = await (await server.signIn()).getAccount();
    expect((await (await server.createGuest({ deviceId: userId! })).getAccount()).userId).toBeNull();
  });

  it.each([{ timeZone: "Mars/Olympus" }, { timeZone: "" }, { timeZone: undefined }, { deviceId: "phone" }])(
    "refuses %o and names the field",
    async (fields) => {
      const request = server.anonymous.post("/auth/guest", {
        deviceId: randomUUID(),
        timeZone: "UTC",
        ...fields,
      });
      expect(await expectError(request, "invalid_request")).toContain(Object.keys(fields)[0]);
    },
  );
});

describe("sign-in", () => {
  it("publishes the provider without a token", async () => {
    const { issuer, clientId } = server.issuer.provider;
    await server.anonymous.post("/auth/provider", {}).expect(200, { issuer, clientId });
  });

  it("maps one subject to one user, also under concurrent first sign-ins", async () => {
    const clients = await Promise.all(["lin", "lin", "lin", "Lin"].map((subject) => server.signIn(subject)));
    const userIds = await Promise.all(clients.map(async (client) => (await client.getAccount()).userId));
    expect(new Set(userIds.slice(0, 3)).size).toBe(1);
    expect(userIds[3]).not.toBe(userIds[0]);
  });

  async function signWithOtherKey(alg: "ES256" | "HS256"): Promise<string> {
    const token = await server.issuer.createProviderToken("forged");
    const key = alg === "HS256" ? new Uint8Array(32) : (await generateKeyPair(alg)).privateKey;
    return new SignJWT(decodeJwt(token))
      .setProtectedHeader({ ...decodeProtectedHeader(token), alg })
      .sign(key);
  }

  it.each<[string, () => Promise<string>]>([
    ["a bad signature", () => signWithOtherKey("ES256")],
    ["a symmetric algorithm", () => signWithOtherKey("HS256")],
    ["alg none", async () => new UnsecuredJWT(decodeJwt(await signWithOtherKey("ES256"))).encode()],
    ["a wrong issuer", () => server.issuer.createProviderToken("a", { iss: "https://other.example" })],
    ["a wrong audience", () => server.issuer.createProviderToken("a", { aud: "other-app" })],
    ["a past expiry", () => server.issuer.createProviderToken("a", { exp: server.clock.now() / 1_000 - 10 })],
    ["no expiry", () => server.issuer.createProviderToken("a", { exp: undefined })],
    ["no subject", () => server.issuer.createProviderToken("")],
    ["no JWT structure", async () => "not.a.token"],
  ])("refuses a provider token with %s, and creates no user", async (_name, createToken) => {
    const userCount = await server.database.$count(users);
    const body = { providerToken: await createToken(), timeZone: "UTC" };
    await expectError(server.anonymous.post("/auth/session", body), "invalid_provider_token");
    expect(await server.database.$count(users)).toBe(userCount);
  });

  it("reports an unreachable provider as unavailable, and still serves guests", async () => {
    const issuer = await startLocalIssuer("127.0.0.1", server.clock);
    const body = { providerToken: await issuer.createProviderToken("a"), timeZone: "UTC" };
    const isolatedServer = await startScopedServer({ provider: issuer.provider });
    await issuer.close();
    await expectError(isolatedServer.anonymous.post("/auth/session", body), "provider_unavailable");
    await (await isolatedServer.createGuest()).startSession();
  });

  it("succeeds with an invalid bearer token", async () => {
    const user = await server.signIn(undefined, { guest: createTestClient(server.url, "expired") });
    expect((await user.getAccount()).userId).not.toBeNull();
  });

  it("moves each guest second once, and does not restore the device's allowance", async () => {
    const guest = await server.createGuest();
    const getRemainingSeconds = async (subject: string): Promise<number> =>
      (await (await server.signIn(subject, { guest })).getAccount()).remainingSeconds;
    await guest.post("/dev/usage", { usedSeconds: 100 });
    expect(await getRemainingSeconds("mover")).toBe(500);
    expect(await getRemainingSeconds("mover")).toBe(500);
    expect(await getRemainingSeconds("second user")).toBe(600);
    await guest.post("/dev/usage", { usedSeconds: 130 });
    expect(await getRemainingSeconds("mover")).toBe(470);
    expect((await guest.getAccount()).remainingSeconds).toBe(470);
  });
});

describe("tokens", () => {
  it("revokes only the token that signs out", async () => {
    const [phone, tablet] = [await server.signIn("two devices"), await server.signIn("two devices")];
    await phone.delete("/auth/session").expect(204);
    await expectError(phone.get("/account"), "unauthorized");
    await tablet.get("/account").expect(200);
  });

  it("extends a token on use, and erases an unused one with its guest", async () => {
    const { clock, createGuest, signIn, runMaintenance, database } = await startScopedServer();
    const [activeGuest, idleGuest, idleUser] = [await createGuest(), await createGuest(), await signIn()];
    clock.advance(TOKEN_LIFETIME_MS - 1);
    await activeGuest.get("/account").expect(200);
    clock.advance(TOKEN_LIFETIME_MS - 1);
    await activeGuest.get("/account").expect(200);
    await expectError(idleGuest.get("/account"), "unauthorized");
    await expectError(idleUser.get("/account"), "unauthorized");
    runMaintenance();
    expect(await Promise.all([tokens, owners, users].map((table) => database.$count(table)))).toEqual([
      1, 2, 1,
    ]);
  });
});
