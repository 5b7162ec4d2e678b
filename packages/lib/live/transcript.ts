import type { Segment, SttResponse } from "@/packages/contract";
import type { AudioQueue } from "./audio-queue";
import type { LiveContext } from "./context";
import { classifyPhrase, isHesitation } from "./phrase";
import type { RelayQueue } from "./relay";
import type { Caption } from "./types";

interface TranscriptOptions {
  sessionId: string;
  audio: AudioQueue;
  relays: RelayQueue;
  /** Cancels the session's translations. */
  signal: AbortSignal;
}

/** Turns one session's segments into captions. */
export interface Transcript {
  /** Each final segment must be passed exactly once, in index order. */
  applyResponse(response: SttResponse): void;
  /** For an upload that could not finish: the drafts on screen become lines that need review. */
  keepDrafts(): void;
  retryFailedLines(): void;
  getLineCount(): number;
}

export function createTranscript(
  context: LiveContext,
  { sessionId, audio, relays, signal }: TranscriptOptions,
): Transcript {
  const { store, captions, finalTranslator } = context;
  /** The segments that are on screen as drafts, by caption id. */
  const draftSegments = new Map<string, Segment>();
  const lineIds: string[] = [];

  const getCaptionId = ({ index }: Segment): string => `${sessionId}:${index}`;

  function showSegment(
    segment: Segment,
    content: Pick<Caption, "kind" | "srcLang" | "srcText" | "state" | "needsReview">,
  ): Caption {
    const id = getCaptionId(segment);
    const draft = captions.getCaption(id);
    const caption: Caption = {
      ...content,
      id,
      sessionId,
      seq: lineIds.length,
      ts: draft?.ts ?? new Date(Date.now() - (audio.getPositionMs() - segment.startMs)).toISOString(),
      dstText: draft?.srcLang === content.srcLang ? draft.dstText : "",
      spoken: false,
      isAwaitingTap: false,
    };
    if (!draft && audio.isAfterGap(segment.startMs)) captions.markDroppedAudio(segment.startMs);
    captions.putCaption(caption, segment.startMs);
    return caption;
  }

  function removeDraft(id: string): undefined {
    draftSegments.delete(id);
    captions.removeCaption(id);
  }

  function applyDraft(segment: Segment): Caption | undefined {
    const { kind, ...source } = classifyPhrase(segment.text, segment.language);
    if (kind === "empty_relay") return removeDraft(getCaptionId(segment));
    if (kind === "blank") return undefined;
    draftSegments.set(getCaptionId(segment), segment);
    // The partial recognizer mishears the trigger, so only final text makes a relay.
    return showSegment(segment, {
      ...source,
      kind: kind === "heard" ? kind : "said",
      state: "draft",
      needsReview: false,
    });
  }

  function applyFinal(segment: Segment): Caption | undefined {
    const id = getCaptionId(segment);
    const { kind, ...source } = classifyPhrase(segment.text, segment.language);
    if (kind === "empty_relay") relays.addEmptyRelay(segment);
    if (kind === "empty_relay" || kind === "blank") return removeDraft(id);

    const isImplicitRelay =
      kind === "said" && relays.isRelayExpected(segment.startMs) && !isHesitation(source.srcText);
    const isRelay = kind === "relay" || isImplicitRelay;
    const isEndMissing = audio.isBeforeGap(segment.endMs);
    // A relay that lost either end must not be spoken as if it were whole.
    const isIncompleteRelay =
      (isRelay && isEndMissing) || (isImplicitRelay && audio.isAfterGap(segment.startMs));
    const needsReview = !!segment.needsReview || isIncompleteRelay;
    const caption = showSegment(segment, {
      ...source,
      kind: isRelay ? "relay" : kind,
      state: "translating",
      needsReview,
    });
    if (isEndMissing) captions.markDroppedAudio(segment.endMs);
    draftSegments.delete(id);
    lineIds.push(id);
    finalTranslator.translateCaption(id, signal);
    if (isRelay) relays.addRelay(id, segment);
    return caption;
  }

  return {
    applyResponse(response) {
      relays.updateSpeechState(response);
      const newestCaption = response.segments
        .map((segment) => (segment.isFinal ? applyFinal(segment) : applyDraft(segment)))
        .findLast((caption) => caption !== undefined);

      // A restarted server can find fewer segments in the same audio.
      const listedIds = response.segments.map(getCaptionId);
      for (const [id, { endMs }] of draftSegments) {
        if (!listedIds.includes(id) && endMs <= audio.getConfirmedMs()) removeDraft(id);
      }

      if (!newestCaption) return;
      if (newestCaption.srcLang !== store.getState().srcLang)
        store.setState({ srcLang: newestCaption.srcLang });
      if (newestCaption.state === "draft") context.translateDraft(newestCaption);
    },

    keepDrafts: () => draftSegments.forEach((segment) => applyFinal({ ...segment, needsReview: true })),
    retryFailedLines: () => lineIds.forEach((id) => finalTranslator.retryCaption(id, signal)),
    getLineCount: () => lineIds.length,
  };
}
