import type { StoreApi } from "zustand/vanilla";
import type { Language, Line, VoiceId } from "@/packages/contract";
import type { AppServices } from "@/packages/platform/services";
import type { RequestErrorCode } from "../api/request-error";
import type { ApiClient } from "../api/types";

export interface Caption extends Line {
  /**
   * `draft`: the speech is still being recognized. `translating`: `srcText` is final and `dstText` is
   * the last draft, possibly empty. `failed`: `dstText` is empty until a retry succeeds.
   */
  state: "draft" | "translating" | "final" | "failed";
  /** True on a relay that was not spoken automatically, because it was late, needs review or was cut short. */
  isAwaitingTap: boolean;
}

/** `dropped_audio` marks speech that may be missing; `divider` separates two sessions. */
export interface CaptionRow {
  /** For a `caption` row, the key in `LiveSnapshot.captions`. */
  id: string;
  type: "caption" | "dropped_audio" | "divider";
}

export type LiveStatus = "idle" | "starting" | "listening" | "paused" | "stopping";

export type LiveNotice = "reconnecting" | "not_hearing" | "empty_relay" | "quota_low" | "session_limit_near";

/** Why the last start attempt or session finished. `stopped` is the user's own Stop. */
export type EndReason = "stopped" | "permission_denied" | "microphone_failed" | RequestErrorCode;

export interface LiveOutcome {
  reason: EndReason;
  /** Null when no session was started. */
  sessionId: string | null;
  lineCount: number;
}

export interface LiveSnapshot {
  status: LiveStatus;
  sessionId: string | null;
  /** Keeps its identity unless a row is added or removed, so a draft update renders one row. */
  rows: readonly CaptionRow[];
  captions: ReadonlyMap<string, Caption>;
  /** Source language of the most recent speech. */
  srcLang: Language | null;
  /** Microphone level from 0 to 1. */
  inputLevel: number;
  /** Null until the server has reported it. Both counters advance every second while listening. */
  remainingSeconds: number | null;
  elapsedSeconds: number;
  /** The most urgent current notice. */
  notice: LiveNotice | null;
  /** Set in the update that returns `status` to `idle`; cleared by the next start. */
  outcome: LiveOutcome | null;
}

export interface PlaybackSnapshot {
  /** The `id` of the most recent `speakText` call. */
  id: string | null;
  /** `failed` returns to `idle` after a few seconds. */
  status: "idle" | "loading" | "playing" | "failed";
}

export interface SpeechPlayer {
  store: StoreApi<PlaybackSnapshot>;
  /** Replaces any current playback. Never rejects; resolves to whether all of `text` was played. */
  speakText(request: { id: string; text: string; voiceId?: VoiceId }): Promise<boolean>;
  cancelPlayback(): void;
}

/** Persists a session. Calls arrive in order, and a line is passed again after each change. */
export interface TranscriptSink {
  saveLine(line: Line): void;
  /** Sends `/sessions/:id/end` after the lines saved so far. */
  endSession(sessionId: string): void;
}

export type LiveApi = Pick<
  ApiClient,
  "startSession" | "sendTick" | "uploadAudio" | "translateText" | "synthesizeSpeech"
>;

export type LiveServices = Pick<
  AppServices,
  "audioPlayer" | "haptics" | "keepAwake" | "lifecycle" | "microphone" | "random"
>;

export interface LiveDependencies {
  api: LiveApi;
  services: LiveServices;
  transcriptSink: TranscriptSink;
  getVoiceId(): VoiceId;
}

/** No method rejects: failures appear in the snapshot. */
export interface LiveController {
  store: StoreApi<LiveSnapshot>;
  /** All playback goes through this player, which mutes the capture of a live session. */
  speechPlayer: SpeechPlayer;
  startSession(): Promise<void>;
  /** Resolves once the last words are translated and passed to the sink. */
  stopSession(): Promise<void>;
  pauseSession(): void;
  resumeSession(): void;
  retryTranslation(captionId: string): void;
  /** Speaks the caption's English and marks it `spoken`. */
  speakCaption(captionId: string): void;
  /** Removes the captions of ended sessions. Has no effect unless `status` is `idle`. */
  clearCaptions(): void;
}
