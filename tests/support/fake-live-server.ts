import {
  MAX_SESSION_SECONDS,
  type Segment,
  type TranslateRequest,
  type TranslateResponse,
} from "@/packages/contract";
import { RequestError, type RequestErrorCode } from "@/packages/lib/api/request-error";
import { waitForDelay } from "@/packages/lib/live/timing";
import type { LiveApi } from "@/packages/lib/live/types";
import { createFakeSpeechStream } from "./fake-speech-stream";

const REQUEST_TIMEOUT_MS = 15_000;

export interface RecordedRequest {
  route: "sessions" | "tick" | "stt" | "draft" | "translate" | "tts";
  time: number;
  body: Record<string, unknown>;
}

export interface Fault {
  /** Refuses the request before it has any effect. */
  errorCode?: RequestErrorCode;
  requestDelayMs?: number;
  /** From 15 s on, the response is lost. */
  responseDelayMs?: number;
}

/** An in-memory server of the live routes, for fake timers. Tests replace its public fields. */
export class FakeLiveServer {
  readonly requests: RecordedRequest[] = [];
  quotaSeconds = 600;
  liveMs = 0;
  getFault: (request: RecordedRequest) => Fault | false = () => false;
  /** Overrides fields of the default translation, which is `<text>`. */
  translateText: (request: TranslateRequest) => Partial<TranslateResponse> = () => ({});
  editSegment = (segment: Segment): Segment => segment;
  private stream?: ReturnType<typeof createFakeSpeechStream>;
  private lastActivityTime = 0;
  private isPaused = false;

  constructor(private readonly tokens: string[]) {}

  readonly api: LiveApi = {
    startSession: (id) =>
      this.sendRequest("sessions", { id }, undefined, () => {
        if (this.quotaSeconds === 0) throw new RequestError("quota_exhausted", "remainingSeconds is 0");
        this.restartProcess();
        this.recordActivity();
        this.liveMs = 0;
        this.isPaused = false;
        return { id, remainingSeconds: this.quotaSeconds };
      }),

    sendTick: (request) =>
      this.sendRequest("tick", request, undefined, () => {
        const elapsedSeconds = this.recordActivity();
        this.isPaused = request.isPaused ?? false;
        return { elapsedSeconds, remainingSeconds: this.quotaSeconds - elapsedSeconds };
      }),

    uploadAudio: (query, samples, signal) =>
      this.sendRequest("stt", { ...query, sampleCount: samples.length }, signal, () => {
        const elapsedSeconds = this.recordActivity();
        if (!query.flush || samples.length > 0) {
          if (elapsedSeconds === this.quotaSeconds)
            throw new RequestError("quota_exhausted", "remainingSeconds is 0");
          if (elapsedSeconds === MAX_SESSION_SECONDS)
            throw new RequestError("session_limit_reached", "Session is at its limit");
        }
        this.stream ??= createFakeSpeechStream(this.tokens, query);
        const response = this.stream(query, samples);
        return { ...response, segments: response.segments.map(this.editSegment) };
      }),

    translateText: (request, signal) =>
      this.sendRequest(request.isDraft ? "draft" : "translate", request, signal, () => ({
        text: `<${request.text}>`,
        detectedLang: request.srcLang ?? "en",
        needsReview: false,
        ...this.translateText(request),
      })),

    // The audio is the text itself, so that a fake player can tell what it played.
    synthesizeSpeech: (request, signal) =>
      this.sendRequest("tts", request, signal, () => new TextEncoder().encode(request.text).buffer),
  };

  /** Loses the audio and text in memory, and keeps the meter. */
  restartProcess(): void {
    this.stream = undefined;
  }

  setOffline(isOffline: boolean): void {
    this.getFault = () => isOffline && { errorCode: "network_error" };
  }

  listRequests(...routes: RecordedRequest["route"][]): RecordedRequest[] {
    return this.requests.filter(({ route }) => routes.includes(route));
  }

  private recordActivity(): number {
    if (!this.isPaused) this.liveMs += performance.now() - this.lastActivityTime;
    this.lastActivityTime = performance.now();
    return Math.min(Math.floor(this.liveMs / 1_000), this.quotaSeconds, MAX_SESSION_SECONDS);
  }

  private sendRequest<Response>(
    route: RecordedRequest["route"],
    body: RecordedRequest["body"],
    signal: AbortSignal | undefined,
    handleRequest: () => Response,
  ): Promise<Response> {
    const request = { route, body, time: performance.now() };
    this.requests.push(request);
    const { errorCode, requestDelayMs = 0, responseDelayMs = 0 } = this.getFault(request) || {};
    let timeout: ReturnType<typeof setTimeout>;
    let failRequest: () => void;

    return new Promise<Response>((resolve, reject) => {
      failRequest = () => reject(new RequestError("network_error", `No response from ${route}`));
      timeout = setTimeout(failRequest, REQUEST_TIMEOUT_MS);
      signal?.addEventListener("abort", failRequest);
      waitForDelay(requestDelayMs)
        .then(async () => {
          if (errorCode) throw new RequestError(errorCode, `Injected fault on ${route}`);
          const response = handleRequest();
          await waitForDelay(responseDelayMs);
          resolve(response);
        })
        .catch(reject);
    }).finally(() => {
      clearTimeout(timeout);
      signal?.removeEventListener("abort", failRequest);
    });
  }
}
