import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { AuthState } from "@/packages/lib/auth/auth-service";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { useRuntime } from "./use-runtime";

export function useAuth(): AuthState {
  return useStore(useRuntime().authStore);
}

/** Returns null unless an account is signed in. */
export function useUserScope(): UserScope | null {
  const { authStore, getUserScope } = useRuntime();
  return useSyncExternalStore(authStore.subscribe, () =>
    authStore.getState().status === "signed_in" ? getUserScope() : null,
  );
}

/** Resolves to false when the user cancels. */
export function useSignIn(): UseMutationResult<boolean, Error, void> {
  return useMutation({ mutationFn: useRuntime().signIn });
}

/** Signs out or deletes the account, and removes its last captions from the Live screen. */
export function useLeaveAccount(action: "signOut" | "deleteAccount"): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: runtime[action], onSuccess: () => runtime.live.clearCaptions() });
}
