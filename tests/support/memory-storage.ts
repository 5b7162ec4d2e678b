import type { EnumerableStorage } from "@/packages/platform/storage/types";

export interface MemoryStorage extends EnumerableStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
