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
  /** `manual`: no part of it plays automatically any more. */
  state: "translating" | "synthesizing" | "ready" | "manual";
}

export interface RelayQueue {
  /** True when Chinese speech that starts at `startMs` is relayed without a trigger of its own. */
  isRelayExpected(startMs: number): boolean;
  addEmptyRelay(segment: Segment): void;
  addRelay(captionId: string, segment: Segment): void;
  /** A hesitation after a relay keeps the continuation window open. */
  addHesitation(segment: Segment): void;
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
    message.state = "manual";
    queuedMessages.delete(message);
    for (const id of message.captionIds) {
      captions.updateCaption(id, {
        isAwaitingTap: !captions.getCaption(id)?.spoken && id !== speechPlayer.getActiveId(),
      });
    }
  }

  async function prefetchMessage(message: RelayMessage, id: string, text: string): Promise<void> {
    message.state = "synthesizing";
    if (!(await speechPlayer.prefetchSpeech({ id, text }))) requireTap(message);
    else if (queuedMessages.has(message)) message.state = "ready";
  }

  /** Resolves to whether `message` may play now. */
  async function waitUntilPlayable(message: RelayMessage): Promise<boolean> {
    while (message.state !== "manual" && !isLate(message)) {
      const parts = message.captionIds.flatMap((id) => captions.getCaption(id) ?? []);
      const isTapped = parts.some(({ id, spoken }) => spoken || id === speechPlayer.getActiveId());
      if (isTapped || parts.some(({ needsReview, state }) => needsReview || state === "failed")) break;
      if (message.state === "translating" && parts[0]?.state === "final") {
        void prefetchMessage(message, parts[0].id, parts[0].dstText);
      }
      const isReady = message.state === "ready" && parts.every(({ state }) => state === "final");
      if (isReady && canStartPlayback(message)) return true;
      await waitForDelay(POLL_INTERVAL_MS);
    }
    return false;
  }

  async function playMessage(message: RelayMessage): Promise<void> {
    if (await waitUntilPlayable(message)) {
      for (const [index, id] of message.captionIds.entries()) {
        if (message.state === "manual") break;
        const playback = speakCaption(context, id);
        const nextPart = captions.getCaption(message.captionIds[index + 1] ?? "");
        // The delay lets the player first request the next chunk of the part that is playing.
        if (nextPart)
          setTimeout(
            () => speechPlayer.prefetchSpeech({ id: nextPart.id, text: nextPart.dstText }),
            POLL_INTERVAL_MS,
          );
        if (!(await playback)) break;
      }
    }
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
        state: "translating",
      };
      message.captionIds.push(captionId);
      message.endMs = endMs;
      if (message !== lastMessage) {
        lastMessage = message;
        queuedMessages.add(message);
        lastPlayback = lastPlayback.then(() => playMessage(message));
      }
      if (!isAutoplayEnabled || message.state === "manual") requireTap(message);
    },

    addHesitation({ startMs, endMs }) {
      const message = findContinuedMessage(startMs);
      if (message) message.endMs = endMs;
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
