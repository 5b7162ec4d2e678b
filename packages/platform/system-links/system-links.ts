import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import type { SystemLinks } from "./types";

export const systemLinks: SystemLinks = {
  openAppSettings: openSettings,
  async openSubscriptionPage() {
    await openURL(
      Platform.OS === "ios"
        ? "https://apps.apple.com/account/subscriptions"
        : "https://play.google.com/store/account/subscriptions",
    );
  },
};
