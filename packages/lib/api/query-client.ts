import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import type { Account } from "@/packages/contract";
import type { AppServices } from "@/packages/platform/services";
import { getRetryDelayMs, shouldRetryRequest } from "./retry-policy";

/** Each key holds the user id (null for a guest), so no account is ever shown another's data. */
export const queryKeys = {
  account: (userId: string | null) => [userId, "account"] as const,
  recordList: (userId: string) => [userId, "record-list"] as const,
  record: (userId: string, sessionId: string) => [userId, "record", sessionId] as const,
};

export function createQueryClient({
  network,
  lifecycle,
}: Pick<AppServices, "network" | "lifecycle">): QueryClient {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => lifecycle.subscribe(setFocused));
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetryRequest, retryDelay: getRetryDelayMs },
      // A purchase, redemption or account deletion fails while offline; it must not run later by itself.
      mutations: { networkMode: "always", retryDelay: getRetryDelayMs },
    },
  });
}

/** Stores the account that a write returned. A request in flight may predate the write, so it is cancelled. */
export async function cacheAccount(queryClient: QueryClient, account: Account): Promise<void> {
  const queryKey = queryKeys.account(account.userId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, account);
}
