import { LRUCache } from "lru-cache";
import {
  JOB_PRIORITIES,
  type JobOptions,
  type JobPriority,
  type TranslationRequest,
  type Translator,
} from "../inference/engines";

/** Bound on the source and translated characters that one session keeps. */
const MAX_CACHED_CHARACTERS = 20_000;
/** An earlier draft of a sentence is among this many most recently used entries. */
const HYPOTHESIS_SEARCH_COUNT = 8;

interface CachedTranslation {
  text: string;
  translation: string;
}

interface PendingCall {
  result: Promise<string>;
  priority: JobPriority;
  controller: AbortController;
  subscriberCount: number;
}

function tokenizeText(text: string): string[] {
  return text.toLowerCase().match(/\p{Script=Han}|[a-z\d']+/gu) ?? [];
}

/** Returns the translation of the recent entry that shares the most tokens, and at least half of its own, with `text`. */
function findHypothesis(text: string, recentEntries: CachedTranslation[]): string | undefined {
  const tokens = new Set(tokenizeText(text));
  let best: { translation?: string; sharedCount: number } = { sharedCount: 0 };
  for (const entry of recentEntries) {
    const entryTokens = tokenizeText(entry.text);
    const sharedCount = entryTokens.filter((token) => tokens.has(token)).length;
    if (sharedCount > best.sharedCount && sharedCount * 2 >= entryTokens.length) {
      best = { translation: entry.translation, sharedCount };
    }
  }
  return best.translation;
}

function canJoinCall(call: PendingCall, priority: JobPriority): boolean {
  const isUrgentEnough = JOB_PRIORITIES.indexOf(call.priority) <= JOB_PRIORITIES.indexOf(priority);
  return isUrgentEnough && !call.controller.signal.aborted;
}

/** Waits for `call` until `signal` aborts. The call itself is aborted when its last subscriber leaves. */
function subscribeToCall(call: PendingCall, signal: AbortSignal | undefined): Promise<string> {
  call.subscriberCount += 1;
  return new Promise((resolve, reject) => {
    const unsubscribe = (): void => {
      call.subscriberCount -= 1;
      reject(signal?.reason);
      // Deferred, so that the draft that superseded this subscriber can take the call over.
      setImmediate(() => {
        if (call.subscriberCount === 0) call.controller.abort(signal?.reason);
      });
    };
    signal?.addEventListener("abort", unsubscribe, { once: true });
    void call.result.then(resolve, reject).finally(() => signal?.removeEventListener("abort", unsubscribe));
  });
}

/**
 * Wraps `translator` with one session's memory: a text is translated once, concurrent callers share
 * the call unless it is less urgent than they are, and an earlier draft supplies the hypothesis.
 */
export function createCachingTranslator(translator: Translator): Translator {
  const pendingCalls = new Map<string, PendingCall>();
  const cache = new LRUCache<string, CachedTranslation>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: ({ translation }, key) => key.length + translation.length,
  });

  function startCall(key: string, request: TranslationRequest, job: JobOptions): PendingCall {
    const controller = new AbortController();
    const hypothesis = findHypothesis(request.text, [...cache.values()].slice(0, HYPOTHESIS_SEARCH_COUNT));
    const result = translator
      .translate({ ...request, hypothesis }, { ...job, signal: controller.signal })
      .then((translation) => {
        cache.set(key, { text: request.text, translation });
        return translation;
      })
      .finally(() => {
        if (pendingCalls.get(key) === call) pendingCalls.delete(key);
      });
    const call: PendingCall = { result, priority: job.priority, controller, subscriberCount: 0 };
    pendingCalls.set(key, call);
    return call;
  }

  return {
    async translate(request, job) {
      job.signal?.throwIfAborted();
      // Partial and final recognition often differ only in letter case and the closing period.
      const key = `${request.srcLang}:${request.text.toLowerCase().replace(/[.。]$/, "")}`;
      const cached = cache.get(key);
      if (cached) return cached.translation;
      const pendingCall = pendingCalls.get(key);
      const isShared = pendingCall !== undefined && canJoinCall(pendingCall, job.priority);
      return subscribeToCall(isShared ? pendingCall : startCall(key, request, job), job.signal);
    },
  };
}
