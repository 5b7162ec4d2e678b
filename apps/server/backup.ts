import path from "node:path";
import { databaseConfigSchema, parseConfig } from "./config";
import { backUpDatabase } from "./database/backup";
import { getDatabasePath } from "./database/connection";
import { runEntryPoint, StartupError } from "./startup-error";

await runEntryPoint(async () => {
  const [outputArgument, ...extraArguments] = process.argv.slice(2);
  if (!outputArgument || outputArgument.startsWith("-") || extraArguments.length > 0) {
    throw new StartupError("Usage: npm run backup -- <output file>");
  }
  const config = parseConfig(databaseConfigSchema, process.env);
  const outputPath = path.resolve(outputArgument);
  backUpDatabase({ filePath: getDatabasePath(config.DATA_DIRECTORY), key: config.DATABASE_KEY }, outputPath);
  process.stdout.write(`Wrote ${outputPath}\n`);
});
