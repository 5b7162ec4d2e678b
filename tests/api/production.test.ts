import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import http from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { getDatabasePath } from "@/apps/server/database/connection";
import { createFakeReceipt } from "@/dev/billing.fake";
import { startLocalIssuer, type LocalIssuer } from "@/dev/server/issuer";
import manifest from "@/package.json";
import { createLines } from "../support/lines";
import { createTemporaryDirectory, REPOSITORY_ROOT, spawnNode } from "../support/server-process";
import { createTestClient, expectError } from "../support/test-client";
import { TEST_DATABASE_KEY } from "../support/test-server";

const SERVER_PATH = "dist/server/index.mjs";
const BACKUP_PATH = "dist/server/backup.mjs";

/** Refuses every download, so the server runs without a model. */
const modelHub = http.createServer((_request, response) => response.writeHead(403).end());
let issuer: LocalIssuer;

beforeAll(async () => {
  await import("@/apps/server/build");
  await once(modelHub.listen(0, "127.0.0.1"), "listening");
  issuer = await startLocalIssuer("127.0.0.1", Date);
});
afterAll(async () => {
  modelHub.close();
  await issuer.close();
});

function createSettings(dataDirectory: string): Record<string, string> {
  return {
    PORT: "0",
    DATA_DIRECTORY: dataDirectory,
    DATABASE_KEY: TEST_DATABASE_KEY,
    OIDC_ISSUER: issuer.provider.issuer,
    OIDC_CLIENT_ID: issuer.provider.clientId,
    MODEL_DIRECTORY: createTemporaryDirectory(),
    HF_ENDPOINT: `http://127.0.0.1:${(modelHub.address() as AddressInfo).port}`,
  };
}

it("needs no development code or package", () => {
  const outputDirectory = path.join(REPOSITORY_ROOT, path.dirname(SERVER_PATH));
  const source = readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith(".mjs"))
    .map((fileName) => readFileSync(path.join(outputDirectory, fileName), "utf8"))
    .join("\n");
  const sourceDirectories = source.match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm);
  expect(new Set(sourceDirectories)).toEqual(new Set(["apps", "packages"]));
  const imports = source.matchAll(
    /(?:^(?:import .*|\} )from |import\()"(?!node:)((?:@[\w-]+\/)?\w[\w.-]*)/gm,
  );
  const packageNames = [...imports].map((match) => match[1]);
  expect(packageNames).toContain("express");
  expect(packageNames.filter((name) => !(name! in manifest.dependencies))).toEqual([]);
});

it("names every missing or invalid setting, without its value, and exits", async () => {
  const settings = { OIDC_CLIENT_ID: "", PORT: "secret", TRANSLATOR_URL: "http://127.0.0.1/secret" };
  const { exitCode, output } = await spawnNode([SERVER_PATH], settings).result;
  expect(exitCode).toBe(1);
  expect(
    output
      .match(/^ {2}\w+/gm)
      ?.map((name) => name.trim())
      .sort(),
  ).toEqual(["DATABASE_KEY", "OIDC_CLIENT_ID", "OIDC_ISSUER", "PORT", "TRANSLATOR_MODEL"]);
  expect(output).not.toContain("secret");
});

it(
  "serves without stand-ins, stops on SIGTERM, and restores a backup only with its key",
  { timeout: 90_000 },
  async () => {
    const [dataDirectory, restoreDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
    const server = spawnNode([SERVER_PATH], createSettings(dataDirectory));
    const url = await server.waitForUrl();
    const credentials = { providerToken: await issuer.createProviderToken("lin"), timeZone: "UTC" };
    const { token } = (await createTestClient(url).post("/auth/session", credentials).expect(200)).body;
    const user = createTestClient(url, token);

    await user.get("/health").expect(503);
    await expectError(user.post("/dev/provider-token", { subject: "lin" }), "not_found");
    await expectError(user.post("/dev/usage", { usedSeconds: 0 }), "not_found");
    const receipt = createFakeReceipt({ subscriptionId: "a", period: "yearly", expiresAt: Date.now() + 1e9 });
    await expectError(user.post("/billing/entitlement", { receipt }), "billing_unavailable");

    const sessionId = await user.startSession();
    const lines = createLines(2, { sessionId });
    await user.post(`/sessions/${sessionId}/lines`, { lines }).expect(204);
    const backup = spawnNode([BACKUP_PATH, getDatabasePath(restoreDirectory)], createSettings(dataDirectory));
    expect(await backup.result).toMatchObject({ exitCode: 0 });
    expect(await server.kill("SIGTERM")).toMatchObject({ exitCode: 0 });

    const settings = createSettings(restoreDirectory);
    expect(await spawnNode([SERVER_PATH], { ...settings, DATABASE_KEY: "x".repeat(32) }).result).toEqual({
      exitCode: 1,
      output: expect.stringContaining("DATABASE_KEY is wrong"),
    });
    const restoredUser = createTestClient(await spawnNode([SERVER_PATH], settings).waitForUrl(), token);
    expect((await restoredUser.get(`/sessions/${sessionId}`)).body.lines).toEqual(lines);
  },
);
