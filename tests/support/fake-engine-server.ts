import { runDevServer } from "@/dev/server/run-dev-server";
import { createFakeEngines } from "./fake-engines";

// Entry point of a server process without models.

const engines = { ...createFakeEngines(), close: async (): Promise<void> => {} };
if (process.argv.includes("--hang-summarizer")) engines.summarizer.summarize = () => new Promise(() => {});
await runDevServer(() => engines);
