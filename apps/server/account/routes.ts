import { Router } from "express";
import { getPrincipal, requireUserId } from "../auth/principal";
import type { AccountService } from "./service";

export function createAccountRouter({ accountService }: { accountService: AccountService }): Router {
  const router = Router();

  router.get("/account", (_request, response) => {
    response.json(accountService.getAccount(getPrincipal(response).ownerId));
  });

  router.delete("/account", (_request, response) => {
    accountService.deleteAccount(requireUserId(response));
    response.status(204).end();
  });

  return router;
}
