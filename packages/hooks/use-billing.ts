import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { cacheAccount } from "@/packages/lib/api/query-client";
import { isTransientError } from "@/packages/lib/api/retry-policy";
import type { Entitlement, Offer } from "@/packages/platform/billing/types";
import { useRuntime } from "./use-runtime";

export type BillingRequest = { type: "purchase"; productId: string } | { type: "restore" };

/** `unconfirmed`: the store gave a receipt that the server has not yet received. */
export type BillingOutcome =
  "activated" | "cancelled" | "nothing_to_restore" | "store_failed" | "unconfirmed";

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ["offers"], queryFn: () => billing.getOffers() });
}

/** Fails only when the server refuses the receipt. */
export function useBillingRequest(): UseMutationResult<BillingOutcome, Error, BillingRequest> {
  const { api, queryClient, services } = useRuntime();

  async function runBillingRequest(request: BillingRequest): Promise<BillingOutcome> {
    const isPurchase = request.type === "purchase";
    let entitlement: Entitlement | null;
    try {
      entitlement = await (isPurchase
        ? services.billing.purchase(request.productId)
        : services.billing.restore());
    } catch {
      return "store_failed";
    }
    if (!entitlement) return isPurchase ? "cancelled" : "nothing_to_restore";
    try {
      await cacheAccount(queryClient, await api.recordEntitlement(entitlement.receipt));
      return "activated";
    } catch (error) {
      if (isTransientError(error)) return "unconfirmed";
      throw error;
    }
  }

  return useMutation({ mutationFn: runBillingRequest });
}
