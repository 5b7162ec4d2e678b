import { expect, test } from "@playwright/test";
import { spawn } from "node:child_process";
import which from "which";
import { inferenceConfigSchema } from "@/apps/server/inference/config";
import type { JobOptions } from "@/apps/server/inference/engines";
import type { LanguageModel } from "@/apps/server/inference/language-model";
import { RemoteEndpoint } from "@/apps/server/inference/remote/remote-endpoint";
import { createRemoteLanguageModel } from "@/apps/server/inference/remote/remote-language-model";
import { createSummarizer } from "@/apps/server/inference/summarizer";
import { createTranslator } from "@/apps/server/inference/translator";

const API_KEY = "test-key";
const JOB: JobOptions = { priority: "summary", ownerId: "test" };

/** Resolves to the base URL once the model is loaded. */
async function startLlamaServer(
  executablePath: string,
  modelPath: string,
  signal: AbortSignal,
): Promise<string> {
  const threadCount = inferenceConfigSchema.parse(process.env).INFERENCE_THREADS;
  const options = `--host 127.0.0.1 --port 0 --api-key ${API_KEY} --ctx-size 4096 --parallel 1 --threads ${threadCount}`;
  const child = spawn(executablePath, ["--model", modelPath, "--no-warmup", ...options.split(" ")]);
  signal.addEventListener("abort", () => child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const urlPattern = /listening on (http:\/\/127\.0\.0\.1:\d+)/;
  await expect.poll(() => output, { timeout: 60_000 }).toMatch(urlPattern);
  return `${urlPattern.exec(output)![1]}/v1`;
}

function connectModel(url: string, apiKey: string): LanguageModel<JobOptions> {
  const settings = { kind: "translator", url, model: "test-model", apiKey, timeoutMs: 60_000 } as const;
  return createRemoteLanguageModel(new RemoteEndpoint(settings, () => {}));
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
  // conda-forge's build uses no AVX and is about ten times slower, so the test generates as little as it can.
  test.slow();
  const url = await startLlamaServer(executablePath!, modelPath!, controller.signal);
  const model = connectModel(url, API_KEY);

  const request = { text: "See you tomorrow.", srcLang: "en" } as const;
  await expect(createTranslator(connectModel(url, "wrong-key")).translate(request, JOB)).rejects.toThrow(
    "HTTP 401",
  );
  expect(await createTranslator(model).translate(request, JOB)).toContain("明天");

  const turns = [{ speaker: "other" as const, text: "The rent is $950." }];
  const { keyPoints } = await createSummarizer(model).summarize({ turns, noTraining: true }, JOB);
  expect(keyPoints.join()).toContain("950");
});
