import OpenAI, { APIConnectionError, APIError } from "openai";
import type { z } from "zod";
import { ApiError } from "@/apps/server/http/api-error";
import type { EngineKind } from "@/packages/contract";
import type { JobOptions } from "../engines";
import { createBusyError, createUnavailableError } from "../errors";
import { DRAFT_PRIORITIES } from "../worker/job-order";

/** Drafts are refused from half of this. */
const MAX_PENDING_REQUESTS = 512;
const SUMMARY_TIMEOUT_FACTOR = 25;

export interface RemoteSettings {
  kind: EngineKind;
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

/** Overrides every option that the client would otherwise read from an `OPENAI_*` variable. */
function createClient({ url, apiKey }: RemoteSettings): OpenAI {
  return new OpenAI({
    baseURL: url,
    apiKey: "unused",
    logLevel: "off",
    maxRetries: 0,
    // No option disables OPENAI_CUSTOM_HEADERS, so the headers are replaced. A redirect could send text elsewhere.
    fetch(input, init) {
      const contentType = new Headers(init?.headers).get("content-type");
      const headers = {
        ...(contentType && { "content-type": contentType }),
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      };
      return fetch(input, { ...init, headers, redirect: "manual" });
    },
  });
}

/** Uses no text of the engine's response, which can quote the request. */
function toApiError(kind: EngineKind, error: unknown): ApiError {
  if (error instanceof APIConnectionError) return createUnavailableError(`The remote ${kind} is unreachable`);
  if (!(error instanceof APIError))
    return new ApiError("engine_failed", `The remote ${kind} sent an invalid response`);
  const message = `The remote ${kind} answered HTTP ${error.status}`;
  if (error.status === 429) return createBusyError(message);
  if (error.status === 504) return new ApiError("engine_timeout", message);
  return [502, 503].includes(error.status)
    ? createUnavailableError(message)
    : new ApiError("engine_failed", message);
}

/** A self-hosted engine with an OpenAI-compatible API. The engine does its own batching and queuing. */
export class RemoteEndpoint {
  private readonly client: OpenAI;
  private pendingCount = 0;

  /** `onOutcome` receives the error of each finished request, or nothing after a success. */
  constructor(
    readonly settings: RemoteSettings,
    private readonly onOutcome: (error?: ApiError) => void,
  ) {
    this.client = createClient(settings);
  }

  async sendRequest<Body>(
    job: JobOptions,
    responseSchema: z.ZodType<Body>,
    callClient: (client: OpenAI, options: { signal: AbortSignal }) => Promise<unknown>,
  ): Promise<Body> {
    const { kind } = this.settings;
    const limit = MAX_PENDING_REQUESTS / (DRAFT_PRIORITIES.includes(job.priority) ? 2 : 1);
    if (this.pendingCount >= limit) throw createBusyError(`The remote ${kind} has ${limit} pending requests`);
    const timeoutMs = this.settings.timeoutMs * (job.priority === "summary" ? SUMMARY_TIMEOUT_FACTOR : 1);
    // The client's own timeout ends with the response headers.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    job.signal?.addEventListener("abort", abortRequest);
    this.pendingCount++;
    try {
      job.signal?.throwIfAborted();
      const body = responseSchema.parse(await callClient(this.client, { signal: controller.signal }));
      this.onOutcome();
      return body;
    } catch (error) {
      job.signal?.throwIfAborted();
      const apiError = controller.signal.aborted
        ? new ApiError("engine_timeout", `The remote ${kind} did not answer within ${timeoutMs} ms`)
        : toApiError(kind, error);
      this.onOutcome(apiError);
      throw apiError;
    } finally {
      this.pendingCount--;
      clearTimeout(timer);
      job.signal?.removeEventListener("abort", abortRequest);
    }
  }
}
