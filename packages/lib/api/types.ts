import type * as Contract from "@/packages/contract";

export interface Credentials {
  getToken(): Promise<string>;
  /** Called with the token that the server refused. Returning true repeats the request once with a new token. */
  onUnauthorized?(token: string): boolean;
}

/** One method per route. Each sends one request, validates the response and rejects with a `RequestError`. */
export interface ApiClient {
  /** Resolves for both 200 and 503. */
  getHealth(): Promise<Contract.HealthResponse>;

  registerGuest(request: Contract.GuestRequest): Promise<Contract.TokenResponse>;
  getProviderConfig(): Promise<Contract.ProviderConfig>;
  signIn(request: Contract.SignInRequest): Promise<Contract.TokenResponse>;
  signOut(): Promise<void>;
  getAccount(): Promise<Contract.Account>;
  deleteAccount(): Promise<void>;
  redeemInvite(code: string): Promise<Contract.Account>;
  recordEntitlement(receipt: string): Promise<Contract.Account>;

  startSession(sessionId: string): Promise<Contract.StartSessionResponse>;
  sendTick(request: Contract.TickRequest): Promise<Contract.TickResponse>;
  endSession(sessionId: string): Promise<Contract.Session>;
  uploadAudio(
    query: Contract.SttQuery,
    samples: Int16Array,
    signal?: AbortSignal,
  ): Promise<Contract.SttResponse>;
  translateText(
    request: Contract.TranslateRequest,
    signal?: AbortSignal,
  ): Promise<Contract.TranslateResponse>;
  synthesizeSpeech(request: Contract.TtsRequest, signal?: AbortSignal): Promise<ArrayBuffer>;

  saveLines(sessionId: string, lines: Contract.Line[]): Promise<void>;
  listSessions(cursor?: string): Promise<Contract.SessionPage>;
  getSessionDetail(sessionId: string): Promise<Contract.SessionDetail>;
  deleteSession(sessionId: string): Promise<void>;
  saveSummary(
    sessionId: string,
    lang: Contract.Language,
    request: Contract.SaveSummaryRequest,
  ): Promise<Contract.Summary>;
  retrySummary(sessionId: string): Promise<Contract.Session>;
}
