import { Router } from "express";
import { translateRequestSchema } from "@/packages/contract";
import { getPrincipal } from "../auth/principal";
import type { SessionGate } from "../sessions/session-gate";
import type { TranslationService } from "./types";

interface TranslationRouterDependencies {
  translationService: TranslationService;
  sessionGate: Pick<SessionGate, "assertOwner">;
}

export function createTranslationRouter({
  translationService,
  sessionGate,
}: TranslationRouterDependencies): Router {
  return Router().post("/translate", async (request, response) => {
    const body = translateRequestSchema.parse(request.body);
    const principal = getPrincipal(response);
    if (body.sessionId) sessionGate.assertOwner(principal, body.sessionId);

    const connection = new AbortController();
    response.once("close", () => connection.abort());
    const priority = body.isDraft ? "draft_translation" : "final_translation";
    try {
      const job = { priority, ownerId: principal.ownerId, signal: connection.signal } as const;
      response.json(await translationService.translateText(body, job));
    } catch (error) {
      // After a disconnect nobody is left to answer, and the abort is not a server fault.
      if (!connection.signal.aborted) throw error;
    }
  });
}
