import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Clock } from "@/apps/server/clock";
import { createServer, type Server, type ServerDependencies } from "@/apps/server/create-server";
import { getDatabasePath, openDatabase, type Database } from "@/apps/server/database/connection";
import type { Engines } from "@/apps/server/inference/engines";
import { createLogger } from "@/apps/server/logger";
import { fakeReceiptVerifier } from "@/dev/billing.fake";
import { startLocalIssuer, type LocalIssuer } from "@/dev/server/issuer";
import { createDevRouter } from "@/dev/server/routes";
import type { GuestRequest } from "@/packages/contract";
import { createFakeEngines } from "./fake-engines";
import { createTestClient, type TestClient } from "./test-client";

export type { TestClient };

export const TEST_DATABASE_KEY = "test database key with a ' and 密钥 in it";
const HOST = "127.0.0.1";
const START_TIME = Date.parse("2027-03-15T12:00:00Z");

/** Moves only when a test moves it. */
export interface TestClock extends Clock {
  advance(durationMs: number): void;
  setTime(time: number): void;
}

export interface TestServer {
  url: string;
  clock: TestClock;
  engines: Engines;
  issuer: LocalIssuer;
  /** `restart` replaces it. */
  database: Database;
  dataDirectory: string;
  logLines: string[];
  anonymous: TestClient;
  createGuest(request?: Partial<GuestRequest>): Promise<TestClient>;
  signIn(subject?: string, options?: { guest?: TestClient; timeZone?: string }): Promise<TestClient>;
  runMaintenance(): void;
  /** Keeps the URL and the data directory, so existing clients stay valid. */
  restart(): Promise<void>;
  /** Fails when the database violates an invariant. */
  close(): Promise<void>;
}

export interface TestServerOptions extends Partial<Omit<ServerDependencies, "engines" | "database">> {
  engines?: Partial<Engines>;
}

function createTestClock(baseClock: Clock): TestClock {
  let offsetMs = 0;
  return {
    now: () => baseClock.now() + offsetMs,
    advance: (durationMs) => void (offsetMs += durationMs),
    setTime: (time) => void (offsetMs = time - baseClock.now()),
  };
}

/** `integrity_check` includes the CHECK constraints that forbid a negative balance. */
export function assertDatabaseIntegrity(database: Database): void {
  assert.equal(database.$client.pragma("integrity_check", { simple: true }), "ok");
  assert.deepEqual(database.$client.pragma("foreign_key_check"), []);
}

/** Starts the real application on loopback, with an encrypted temporary database and fake engines. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = createTestClock(options.clock ?? { now: () => START_TIME });
  const engines = { ...createFakeEngines(), ...options.engines };
  const issuer = await startLocalIssuer(HOST, clock);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "tingdong-test-"));
  const logLines: string[] = [];

  async function startInstance(port: number): Promise<{ database: Database; server: Server; url: string }> {
    const database = openDatabase({ filePath: getDatabasePath(dataDirectory), key: TEST_DATABASE_KEY });
    const server = createServer({
      logger: createLogger("debug", { write: (line) => void logLines.push(line) }),
      provider: issuer.provider,
      receiptVerifier: fakeReceiptVerifier,
      identityHashKey: TEST_DATABASE_KEY,
      maxLiveSessions: 1_000,
      allowedOrigins: [],
      trustedProxyCount: 0,
      createExtraRouter: (services) => createDevRouter(services, issuer),
      ...options,
      database,
      engines,
      clock,
    });
    return { database, server, url: await server.listen(port, HOST) };
  }

  async function stopInstance(): Promise<void> {
    await instance.server.close();
    assertDatabaseIntegrity(instance.database);
    instance.database.$client.close();
  }

  let instance = await startInstance(0);
  const { url } = instance;
  const anonymous = createTestClient(url);

  return {
    url,
    clock,
    engines,
    issuer,
    dataDirectory,
    logLines,
    anonymous,
    get database() {
      return instance.database;
    },
    runMaintenance: () => instance.server.runMaintenance(),

    async createGuest(request) {
      const body = { deviceId: randomUUID(), timeZone: "UTC", ...request };
      return createTestClient(url, (await anonymous.post("/auth/guest", body).expect(200)).body.token);
    },

    async signIn(subject = randomUUID(), { guest = anonymous, timeZone = "UTC" } = {}) {
      const body = { providerToken: await issuer.createProviderToken(subject), timeZone };
      return createTestClient(url, (await guest.post("/auth/session", body).expect(200)).body.token);
    },

    async restart() {
      await stopInstance();
      instance = await startInstance(Number(new URL(url).port));
    },

    async close() {
      try {
        await stopInstance();
      } finally {
        await issuer.close();
        await rm(dataDirectory, { recursive: true });
      }
    },
  };
}
