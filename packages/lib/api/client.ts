import axios, { type AxiosRequestConfig } from "axios";
import type { ZodType } from "zod";
import * as contract from "@/packages/contract";
import { RequestError } from "./request-error";
import type { ApiClient, Credentials } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestConfig extends AxiosRequestConfig {
  isPublic?: boolean;
  hasRenewedToken?: boolean;
}

function decodeJson(bytes: ArrayBuffer): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** A body outside the contract comes from a proxy or captive portal, so it counts as a network error. */
function parseBody<Body>(schema: ZodType<Body>, bytes: ArrayBuffer): Body {
  try {
    return schema.parse(decodeJson(bytes));
  } catch {
    throw new RequestError("network_error", "Response body does not match the API contract");
  }
}

export function createApiClient(baseUrl: string, credentials: Credentials): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: "arraybuffer",
  });

  async function sendRequest(method: string, url: string, config: RequestConfig = {}): Promise<ArrayBuffer> {
    const token = config.isPublic ? undefined : await credentials.getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      const response = await http.request<ArrayBuffer>({ ...config, method, url, headers });
      // axios returns a Buffer under Node and an ArrayBuffer elsewhere.
      return new Uint8Array(response.data).buffer;
    } catch (error) {
      if (!axios.isAxiosError<ArrayBuffer>(error)) throw error;
      if (!error.response) throw new RequestError("network_error", `${method} ${url}: ${error.message}`);
      const { code, message } = parseBody(contract.errorResponseSchema, error.response.data).error;
      const canRenewToken = token && code === "unauthorized" && credentials.onUnauthorized?.(token);
      if (canRenewToken && !config.hasRenewedToken) {
        return sendRequest(method, url, { ...config, hasRenewedToken: true });
      }
      throw new RequestError(code, message);
    }
  }

  async function requestJson<Body>(
    schema: ZodType<Body>,
    ...request: Parameters<typeof sendRequest>
  ): Promise<Body> {
    return parseBody(schema, await sendRequest(...request));
  }

  async function requestEmpty(...request: Parameters<typeof sendRequest>): Promise<void> {
    await sendRequest(...request);
  }

  return {
    getHealth: () =>
      requestJson(contract.healthResponseSchema, "GET", "/health", {
        isPublic: true,
        validateStatus: (status) => status === 200 || status === 503,
      }),

    registerGuest: (data) =>
      requestJson(contract.tokenResponseSchema, "POST", "/auth/guest", { data, isPublic: true }),
    getProviderConfig: () =>
      requestJson(contract.providerConfigSchema, "POST", "/auth/provider", { data: {}, isPublic: true }),
    signIn: (data) => requestJson(contract.tokenResponseSchema, "POST", "/auth/session", { data }),
    signOut: () => requestEmpty("DELETE", "/auth/session"),
    getAccount: () => requestJson(contract.accountSchema, "GET", "/account"),
    deleteAccount: () => requestEmpty("DELETE", "/account"),
    redeemInvite: (code) =>
      requestJson(contract.accountSchema, "POST", "/invites/redeem", { data: { code } }),
    recordEntitlement: (receipt) =>
      requestJson(contract.accountSchema, "POST", "/billing/entitlement", { data: { receipt } }),

    startSession: (id) =>
      requestJson(contract.startSessionResponseSchema, "POST", "/sessions", { data: { id } }),
    sendTick: (data) => requestJson(contract.tickResponseSchema, "POST", "/usage/tick", { data }),
    endSession: (id) => requestJson(contract.sessionSchema, "POST", `/sessions/${id}/end`, { data: {} }),
    uploadAudio: (params, samples, signal) =>
      requestJson(contract.sttResponseSchema, "POST", "/stt", {
        params,
        signal,
        // axios sends a view's whole backing buffer, so copy `samples` to one of the exact size.
        data: samples.slice().buffer,
        headers: { "Content-Type": "application/octet-stream" },
      }),
    translateText: (data, signal) =>
      requestJson(contract.translateResponseSchema, "POST", "/translate", { data, signal }),
    synthesizeSpeech: (data, signal) => sendRequest("POST", "/tts", { data, signal }),

    saveLines: (id, lines) => requestEmpty("POST", `/sessions/${id}/lines`, { data: { lines } }),
    listSessions: (cursor) =>
      requestJson(contract.sessionPageSchema, "GET", "/sessions", { params: { cursor } }),
    getSessionDetail: (id) => requestJson(contract.sessionDetailSchema, "GET", `/sessions/${id}`),
    deleteSession: (id) => requestEmpty("DELETE", `/sessions/${id}`),
    saveSummary: (id, lang, data) =>
      requestJson(contract.summarySchema, "PUT", `/sessions/${id}/summary/${lang}`, { data }),
    retrySummary: (sessionId) =>
      requestJson(contract.sessionSchema, "POST", "/summarize", { data: { sessionId, noTraining: true } }),
  };
}
