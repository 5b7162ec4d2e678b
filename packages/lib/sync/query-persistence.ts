import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { z, type ZodType } from "zod";
import { accountSchema, sessionDetailSchema, sessionPageSchema } from "@/packages/contract";
import type { KeyValueStorage } from "@/packages/platform/storage/types";
import { createBoundedStorage } from "./bounded-storage";

/**
 * Android's AsyncStorage holds 6 MB in all and 2 MB an entry. Base64 adds a third to these limits,
 * which leaves about 3 MB for the write queue.
 */
const RECORD_CACHE_LIMITS = { maxTotalBytes: 2_000_000, maxEntryBytes: 1_400_000 };

const recordListSchema = z.object({
  pages: z.array(sessionPageSchema),
  pageParams: z.array(z.string().nullable()),
});

interface CacheEntry {
  key: string;
  schema: ZodType;
  storage: KeyValueStorage;
}

/** A live record changes with every line, and encrypting all of it each time would delay the captions. */
const liveRecordSchema = z.object({ session: z.object({ status: z.literal("live") }) });

/**
 * Mirrors the account, record list and record queries of `userId` in `storage`, one entry per query,
 * and restores an entry when its query is first used. Null data removes the entry.
 * Returns the unsubscribe function.
 */
export function persistQueries(
  queryClient: QueryClient,
  userId: string,
  storage: KeyValueStorage,
): () => void {
  const entryKinds: Record<string, Omit<CacheEntry, "key">> = {
    account: { schema: accountSchema, storage },
    "record-list": { schema: recordListSchema, storage },
    record: { schema: sessionDetailSchema, storage: createBoundedStorage(storage, RECORD_CACHE_LIMITS) },
  };
  /** Structural sharing keeps the identity of unchanged data, so polling writes nothing. */
  const storedData = new WeakMap<Query, unknown>();

  function findEntry([ownerId, ...path]: QueryKey): CacheEntry | undefined {
    const kind = ownerId === userId ? entryKinds[String(path[0])] : undefined;
    return kind && { ...kind, key: `cache.${path.join(".")}` };
  }

  async function restoreQuery(query: Query, entry: CacheEntry): Promise<void> {
    const value = await entry.storage.getItem(entry.key);
    if (value === null || query.state.data !== undefined) return;
    const data = entry.schema.parse(JSON.parse(value));
    storedData.set(query, data);
    queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
  }

  async function storeQuery(query: Query, entry: CacheEntry): Promise<void> {
    const { data } = query.state;
    if (data === undefined || data === storedData.get(query)) return;
    if (liveRecordSchema.safeParse(data).success) return;
    storedData.set(query, data);
    if (data === null) await entry.storage.removeItem(entry.key);
    else await entry.storage.setItem(entry.key, JSON.stringify(data));
  }

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const entry = findEntry(query.queryKey);
    if (!entry || (type !== "added" && type !== "updated")) return;
    // The server has the same data, so a full disk or an entry in an older format is only a cache miss.
    (type === "added" ? restoreQuery : storeQuery)(query, entry).catch(() => undefined);
  });
}
