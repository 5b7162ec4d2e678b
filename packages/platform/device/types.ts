export interface DeviceInfo {
  appVersion: string;
  /** ISO 639 code of the device's preferred language. */
  getLanguageCode(): string;
  /** IANA time zone. */
  getTimeZone(): string;
}
