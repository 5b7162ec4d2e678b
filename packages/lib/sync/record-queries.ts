import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import type { SessionDetail, SessionPage } from "@/packages/contract";
import { queryKeys } from "../api/query-client";
import { applyWritesToDetail, applyWritesToList, type Write } from "./writes";

export type RecordListData = InfiniteData<SessionPage, string | null>;

function applyWritesToPages(data: RecordListData, writes: Write[]): RecordListData {
  const deletions = writes.filter(({ type }) => type === "delete");
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    sessions: applyWritesToList(page.sessions, pageIndex === 0 ? writes : deletions),
  }));
  return { ...data, pages };
}

/**
 * Moves acknowledged `writes` into the cached queries, so that they stay visible between leaving the
 * queue and the next response. A request in flight may predate the writes, so it is cancelled and repeated.
 */
export async function applyAcknowledgedWrites(
  queryClient: QueryClient,
  { userId, sessionId }: { userId: string; sessionId: string },
  writes: Write[],
): Promise<void> {
  async function updateQuery<Data>(
    queryKey: readonly unknown[],
    update: (data: Data) => Data | null,
  ): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Data | null>(queryKey, (data) => data && update(data));
    void queryClient.invalidateQueries({ queryKey });
  }

  const types = new Set(writes.map(({ type }) => type));
  const recordKey = queryKeys.record(userId, sessionId);
  await updateQuery<SessionDetail>(recordKey, (detail) => applyWritesToDetail(detail, writes));
  // Also removes the stored entry of a record that is not in memory.
  if (types.has("delete")) queryClient.setQueryData(recordKey, null);
  if (types.has("delete") || types.has("end")) {
    await updateQuery<RecordListData>(queryKeys.recordList(userId), (data) =>
      applyWritesToPages(data, writes),
    );
  }
  if (types.has("line")) {
    // A line can list a session or restart its summary. Cancelling on every line would starve a slow request.
    void queryClient.invalidateQueries({ queryKey: queryKeys.recordList(userId) }, { cancelRefetch: false });
  }
  if (types.has("end")) void queryClient.invalidateQueries({ queryKey: queryKeys.account(userId) });
}
