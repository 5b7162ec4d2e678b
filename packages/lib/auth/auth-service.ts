import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Account } from "@/packages/contract";
import type { AppServices } from "@/packages/platform/services";
import { createApiClient } from "../api/client";
import { RequestError } from "../api/request-error";
import type { ApiClient, Credentials } from "../api/types";
import { createGuestCredentials, type GuestServices } from "./guest-credentials";

const LOGIN_KEY = "login";

/** `token` is null once the server has refused it. */
const loginSchema = z.object({ userId: z.string(), token: z.string().nullable() }).nullable();
type Login = z.infer<typeof loginSchema>;

export interface AuthState {
  /** While `expired`, requests are a guest's, and `userId` names the account whose offline data is kept. */
  status: "loading" | "guest" | "signed_in" | "expired";
  userId: string | null;
}

export interface AuthService {
  store: StoreApi<AuthState>;
  /** Gives the account's token while signed in, and the guest's otherwise. */
  credentials: Credentials;
  api: ApiClient;
  /** Returns a client that rejects with `unauthorized` unless `userId` is signed in. */
  createUserApi(userId: string): ApiClient;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<Account | null>;
  /** Removes the token from the device. It also works offline, where the server cannot revoke the token. */
  signOut(): Promise<void>;
}

type AuthServices = GuestServices & Pick<AppServices, "crashReporter" | "identityProvider">;

export function createAuthService(services: AuthServices): AuthService {
  const { apiUrl, crashReporter, device, identityProvider, secureStorage } = services;
  const store = createStore<AuthState>(() => ({ status: "loading", userId: null }));
  const guestCredentials = createGuestCredentials(services);
  /** Includes replaced tokens: a request sent for an account is never repeated as a guest. */
  const accountTokens = new Set<string>();
  let login: Login = null;

  function publishLogin(nextLogin: Login): void {
    login = nextLogin;
    if (login?.token) accountTokens.add(login.token);
    if (login) store.setState({ status: login.token ? "signed_in" : "expired", userId: login.userId });
    else store.setState({ status: "guest", userId: null });
  }

  async function readLogin(): Promise<Login> {
    try {
      return loginSchema.parse(JSON.parse((await secureStorage.getItem(LOGIN_KEY)) ?? "null"));
    } catch {
      // The original error is not reported, because a JSON syntax error quotes the token.
      crashReporter.reportCrash(new Error(`Secure storage entry "${LOGIN_KEY}" is unreadable`));
      return null;
    }
  }

  function handleUnauthorized(token: string): boolean {
    if (!accountTokens.has(token)) return guestCredentials.onUnauthorized(token);
    // The stored token stays: after a restart it is refused again, which reopens Sign-in.
    if (token === login?.token) publishLogin({ userId: login.userId, token: null });
    return false;
  }

  function createTokenApi(token: string): ApiClient {
    return createApiClient(apiUrl, { getToken: async () => token });
  }

  const restoration = readLogin().then(publishLogin);
  const credentials: Credentials = {
    getToken: () => restoration.then(() => login?.token ?? guestCredentials.getToken()),
    onUnauthorized: handleUnauthorized,
  };
  const api = createApiClient(apiUrl, credentials);

  return {
    store,
    credentials,
    api,

    createUserApi: (userId) =>
      createApiClient(apiUrl, {
        async getToken() {
          if (login?.userId === userId && login.token) return login.token;
          throw new RequestError("unauthorized", `User ${userId} is not signed in`);
        },
        onUnauthorized: handleUnauthorized,
      }),

    async signIn() {
      const providerToken = await identityProvider.requestProviderToken(await api.getProviderConfig());
      if (providerToken === null) return null;
      const { token } = await api.signIn({ providerToken, timeZone: device.getTimeZone() });
      const account = await createTokenApi(token).getAccount();
      const nextLogin = loginSchema.parse({ userId: account.userId, token });
      await secureStorage.setItem(LOGIN_KEY, JSON.stringify(nextLogin));
      publishLogin(nextLogin);
      return account;
    },

    async signOut() {
      const token = login?.token;
      await secureStorage.removeItem(LOGIN_KEY);
      publishLogin(null);
      // A token whose revocation fails has no remaining copy, and expires on the server.
      if (token)
        createTokenApi(token)
          .signOut()
          .catch(() => undefined);
    },
  };
}
