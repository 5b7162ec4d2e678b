import { type AuthRequestConfig, exchangeCodeAsync, fetchDiscoveryAsync } from "expo-auth-session";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { identityProvider } from "./identity-provider";

const CONFIG = { issuer: "https://issuer.invalid/", clientId: "tingdong" };
const openPrompt = vi.fn<(config: AuthRequestConfig) => object>();

vi.mock("expo-auth-session", () => ({
  Prompt: { Login: "login" },
  makeRedirectUri: ({ path }: { path: string }) => `tingdong://${path}`,
  fetchDiscoveryAsync: vi.fn(async () => ({ tokenEndpoint: "token-endpoint" })),
  exchangeCodeAsync: vi.fn(async () => ({ accessToken: "access-token", idToken: "id-token" })),
  AuthRequest: class {
    /** As in the library, it exists only once the authorization URL has been built. */
    codeVerifier?: string;
    constructor(private readonly config: AuthRequestConfig) {}
    async promptAsync(): Promise<object> {
      if (this.config.usePKCE) this.codeVerifier = "verifier";
      return openPrompt(this.config);
    }
  },
}));
beforeEach(() => vi.clearAllMocks());

describe("identityProvider", () => {
  it("exchanges the code and the PKCE verifier for an ID token", async () => {
    openPrompt.mockReturnValue({ type: "success", params: { code: "code" } });
    expect(await identityProvider.requestProviderToken(CONFIG)).toBe("id-token");
    expect(fetchDiscoveryAsync).toHaveBeenCalledWith("https://issuer.invalid");
    expect(openPrompt.mock.lastCall?.[0].scopes).toEqual(["openid"]);
    expect(exchangeCodeAsync).toHaveBeenCalledWith(
      {
        clientId: "tingdong",
        redirectUri: "tingdong://sign-in",
        code: "code",
        extraParams: { code_verifier: "verifier" },
      },
      { tokenEndpoint: "token-endpoint" },
    );
  });

  it.each([{ type: "cancel" }, { type: "dismiss" }, { type: "error", error: { code: "access_denied" } }])(
    "treats %j as a cancellation",
    async (result) => {
      openPrompt.mockReturnValue(result);
      expect(await identityProvider.requestProviderToken(CONFIG)).toBeNull();
    },
  );

  it("never exchanges the code of a redirect with the wrong state", async () => {
    openPrompt.mockReturnValue({
      type: "error",
      error: { code: "state_mismatch" },
      params: { code: "code" },
    });
    await expect(identityProvider.requestProviderToken(CONFIG)).rejects.toThrow("state_mismatch");
    expect(exchangeCodeAsync).not.toHaveBeenCalled();
  });
});
