import { createStore, type StoreApi } from "zustand/vanilla";
import type { Language, SummaryContent } from "@/packages/contract";
import type { KeyValueStorage } from "@/packages/platform/storage/types";

const STORAGE_KEY = "drafts";

/** Summary text that was typed and not yet saved. Items may be blank. */
export interface SummaryDraft {
  lang: Language;
  content: SummaryContent;
}

/** At most one draft per session id, so two languages never hold conflicting unsaved edits. */
export type DraftStore = StoreApi<Record<string, SummaryDraft | undefined>>;

/** Drafts outlive the screen and the process. */
export function createDraftStore(
  storage: KeyValueStorage,
  onStorageError: (error: unknown) => void,
): DraftStore {
  const store: DraftStore = createStore(() => ({}));
  storage
    .getItem(STORAGE_KEY)
    .then((value) => value !== null && store.setState((drafts) => ({ ...JSON.parse(value), ...drafts })))
    .catch(onStorageError);
  store.subscribe((drafts) => storage.setItem(STORAGE_KEY, JSON.stringify(drafts)).catch(onStorageError));
  return store;
}
