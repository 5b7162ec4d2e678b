import { randomBytes, randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createMemoryStorage } from "@/tests/support/memory-storage";
import { createEncryptedStorage } from "./encrypted-storage";

const MARKER = "marker 青霉素 𠮷";
const services = {
  random: { createUuid: randomUUID, getRandomBytes: (byteCount: number) => randomBytes(byteCount) },
  secureStorage: createMemoryStorage(),
  storage: createMemoryStorage(),
};
const { values } = services.storage;

beforeEach(() => {
  values.clear();
  services.secureStorage.values.clear();
});

test("round-trips text across a restart, with a fresh nonce and no plaintext", async () => {
  const storage = createEncryptedStorage("a", services);
  await Promise.all([storage.setItem("first", MARKER), storage.setItem("second", MARKER)]);
  const [first, second] = [...values.values()].map((value) => Buffer.from(value, "base64"));
  expect(first!.includes("marker")).toBe(false);
  expect(first!.subarray(0, 24)).not.toEqual(second!.subarray(0, 24));
  expect(await createEncryptedStorage("a", services).getItem("first")).toBe(MARKER);
});

test("reads a truncated, renamed or foreign entry as absent", async () => {
  const storage = createEncryptedStorage("a", services);
  await storage.setItem("entry", MARKER);
  const ciphertext = values.get("account.a.entry")!;
  values
    .set("account.a.renamed", ciphertext)
    .set("account.b.entry", ciphertext)
    .set("account.a.entry", ciphertext.slice(0, -5));
  expect(await storage.getItem("entry")).toBeNull();
  expect(await storage.getItem("renamed")).toBeNull();
  expect(await createEncryptedStorage("b", services).getItem("entry")).toBeNull();
});

test("destroys one account's key and entries, including concurrent writes", async () => {
  const storage = createEncryptedStorage("a", services);
  await createEncryptedStorage("ab", services).setItem("entry", MARKER);
  await Promise.all([storage.setItem("before", MARKER), storage.destroy(), storage.setItem("after", MARKER)]);
  expect([...values.keys()]).toEqual(["account.ab.entry"]);
  expect([...services.secureStorage.values.keys()]).toEqual(["account.ab.encryption-key"]);
});
