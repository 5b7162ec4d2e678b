import { Router } from "express";
import { CAPTION_ENGINE_KINDS, type HealthResponse } from "@/packages/contract";
import type { Engines } from "../inference/engines";

export function createHealthRouter({ engines }: { engines: Engines }): Router {
  return Router().get("/health", (_request, response) => {
    const body: HealthResponse = { engines: engines.getStates() };
    const canServeCaptions = CAPTION_ENGINE_KINDS.every((kind) => body.engines[kind].status === "ready");
    response.status(canServeCaptions ? 200 : 503).json(body);
  });
}
