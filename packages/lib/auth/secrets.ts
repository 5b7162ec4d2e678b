import type { KeyValueStorage } from "@/packages/platform/storage/types";

/** Reads `key`, or stores the result of `createValue` when it is absent. */
export async function getOrCreateSecret(
  secureStorage: KeyValueStorage,
  key: string,
  createValue: () => string | Promise<string>,
): Promise<string> {
  const storedValue = await secureStorage.getItem(key);
  if (storedValue !== null) return storedValue;
  const value = await createValue();
  await secureStorage.setItem(key, value);
  return value;
}
