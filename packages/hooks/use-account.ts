import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { Account } from "@/packages/contract";
import { cacheAccount, queryKeys } from "@/packages/lib/api/query-client";
import { redeemInvite } from "@/packages/lib/auth/redeem-invite";
import { useAuth, useUserScope } from "./use-auth";
import { useRuntime } from "./use-runtime";

/**
 * Plan and quota of the signed-in user or the guest. It is refetched when the server acknowledges
 * a session's end, and each time `isScreenFocused` becomes true.
 */
export function useAccount(isScreenFocused = true): UseQueryResult<Account> {
  const runtime = useRuntime();
  const { status } = useAuth();
  const scope = useUserScope();
  return useQuery({
    queryKey: queryKeys.account(scope?.userId ?? null),
    queryFn: () => (scope ?? runtime).api.getAccount(),
    enabled: status !== "loading",
    subscribed: isScreenFocused,
  });
}

export function useRedeemInvite(account: Account): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: async (code: string) => cacheAccount(queryClient, await redeemInvite(api, account, code)),
  });
}
