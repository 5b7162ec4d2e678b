import { useRef, useState, type ReactElement } from "react";
import { SwipeListView, type RowMap } from "react-native-swipe-list-view";
import type { Session } from "@/packages/contract";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { DeleteRecordDialog } from "./delete-record-dialog";
import { RecordRow, SWIPE_ACTION_WIDTH, SwipeAction } from "./record-row";

/** Horizontal movement in points before a touch counts as a swipe. The library's 2 turns unsteady taps into swipes. */
const SWIPE_THRESHOLD = 10;

interface RecordListProps {
  scope: UserScope;
  sessions: Session[];
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement;
  onOpen(sessionId: string): void;
  onRefresh(): Promise<unknown>;
  onEndReached(): void;
}

export function RecordList({
  scope,
  sessions,
  header,
  footer,
  emptyState,
  onOpen,
  onRefresh,
  onEndReached,
}: RecordListProps): ReactElement {
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  /** A swipe with a mouse ends in a press event, which must not open the record. */
  const swipingId = useRef<string | null>(null);

  function pressRow({ id }: Session, rows: RowMap<Session>): void {
    if (id === swipingId.current) return;
    if (id === revealedId) rows[id]?.closeRow();
    else onOpen(id);
  }

  function requestDeletion(session: Session, rows: RowMap<Session>): void {
    rows[session.id]?.closeRow();
    setSessionToDelete(session);
  }

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <>
      <SwipeListView
        testID="record-list"
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }, rows) => (
          <RecordRow
            scope={scope}
            session={item}
            onOpen={() => pressRow(item, rows)}
            onDelete={() => requestDeletion(item, rows)}
          />
        )}
        renderHiddenItem={({ item }, rows) => (
          <SwipeAction isRevealed={item.id === revealedId} onDelete={() => requestDeletion(item, rows)} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingBottom: 24 }}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={onEndReached}
        disableRightSwipe
        disableHiddenLayoutCalculation
        closeOnRowPress={false}
        rightOpenValue={-SWIPE_ACTION_WIDTH}
        directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
        swipeGestureBegan={(id) => (swipingId.current = id)}
        onRowOpen={setRevealedId}
        onRowClose={(id) => setRevealedId((currentId) => (currentId === id ? null : currentId))}
        onRowDidOpen={() => (swipingId.current = null)}
        onRowDidClose={() => (swipingId.current = null)}
      />
      {sessionToDelete && (
        <DeleteRecordDialog
          scope={scope}
          session={sessionToDelete}
          onCancel={() => setSessionToDelete(null)}
          onDeleted={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
}
