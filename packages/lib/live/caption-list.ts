import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Caption, CaptionRow, LiveSnapshot, TranscriptSink } from "./types";

/** Owns `rows` and `captions`. A `positionMs` counts from the start of the current session's audio. */
export interface CaptionList {
  getCaption(id: string): Caption | undefined;
  /** Replaces the caption with the same id, or inserts it in the order of speech. */
  putCaption(caption: Caption, positionMs: number): void;
  /** Like `saveCaption` and `removeCaption`, it ignores an unknown id. */
  updateCaption(id: string, changes: Partial<Caption>): void;
  saveCaption(id: string): void;
  removeCaption(id: string): void;
  markDroppedAudio(positionMs: number): void;
  addDivider(): void;
  clearRows(): void;
}

export function createCaptionList(store: StoreApi<LiveSnapshot>, sink: TranscriptSink): CaptionList {
  let entries: { row: CaptionRow; positionMs: number }[] = [];
  let dividerCount = 0;

  /** Adjacent markers show as one. All are kept, because catching up can put a caption between them. */
  function getVisibleRows(): CaptionRow[] {
    return entries
      .map(({ row }) => row)
      .filter((row, index, rows) => row.type === "caption" || row.type !== rows[index - 1]?.type);
  }

  function insertRow(row: CaptionRow, positionMs: number): CaptionRow[] {
    const index = entries.findLastIndex((entry) => entry.positionMs <= positionMs) + 1;
    entries.splice(index, 0, { row, positionMs });
    return getVisibleRows();
  }

  function getCaption(id: string): Caption | undefined {
    return store.getState().captions.get(id);
  }

  function storeCaption(caption: Caption, rows = store.getState().rows): void {
    if (shallow(getCaption(caption.id), caption)) return;
    store.setState({ rows, captions: new Map(store.getState().captions).set(caption.id, caption) });
  }

  return {
    getCaption,

    putCaption(caption, positionMs) {
      if (getCaption(caption.id)) storeCaption(caption);
      else storeCaption(caption, insertRow({ id: caption.id, type: "caption" }, positionMs));
    },

    updateCaption(id, changes) {
      const caption = getCaption(id);
      if (caption) storeCaption({ ...caption, ...changes });
    },

    saveCaption(id) {
      const caption = getCaption(id);
      if (!caption) return;
      const { state, isAwaitingTap, ...line } = caption;
      sink.saveLine(line);
    },

    removeCaption(id) {
      if (!getCaption(id)) return;
      const captions = new Map(store.getState().captions);
      captions.delete(id);
      entries = entries.filter(({ row }) => row.id !== id);
      store.setState({ rows: getVisibleRows(), captions });
    },

    markDroppedAudio(positionMs) {
      const id = `dropped-audio:${dividerCount}:${positionMs}`;
      if (entries.some(({ row }) => row.id === id)) return;
      store.setState({ rows: insertRow({ id, type: "dropped_audio" }, positionMs) });
    },

    addDivider() {
      if (entries.length === 0) return;
      // No row of the new session sorts before this position.
      entries.push({ row: { id: `divider:${dividerCount++}`, type: "divider" }, positionMs: -Infinity });
      store.setState({ rows: getVisibleRows() });
    },

    clearRows() {
      entries = [];
      store.setState({ rows: [], captions: new Map(), srcLang: null });
    },
  };
}
