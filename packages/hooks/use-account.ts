import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Account } from "@/packages/contract";
import { queryKeys } from "@/packages/lib/api/query-client";
import { useAuth, useUserScope } from "./use-auth";
import { useRuntime } from "./use-runtime";

/** Plan and quota of the signed-in user or the guest. It is refetched when the server acknowledges a session's end. */
export function useAccount(): UseQueryResult<Account> {
  const runtime = useRuntime();
  const { status } = useAuth();
  const scope = useUserScope();
  return useQuery({
    queryKey: queryKeys.account(scope?.userId ?? null),
    queryFn: () => (scope ?? runtime).api.getAccount(),
    enabled: status !== "loading",
  });
}
