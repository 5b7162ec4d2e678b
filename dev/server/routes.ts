import { readFile } from "node:fs/promises";
import { and, eq, isNull } from "drizzle-orm";
import { Router } from "express";
import { z } from "zod";
import { createAuthenticator } from "@/apps/server/auth/authenticate";
import { getPrincipal } from "@/apps/server/auth/principal";
import { owners, sessions } from "@/apps/server/database/schema";
import { ApiError } from "@/apps/server/http/api-error";
import { createJsonParser } from "@/apps/server/http/json-body";
import type { Services } from "@/apps/server/services";
import { MAX_SESSION_SECONDS } from "@/packages/contract";
import type { LocalIssuer } from "./issuer";

const providerTokenRequestSchema = z.object({ subject: z.string().min(1).max(255) });
const usageRequestSchema = z.object({ usedSeconds: z.int32().nonnegative() });
const elapsedRequestSchema = z.object({ elapsedSeconds: z.int().min(0).max(MAX_SESSION_SECONDS) });

export function createDevRouter(services: Services, issuer: LocalIssuer): Router {
  const { database, clock, tokenService, quotaService, sessionService, accountService } = services;
  const authenticate = createAuthenticator(tokenService);
  const parseJson = createJsonParser();
  const router = Router();

  router.post("/dev/provider-token", parseJson, async (request, response) => {
    const { subject } = providerTokenRequestSchema.parse(request.body);
    response.json({ providerToken: await issuer.createProviderToken(subject) });
  });

  router.post("/dev/usage", authenticate, parseJson, (request, response) => {
    const { usedSeconds } = usageRequestSchema.parse(request.body);
    const { ownerId } = getPrincipal(response);
    sessionService.settleSessions(ownerId);
    const { usage } = quotaService.getQuota(ownerId);
    const transferredSeconds = Math.min(usage.transferredSeconds, usedSeconds);
    database
      .update(owners)
      .set({ ...usage, usedSeconds, transferredSeconds })
      .where(eq(owners.id, ownerId))
      .run();
    response.json(accountService.getAccount(ownerId));
  });

  // The skipped time counts as already charged, so the quota does not change.
  router.post("/dev/session-elapsed", authenticate, parseJson, (request, response) => {
    const { elapsedSeconds } = elapsedRequestSchema.parse(request.body);
    const { ownerId } = getPrincipal(response);
    sessionService.settleSessions(ownerId);
    const { changes } = database
      .update(sessions)
      .set({
        durationSec: elapsedSeconds,
        liveMs: elapsedSeconds * 1_000,
        sampleCount: 0,
        lastActivityAt: clock.now(),
      })
      .where(and(eq(sessions.ownerId, ownerId), isNull(sessions.endedAt)))
      .run();
    if (changes === 0) throw new ApiError("not_found", "The caller has no live session");
    response.json({ elapsedSeconds });
  });

  // The dev app's stand-in banner links to this page.
  router.get("/dev/docs/models.md", async (_request, response) => {
    response
      .type("text/plain")
      .send(await readFile(new URL("../../docs/models.md", import.meta.url), "utf8"));
  });

  return router;
}
