import { Router } from "express";
import { entitlementRequestSchema } from "@/packages/contract";
import type { AccountService } from "../account/service";
import { requireUserId } from "../auth/principal";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { recordEntitlement } from "./entitlement";
import type { ReceiptVerifier } from "./receipt-verifier";

interface BillingDependencies {
  database: Database;
  clock: Clock;
  accountService: AccountService;
  receiptVerifier: ReceiptVerifier | null;
}

export function createBillingRouter(dependencies: BillingDependencies): Router {
  const { database, clock, accountService, receiptVerifier } = dependencies;

  return Router().post("/billing/entitlement", async (request, response) => {
    const userId = requireUserId(response);
    const { receipt } = entitlementRequestSchema.parse(request.body);
    if (!receiptVerifier) throw new ApiError("billing_unavailable", "The server has no store binding");
    const subscription = await receiptVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
      throw new ApiError("billing_unavailable", "The store did not answer", { cause, retryAfterSeconds: 5 });
    });
    if (!subscription) throw new ApiError("invalid_receipt", "receipt was not issued by the store");
    if (subscription.expiresAt <= clock.now()) throw new ApiError("invalid_receipt", "receipt has expired");
    // Throws `unauthorized` when the account was deleted during the verification.
    accountService.getAccount(userId);
    recordEntitlement(database, userId, subscription);
    response.json(accountService.getAccount(userId));
  });
}
