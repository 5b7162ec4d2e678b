import { randomBytes, randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import snapshot from "@/tests/fixtures/storage/phone-0.1.0.json";
import { createMemoryStorage } from "@/tests/support/memory-storage";
import { createSettingsStore } from "./settings-store";
import { createDraftStore } from "./sync/draft-store";
import { createEncryptedStorage } from "./sync/encrypted-storage";
import { createWriteLog } from "./sync/write-log";

// The snapshot is what release 0.1.0 stores on a phone. Never regenerate it: migrate it instead.

const storage = createMemoryStorage(Object.entries(snapshot.storage));
const accountStorage = createEncryptedStorage("user-1", {
  random: { createUuid: randomUUID, getRandomBytes: (byteCount) => randomBytes(byteCount) },
  secureStorage: createMemoryStorage(Object.entries(snapshot.secureStorage)),
  storage,
});

test("reads the settings of 0.1.0", async () => {
  await expect.poll(createSettingsStore(storage).getState).toMatchObject({
    voiceId: "v3",
    captionSize: "XL",
    splitDefault: true,
    language: "zh",
    hasSeenGuestNotice: true,
  });
});

test("reads the queued writes of 0.1.0 in order", async () => {
  const log = createWriteLog(accountStorage);
  await log.loadEntries();
  expect(log.store.getState().entries.map(({ write }) => write)).toMatchObject([
    { type: "line", line: { srcText: "Do not drive.", dstText: "不要开车。" } },
    { type: "end" },
    { type: "summary", lang: "en", request: { followUps: ["Call on Friday."] } },
    { type: "delete" },
  ]);
});

test("reads the unsaved summary text of 0.1.0", async () => {
  const drafts = createDraftStore(accountStorage, (error) => expect.unreachable(String(error)));
  await expect
    .poll(() => Object.values(drafts.getState()))
    .toMatchObject([{ lang: "zh", content: { keyPoints: ["带上护照"] } }]);
});

test.each([
  ["{", "v1"],
  ['{"version":1,"state":{"captionSize":"XXL","voiceId":"v2"}}', "v2"],
])("starts with defaults for what is invalid in the settings %s", async (value, voiceId) => {
  const store = createSettingsStore(createMemoryStorage([["settings", value]]));
  await expect.poll(store.getState).toMatchObject({ isHydrated: true, captionSize: "M", voiceId });
});
