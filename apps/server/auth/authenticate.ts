import type { Request, RequestHandler } from "express";
import { createUnauthorizedError } from "./principal";
import type { TokenService } from "./tokens";

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

export function createAuthenticator(tokenService: TokenService): RequestHandler {
  return (request, response, next) => {
    response.locals.principal = tokenService.findPrincipal(getBearerToken(request));
    if (!response.locals.principal) throw createUnauthorizedError();
    next();
  };
}
