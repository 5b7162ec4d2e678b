import type { RequestHandler } from "express";
import { rateLimit, type Options } from "express-rate-limit";
import { getBearerToken } from "../auth/authenticate";
import { getPrincipal } from "../auth/principal";
import type { SessionService } from "../sessions/service";
import { ApiError } from "./api-error";

const MINUTE_SECONDS = 60;
/** A short window, so that a burst never interrupts captions for longer than this. */
const LIVE_WINDOW_SECONDS = 5;

/** Counts by client address unless `keyGenerator` is given. The library sets `Retry-After`. */
function createLimiter(
  limit: number,
  windowSeconds: number,
  keyGenerator?: Options["keyGenerator"],
): RequestHandler {
  return rateLimit({
    limit,
    windowMs: windowSeconds * 1_000,
    keyGenerator,
    standardHeaders: "draft-7",
    legacyHeaders: false,
    // Any client can send these headers; TRUSTED_PROXY_COUNT decides whether they count.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new ApiError("rate_limited", `The limit is ${limit} requests in ${windowSeconds} s`)),
  });
}

function createTokenLimiter(limit: number, windowSeconds = MINUTE_SECONDS): RequestHandler {
  return createLimiter(limit, windowSeconds, getBearerToken);
}

/** Needs the parsed body, because the caller's live session has a higher limit. */
function createTranslationLimiter(sessionService: SessionService): RequestHandler {
  const limitInSession = createTokenLimiter(250, LIVE_WINDOW_SECONDS);
  const limitOutsideSession = createTokenLimiter(240);
  return (request, response, next) => {
    const { sessionId } = request.body as { sessionId?: unknown };
    const isLive =
      typeof sessionId === "string" && sessionService.isLiveSession(getPrincipal(response), sessionId);
    return (isLive ? limitInSession : limitOutsideSession)(request, response, next);
  };
}

/** Limiters of the routes that need no token. */
export function createAddressLimiters(): Record<"guestRegistration" | "signIn", RequestHandler> {
  return { guestRegistration: createLimiter(60, MINUTE_SECONDS), signIn: createLimiter(120, MINUTE_SECONDS) };
}

/** Limiters that run after authentication. */
export function createCallerLimiters(
  sessionService: SessionService,
): Record<"audio" | "json" | "translation" | "sessionStart" | "synthesis" | "redemption", RequestHandler> {
  return {
    audio: createTokenLimiter(500, LIVE_WINDOW_SECONDS),
    json: createTokenLimiter(500, LIVE_WINDOW_SECONDS),
    translation: createTranslationLimiter(sessionService),
    sessionStart: createTokenLimiter(240),
    synthesis: createTokenLimiter(120),
    redemption: createLimiter(30, MINUTE_SECONDS, (_request, response) => getPrincipal(response).ownerId),
  };
}
