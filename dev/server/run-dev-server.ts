import createPrettyStream from "pino-pretty";
import { parseConfig, serverConfigSchema } from "@/apps/server/config";
import { createLogger } from "@/apps/server/logger";
import { runServer, type EntryDependencies } from "@/apps/server/run-server";
import { runEntryPoint } from "@/apps/server/startup-error";
import { fakeReceiptVerifier } from "../billing.fake";
import { startLocalIssuer } from "./issuer";
import { createDevRouter } from "./routes";

export const DEV_SETTINGS = {
  DATA_DIRECTORY: ".data/development",
  DATABASE_KEY: "tingdong-development-database-key",
  ALLOWED_ORIGINS: "http://localhost:8081,http://127.0.0.1:8081",
};

/** Runs the server with a local issuer, the fake store and the `/dev` routes, then exits. */
export function runDevServer(startEngines: EntryDependencies["startEngines"]): Promise<never> {
  return runEntryPoint(async () => {
    const config = parseConfig(serverConfigSchema, process.env, DEV_SETTINGS);
    const issuer = await startLocalIssuer(config.HOST, Date);
    const logStream = createPrettyStream({ singleLine: true, sync: true, translateTime: "SYS:HH:MM:ss" });
    await runServer(config, {
      logger: createLogger(config.LOG_LEVEL, logStream),
      provider: issuer.provider,
      receiptVerifier: fakeReceiptVerifier,
      startEngines,
      createExtraRouter: (services) => createDevRouter(services, issuer),
    });
  });
}
