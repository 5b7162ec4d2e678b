import type { Frame } from "./frames";
import type { RecognizedSpan } from "./pending-segment";

export interface RecognizeStep {
  type: "recognize";
  /** `partial` gives draft text and `probe` a language, both with the fast model. `final` uses the accurate one. */
  purpose: "partial" | "probe" | "final";
  frames: readonly Frame[];
  /** Marks a partial that only refreshes the draft, and so yields to all other live work. */
  isOptional?: boolean;
}

interface SplitStep {
  type: "split";
  frameIndex: number;
}

/** The next action for a pending segment. `wait` means that the decision needs more audio. */
export type Step = RecognizeStep | SplitStep | { type: "commit"; result: RecognizedSpan } | { type: "wait" };
