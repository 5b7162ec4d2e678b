import axios from "axios";
import type { IdentityProvider } from "@/packages/platform/identity/types";

/** Signs in without a password, with an ID token from the dev server's local issuer. */
export function createTestLogin(apiUrl: string, getSubject: () => string): IdentityProvider {
  return {
    async requestProviderToken() {
      const { data } = await axios.post<{ providerToken: string }>(`${apiUrl}/dev/provider-token`, {
        subject: getSubject(),
      });
      return data.providerToken;
    },
  };
}
