import type { QueryClient } from "@tanstack/react-query";
import type { Billing } from "@/packages/platform/billing/types";
import { cacheAccount } from "../api/query-client";
import type { ApiClient } from "../api/types";

interface EntitlementSyncOptions {
  api: Pick<ApiClient, "recordEntitlement">;
  billing: Pick<Billing, "getEntitlement">;
  queryClient: QueryClient;
}

/**
 * Returns a function that sends the store's current receipt to the server. It delivers renewals, and a
 * purchase whose receipt could not be sent at the time. It never rejects.
 */
export function createEntitlementSync({
  api,
  billing,
  queryClient,
}: EntitlementSyncOptions): () => Promise<void> {
  return async () => {
    try {
      const entitlement = await billing.getEntitlement();
      if (entitlement) await cacheAccount(queryClient, await api.recordEntitlement(entitlement.receipt));
    } catch {
      // The next call tries again, and Restore on the Paywall shows the user the cause.
    }
  };
}
