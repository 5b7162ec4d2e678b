import type { Clock } from "../clock";
import { ApiError } from "../http/api-error";

/** A live client uploads every 100 ms; a longer gap than this ends its stream. */
const MAX_UPLOAD_GAP_MS = 3_000;
/** A shorter run of uploads is a single clip, which occupies the engines only once. */
const MIN_STREAM_DURATION_MS = 1_000;
const RETRY_AFTER_SECONDS = 30;

/** Admission control. Only owners who are streaming audio count, so an idle session blocks nobody. */
export interface CapacityTracker {
  recordUpload(ownerId: string): void;
  removeStream(ownerId: string): void;
  /** Throws `server_busy` when `maxLiveSessions` other owners are streaming. */
  assertCapacity(ownerId: string): void;
}

export function createCapacityTracker(maxLiveSessions: number, clock: Clock): CapacityTracker {
  const streams = new Map<string, { startedAt: number; lastUploadAt: number }>();

  function getStreamDurationMs(ownerId: string): number | undefined {
    const stream = streams.get(ownerId);
    if (!stream || clock.now() - stream.lastUploadAt > MAX_UPLOAD_GAP_MS) return undefined;
    return stream.lastUploadAt - stream.startedAt;
  }

  return {
    recordUpload(ownerId) {
      const now = clock.now();
      const startedAt = getStreamDurationMs(ownerId) === undefined ? now : streams.get(ownerId)!.startedAt;
      streams.set(ownerId, { startedAt, lastUploadAt: now });
    },

    removeStream(ownerId) {
      streams.delete(ownerId);
    },

    assertCapacity(ownerId) {
      const streamCount = [...streams.keys()].filter(
        (otherId) => otherId !== ownerId && (getStreamDurationMs(otherId) ?? 0) >= MIN_STREAM_DURATION_MS,
      ).length;
      if (streamCount < maxLiveSessions) return;
      throw new ApiError("server_busy", `The server is at its limit of ${maxLiveSessions} live sessions`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    },
  };
}
