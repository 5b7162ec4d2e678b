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
