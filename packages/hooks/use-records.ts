import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Session, SessionDetail } from "@/packages/contract";
import { queryKeys } from "@/packages/lib/api/query-client";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { ignoreMissingRecord } from "@/packages/lib/sync/write-queue";
import { applyWritesToDetail, applyWritesToList, type Write } from "@/packages/lib/sync/writes";
import { useRuntime } from "./use-runtime";

const POLL_INTERVAL_MS = 2_000;
/** Each poll of a record downloads its transcript, so a long record is polled less often. */
const POLL_INTERVAL_MS_PER_LINE = 10;

function getPollIntervalMs(sessions: Session[], lineCount = 0): number | false {
  const intervalMs = Math.max(POLL_INTERVAL_MS, lineCount * POLL_INTERVAL_MS_PER_LINE);
  return sessions.some(({ status }) => status === "live" || status === "summarising") && intervalMs;
}

/** A refused deletion has no effect. Refused text stays visible until the user discards it. */
function useQueuedWrites({ writeQueue }: UserScope, isRelevant: (write: Write) => boolean): Write[] {
  return useStore(
    writeQueue.store,
    useShallow(({ entries }) =>
      entries
        .filter(({ write, refusalCode }) => isRelevant(write) && !(refusalCode && write.type === "delete"))
        .map(({ write }) => write),
    ),
  );
}

/** `sessions` includes queued writes. The query runs only while the screen has focus. */
export function useRecordList(scope: UserScope): { sessions: Session[]; query: UseInfiniteQueryResult } {
  const query = useInfiniteQuery({
    queryKey: queryKeys.recordList(scope.userId),
    queryFn: ({ pageParam }) => scope.api.listSessions(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.pages[0]?.sessions ?? []),
    subscribed: useIsFocused(),
  });
  const writes = useQueuedWrites(scope, ({ type }) => type === "end" || type === "delete");
  const pages = query.data?.pages;
  const sessions = useMemo(
    () => applyWritesToList(pages?.flatMap((page) => page.sessions) ?? [], writes),
    [pages, writes],
  );
  return { sessions, query };
}

/** `detail` includes queued writes. It is undefined until loaded, and null for a deleted record. */
export function useRecord(
  scope: UserScope,
  sessionId: string,
): { detail: SessionDetail | null | undefined; query: UseQueryResult } {
  const query = useQuery({
    queryKey: queryKeys.record(scope.userId, sessionId),
    queryFn: () => scope.api.getSessionDetail(sessionId).catch(ignoreMissingRecord),
    refetchInterval: ({ state: { data } }) =>
      data ? getPollIntervalMs([data.session], data.lines.length) : false,
    subscribed: useIsFocused(),
  });
  const writes = useQueuedWrites(scope, (write) => write.sessionId === sessionId);
  const { data } = query;
  return { detail: useMemo(() => data && applyWritesToDetail(data, writes), [data, writes]), query };
}

export function useSyncStatus(
  { writeQueue }: UserScope,
  sessionId: string,
): "synced" | "pending" | "refused" {
  return useStore(writeQueue.store, ({ entries }) => {
    const recordEntries = entries.filter(({ write }) => write.sessionId === sessionId);
    if (recordEntries.length === 0) return "synced";
    return recordEntries.some(({ refusalCode }) => refusalCode) ? "refused" : "pending";
  });
}

export function useDeleteRecord(
  { writeQueue, draftStore }: UserScope,
  sessionId: string,
): UseMutationResult<void, Error, void> {
  const { live } = useRuntime();
  return useMutation({
    async mutationFn() {
      await writeQueue.enqueueWrite({ type: "delete", sessionId });
      draftStore.setState({ [sessionId]: undefined });
      const captions = [...live.store.getState().captions.values()];
      if (captions.some((caption) => caption.sessionId === sessionId)) live.clearCaptions();
    },
  });
}

export function useRetrySummary(
  { api, userId }: UserScope,
  sessionId: string,
): UseMutationResult<Session, Error, void> {
  const { queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.retrySummary(sessionId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.record(userId, sessionId) }),
  });
}
