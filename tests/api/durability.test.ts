import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { build } from "esbuild";
import fc from "fast-check";
import { expect, it } from "vitest";
import { backUpDatabase } from "@/apps/server/database/backup";
import { getDatabasePath, openDatabase } from "@/apps/server/database/connection";
import { lines, sessions } from "@/apps/server/database/schema";
import { createLines } from "../support/lines";
import { startScopedServer } from "../support/scoped-server";
import { createTemporaryDirectory, REPOSITORY_ROOT, spawnNode } from "../support/server-process";
import { createTestClient, expectError, type TestClient } from "../support/test-client";
import { assertDatabaseIntegrity, TEST_DATABASE_KEY } from "../support/test-server";

interface AcknowledgedWrites {
  lineIds: string[];
  endedSessionIds: string[];
}

/** A bundle starts several times faster than tsx. It is inside the repository, to resolve its packages. */
async function bundleServer(): Promise<string> {
  const parentDirectory = path.join(REPOSITORY_ROOT, "dist");
  mkdirSync(parentDirectory, { recursive: true });
  const outfile = path.join(createTemporaryDirectory(parentDirectory), "server.mjs");
  const sourceDirectory = path.join(REPOSITORY_ROOT, "apps/server/database");
  await build({
    entryPoints: [path.join(REPOSITORY_ROOT, "tests/support/fake-engine-server.ts")],
    define: { "import.meta.dirname": JSON.stringify(sourceDirectory) },
    outfile,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
  });
  return outfile;
}

async function signIn(url: string, subject: string): Promise<TestClient> {
  const client = createTestClient(url);
  const { body } = await client.post("/dev/provider-token", { subject }).expect(200);
  return createTestClient(url, (await client.post("/auth/session", { ...body, timeZone: "UTC" })).body.token);
}

/** Saves records until the connection fails, and resolves to that failure's code. */
async function writeRecords(user: TestClient, writes: AcknowledgedWrites): Promise<string | undefined> {
  try {
    for (;;) {
      const id = await user.startSession();
      const newLines = createLines(3);
      await user.post(`/sessions/${id}/lines`, { lines: newLines }).expect(204);
      writes.lineIds.push(...newLines.map((line) => line.id));
      await user.post(`/sessions/${id}/end`, {}).expect(200);
      writes.endedSessionIds.push(id);
    }
  } catch (error) {
    return (error as NodeJS.ErrnoException).code;
  }
}

function expectWrites(filePath: string, writes: AcknowledgedWrites): void {
  const database = openDatabase({ filePath, key: TEST_DATABASE_KEY });
  assertDatabaseIntegrity(database);
  const endedSessions = database
    .select()
    .from(sessions)
    .all()
    .filter(({ endedAt }) => endedAt !== null);
  expect(endedSessions.map(({ id }) => id)).toEqual(expect.arrayContaining(writes.endedSessionIds));
  expect(
    database
      .select()
      .from(lines)
      .all()
      .map(({ id }) => id),
  ).toEqual(expect.arrayContaining(writes.lineIds));
  database.$client.close();
}

it(
  "loses no acknowledged write to 5 SIGKILLs or in a backup, and resumes summary jobs",
  { timeout: 90_000 },
  async () => {
    const entryPath = await bundleServer();
    const [dataDirectory, temporaryDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
    const file = { filePath: getDatabasePath(dataDirectory), key: TEST_DATABASE_KEY };
    const settings = {
      PORT: "0",
      DATA_DIRECTORY: dataDirectory,
      DATABASE_KEY: file.key,
      TMPDIR: temporaryDirectory,
    };
    const writes: AcknowledgedWrites = { lineIds: [], endedSessionIds: [] };

    for (const [index, delayMs] of fc.sample(fc.noBias(fc.nat(100)), { seed: 5, numRuns: 5 }).entries()) {
      const child = spawnNode([entryPath, "--hang-summarizer"], settings);
      const failure = writeRecords(await signIn(await child.waitForUrl(), "writer"), writes);
      await expect
        .poll(() => writes.endedSessionIds.length, { timeout: 10_000 })
        .toBeGreaterThan(writes.endedSessionIds.length);
      const writesBeforeBackup = structuredClone(writes);
      const backupPath = path.join(dataDirectory, `backup-${index}.db`);
      backUpDatabase(file, backupPath);
      await sleep(delayMs);
      await child.kill("SIGKILL");
      expect(await failure).toMatch(/^(ECONN|EPIPE)/);
      expectWrites(backupPath, writesBeforeBackup);
    }

    const child = spawnNode([entryPath], settings);
    const user = await signIn(await child.waitForUrl(), "writer");
    for (const id of writes.endedSessionIds) {
      await expect
        .poll(async () => (await user.get(`/sessions/${id}`)).body, { timeout: 10_000 })
        .toMatchObject({ session: { status: "ready" }, summaries: { length: 2 } });
    }
    expect((await child.kill("SIGTERM")).exitCode).toBe(0);
    expectWrites(file.filePath, writes);
    expect(readdirSync(temporaryDirectory)).toEqual([]);
  },
);

it("answers storage_full without a partial write, and recovers when there is space", async () => {
  const { signIn, database } = await startScopedServer();
  const user = await signIn();
  const sessionId = await user.startSession();
  const linesPath = `/sessions/${sessionId}/lines`;
  await user.post(linesPath, { lines: createLines(2) }).expect(204);

  // SQLite raises a limit below the current size to that size.
  database.$client.pragma("max_page_count = 1");
  const body = { lines: createLines(200) };
  await expectError(user.post(linesPath, body), "storage_full");
  expect((await user.get(`/sessions/${sessionId}`)).body.lines).toHaveLength(2);
  await user.post("/usage/tick", { sessionId }).expect(200);

  database.$client.pragma("max_page_count = 100000");
  await user.post(linesPath, body).expect(204);
  expect((await user.get(`/sessions/${sessionId}`)).body.lines).toHaveLength(202);
});

it("neither ends nor charges a session whose summary job cannot be stored", async () => {
  const { signIn, database, clock } = await startScopedServer();
  const user = await signIn();
  const id = await user.startSession();
  await user.post(`/sessions/${id}/lines`, { lines: createLines(3) }).expect(204);
  clock.advance(3_000);
  database.$client.exec(
    "create temp trigger fault before insert on summary_jobs begin select raise(abort, 'fault'); end",
  );
  await expectError(user.post(`/sessions/${id}/end`, {}), "internal_error");
  expect((await user.get(`/sessions/${id}`)).body.session).toMatchObject({ status: "live", durationSec: 0 });
  database.$client.exec("drop trigger fault");
  await user.post(`/sessions/${id}/end`, {}).expect(200);
  expect((await user.getAccount()).remainingSeconds).toBe(597);
});

it("finishes a request that is in progress at shutdown", async () => {
  const server = await startScopedServer();
  const guest = await server.createGuest();
  let restart: Promise<void> | undefined;
  server.engines.translator.translate = async () => {
    restart ??= server.restart();
    return sleep(100, "早上好。");
  };
  expect((await guest.post("/translate", { text: "Good morning to you." }).expect(200)).body.text).toBe(
    "早上好。",
  );
  await restart;
});
