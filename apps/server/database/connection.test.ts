import { cpSync, readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { dumpDatabase } from "@/tests/support/database-dump";
import { createLines } from "@/tests/support/lines";
import { createTemporaryDirectory } from "@/tests/support/server-process";
import { backUpDatabase } from "./backup";
import {
  getDatabasePath,
  MIGRATIONS_DIRECTORY,
  openDatabase,
  truncateWal,
  type Database,
  type DatabaseFile,
} from "./connection";
import { lines, owners, sessions } from "./schema";

const MARKER = "zanzibarquokka";

function insertLines(database: Database): void {
  const rows = createLines(200, { srcText: MARKER }).map((line) => ({ ...line, sessionId: "session" }));
  database.insert(lines).values(rows).run();
}

function createPopulatedDatabase(): { file: DatabaseFile; database: Database } {
  const file = { filePath: getDatabasePath(createTemporaryDirectory()), key: "correct key" };
  const database = openDatabase(file);
  database.insert(owners).values({ id: "owner", timeZone: "UTC", month: "2027-03", periodEndsAt: 1 }).run();
  database
    .insert(sessions)
    .values({ id: "session", ownerId: "owner", startedAt: 0, lastActivityAt: 0 })
    .run();
  insertLines(database);
  return { file, database };
}

/** Returns the path of a copy that has the files a crash would leave. */
function copyOpenDatabase({ filePath }: DatabaseFile): string {
  const directory = createTemporaryDirectory();
  cpSync(path.dirname(filePath), directory, { recursive: true });
  return getDatabasePath(directory);
}

/** Adds a migration that rebuilds `owners`, a parent of cascading tables, the way drizzle-kit does. */
function createNewerMigrations(): string {
  const directory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const statements = [
    "PRAGMA foreign_keys=OFF",
    "CREATE TABLE __new_owners (id text PRIMARY KEY, time_zone, month, period_ends_at, used_seconds, transferred_seconds)",
    "INSERT INTO __new_owners SELECT * FROM owners",
    "DROP TABLE owners",
    "ALTER TABLE __new_owners RENAME TO owners",
    "PRAGMA foreign_keys=ON",
  ];
  writeFileSync(path.join(directory, "rebuild.sql"), statements.join("--> statement-breakpoint\n"));
  const journalPath = path.join(directory, "meta/_journal.json");
  const journal = JSON.parse(readFileSync(journalPath, "utf8"));
  journal.entries.push({ tag: "rebuild", when: journal.entries.at(-1).when + 1, breakpoints: true });
  writeFileSync(journalPath, JSON.stringify(journal));
  return directory;
}

function expectRefusal(file: DatabaseFile, expectedCause: RegExp, filePaths = [file.filePath]): void {
  const readFiles = (): string[] => filePaths.map((filePath) => readFileSync(filePath, "base64"));
  const contents = readFiles();
  expect(() => openDatabase(file)).toThrow(expectedCause);
  expect(readFiles()).toEqual(contents);
}

describe("openDatabase", () => {
  it("refuses a wrong key, and keeps the WAL that a crash left", () => {
    const { file, database } = createPopulatedDatabase();
    const filePath = copyOpenDatabase(file);
    expectRefusal({ filePath, key: "wrong key" }, /DATABASE_KEY is wrong/, [filePath, `${filePath}-wal`]);
    expect(dumpDatabase(openDatabase({ ...file, filePath }))).toEqual(dumpDatabase(database));
  });

  it("refuses a file truncated inside a page, at a page boundary, in its header or to nothing", () => {
    const { file, database } = createPopulatedDatabase();
    database.$client.close();
    const { size } = statSync(file.filePath);
    for (const length of [size - 100, size - 4_096, 50, 1, 0]) {
      truncateSync(file.filePath, length);
      expectRefusal(file, /truncated/);
    }
  });

  it("refuses a truncated file beside the WAL that a crash left", () => {
    const { file, database } = createPopulatedDatabase();
    truncateWal(database);
    insertLines(database);
    const filePath = copyOpenDatabase(file);
    truncateSync(filePath, statSync(filePath).size - 5 * 4_096);
    expectRefusal({ ...file, filePath }, /truncated/, [filePath, `${filePath}-wal`]);
  });

  it("keeps every row through a table rebuild, after which the older server refuses the file", () => {
    const { file, database } = createPopulatedDatabase();
    const rows = dumpDatabase(database);
    database.$client.close();
    const migratedDatabase = openDatabase(file, createNewerMigrations());
    expect(dumpDatabase(migratedDatabase)).toEqual({ ...rows, __drizzle_migrations: expect.any(Array) });
    migratedDatabase.$client.close();
    expectRefusal(file, /newer version/);
  });

  it("leaves no deleted text that the key could recover from the file", () => {
    const { file, database } = createPopulatedDatabase();
    database.delete(sessions).run();
    truncateWal(database);
    // Decrypts every page in place, including the free ones.
    database.$client.exec("PRAGMA journal_mode = DELETE; PRAGMA rekey = ''");
    database.$client.close();
    const plaintext = readFileSync(file.filePath, "latin1");
    expect([plaintext.includes("2027-03"), plaintext.includes(MARKER)]).toEqual([true, false]);
  });
});

describe("backUpDatabase", () => {
  it("writes a private, encrypted copy with the same rows", () => {
    const { file, database } = createPopulatedDatabase();
    const filePath = path.join(createTemporaryDirectory(), "it's new/backup.db");
    backUpDatabase(file, filePath);
    expect(readFileSync(filePath, "latin1")).not.toMatch(new RegExp(`${MARKER}|SQLite format`));
    expect(statSync(filePath).mode & 0o077).toBe(0);
    expect(dumpDatabase(openDatabase({ ...file, filePath }))).toEqual(dumpDatabase(database));
    expect(() => backUpDatabase(file, filePath)).toThrow("already exists");
  });

  it("leaves no output after a wrong key or a missing database", () => {
    const { file } = createPopulatedDatabase();
    const directory = createTemporaryDirectory();
    const outputPath = path.join(directory, "backup.db");
    expect(() => backUpDatabase({ ...file, key: "wrong key" }, outputPath)).toThrow("DATABASE_KEY is wrong");
    expect(() => backUpDatabase({ ...file, filePath: getDatabasePath(directory) }, outputPath)).toThrow(
      "does not exist",
    );
    expect(readdirSync(directory)).toEqual([]);
  });
});
