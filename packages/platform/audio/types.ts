export interface Microphone {
  /** Prompts if necessary and resolves to whether capture is allowed. */
  requestPermission(): Promise<boolean>;
  /** Delivers 16 kHz mono PCM, in memory only, until `stopCapture`. The caller never overlaps the two calls. */
  startCapture(onSamples: (samples: Int16Array) => void): Promise<void>;
  stopCapture(): Promise<void>;
}

export interface AudioPlayer {
  /** Resolves when `wav` has finished or `signal` has stopped it. */
  playWav(wav: ArrayBuffer, signal: AbortSignal): Promise<void>;
}
