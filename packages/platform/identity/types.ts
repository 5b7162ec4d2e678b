import type { ProviderConfig } from "@/packages/contract";

export interface IdentityProvider {
  /** Resolves to the provider's ID token, or to null when the user cancels. */
  requestProviderToken(config: ProviderConfig): Promise<string | null>;
}
