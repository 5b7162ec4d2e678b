import { Router } from "express";
import type { ProviderConfig } from "@/packages/contract";
import { createAccountRouter } from "./account/routes";
import { createAuthenticator } from "./auth/authenticate";
import { createAuthRouter } from "./auth/routes";
import type { ReceiptVerifier } from "./billing/receipt-verifier";
import { createBillingRouter } from "./billing/routes";
import { createHealthRouter } from "./health/routes";
import { createJsonParser, createRecordJsonParser } from "./http/json-body";
import {
  createAddressLimits,
  createSpeechLimit,
  createTokenLimits,
  createTranslationLimit,
} from "./http/rate-limits";
import { createInvitesRouter } from "./invites/routes";
import { createRecordsRouter } from "./records/routes";
import type { Services } from "./services";
import { createSessionsRouter } from "./sessions/routes";
import { createSpeechRouter } from "./speech/routes";
import { createTranslationRouter } from "./translation/routes";

export interface RouteDependencies {
  provider: ProviderConfig;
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
  const router = Router();
  router.use(createHealthRouter(context));
  router.use(createAddressLimits());
  router.post("/auth/:action", createJsonParser());
  router.use(createAuthRouter(context));
  return router;
}

export function createProtectedRouter(services: Services & RouteDependencies): Router {
  const { tokenService, sessionService } = services;
  const context = { ...services, sessionGate: sessionService, deleteSession: sessionService.deleteSession };
  const router = Router();
  router.use(PROTECTED_PREFIXES, createAuthenticator(tokenService));
  router.use((_request, response, next) => (response.locals.principal ? next() : next("router")));

  router.use(createSpeechLimit());
  router.use(createSpeechRouter(context));

  router.use(createTokenLimits(), createRecordJsonParser(), createJsonParser());
  router.use(createTranslationLimit(sessionService), createTranslationRouter(context));
  router.use(createSessionsRouter(context));
  router.use(createRecordsRouter(context));
  router.use(createAccountRouter(context), createInvitesRouter(context), createBillingRouter(context));
  return router;
}
