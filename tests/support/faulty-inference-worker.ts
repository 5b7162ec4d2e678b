import { setTimeout as sleep } from "node:timers/promises";
import type { JobContext } from "@/apps/server/inference/engines";
import { serveEngines } from "@/apps/server/inference/worker/serve-engines";

// The real inference process around engines without models. A word in the request selects a fault.

async function injectFault(text: string, job?: JobContext): Promise<void> {
  if (text.includes("throw")) throw new RangeError(`Cannot process "${text}"`);
  if (text.includes("exit")) process.kill(process.pid, "SIGKILL");
  if (text.includes("hang")) await new Promise(() => {});
  if (text.includes("block")) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
  while (text.includes("endless")) await sleep(5).then(() => job?.checkpoint());
}

serveEngines({
  recognizer: async () => ({
    runJob: async ({ samples }) => ({
      text: `${process.pid} ${samples.join(" ")}`,
      language: "en",
      languageProbability: 1,
      isLowConfidence: false,
    }),
  }),
  async translator({ modelPaths }) {
    await injectFault(/fault-\w+$/.exec(modelPaths.join())?.[0] ?? "");
    return { runJob: ({ text }, job) => injectFault(text, job).then(() => "译文") };
  },
  synthesizer: async () => ({
    runJob: ({ text }, job) =>
      injectFault(text, job).then(() => ({ samples: new Float32Array(240), sampleRate: 24_000 })),
  }),
  summarizer: async () => ({
    runJob: async () => ({ title: "", keyPoints: [], decisions: [], followUps: [] }),
  }),
});
