import { existsSync, mkdirSync, statSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { drizzle, type BetterSQLite3Database } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { StartupError } from "../startup-error";

/** One synchronous connection: every query inside a `transaction` callback belongs to that transaction. */
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export interface DatabaseFile {
  filePath: string;
  key: string;
}

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "migrations");

/** Short, because waiting for a backup's read lock blocks the event loop. */
const BUSY_TIMEOUT_MS = 100;

export function getDatabasePath(dataDirectory: string): string {
  return path.resolve(dataDirectory, "tingdong.db");
}

export function connectToFile({ filePath, key }: DatabaseFile, options?: Sqlite.Options): Sqlite.Database {
  const client = new Sqlite(filePath, options);
  // A PRAGMA takes no bound parameters.
  client.pragma(`key = '${key.replaceAll("'", "''")}'`);
  client.pragma("temp_store = MEMORY");
  return client;
}

/** Returns the creation time of the newest applied migration, or 0 when there is none. */
function getSchemaVersion(client: Sqlite.Database): number {
  if (!client.prepare("select 1 from sqlite_schema where name = '__drizzle_migrations'").get()) return 0;
  return Number(client.prepare("select max(created_at) from __drizzle_migrations").pluck().get());
}

/** Uses a read-only connection, so a file that is refused stays byte for byte the same. */
function verifyFile(file: DatabaseFile, migrationsFolder: string): void {
  const { size } = statSync(file.filePath);
  // SQLite would treat a file of 0 or 1 bytes as a new database.
  if (size <= 1) throw new Error(`the file is truncated to ${size} bytes; restore a backup or delete it`);
  const client = connectToFile(file, { readonly: true });
  try {
    const expectedSize = client
      .prepare("select page_count * page_size from pragma_page_count, pragma_page_size")
      .pluck()
      .get();
    // After a crash the missing pages can be in the WAL. Only then is the time to read every page spent.
    if (size !== expectedSize && client.pragma("quick_check(1)", { simple: true }) !== "ok") {
      throw new Sqlite.SqliteError("quick_check failed", "SQLITE_CORRUPT");
    }
    const knownVersions = readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis);
    if (getSchemaVersion(client) > Math.max(...knownVersions)) {
      throw new Error("its schema was written by a newer version of the server");
    }
  } finally {
    client.close();
  }
}

function connectAndMigrate(file: DatabaseFile, migrationsFolder: string): Database {
  const client = connectToFile(file, { timeout: BUSY_TIMEOUT_MS });
  client.pragma("journal_mode = WAL");
  client.pragma("synchronous = FULL");
  client.pragma("secure_delete = ON");
  const database = drizzle({ client, casing: "snake_case" });
  const previousVersion = getSchemaVersion(client);
  // With foreign keys on, a migration that rebuilds a table deletes its ON DELETE CASCADE children.
  client.pragma("foreign_keys = OFF");
  migrate(database, { migrationsFolder });
  client.pragma("foreign_keys = ON");
  const hasMigrated = getSchemaVersion(client) !== previousVersion;
  const violatingTable = hasMigrated && client.pragma("foreign_key_check", { simple: true });
  if (violatingTable) throw new Error(`table ${violatingTable} violates a foreign key`);
  return database;
}

export function toDatabaseError(prefix: string, error: unknown): StartupError {
  const { code, message } = error as NodeJS.ErrnoException;
  const causes: Record<string, string> = {
    SQLITE_NOTADB: "DATABASE_KEY is wrong, or the file is truncated or not a database",
    SQLITE_CORRUPT: "the file is truncated or corrupt; restore a backup",
  };
  return new StartupError(`${prefix}: ${causes[code ?? ""] ?? message}`);
}

/** Creates or verifies the encrypted database, then applies pending migrations. */
export function openDatabase(file: DatabaseFile, migrationsDirectory = MIGRATIONS_DIRECTORY): Database {
  try {
    mkdirSync(path.dirname(file.filePath), { recursive: true, mode: 0o700 });
    if (existsSync(file.filePath)) verifyFile(file, migrationsDirectory);
    return connectAndMigrate(file, migrationsDirectory);
  } catch (error) {
    throw toDatabaseError(`Cannot open database ${file.filePath}`, error);
  }
}

/**
 * Removes deleted content from the write-ahead log; `secure_delete` removes it from the main file.
 * While a backup is reading, this has no effect and the next maintenance run completes it.
 */
export function truncateWal(database: Database): void {
  database.$client.pragma("wal_checkpoint(TRUNCATE)");
}
