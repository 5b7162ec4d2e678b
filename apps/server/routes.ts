import { Router } from "express";
import { createAccountRouter } from "./account/routes";
import { createAuthenticator } from "./auth/authenticate";
import type { Provider } from "./auth/provider-token";
import { createAuthRouter } from "./auth/routes";
import type { ReceiptVerifier } from "./billing/receipt-verifier";
import { createBillingRouter } from "./billing/routes";
import { createHealthRouter } from "./health/routes";
import { createJsonParser, createRecordJsonParser } from "./http/json-body";
import { createAddressLimiters, createCallerLimiters } from "./http/rate-limits";
import { createInvitesRouter } from "./invites/routes";
import { createRecordsRouter } from "./records/routes";
import type { Services } from "./services";
import { createSessionsRouter } from "./sessions/routes";
import { createSpeechRouter } from "./speech/routes";
import { createTranslationRouter } from "./translation/routes";
import { createVoiceRouter } from "./voice/routes";

export interface RouteDependencies {
  provider: Provider;
  /** Null without a store binding: purchases then fail with `billing_unavailable`. */
  receiptVerifier: ReceiptVerifier | null;
}

/** A route outside these prefixes answers 404, so forgetting one never exposes a route. */
const PROTECTED_PREFIXES = [
  "/stt",
  "/translate",
  "/usage",
  "/sessions",
  "/tts",
  "/summarize",
  "/account",
  "/invites",
  "/billing",
];

export function createPublicRouter(context: Services & RouteDependencies): Router {
  const limiters = createAddressLimiters();
  const router = Router();
  router.post("/auth/guest", limiters.guestRegistration);
  router.post("/auth/session", limiters.signIn);
  router.post("/auth/:action", createJsonParser());
  return router.use(createHealthRouter(context), createAuthRouter(context));
}

/** Live routes come first, because Express takes one event loop turn to leave each router. */
export function createProtectedRouter(services: Services & RouteDependencies): Router {
  const { tokenService, sessionService } = services;
  const context = { ...services, sessionGate: sessionService, deleteSession: sessionService.deleteSession };
  const limiters = createCallerLimiters(sessionService);
  const router = Router();
  router.use(PROTECTED_PREFIXES, createAuthenticator(tokenService));
  router.use((_request, response, next) => (response.locals.principal ? next() : next("router")));

  router.post("/stt", limiters.audio);
  router.use(createSpeechRouter(context));

  router.use(limiters.json);
  router.use(["/sessions/:id/lines", "/sessions/:id/summary"], createRecordJsonParser());
  router.use(createJsonParser());
  router.post("/translate", limiters.translation);
  router.post("/sessions", limiters.sessionStart);
  router.post("/tts", limiters.synthesis);
  router.post("/invites/redeem", limiters.redemption);
  return router.use(
    createTranslationRouter(context),
    createSessionsRouter(context),
    createVoiceRouter(context),
    createRecordsRouter(context),
    createAccountRouter(context),
    createInvitesRouter(context),
    createBillingRouter(context),
  );
}
