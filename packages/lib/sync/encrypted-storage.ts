import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { bytesToUtf8, managedNonce, utf8ToBytes } from "@noble/ciphers/utils.js";
import { fromByteArray, toByteArray } from "base64-js";
import type { AppServices } from "@/packages/platform/services";
import type { EnumerableStorage } from "@/packages/platform/storage/types";
import { getOrCreateSecret } from "../auth/secrets";

const KEY_BYTE_COUNT = 32;

/** Operations take effect in call order. An entry that fails authentication reads as absent. */
export interface EncryptedStorage extends EnumerableStorage {
  /** Removes the encryption key and every entry. Later writes are ignored. */
  destroy(): Promise<void>;
}

export type StorageServices = Pick<AppServices, "random" | "secureStorage" | "storage">;

/** One account's part of `storage`, encrypted with a key that only secure storage holds. */
export function createEncryptedStorage(
  userId: string,
  { random, secureStorage, storage }: StorageServices,
): EncryptedStorage {
  const prefix = `account.${userId}.`;
  const secretName = `${prefix}encryption-key`;
  const createCipher = managedNonce(xchacha20poly1305, (byteCount = 0) => random.getRandomBytes(byteCount));
  let encryptionKey: Uint8Array | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isDestroyed = false;

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  /** `key` is authenticated as associated data, so an entry cannot be moved to another key. */
  async function getCipher(key: string): Promise<ReturnType<typeof createCipher>> {
    encryptionKey ??= toByteArray(
      await getOrCreateSecret(secureStorage, secretName, () =>
        fromByteArray(random.getRandomBytes(KEY_BYTE_COUNT)),
      ),
    );
    return createCipher(encryptionKey, utf8ToBytes(key));
  }

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readEntry(key: string): Promise<string | null> {
    const ciphertext = await storage.getItem(prefix + key);
    if (ciphertext === null) return null;
    const cipher = await getCipher(key);
    try {
      return bytesToUtf8(cipher.decrypt(toByteArray(ciphertext)));
    } catch {
      // A backup restored on another phone has the entries but not their key.
      return null;
    }
  }

  async function writeEntry(key: string, value: string): Promise<void> {
    if (isDestroyed) return;
    const cipher = await getCipher(key);
    await storage.setItem(prefix + key, fromByteArray(cipher.encrypt(utf8ToBytes(value))));
  }

  async function removeAllEntries(): Promise<void> {
    isDestroyed = true;
    await secureStorage.removeItem(secretName);
    await Promise.all((await listKeys()).map((key) => storage.removeItem(prefix + key)));
  }

  return {
    getAllKeys: () => runInOrder(listKeys),
    getItem: (key) => runInOrder(() => readEntry(key)),
    setItem: (key, value) => runInOrder(() => writeEntry(key, value)),
    removeItem: (key) => runInOrder(() => storage.removeItem(prefix + key)),
    destroy: () => runInOrder(removeAllEntries),
  };
}
