import type { HealthResponse, Language, SummaryContent, VoiceId } from "@/packages/contract";

/** From most to least urgent. */
export const JOB_PRIORITIES = [
  "final_recognition",
  "final_translation",
  "synthesis",
  "draft_translation",
  "partial_recognition",
  "summary",
] as const;
export type JobPriority = (typeof JOB_PRIORITIES)[number];

export interface JobOptions {
  priority: JobPriority;
  /** Jobs of equal priority are served fairly between owners. */
  ownerId: string;
  /** Removes a queued job, or stops a running one at its next checkpoint; the call rejects with the reason. */
  signal?: AbortSignal;
}

/** Passed to an engine that runs in the inference process. */
export interface JobContext {
  /**
   * Call between native steps. Suspends while more urgent jobs run, possibly on the same engine,
   * and throws if this job was aborted.
   */
  checkpoint(): Promise<void>;
  /** True when a more urgent job is likely to arrive, so that short steps matter more than throughput. */
  expectsPreemption?(): boolean;
}

export const VAD_FRAME_SAMPLES = 512;

export interface VoiceActivityStream {
  /** Takes consecutive frames of `VAD_FRAME_SAMPLES` samples in [-1, 1]. */
  getSpeechProbability(frame: Float32Array): Promise<number>;
}

export interface VoiceActivityDetector {
  createStream(): VoiceActivityStream;
}

export interface RecognitionRequest {
  /** 16 kHz mono samples in [-1, 1]. */
  samples: Float32Array;
  /** Selects the accurate model instead of the fast one. */
  isFinal: boolean;
  /** An earlier result for the same speech. It speeds up decoding and does not change the result. */
  hypothesis?: { text: string; language: Language };
}

export interface Recognition {
  /** English or Simplified Chinese; empty when the audio holds no speech. */
  text: string;
  language: Language;
  /** Probability of `language` against the other one, from 0 to 1. */
  languageProbability: number;
  isLowConfidence: boolean;
}

// Callers pass `JobOptions`; an implementation inside the inference process receives a `JobContext`.

export interface SpeechRecognizer<Job = JobOptions> {
  recognize(request: RecognitionRequest, job: Job): Promise<Recognition>;
}

export interface TranslationRequest {
  text: string;
  srcLang: Language;
  /** The translation of an earlier draft of `text`, usable as predicted tokens. */
  hypothesis?: string;
}

export interface Translator<Job = JobOptions> {
  translate(request: TranslationRequest, job: Job): Promise<string>;
}

export interface SummaryRequest {
  /** One chunk of the transcript, in English. */
  turns: { speaker: "user" | "other"; text: string }[];
  noTraining: true;
}

export interface Summarizer<Job = JobOptions> {
  summarize(request: SummaryRequest, job: Job): Promise<SummaryContent & { title: string }>;
}

export interface SynthesisRequest {
  text: string;
  voiceId: VoiceId;
}

export interface SynthesizedAudio {
  samples: Float32Array;
  sampleRate: number;
}

export interface SpeechSynthesizer<Job = JobOptions> {
  synthesize(request: SynthesisRequest, job: Job): Promise<SynthesizedAudio>;
}

/** Engine calls reject with an `ApiError`: `engine_unavailable`, `engine_failed`, `engine_timeout` or `server_busy`. */
export interface Engines {
  vad: VoiceActivityDetector;
  recognizer: SpeechRecognizer;
  translator: Translator;
  synthesizer: SpeechSynthesizer;
  summarizer: Summarizer;
  getStates(): HealthResponse["engines"];
}
