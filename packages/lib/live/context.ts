import { createStore, type StoreApi } from "zustand/vanilla";
import { type CaptionList, createCaptionList } from "./caption-list";
import { type Capture, createCapture } from "./capture";
import { createDraftTranslator } from "./draft-translator";
import { createFinalTranslator, type FinalTranslator } from "./final-translator";
import { createNotices, type Notices } from "./notices";
import { type CachingSpeechPlayer, createSpeechPlayer } from "./speech-player";
import { createRateLimiter } from "./timing";
import type { Caption, LiveDependencies, LiveSnapshot } from "./types";

/** With the uploader's 15, this is the 20 requests a second that the API guarantees to a live session. */
const MAX_TRANSLATIONS_PER_SECOND = 5;

/** The parts that outlive a session: its captions can be retried and spoken after it has ended. */
export interface LiveContext extends LiveDependencies {
  store: StoreApi<LiveSnapshot>;
  captions: CaptionList;
  notices: Notices;
  capture: Capture;
  speechPlayer: CachingSpeechPlayer;
  finalTranslator: FinalTranslator;
  translateDraft(caption: Caption): void;
}

export function createLiveContext(dependencies: LiveDependencies): LiveContext {
  const { api, services, transcriptSink } = dependencies;
  const store = createStore<LiveSnapshot>(() => ({
    status: "idle",
    sessionId: null,
    rows: [],
    captions: new Map(),
    srcLang: null,
    inputLevel: 0,
    remainingSeconds: null,
    elapsedSeconds: 0,
    notice: null,
    outcome: null,
  }));
  const captions = createCaptionList(store, transcriptSink);
  const speechPlayer = createSpeechPlayer(dependencies);
  const translationLimiter = createRateLimiter(MAX_TRANSLATIONS_PER_SECOND, 1_000);

  return {
    ...dependencies,
    store,
    captions,
    notices: createNotices(store),
    capture: createCapture(services.microphone, store, speechPlayer.store),
    speechPlayer,
    finalTranslator: createFinalTranslator(api, captions, translationLimiter),
    translateDraft: createDraftTranslator(api, captions, translationLimiter),
  };
}
