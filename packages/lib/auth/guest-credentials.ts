import type { AppServices } from "@/packages/platform/services";
import { createApiClient } from "../api/client";
import type { Credentials } from "../api/types";
import { getOrCreateSecret } from "./secrets";

const DEVICE_ID_KEY = "device-id";
const GUEST_TOKEN_KEY = "guest-token";

export type GuestServices = Pick<AppServices, "apiUrl" | "device" | "random" | "secureStorage">;

/**
 * Registers the device on the first request, and again when its token is refused.
 * The device id outlives sign-out, so the server keeps counting the same free minutes.
 */
export function createGuestCredentials({
  apiUrl,
  device,
  random,
  secureStorage,
}: GuestServices): Required<Credentials> {
  let tokenPromise: Promise<string> | null = null;
  let currentToken: string | null = null;
  let isStoredTokenRefused = false;

  async function registerDevice(): Promise<string> {
    const deviceId = await getOrCreateSecret(secureStorage, DEVICE_ID_KEY, () => random.createUuid());
    const api = createApiClient(apiUrl, { getToken });
    return (await api.registerGuest({ deviceId, timeZone: device.getTimeZone() })).token;
  }

  async function loadToken(): Promise<string> {
    if (isStoredTokenRefused) await secureStorage.removeItem(GUEST_TOKEN_KEY);
    isStoredTokenRefused = false;
    currentToken = await getOrCreateSecret(secureStorage, GUEST_TOKEN_KEY, registerDevice);
    return currentToken;
  }

  function getToken(): Promise<string> {
    tokenPromise ??= loadToken().catch((error: unknown) => {
      tokenPromise = null;
      throw error;
    });
    return tokenPromise;
  }

  return {
    getToken,
    onUnauthorized(token) {
      // Concurrent requests refused with the same token share one registration.
      if (token === currentToken) {
        currentToken = null;
        tokenPromise = null;
        isStoredTokenRefused = true;
      }
      return true;
    },
  };
}
