import type { Request, RequestHandler } from "express";
import type { Logger } from "../logger";

/** Names the route by its pattern, because a client chooses the URL and could put anything in it. */
export function getRouteName(request: Request): string {
  return `${request.method} ${request.route?.path ?? "(unmatched)"}`;
}

/** Logs at debug level, since one live session makes more than 10 requests a second. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.debug({ route: getRouteName(request), status: response.statusCode, durationMs }, "Request");
    });
    next();
  };
}
