import { Router } from "express";
import {
  guestRequestSchema,
  signInRequestSchema,
  type ProviderConfig,
  type TokenResponse,
} from "@/packages/contract";
import type { AccountService } from "../account/service";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import type { QuotaService } from "../usage/quota";
import { createAuthenticator, getBearerToken } from "./authenticate";
import { requireUserId } from "./principal";
import { createProviderTokenVerifier, type Provider } from "./provider-token";
import type { TokenService } from "./tokens";

interface AuthDependencies {
  database: Database;
  clock: Clock;
  provider: Provider;
  tokenService: TokenService;
  quotaService: QuotaService;
  accountService: AccountService;
}

export function createAuthRouter(dependencies: AuthDependencies): Router {
  const { database, clock, provider, tokenService, quotaService, accountService } = dependencies;
  const verifyProviderToken = createProviderTokenVerifier(provider, clock);
  const router = Router();

  router.post("/auth/provider", (_request, response) => {
    response.json({ issuer: provider.issuer, clientId: provider.clientId } satisfies ProviderConfig);
  });

  router.post("/auth/guest", (request, response) => {
    const { deviceId, timeZone } = guestRequestSchema.parse(request.body);
    // The prefix keeps a client-chosen `deviceId` from ever naming a user.
    const ownerId = `guest:${deviceId.toLowerCase()}`;
    const token = database.transaction(() => {
      quotaService.registerOwner(ownerId, timeZone);
      return tokenService.issueToken(ownerId);
    });
    response.json({ token } satisfies TokenResponse);
  });

  router.post("/auth/session", async (request, response) => {
    const { providerToken, timeZone } = signInRequestSchema.parse(request.body);
    const identity = await verifyProviderToken(providerToken);
    // An expired bearer token is no error here: signing in is how a client replaces it.
    const caller = tokenService.findPrincipal(getBearerToken(request));
    const guestId = caller?.userId === null ? caller.ownerId : undefined;
    const userId = accountService.signIn(identity, timeZone, guestId);
    response.json({ token: tokenService.issueToken(userId) } satisfies TokenResponse);
  });

  router.delete("/auth/session", createAuthenticator(tokenService), (request, response) => {
    requireUserId(response);
    tokenService.revokeToken(getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
