export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionPage(): Promise<void>;
}
