import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from "expo-auth-session";
import type { IdentityProvider } from "./types";

/** OpenID Connect authorization code flow with PKCE, in the system browser. */
export const identityProvider: IdentityProvider = {
  async requestProviderToken({ issuer, clientId }) {
    // fetchDiscoveryAsync appends "/.well-known/…" to the issuer as it is.
    const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ""));
    const redirectUri = makeRedirectUri({ path: "sign-in" });
    // The browser keeps the provider's cookie after sign-out; the prompt lets another account sign in.
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ["openid"],
      usePKCE: true,
      prompt: Prompt.Login,
    });

    const result = await request.promptAsync(discovery);
    if (result.type === "error" && result.error?.code !== "access_denied") {
      throw new Error(`Authorization failed with code "${result.error?.code}"`);
    }
    if (result.type !== "success") return null;

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? "",
        extraParams: { code_verifier: request.codeVerifier ?? "" },
      },
      discovery,
    );
    if (!idToken) throw new Error(`Token response of issuer "${issuer}" has no id_token`);
    return idToken;
  },
};
