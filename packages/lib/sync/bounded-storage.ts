import { utf8ToBytes } from "@noble/ciphers/utils.js";
import type { KeyValueStorage } from "@/packages/platform/storage/types";

const INDEX_KEY = "cache-index";

export interface StorageLimits {
  maxTotalBytes: number;
  /** A larger value is not stored. */
  maxEntryBytes: number;
}

/** Evicts the least recently used entries, so that the UTF-8 size of all values stays within `limits`. */
export function createBoundedStorage(storage: KeyValueStorage, limits: StorageLimits): KeyValueStorage {
  /** Byte count by key, least recently used first. */
  let index: Map<string, number> | undefined;

  async function loadIndex(): Promise<Map<string, number>> {
    // Reading on every call keeps concurrent operations in the order of the underlying storage.
    const storedIndex = await storage.getItem(INDEX_KEY);
    index ??= new Map(JSON.parse(storedIndex ?? "[]") as [string, number][]);
    return index;
  }

  function selectEvictedKeys(byteCounts: Map<string, number>): string[] {
    let totalBytes = 0;
    return [...byteCounts]
      .reverse()
      .filter(([, byteCount]) => (totalBytes += byteCount) > limits.maxTotalBytes)
      .map(([key]) => key);
  }

  async function removeItem(key: string): Promise<void> {
    const byteCounts = await loadIndex();
    byteCounts.delete(key);
    await Promise.all([storage.removeItem(key), storage.setItem(INDEX_KEY, JSON.stringify([...byteCounts]))]);
  }

  return {
    removeItem,

    async getItem(key) {
      const byteCounts = await loadIndex();
      const byteCount = byteCounts.get(key);
      if (byteCount === undefined) return null;
      byteCounts.delete(key);
      byteCounts.set(key, byteCount);
      return storage.getItem(key);
    },

    async setItem(key, value) {
      const byteCount = utf8ToBytes(value).length;
      if (byteCount > limits.maxEntryBytes) return removeItem(key);
      const byteCounts = await loadIndex();
      byteCounts.delete(key);
      byteCounts.set(key, byteCount);
      const evictedKeys = selectEvictedKeys(byteCounts);
      evictedKeys.forEach((evictedKey) => byteCounts.delete(evictedKey));
      // The index precedes the entry, so an interruption leaves no entry that cannot be evicted.
      await Promise.all([
        ...evictedKeys.map((evictedKey) => storage.removeItem(evictedKey)),
        storage.setItem(INDEX_KEY, JSON.stringify([...byteCounts])),
        storage.setItem(key, value),
      ]);
    },
  };
}
