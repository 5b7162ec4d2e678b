import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { StartupError } from "../startup-error";
import { connectToFile, toDatabaseError, type DatabaseFile } from "./connection";

/**
 * Writes a consistent copy under the same key, also while the server is writing.
 * `outputPath` appears only when the copy is complete, and is never overwritten.
 */
export function backUpDatabase(file: DatabaseFile, outputPath: string): void {
  if (!existsSync(file.filePath))
    throw new StartupError(`${file.filePath} does not exist; check DATA_DIRECTORY`);
  if (existsSync(outputPath)) throw new StartupError(`${outputPath} already exists`);
  const temporaryPath = `${outputPath}.${randomUUID()}.partial`;
  const client = connectToFile(file, { readonly: true });
  try {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(temporaryPath, "", { mode: 0o600 });
    // VACUUM INTO syncs its output according to the source connection's setting.
    client.pragma("synchronous = FULL");
    client.prepare("VACUUM INTO ?").run(temporaryPath);
    renameSync(temporaryPath, outputPath);
  } catch (error) {
    if (existsSync(temporaryPath)) rmSync(temporaryPath);
    throw toDatabaseError(`Cannot back up ${file.filePath}`, error);
  } finally {
    client.close();
  }
}
