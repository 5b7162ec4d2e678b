import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { HealthResponse } from "@/packages/contract";
import { getAvailability, type Availability } from "@/packages/lib/availability";
import { useIsOnline } from "./use-online";
import { useRuntime } from "./use-runtime";

const READY_POLL_INTERVAL_MS = 15_000;
const WAITING_POLL_INTERVAL_MS = 2_000;

export function useHealth(): UseQueryResult<HealthResponse> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ["health"],
    queryFn: () => api.getHealth(),
    retry: false,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.status === "success" && state.data && getAvailability(state.data).status === "ready"
        ? READY_POLL_INTERVAL_MS
        : WAITING_POLL_INTERVAL_MS,
  });
}

export function useAvailability(): Availability {
  const isOnline = useIsOnline();
  const { data, isError, errorUpdateCount } = useHealth();
  // A query without data returns to pending on each poll, so `isError` alone would flicker.
  if (!isOnline || isError || (!data && errorUpdateCount > 0)) return { status: "offline" };
  return data ? getAvailability(data) : { status: "checking" };
}
