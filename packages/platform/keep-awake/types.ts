export interface KeepAwake {
  setActive(isActive: boolean): void;
}
