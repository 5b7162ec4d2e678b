import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished, vi } from "vitest";

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "../..");

export interface NodeProcess {
  /** Resolves when the process has exited; `output` joins stdout and stderr. */
  result: Promise<{ exitCode: number | null; output: string }>;
  /** Resolves to the base URL that a server logs once it is listening. */
  waitForUrl(): Promise<string>;
  kill(signal: NodeJS.Signals): NodeProcess["result"];
}

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory(parentDirectory = tmpdir()): string {
  const directory = mkdtempSync(path.join(parentDirectory, "tingdong-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs Node with `settings` as its whole environment, and kills it when the current test ends. */
export function spawnNode(args: string[], settings: Record<string, string> = {}): NodeProcess {
  const child = spawn(process.execPath, args, {
    cwd: REPOSITORY_ROOT,
    env: { NODE_ENV: "test", ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const result = once(child, "close").then(() => ({ exitCode: child.exitCode, output }));

  function kill(signal: NodeJS.Signals): NodeProcess["result"] {
    child.kill(signal);
    return result;
  }

  function getUrl(): string {
    const url = /"url":"(http:\/\/127\.0\.0\.1:\d+)"/.exec(output)?.[1];
    if (!url) throw new Error(`The server is not listening. Output:\n${output}`);
    return url;
  }

  onTestFinished(async () => void (await kill("SIGKILL")));
  return { result, kill, waitForUrl: () => vi.waitFor(getUrl, { timeout: 25_000, interval: 20 }) };
}
