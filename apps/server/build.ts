import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const SERVER_DIRECTORY = import.meta.dirname;
const REPOSITORY_ROOT = path.resolve(SERVER_DIRECTORY, "../..");
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "dist/server");

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
// Every output is in one directory, where `index` finds the worker and the migrations by relative path.
await build({
  absWorkingDir: REPOSITORY_ROOT,
  entryPoints: ["apps/server/index.ts", "apps/server/backup.ts", "apps/server/inference/inference-worker.ts"],
  entryNames: "[name]",
  outdir: OUTPUT_DIRECTORY,
  outExtension: { ".js": ".mjs" },
  bundle: true,
  // Keeps dynamic imports lazy, so a process loads a native library only after configuring it.
  splitting: true,
  packages: "external",
  platform: "node",
  target: "node20",
  format: "esm",
  logLevel: "info",
});
await cp(path.join(SERVER_DIRECTORY, "database/migrations"), path.join(OUTPUT_DIRECTORY, "migrations"), {
  recursive: true,
});
