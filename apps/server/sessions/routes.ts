import { Router } from "express";
import { startSessionRequestSchema, tickRequestSchema } from "@/packages/contract";
import { getPrincipal } from "../auth/principal";
import type { SessionService } from "./service";

export function createSessionsRouter({ sessionService }: { sessionService: SessionService }): Router {
  const router = Router();

  router.post("/sessions", (request, response) => {
    const { id } = startSessionRequestSchema.parse(request.body);
    response.json(sessionService.startSession(getPrincipal(response), id));
  });

  router.post("/usage/tick", (request, response) => {
    response.json(sessionService.recordTick(getPrincipal(response), tickRequestSchema.parse(request.body)));
  });

  router.post("/sessions/:id/end", (request, response) => {
    response.json(sessionService.endSession(getPrincipal(response), request.params.id));
  });

  return router;
}
