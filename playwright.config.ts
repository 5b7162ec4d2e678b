import { defineConfig } from "@playwright/test";
import path from "node:path";
import { API_PORT, APP_PORT, APP_URL, LAUNCH_OPTIONS } from "./tests/support/environment";

const outputDir = path.join(import.meta.dirname, "test-results", API_PORT);

export default defineConfig({
  testDir: "tests",
  testMatch: "**/*.spec.ts",
  outputDir,
  // The tests share one server, whose models need every core.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  globalSetup: path.join(import.meta.dirname, "tests/support/global-setup.ts"),
  webServer: {
    command: "npm run dev",
    url: `${APP_URL}/status`,
    timeout: 180_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    env: {
      PORT: API_PORT,
      APP_PORT,
      DATA_DIRECTORY: path.join(outputDir, "data"),
      USE_STAND_INS: "true",
      CI: "true",
    },
  },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    permissions: ["microphone"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: LAUNCH_OPTIONS,
  },
});
