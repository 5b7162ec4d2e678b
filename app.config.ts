import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json" with { type: "json" };

/** The stores treat another identifier as another app. */
const BUNDLE_IDENTIFIER = "app.tingdong.mobile";
const BRAND_COLOR = "#4F46E5";

const MICROPHONE_TEXT = {
  en: "Tingdong listens to the conversation to show live captions. Audio is sent to our server, turned into text and discarded. Only text is stored.",
  zh: "听懂需要使用麦克风来显示实时字幕。语音会发送到我们的服务器，转成文字后立即丢弃，只保存文字。",
};

/** Throws in a release build unless `EXPO_PUBLIC_API_URL` is an https URL. eas.json sets `APP_VARIANT`. */
function validateApiUrl(): void {
  if (process.env.APP_VARIANT !== "release") return;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
}

/** The plugin only uploads source maps, and fails a build that has no Sentry project. */
function getSentryPlugins(): NonNullable<ExpoConfig["plugins"]> {
  const options = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  return options.project ? [["@sentry/react-native/expo", options]] : [];
}

validateApiUrl();

const config: ExpoConfig = {
  name: "Tingdong",
  slug: "tingdong",
  version: packageJson.version,
  scheme: "tingdong",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: {
      ios: { CFBundleDisplayName: "听懂 Tingdong", NSMicrophoneUsageDescription: MICROPHONE_TEXT.en },
      android: { app_name: "听懂 Tingdong" },
    },
    "zh-Hans": {
      ios: { CFBundleDisplayName: "听懂", NSMicrophoneUsageDescription: MICROPHONE_TEXT.zh },
      android: { app_name: "听懂" },
    },
  },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain http reaches only the local network, where a development build finds its server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    // The project template and expo-file-system declare these.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { name: "听懂 Tingdong" },
  plugins: [
    ["expo-audio", { microphonePermission: MICROPHONE_TEXT.en, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    "expo-localization",
    ...getSentryPlugins(),
  ],
};

export default config;
