import { expect, test } from "vitest";
import { createMemoryStorage } from "@/tests/support/memory-storage";
import { createBoundedStorage } from "./bounded-storage";

const LIMITS = { maxTotalBytes: 12, maxEntryBytes: 8 };

test("evicts the least recently used entry by UTF-8 size, also after a restart", async () => {
  const storage = createMemoryStorage([["unrelated", "is never evicted"]]);
  const cache = createBoundedStorage(storage, LIMITS);
  await Promise.all([cache.setItem("a", "听懂"), cache.setItem("b", "听懂")]);

  const restartedCache = createBoundedStorage(storage, LIMITS);
  expect(await restartedCache.getItem("a")).toBe("听懂");
  await restartedCache.setItem("c", "x");
  expect([...storage.values.keys()].sort()).toEqual(["a", "c", "cache-index", "unrelated"]);
});

test("drops the previous value when the new one exceeds maxEntryBytes", async () => {
  const cache = createBoundedStorage(createMemoryStorage(), LIMITS);
  await cache.setItem("a", "12345678");
  expect(await cache.getItem("a")).toBe("12345678");
  await cache.setItem("a", "123456789");
  expect(await cache.getItem("a")).toBeNull();
});
