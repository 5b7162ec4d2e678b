import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import type { AppServices } from "@/packages/platform/services";
import type { ApiClient } from "../api/types";
import { createDraftStore, type DraftStore } from "./draft-store";
import { createEncryptedStorage, type StorageServices } from "./encrypted-storage";
import { createEntitlementSync } from "./entitlement-sync";
import { persistQueries } from "./query-persistence";
import { applyAcknowledgedWrites } from "./record-queries";
import { createWriteQueue, type WriteQueue } from "./write-queue";

/** One account's data on this device. */
export interface UserScope {
  userId: string;
  /** Never sends a guest's or another account's token. */
  api: ApiClient;
  writeQueue: WriteQueue;
  draftStore: DraftStore;
  /** Sends queued writes and a renewed subscription. Runs by itself on reconnection and in the foreground. */
  synchronize(): void;
  /** Stops all activity and keeps the stored data. */
  close(): void;
  /** Stops all activity and erases the stored data. */
  destroy(): Promise<void>;
}

interface UserScopeOptions {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  services: StorageServices & Pick<AppServices, "billing" | "crashReporter">;
}

export function openUserScope({ userId, api, queryClient, services }: UserScopeOptions): UserScope {
  const storage = createEncryptedStorage(userId, services);
  const onStorageError = (error: unknown): void => services.crashReporter.reportCrash(error);
  const writeQueue = createWriteQueue({
    api,
    storage,
    onStorageError,
    onAcknowledged: (sessionId, writes) =>
      applyAcknowledgedWrites(queryClient, { userId, sessionId }, writes),
  });
  const syncEntitlement = createEntitlementSync({ api, billing: services.billing, queryClient });

  function synchronize(): void {
    void writeQueue.flushWrites();
    void syncEntitlement();
  }

  const subscriptions = [
    persistQueries(queryClient, userId, storage),
    onlineManager.subscribe((isOnline) => isOnline && synchronize()),
    focusManager.subscribe((isFocused) => isFocused && synchronize()),
  ];

  function close(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    writeQueue.close();
    queryClient.removeQueries({ queryKey: [userId] });
  }

  return {
    userId,
    api,
    writeQueue,
    draftStore: createDraftStore(storage, onStorageError),
    synchronize,
    close,
    destroy() {
      close();
      return storage.destroy();
    },
  };
}

/** Counts the records with a queued write or an unsaved draft. */
export function countUnsyncedRecords({ writeQueue, draftStore }: UserScope): number {
  const queuedIds = writeQueue.store.getState().entries.map(({ write }) => write.sessionId);
  const draftIds = Object.entries(draftStore.getState()).flatMap(([sessionId, draft]) =>
    draft ? [sessionId] : [],
  );
  return new Set([...queuedIds, ...draftIds]).size;
}
