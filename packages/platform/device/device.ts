import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import type { DeviceInfo } from "./types";

export const device: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageCode: () => getLocales()[0].languageCode ?? "en",
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
