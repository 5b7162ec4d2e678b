export interface Haptics {
  playImpact(): void;
  playWarning(): void;
}
