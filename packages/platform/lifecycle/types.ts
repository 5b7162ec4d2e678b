export interface Lifecycle {
  /** Reports each move to or from the background. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
