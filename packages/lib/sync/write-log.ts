import { createStore, type StoreApi } from "zustand/vanilla";
import type { EnumerableStorage } from "@/packages/platform/storage/types";
import type { RequestErrorCode } from "../api/request-error";
import type { Write } from "./writes";

const KEY_PREFIX = "write.";

export interface LogEntry {
  index: number;
  write: Write;
  /** Set once the server has refused the write. It is then kept, unsent, until the user retries or discards it. */
  refusalCode?: RequestErrorCode;
}

export interface WriteLogState {
  /** Writes that the server has not acknowledged, oldest first. */
  entries: readonly LogEntry[];
}

/** Each method updates `store` even when storage fails, so that a write can still be sent from memory. */
export interface WriteLog {
  store: StoreApi<WriteLogState>;
  /** Resolves once the entries of earlier runs are in `store`. */
  loadEntries(): Promise<void>;
  appendWrite(write: Write): Promise<void>;
  removeEntries(entries: readonly LogEntry[]): Promise<void>;
  setRefusalCode(entries: readonly LogEntry[], refusalCode: RequestErrorCode | undefined): Promise<void>;
}

function isSuperseded({ write }: LogEntry, laterWrite: Write): boolean {
  if (write.sessionId !== laterWrite.sessionId) return false;
  if (write.type === "line" && laterWrite.type === "line") return write.line.id === laterWrite.line.id;
  if (write.type === "summary" && laterWrite.type === "summary") return write.lang === laterWrite.lang;
  return laterWrite.type === "delete";
}

/** Stores one entry per write, so that appending costs the same however long the log is. */
export function createWriteLog(storage: EnumerableStorage): WriteLog {
  const store = createStore<WriteLogState>(() => ({ entries: [] }));
  let loading: Promise<void> | null = null;
  let nextIndex = 0;

  async function readEntries(): Promise<void> {
    const entries: LogEntry[] = [];
    for (const key of await storage.getAllKeys()) {
      const value = key.startsWith(KEY_PREFIX) ? await storage.getItem(key) : null;
      if (value !== null) entries.push(JSON.parse(value) as LogEntry);
    }
    entries.sort((first, second) => first.index - second.index);
    nextIndex = (entries.at(-1)?.index ?? -1) + 1;
    store.setState({ entries });
  }

  function loadEntries(): Promise<void> {
    loading ??= readEntries().catch((error: unknown) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  function storeEntry(entry: LogEntry): Promise<void> {
    return storage.setItem(KEY_PREFIX + entry.index, JSON.stringify(entry));
  }

  async function removeEntries(removedEntries: readonly LogEntry[]): Promise<void> {
    const indexes = new Set(removedEntries.map(({ index }) => index));
    store.setState(({ entries }) => ({ entries: entries.filter(({ index }) => !indexes.has(index)) }));
    await Promise.all([...indexes].map((index) => storage.removeItem(KEY_PREFIX + index)));
  }

  return {
    store,
    loadEntries,
    removeEntries,

    async appendWrite(write) {
      await loadEntries();
      const { entries } = store.getState();
      const entry = { index: nextIndex++, write };
      store.setState({ entries: [...entries, entry] });
      // The new entry is stored first, so an interruption cannot lose both versions.
      await Promise.all([
        storeEntry(entry),
        removeEntries(entries.filter((earlier) => isSuperseded(earlier, write))),
      ]);
    },

    async setRefusalCode(changedEntries, refusalCode) {
      const indexes = new Set(changedEntries.map(({ index }) => index));
      const entries = store
        .getState()
        .entries.map((entry) => (indexes.has(entry.index) ? { ...entry, refusalCode } : entry));
      store.setState({ entries });
      await Promise.all(entries.filter(({ index }) => indexes.has(index)).map(storeEntry));
    },
  };
}
