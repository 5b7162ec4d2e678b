export interface CrashReporter {
  reportCrash(error: unknown): void;
}
