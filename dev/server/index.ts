import { startDevEngines } from "./engines";
import { runDevServer } from "./run-dev-server";

await runDevServer(startDevEngines);
