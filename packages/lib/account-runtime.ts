import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import type { AppServices } from "@/packages/platform/services";
import { cacheAccount, createQueryClient } from "./api/query-client";
import type { ApiClient, Credentials } from "./api/types";
import { createAuthService, type AuthState } from "./auth/auth-service";
import type { TranscriptSink } from "./live/types";
import { createSessionRecorder } from "./sync/session-recorder";
import { countUnsyncedRecords, openUserScope, type UserScope } from "./sync/user-scope";

export interface AccountRuntime {
  api: ApiClient;
  credentials: Credentials;
  queryClient: QueryClient;
  authStore: StoreApi<AuthState>;
  transcriptSink: TranscriptSink;
  /** Returns the scope of `authStore`'s `userId`. It changes before any outside subscriber of `authStore` runs. */
  getUserScope(): UserScope | null;
  /** Resolves to false when the user cancels. */
  signIn(): Promise<boolean>;
  /** Erases the account's cache, drafts and queued writes from the device. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export type AccountServices = Omit<
  AppServices,
  "audioPlayer" | "haptics" | "keepAwake" | "microphone" | "sharing" | "systemLinks"
>;

export function createAccountRuntime(services: AccountServices): AccountRuntime {
  const queryClient = createQueryClient(services);
  const auth = createAuthService(services);
  const onStorageError = (error: unknown): void => services.crashReporter.reportCrash(error);
  let scope: UserScope | null = null;

  auth.store.subscribe(({ userId }) => {
    if (scope && scope.userId !== userId) {
      // Another account replaced an expired one, whose unsent changes wait, encrypted, for its next sign-in.
      if (userId === null || countUnsyncedRecords(scope) > 0) scope.close();
      else scope.destroy().catch(onStorageError);
      scope = null;
    }
    if (userId === null) return;
    scope ??= openUserScope({ userId, api: auth.createUserApi(userId), queryClient, services });
    scope.synchronize();
  });

  const { startSession, ...transcriptSink } = createSessionRecorder({
    api: auth.api,
    queryClient,
    getUserScope: () => scope,
    isSignedIn: () => auth.store.getState().status === "signed_in",
    onStorageError,
  });

  async function signOut(): Promise<void> {
    const previousScope = scope;
    await auth.signOut();
    await previousScope?.destroy();
  }

  return {
    api: { ...auth.api, startSession },
    credentials: auth.credentials,
    queryClient,
    authStore: auth.store,
    transcriptSink,
    getUserScope: () => scope,
    signOut,

    async signIn() {
      const account = await auth.signIn();
      if (account) await cacheAccount(queryClient, account);
      return account !== null;
    },

    async deleteAccount() {
      await scope?.api.deleteAccount();
      await signOut();
    },
  };
}
