import { MutationObserver, type QueryClient } from "@tanstack/react-query";
import { MIN_SUMMARY_LINES, type Line, type Session, type SessionDetail } from "@/packages/contract";
import { queryKeys } from "../api/query-client";
import { shouldRetryRequest } from "../api/retry-policy";
import type { ApiClient } from "../api/types";
import type { TranscriptSink } from "../live/types";
import type { UserScope } from "./user-scope";
import { mergeLines } from "./writes";

export interface SessionRecorder extends TranscriptSink {
  /** Starts the session on the server and notes its owner, which is fixed from then on. */
  startSession: ApiClient["startSession"];
}

interface SessionRecorderOptions {
  api: Pick<ApiClient, "startSession" | "endSession">;
  queryClient: QueryClient;
  /** The scope of the account that is signed in or expired. */
  getUserScope(): UserScope | null;
  isSignedIn(): boolean;
  onStorageError(error: unknown): void;
}

interface Recording {
  scope: UserScope;
  startedAt: Date;
  /** Every version of every line; released when the session ends. */
  lines: Line[];
}

/** The record as far as the device knows it. `durationSec` includes pauses until the server's value replaces it. */
function createLocalDetail(id: string, { scope, startedAt, lines: lineVersions }: Recording): SessionDetail {
  const endedAt = new Date();
  const lines = mergeLines([], lineVersions);
  const session: Session = {
    id,
    userId: scope.userId,
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
    durationSec: Math.round((endedAt.getTime() - startedAt.getTime()) / 1_000),
    title: "",
    status: lines.length < MIN_SUMMARY_LINES ? "ready" : "summarising",
  };
  return { session, lines, summaries: [] };
}

/**
 * Queues the lines of sessions that an account started, also after its token has expired.
 * The lines of a guest's session are never stored, even if they change after a sign-in.
 */
export function createSessionRecorder(options: SessionRecorderOptions): SessionRecorder {
  const { api, queryClient, getUserScope, isSignedIn, onStorageError } = options;
  const recordings = new Map<string, Recording>();

  function findRecording(sessionId: string): Recording | undefined {
    const recording = recordings.get(sessionId);
    return recording?.scope === getUserScope() ? recording : undefined;
  }

  function endGuestSession(sessionId: string): void {
    const observer = new MutationObserver(queryClient, {
      mutationFn: () => api.endSession(sessionId),
      networkMode: "online",
      retry: shouldRetryRequest,
      onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.account(null) }),
    });
    // If `/end` never arrives, the server stops metering and closes the session by itself.
    observer.mutate().catch(() => undefined);
  }

  return {
    async startSession(sessionId) {
      const response = await api.startSession(sessionId);
      const scope = getUserScope();
      if (scope && isSignedIn()) recordings.set(sessionId, { scope, startedAt: new Date(), lines: [] });
      return response;
    },

    saveLine(line) {
      const recording = findRecording(line.sessionId);
      recording?.lines.push(line);
      recording?.scope.writeQueue
        .enqueueWrite({ type: "line", sessionId: line.sessionId, line })
        .catch(onStorageError);
    },

    endSession(sessionId) {
      const recording = findRecording(sessionId);
      if (!recording) return endGuestSession(sessionId);
      const { userId, writeQueue } = recording.scope;
      const detail = recording.lines.length > 0 ? createLocalDetail(sessionId, recording) : null;
      recording.lines = [];
      if (detail) queryClient.setQueryData(queryKeys.record(userId, sessionId), detail);
      writeQueue
        .enqueueWrite({ type: "end", sessionId, session: detail?.session ?? null })
        .catch(onStorageError);
    },
  };
}
