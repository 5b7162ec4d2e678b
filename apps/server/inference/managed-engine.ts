import pRetry from "p-retry";
import type { EngineKind, EngineState } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import type { Logger } from "../logger";
import { raceWithSignal } from "./abort";
import type { Engines } from "./engines";
import { createUnavailableError, describeError } from "./errors";

/** A call waits this long for a loading engine, which covers a restart of the inference process. */
const LOAD_WAIT_TIMEOUT_MS = 45_000;
const RETRY_BACKOFF = { retries: Infinity, minTimeout: 500, maxTimeout: 10_000, unref: true };

export interface LoadContext {
  /** Keeps the current `name` unless `state` has one. */
  setState(state: Omit<EngineState, "name"> & { name?: string }): void;
  /** Discards the loaded engine and loads it again. */
  reload(): void;
}

export interface EngineSource<Engine> {
  name: string;
  /** Is retried after an `ApiError` other than `engine_failed`; any other failure is permanent. */
  load(context: LoadContext): Promise<Engine>;
}

export type EngineSources = { [Kind in EngineKind]: EngineSource<Engines[Kind]> };

function describeState({ name, status, downloadProgress = 0, cause }: EngineState): string {
  if (status === "downloading") return `downloading ${name}, ${Math.floor(downloadProgress * 20) * 5}%`;
  return status === "failed" ? `failed. ${cause}` : `${status} (${name})`;
}

/** Loads one engine in the background, and tracks the state that `/health` reports. */
export class ManagedEngine<Engine> {
  state: EngineState;
  private engine?: Engine;
  private lastLogMessage?: string;
  private readonly stateListeners = new Set<() => void>();

  constructor(
    private readonly kind: EngineKind,
    private readonly source: EngineSource<Engine>,
    private readonly logger: Logger,
    private readonly closeSignal: AbortSignal,
  ) {
    this.state = { name: source.name, status: "loading" };
    void this.loadEngine();
  }

  /** Throws `engine_unavailable` unless the engine is loaded. */
  getEngine(): Engine {
    if (this.engine) return this.engine;
    throw createUnavailableError(`The ${this.kind} has status "${this.state.status}"; see /health`);
  }

  async waitForEngine(signal?: AbortSignal): Promise<Engine> {
    if (this.engine || this.state.status !== "loading") return this.getEngine();
    let stopWaiting!: () => void;
    const settled = new Promise<void>((resolve) => (stopWaiting = resolve));
    const timer = setTimeout(stopWaiting, LOAD_WAIT_TIMEOUT_MS);
    this.stateListeners.add(stopWaiting);
    try {
      await raceWithSignal(settled, signal);
    } finally {
      clearTimeout(timer);
      this.stateListeners.delete(stopWaiting);
    }
    return this.getEngine();
  }

  private readonly setState: LoadContext["setState"] = (state) => {
    this.state = { name: this.state.name, ...state };
    if (state.status !== "loading") this.stateListeners.forEach((listener) => listener());
    const message = `${this.kind}: ${describeState(this.state)}`;
    if (message === this.lastLogMessage || this.closeSignal.aborted) return;
    this.lastLogMessage = message;
    this.logger[state.status === "failed" ? "error" : "info"](message);
  };

  private async loadEngine(): Promise<void> {
    const context: LoadContext = { setState: this.setState, reload: () => void this.loadEngine() };
    const reportFailure = (error: unknown): void =>
      this.setState({ status: "failed", cause: describeError(error) });
    this.engine = undefined;
    this.setState({ status: "loading" });
    try {
      this.engine = await pRetry(() => this.source.load(context), {
        ...RETRY_BACKOFF,
        signal: this.closeSignal,
        onFailedAttempt: ({ error }) => reportFailure(error),
        shouldRetry: ({ error }) => error instanceof ApiError && error.code !== "engine_failed",
      });
      this.setState({ status: "ready" });
    } catch (error) {
      reportFailure(error);
    }
  }
}
