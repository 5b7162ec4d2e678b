import { expect, test } from "@playwright/test";
import { spawn } from "node:child_process";
import which from "which";
import { inferenceConfigSchema } from "@/apps/server/inference/config";
import type { JobOptions } from "@/apps/server/inference/engines";
import type { EngineSources, LoadContext } from "@/apps/server/inference/managed-engine";
import { createRemoteSources } from "@/apps/server/inference/remote/remote-sources";

const API_KEY = "test-key";
const JOB: JobOptions = { priority: "summary", ownerId: "test" };
const LOAD_CONTEXT: LoadContext = { setState: () => {}, reload: () => {} };

/** Resolves to the base URL once the model is loaded. */
async function startLlamaServer(
  executablePath: string,
  modelPath: string,
  signal: AbortSignal,
): Promise<string> {
  const threadCount = inferenceConfigSchema.parse(process.env).INFERENCE_THREADS;
  const options = `--host 127.0.0.1 --port 0 --api-key ${API_KEY} --ctx-size 4096 --parallel 1 --threads ${threadCount}`;
  const child = spawn(executablePath, ["--model", modelPath, ...options.split(" ")]);
  signal.addEventListener("abort", () => child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const urlPattern = /listening on (http:\/\/127\.0\.0\.1:\d+)/;
  await expect.poll(() => output, { timeout: 60_000 }).toMatch(urlPattern);
  return `${urlPattern.exec(output)![1]}/v1`;
}

function createSources(url: string, apiKey: string, signal: AbortSignal): Partial<EngineSources> {
  const settings = ["TRANSLATOR", "SUMMARIZER"].flatMap((prefix) => [
    [`${prefix}_URL`, url],
    [`${prefix}_MODEL`, "test-model"],
    [`${prefix}_API_KEY`, apiKey],
  ]);
  return createRemoteSources(
    inferenceConfigSchema.parse({ ...Object.fromEntries(settings), REMOTE_TIMEOUT_MS: 60_000 }),
    signal,
  );
}

const controller = new AbortController();
test.afterAll(() => controller.abort());

test("llama-server serves the translator and the summarizer", async () => {
  const executablePath = which.sync("llama-server", { nothrow: true });
  const modelPath = process.env.TRANSLATOR_MODEL;
  const requirement = "Needs llama-server on PATH and TRANSLATOR_MODEL";
  if (process.env.REQUIRE_REAL_MODELS === "true")
    expect(executablePath && modelPath, requirement).toBeTruthy();
  test.skip(!executablePath || !modelPath, requirement);
  const url = await startLlamaServer(executablePath!, modelPath!, controller.signal);
  const sources = createSources(url, API_KEY, controller.signal);

  await expect(
    createSources(url, "wrong-key", controller.signal).translator!.load(LOAD_CONTEXT),
  ).rejects.toThrow("HTTP 401");

  const translator = await sources.translator!.load(LOAD_CONTEXT);
  expect(await translator.translate({ text: "Do not drive tomorrow.", srcLang: "en" }, JOB)).toMatch(
    /[不别].*(?:开车|驾)/,
  );
  expect(await translator.translate({ text: "我没有发烧。", srcLang: "zh" }, JOB)).toMatch(
    /(?:n't|\bnot?\b).*fever/i,
  );

  const summarizer = await sources.summarizer!.load(LOAD_CONTEXT);
  const turns = [{ speaker: "other" as const, text: "The rent is $950 a month." }];
  expect(JSON.stringify(await summarizer.summarize({ turns, noTraining: true }, JOB))).toContain("950");
});
