import type { ExpoConfig } from "expo/config";
import { existsSync } from "node:fs";
import { afterEach, describe, expect, it, vi } from "vitest";
import easConfig from "@/eas.json";

async function loadReleaseConfig(apiUrl: string | undefined): Promise<ExpoConfig> {
  vi.resetModules();
  vi.stubEnv("APP_VARIANT", easConfig.build.production.env.APP_VARIANT);
  vi.stubEnv("EXPO_PUBLIC_API_URL", apiUrl);
  return (await import("@/app.config")).default;
}

afterEach(() => vi.unstubAllEnvs());

describe("release configuration", () => {
  it.each([undefined, "", "http://api.example.org", "api.example.org", "https://"])(
    "refuses the server address %j",
    async (apiUrl) => {
      await expect(loadReleaseConfig(apiUrl)).rejects.toThrow("EXPO_PUBLIC_API_URL must be an https URL");
    },
  );

  it("accepts an https address, and names only images that exist", async () => {
    const imagePaths = JSON.stringify(await loadReleaseConfig("https://api.example.org")).match(
      /\.\/assets\/[^"]+/g,
    );
    expect(imagePaths?.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });
});
