import { Router } from "express";
import { redeemRequestSchema } from "@/packages/contract";
import type { AccountService } from "../account/service";
import { requireUserId } from "../auth/principal";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { redeemInvite } from "./redemption";

interface InvitesDependencies {
  database: Database;
  clock: Clock;
  accountService: AccountService;
}

export function createInvitesRouter({ database, clock, accountService }: InvitesDependencies): Router {
  return Router().post("/invites/redeem", (request, response) => {
    const userId = requireUserId(response);
    redeemInvite(database, userId, redeemRequestSchema.parse(request.body).code, clock.now());
    response.json(accountService.getAccount(userId));
  });
}
