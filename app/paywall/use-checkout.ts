import { useNavigationState } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useBillingRequest, type BillingOutcome, type BillingRequest } from "@/packages/hooks/use-billing";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { useAppNavigation } from "../routes";

export interface Checkout {
  submitRequest(request: BillingRequest): void;
  runningType: BillingRequest["type"] | null;
  outcome: BillingOutcome | undefined;
  error: Error | null;
}

/** A guest's request opens Sign-in, and resumes only if the user comes straight back, signed in. */
export function useCheckout(): Checkout {
  const { authStore } = useRuntime();
  const navigation = useAppNavigation();
  const routeName = useNavigationState((state) => state.routes[state.index]?.name);
  const { mutate, reset, isPending, variables, data, error } = useBillingRequest();
  const deferredRequest = useRef<BillingRequest | null>(null);

  useEffect(() => {
    if (routeName === "SignIn" || routeName === "Privacy") return;
    const request = deferredRequest.current;
    deferredRequest.current = null;
    if (routeName !== "Paywall") reset();
    else if (request && authStore.getState().status === "signed_in") mutate(request);
  }, [routeName, authStore, mutate, reset]);

  function submitRequest(request: BillingRequest): void {
    if (authStore.getState().status === "signed_in") return mutate(request);
    deferredRequest.current = request;
    navigation.navigate("SignIn");
  }

  return { submitRequest, runningType: isPending ? variables.type : null, outcome: data, error };
}
