import createPrettyStream from "pino-pretty";
import { parseConfig, serverConfigSchema } from "@/apps/server/config";
import { createLogger } from "@/apps/server/logger";
import { runServer } from "@/apps/server/run-server";
import { runEntryPoint } from "@/apps/server/startup-error";
import { fakeReceiptVerifier } from "../billing.fake";
import { startDevEngines } from "./engines";
import { startLocalIssuer } from "./issuer";
import { createDevRouter } from "./routes";

const DEFAULT_SETTINGS = {
  DATA_DIRECTORY: ".data/development",
  DATABASE_KEY: "tingdong-development-database-key",
  ALLOWED_ORIGINS: "http://localhost:8081,http://127.0.0.1:8081",
};

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema, process.env, DEFAULT_SETTINGS);
  const issuer = await startLocalIssuer(config.HOST, Date);
  const logStream = createPrettyStream({ singleLine: true, sync: true, translateTime: "SYS:HH:MM:ss" });
  await runServer(config, {
    logger: createLogger(config.LOG_LEVEL, logStream),
    provider: issuer.provider,
    receiptVerifier: fakeReceiptVerifier,
    startEngines: startDevEngines,
    createExtraRouter: (services) => createDevRouter(services, issuer),
  });
});
