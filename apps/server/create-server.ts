import { once } from "node:events";
import http from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import cors from "cors";
import express, { type Express, type Router } from "express";
import helmet from "helmet";
import { truncateWal } from "./database/connection";
import { deleteExpiredRows } from "./database/retention";
import { ApiError } from "./http/api-error";
import { createErrorHandler } from "./http/error-handler";
import { createRequestLog } from "./http/request-log";
import { createProtectedRouter, createPublicRouter, type RouteDependencies } from "./routes";
import { createServices, type ServiceDependencies, type Services } from "./services";
import { StartupError } from "./startup-error";

export interface ServerDependencies extends ServiceDependencies, RouteDependencies {
  /** Browser origins that may call the API. A phone app sends no origin. */
  allowedOrigins: string[];
  /** Reverse proxies in front of the server, each of which appends to `X-Forwarded-For`. */
  trustedProxyCount: number;
  /** Adds an entry point's own routes, which do their own authentication. */
  createExtraRouter?(services: Services): Router;
}

export interface Server {
  /** Resolves to the base URL. Port 0 selects a free port. */
  listen(port: number, host: string): Promise<string>;
  /** Closes abandoned sessions and erases expired data. A listening server runs it periodically. */
  runMaintenance(): void;
  /** Finishes open requests and saves usage. The caller then closes the engines and the database. */
  close(): Promise<void>;
}

const MAINTENANCE_INTERVAL_MS = 15_000;
/** Longer than the 60 s after which common proxies close an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** Shorter than the 10 s that container runtimes wait before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 7_000;
const IDLE_CONNECTION_POLL_MS = 50;
const PREFLIGHT_CACHE_SECONDS = 7_200;

function createApp(dependencies: ServerDependencies, services: Services): Express {
  const { allowedOrigins, trustedProxyCount, createExtraRouter, logger } = dependencies;
  const context = { ...dependencies, ...services };
  const app = express().set("trust proxy", trustedProxyCount).set("etag", false);
  if (logger.isLevelEnabled("debug")) app.use(createRequestLog(logger));
  app.use(helmet());
  app.use(cors({ origin: allowedOrigins, maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: ["Retry-After"] }));
  app.use((_request, response, next) => {
    // Keeps transcripts and tokens out of the phone's and any proxy's HTTP cache.
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(createProtectedRouter(context), createPublicRouter(context));
  if (createExtraRouter) app.use(createExtraRouter(services));
  app.use(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });
  return app.use(createErrorHandler(logger));
}

async function closeHttpServer(httpServer: http.Server): Promise<void> {
  // `close()` alone leaves a keep-alive connection open once its current request has finished.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export function createServer(dependencies: ServerDependencies): Server {
  const services = createServices(dependencies);
  const { database, clock, logger, sessionService, summaryQueue } = services;
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies, services),
  );
  let maintenanceTimer: ReturnType<typeof setInterval> | undefined;

  function runMaintenance(): void {
    const tasks = [
      () => sessionService.settleSessions(),
      () => deleteExpiredRows(database, clock.now()),
      () => truncateWal(database),
    ];
    for (const runTask of tasks) {
      try {
        runTask();
      } catch (error) {
        logger.error({ err: error }, "Maintenance task failed");
      }
    }
  }

  return {
    runMaintenance,

    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening").catch((error: Error) => {
        throw new StartupError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
      });
      runMaintenance();
      maintenanceTimer = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);
      return `http://${isIPv6(host) ? `[${host}]` : host}:${(httpServer.address() as AddressInfo).port}`;
    },

    async close() {
      clearInterval(maintenanceTimer);
      await closeHttpServer(httpServer);
      runMaintenance();
      await summaryQueue.close();
    },
  };
}
