import type { Segment, SttResponse } from "@/packages/contract";
import type { AudioQueue } from "./audio-queue";
import type { LiveContext } from "./context";
import { speakCaption } from "./speak-caption";
import { waitForDelay } from "./timing";

const EMPTY_RELAY_WINDOW_MS = 10_000;
const CONTINUATION_WINDOW_MS = 1_500;
const AUTOPLAY_WINDOW_MS = 8_000;
/** Speech that the server needs before it reports a segment. */
const DETECTION_DELAY_MS = 200;
/** An older response says nothing about whether somebody is speaking now. */
const MAX_RESPONSE_AGE_MS = 1_000;
const POLL_INTERVAL_MS = 20;

/** A relay with its continuations. It plays whole or not at all, since a part could lack its condition. */
interface RelayMessage {
  captionIds: string[];
  endMs: number;
  /** True once no part of it may play automatically any more. */
  isManual: boolean;
}

export interface RelayQueue {
  /** True when Chinese speech that starts at `startMs` is relayed without a trigger of its own. */
  isRelayExpected(startMs: number): boolean;
  addEmptyRelay(segment: Segment): void;
  addRelay(captionId: string, segment: Segment): void;
  updateSpeechState(response: SttResponse): void;
  /** While disabled, every relay waits for a tap, including those already queued. */
  setAutoplay(isEnabled: boolean): void;
}

export function createRelayQueue(
  context: LiveContext,
  audio: Pick<AudioQueue, "getPositionMs" | "getConfirmedMs">,
): RelayQueue {
  const { captions, notices, speechPlayer } = context;
  const queuedMessages = new Set<RelayMessage>();
  let lastMessage: RelayMessage | undefined;
  let lastPlayback = Promise.resolve();
  let emptyRelayEndMs = -Infinity;
  /** Start of the earliest segment that is not final. */
  let pendingStartMs = Infinity;
  let isSpeechActive = false;
  let isAutoplayEnabled = true;

  function findContinuedMessage(startMs: number): RelayMessage | undefined {
    return lastMessage && startMs - lastMessage.endMs <= CONTINUATION_WINDOW_MS ? lastMessage : undefined;
  }

  function isResponseRecent(): boolean {
    return audio.getPositionMs() - audio.getConfirmedMs() <= MAX_RESPONSE_AGE_MS;
  }

  function isLate(message: RelayMessage): boolean {
    const isContinuing = findContinuedMessage(pendingStartMs) === message && isResponseRecent();
    return !isContinuing && audio.getPositionMs() - message.endMs > AUTOPLAY_WINDOW_MS;
  }

  /** Playback mutes the microphone, so it waits until no continuation can begin and nobody is speaking. */
  function canStartPlayback({ endMs }: RelayMessage): boolean {
    const isWindowClosed = audio.getConfirmedMs() >= endMs + CONTINUATION_WINDOW_MS + DETECTION_DELAY_MS;
    const isSilent = isResponseRecent() && !isSpeechActive && pendingStartMs === Infinity;
    return isWindowClosed && isSilent && speechPlayer.getActiveId() === null;
  }

  function requireTap(message: RelayMessage): void {
    message.isManual = true;
    queuedMessages.delete(message);
    for (const id of message.captionIds) {
      captions.updateCaption(id, {
        isAwaitingTap: !captions.getCaption(id)?.spoken && id !== speechPlayer.getActiveId(),
      });
    }
  }

  /** Synthesizes each part as soon as it is translated, and resolves to whether `message` may play now. */
  async function waitUntilPlayable(message: RelayMessage): Promise<boolean> {
    const speechStates = new Map<string, "loading" | "ready" | "failed">();
    while (!message.isManual && !isLate(message)) {
      for (const id of message.captionIds) {
        const part = captions.getCaption(id);
        if (!part || part.needsReview || part.state === "failed" || speechStates.get(id) === "failed")
          return false;
        if (part.spoken || id === speechPlayer.getActiveId()) return false;
        if (part.state !== "final" || speechStates.has(id)) continue;
        speechStates.set(id, "loading");
        void speechPlayer
          .prefetchSpeech({ id, text: part.dstText })
          .then((isReady) => speechStates.set(id, isReady ? "ready" : "failed"));
      }
      if (message.captionIds.every((id) => speechStates.get(id) === "ready") && canStartPlayback(message))
        return true;
      await waitForDelay(POLL_INTERVAL_MS);
    }
    return false;
  }

  async function playMessage(message: RelayMessage): Promise<void> {
    let shouldContinue = await waitUntilPlayable(message);
    for (const id of message.captionIds)
      shouldContinue &&= !message.isManual && (await speakCaption(context, id));
    requireTap(message);
  }

  return {
    isRelayExpected: (startMs) =>
      startMs - emptyRelayEndMs <= EMPTY_RELAY_WINDOW_MS || !!findContinuedMessage(startMs),

    addEmptyRelay({ endMs }) {
      emptyRelayEndMs = endMs;
      const remainingMs = endMs + EMPTY_RELAY_WINDOW_MS - audio.getPositionMs();
      if (remainingMs > 0) notices.showNotice("empty_relay", remainingMs);
    },

    addRelay(captionId, { startMs, endMs }) {
      emptyRelayEndMs = -Infinity;
      notices.hideNotice("empty_relay");
      const message: RelayMessage = findContinuedMessage(startMs) ?? {
        captionIds: [],
        endMs,
        isManual: false,
      };
      message.captionIds.push(captionId);
      message.endMs = endMs;
      if (message !== lastMessage) {
        lastMessage = message;
        queuedMessages.add(message);
        lastPlayback = lastPlayback.then(() => playMessage(message));
      }
      if (!isAutoplayEnabled || message.isManual) requireTap(message);
    },

    updateSpeechState(response) {
      isSpeechActive = response.isSpeechActive;
      pendingStartMs = response.segments.find(({ isFinal }) => !isFinal)?.startMs ?? Infinity;
    },

    setAutoplay(isEnabled) {
      isAutoplayEnabled = isEnabled;
      if (!isEnabled) queuedMessages.forEach(requireTap);
    },
  };
}
