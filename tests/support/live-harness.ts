import { randomUUID } from "node:crypto";
import { onTestFinished, vi } from "vitest";
import { type Line, SAMPLE_RATE } from "@/packages/contract";
import { createLiveController } from "@/packages/lib/live/controller";
import type { Caption, LiveServices, LiveSnapshot } from "@/packages/lib/live/types";
import { FakeLiveServer } from "./fake-live-server";
import { TOKEN_DURATION_MS } from "./fake-speech-stream";

export const PLAYBACK_DURATION_MS = 1_000;
const BUFFER_DURATION_MS = 100;
/** A Han character or a Latin word, with the punctuation after it. */
const TOKEN_PATTERN = /(?:\p{Script=Han}|[\w']+)[^\p{L}\p{N}]*/gu;

export async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** A live controller on fake timers, with a fake server, microphone and player. */
export class LiveHarness {
  private readonly tokens = [""];
  /** The sample value of each coming buffer. Speech goes on whether or not it is captured. */
  private readonly bufferValues: number[] = [];
  private onSamples: ((samples: Int16Array) => void) | null = null;
  private readonly lifecycleListeners = new Set<(isForeground: boolean) => void>();
  readonly server = new FakeLiveServer(this.tokens);
  readonly savedLines: Line[] = [];
  readonly playedTexts: string[] = [];
  readonly endSession = vi.fn<(sessionId: string) => void>();
  isMicrophoneStalled = false;

  readonly services = {
    microphone: {
      requestPermission: vi.fn(async () => true),
      startCapture: vi.fn(
        async (onSamples: (samples: Int16Array) => void): Promise<void> => void (this.onSamples = onSamples),
      ),
      stopCapture: vi.fn(async (): Promise<void> => void (this.onSamples = null)),
    },
    audioPlayer: {
      playWav: vi.fn((wav: ArrayBuffer, signal: AbortSignal) => {
        this.playedTexts.push(new TextDecoder().decode(wav));
        return new Promise<void>((resolve) => {
          setTimeout(resolve, PLAYBACK_DURATION_MS);
          signal.addEventListener("abort", () => resolve());
        });
      }),
    },
    haptics: { playImpact: vi.fn(), playWarning: vi.fn() },
    keepAwake: { setActive: vi.fn() },
    lifecycle: {
      subscribe: (listener) => {
        this.lifecycleListeners.add(listener);
        return () => void this.lifecycleListeners.delete(listener);
      },
    },
    random: { createUuid: randomUUID, getRandomBytes: (byteCount) => new Uint8Array(byteCount) },
  } satisfies LiveServices;

  readonly controller = createLiveController({
    api: this.server.api,
    services: this.services,
    transcriptSink: { saveLine: (line) => this.savedLines.push(line), endSession: this.endSession },
    getVoiceId: () => "v3",
  });

  constructor() {
    vi.useFakeTimers();
    vi.clearAllTimers();
    onTestFinished(() => void vi.useRealTimers());
    setInterval(() => {
      const samples = new Int16Array((SAMPLE_RATE * BUFFER_DURATION_MS) / 1_000).fill(
        this.bufferValues.shift() ?? 0,
      );
      if (!this.isMicrophoneStalled) this.onSamples?.(samples);
    }, BUFFER_DURATION_MS);
  }

  get snapshot(): LiveSnapshot {
    return this.controller.store.getState();
  }

  get captions(): Caption[] {
    return this.snapshot.rows.flatMap(({ id }) => this.snapshot.captions.get(id) ?? []);
  }

  /** The original text of each caption row, and the type of each other row. */
  get rowTexts(): string[] {
    return this.snapshot.rows.map(({ id, type }) => this.snapshot.captions.get(id)?.srcText ?? type);
  }

  get isCapturing(): boolean {
    return this.onSamples !== null;
  }

  get hasReleasedDevice(): boolean {
    const isAwake = this.services.keepAwake.setActive.mock.lastCall?.[0];
    return !this.isCapturing && isAwake === false && this.lifecycleListeners.size === 0;
  }

  /** Makes `text` audible after any speech already queued, and returns its duration in ms. */
  queueSpeech(text: string): number {
    const tokens = text.match(TOKEN_PATTERN) ?? [];
    for (const token of tokens) {
      this.bufferValues.push(
        ...Array<number>(TOKEN_DURATION_MS / BUFFER_DURATION_MS).fill(this.tokens.push(token) - 1),
      );
    }
    return tokens.length * TOKEN_DURATION_MS;
  }

  async speakPhrase(text: string, silenceMs = 1_000): Promise<void> {
    await advanceTime(this.queueSpeech(text) + silenceMs);
  }

  setForeground(isForeground: boolean): void {
    this.lifecycleListeners.forEach((listener) => listener(isForeground));
  }

  /** Presses Stop, and returns the time in ms until the controller is idle. */
  async stopSession(): Promise<number> {
    const startTime = performance.now();
    const stopped = this.controller.stopSession();
    while (this.snapshot.status !== "idle") await advanceTime(BUFFER_DURATION_MS);
    await stopped;
    return performance.now() - startTime;
  }
}

export async function startLiveSession(quotaSeconds = 600): Promise<LiveHarness> {
  const harness = new LiveHarness();
  harness.server.quotaSeconds = quotaSeconds;
  await harness.controller.startSession();
  return harness;
}
