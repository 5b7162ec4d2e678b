import type { ServerConfig } from "./config";
import { createServer, type ServerDependencies } from "./create-server";
import { getDatabasePath, openDatabase } from "./database/connection";
import type { RunningEngines } from "./inference/start-engines";
import type { Logger } from "./logger";

export interface EntryDependencies extends Pick<
  ServerDependencies,
  "logger" | "provider" | "receiptVerifier" | "createExtraRouter"
> {
  startEngines(config: ServerConfig, logger: Logger): RunningEngines;
}

/** The handlers stay installed, because a terminal and npm each deliver the same signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Serves until SIGINT or SIGTERM, and resolves after a graceful shutdown. */
export async function runServer(config: ServerConfig, dependencies: EntryDependencies): Promise<void> {
  const { logger, startEngines } = dependencies;
  const stopSignal = waitForStopSignal();
  const database = openDatabase({
    filePath: getDatabasePath(config.DATA_DIRECTORY),
    key: config.DATABASE_KEY,
  });
  const engines = startEngines(config, logger);
  const server = createServer({
    ...dependencies,
    database,
    engines,
    clock: Date,
    identityHashKey: config.DATABASE_KEY,
    maxLiveSessions: config.MAX_LIVE_SESSIONS,
    allowedOrigins: config.ALLOWED_ORIGINS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  try {
    logger.info({ url: await server.listen(config.PORT, config.HOST) }, "Listening");
    // Node's own report would print the error's message and properties, which can hold user text.
    process.on("uncaughtException", (error) => {
      logger.fatal({ err: error }, "Uncaught exception");
      process.exit(1);
    });
    logger.info({ signal: await stopSignal }, "Shutting down");
  } finally {
    await server.close();
    await engines.close();
    database.$client.close();
  }
}
