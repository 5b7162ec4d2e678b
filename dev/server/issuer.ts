import { networkInterfaces } from "node:os";
import type { JWTPayload } from "jose";
import { OAuth2Server } from "oauth2-mock-server";
import type { Provider } from "@/apps/server/auth/provider-token";
import type { Clock } from "@/apps/server/clock";

export interface LocalIssuer {
  provider: Provider;
  /** Signs an ID token for `subject`; `claims` replace its standard claims. */
  createProviderToken(subject: string, claims?: JWTPayload): Promise<string>;
  close(): Promise<void>;
}

const CLIENT_ID = "tingdong-dev";
const TOKEN_LIFETIME_SECONDS = 3_600;

/** The issuer's URL must be one that a phone can open, which a wildcard address is not. */
function getReachableHost(host: string): string {
  if (host !== "0.0.0.0" && host !== "::") return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((info) => info?.family === "IPv4" && !info.internal)?.address ?? "127.0.0.1";
}

/** Starts an OpenID Connect issuer on a free port. It approves every authorization request. */
export async function startLocalIssuer(host: string, clock: Clock): Promise<LocalIssuer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("ES256");
  await server.start(0, getReachableHost(host));
  const { address, family, port } = server.address();
  server.issuer.url = `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;

  return {
    // The port differs on every start, and a subject must keep its account across restarts.
    provider: { issuer: server.issuer.url, issuerId: "local", clientId: CLIENT_ID },
    close: () => server.stop(),

    createProviderToken(subject, claims) {
      const iat = Math.floor(clock.now() / 1_000);
      const standardClaims = {
        sub: subject,
        aud: CLIENT_ID,
        iat,
        nbf: iat,
        exp: iat + TOKEN_LIFETIME_SECONDS,
      };
      return server.issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, standardClaims, claims),
      });
    },
  };
}
