import type { AudioMode, AudioPlayerOptions, AudioStatus, AudioStreamOptions } from "expo-audio";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createPhoneMicrophone, type PhoneMicrophone } from "./microphone";
import { createPhonePlayer } from "./player";

const START_DELAY_MS = 50;
const PLAYBACK_MS = 1_000;
const WAV = new ArrayBuffer(8);

/** The native state, after expo-audio's ios/AudioStream.swift and ios/AudioModule.swift. */
class NativeState {
  category = "soloAmbient";
  isSessionActive = false;
  isStreaming = false;
  startCount = 0;
  playerCount = 0;
  playbackError: string | null = null;
  streamOptions: AudioStreamOptions = {};
  readonly audibleUris: string[] = [];
  readonly fileUris = new Set<string>();
}
let native: NativeState;

vi.mock("react", () => ({ useEffect: (effect: () => void) => effect() }));

vi.mock("expo-audio", () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
  useAudioStream(options: AudioStreamOptions) {
    native.streamOptions = options;
    const stream = {
      async start(): Promise<void> {
        await new Promise((resolve) => setTimeout(resolve, START_DELAY_MS));
        if (native.isStreaming) return;
        Object.assign(native, { category: "record", isSessionActive: true, isStreaming: true });
        native.startCount++;
      },
      stop(): void {
        if (native.isStreaming) Object.assign(native, { isSessionActive: false, isStreaming: false });
      },
    };
    return { stream };
  },
  async setAudioModeAsync(mode: AudioMode) {
    if (native.isStreaming) throw new Error("The category changed under a running AVAudioEngine");
    native.category = mode.playsInSilentMode && !mode.allowsRecording ? "playback" : "soloAmbient";
  },
  createAudioPlayer({ uri }: { uri: string }, options: AudioPlayerOptions) {
    let emitStatus: (status: Partial<AudioStatus>) => void;
    let endTimer: ReturnType<typeof setTimeout>;
    native.playerCount++;
    return {
      addListener: (_eventName: string, listener: typeof emitStatus) => (emitStatus = listener),
      play() {
        native.isSessionActive = true;
        endTimer = setTimeout(() => {
          if (native.category === "playback" && native.fileUris.has(uri)) native.audibleUris.push(uri);
          emitStatus({ didJustFinish: !native.playbackError, error: native.playbackError });
          if (!options.keepAudioSessionActive) setTimeout(() => (native.isSessionActive = false), 100);
        }, PLAYBACK_MS);
      },
      pause: () => clearTimeout(endTimer),
      remove: () => {},
      release: () => native.playerCount--,
    };
  },
}));

vi.mock("expo-file-system", () => ({
  Paths: { cache: {} },
  Directory: class {
    exists = native.fileUris.size > 0;
    delete = (): void => native.fileUris.clear();
  },
  File: class {
    constructor(
      _directory: unknown,
      readonly uri: string,
    ) {}
    create(): void {
      if (native.fileUris.has(this.uri)) throw new Error("File already exists");
    }
    write = (): void => void native.fileUris.add(this.uri);
    delete = (): void => void native.fileUris.delete(this.uri);
  },
}));

let microphone: PhoneMicrophone;
const onSamples = vi.fn<(samples: Int16Array) => void>();

beforeEach(async () => {
  vi.useFakeTimers();
  onSamples.mockClear();
  native = new NativeState();
  microphone = createPhoneMicrophone();
  void microphone.Host({});
  void microphone.startCapture(onSamples);
  await vi.runAllTimersAsync();
});
afterEach(() => vi.useRealTimers());

describe("phone microphone", () => {
  it("reports a refused permission", async () => {
    expect(await microphone.requestPermission()).toBe(false);
  });

  it.each([16_000, 48_000])(
    "delivers 16 kHz from a stream at %i Hz, and nothing after the stop",
    async (sampleRate) => {
      const buffer = {
        data: new Int16Array(sampleRate / 10).fill(1_000).buffer,
        sampleRate,
        channels: 1,
        timestamp: 0,
      };
      native.streamOptions.onBuffer?.(buffer);
      native.streamOptions.onBuffer?.(buffer);
      await microphone.stopCapture();
      native.streamOptions.onBuffer?.(buffer);
      expect(native.streamOptions).toMatchObject({ sampleRate: 16_000, channels: 1, encoding: "int16" });
      expect(onSamples).toHaveBeenCalledTimes(2);
      expect(onSamples).toHaveBeenLastCalledWith(new Int16Array(1_600).fill(1_000));
    },
  );

  it("fails clearly without its host component", async () => {
    await expect(createPhoneMicrophone().startCapture(onSamples)).rejects.toThrow(
      "MicrophoneHost is not mounted",
    );
  });
});

describe("phone player", () => {
  it("plays consecutive sentences audibly, then restarts the capture once", async () => {
    native.fileUris.add("0.wav");
    const player = createPhonePlayer(microphone);
    const { signal } = new AbortController();
    void player.playWav(WAV, signal).then(() => player.playWav(WAV, signal));
    await vi.runAllTimersAsync();
    expect(native.audibleUris).toHaveLength(2);
    expect(native).toMatchObject({ isStreaming: true, isSessionActive: true, startCount: 2, playerCount: 0 });
    expect(native.fileUris.size).toBe(0);
  });

  it("plays audibly while a restart of the capture is pending", async () => {
    const player = createPhonePlayer(microphone);
    const { signal } = new AbortController();
    void player.playWav(WAV, signal);
    await vi.advanceTimersByTimeAsync(PLAYBACK_MS + START_DELAY_MS / 2);
    void player.playWav(WAV, signal);
    await vi.runAllTimersAsync();
    expect(native.audibleUris).toHaveLength(2);
  });

  it("leaves the microphone off when the session stops during playback", async () => {
    const controller = new AbortController();
    const playback = createPhonePlayer(microphone).playWav(WAV, controller.signal);
    await vi.advanceTimersByTimeAsync(100);
    controller.abort();
    await Promise.all([playback, microphone.stopCapture(), vi.runAllTimersAsync()]);
    expect(native).toMatchObject({ isStreaming: false, playerCount: 0, audibleUris: [] });
    expect(native.fileUris.size).toBe(0);
  });

  it("deletes its file and restarts the capture after an error", async () => {
    native.playbackError = "Cannot Open";
    const playback = createPhonePlayer(microphone).playWav(WAV, new AbortController().signal);
    await Promise.all([expect(playback).rejects.toThrow("Cannot Open"), vi.runAllTimersAsync()]);
    expect(native).toMatchObject({ isStreaming: true, playerCount: 0 });
    expect(native.fileUris.size).toBe(0);
  });
});
