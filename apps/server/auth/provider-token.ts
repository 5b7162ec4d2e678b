import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import type { ProviderConfig } from "@/packages/contract";
import type { Clock } from "../clock";
import { ApiError } from "../http/api-error";

export interface Provider extends ProviderConfig {
  /** The name under which accounts store the issuer, for an issuer whose URL changes. Defaults to `issuer`. */
  issuerId?: string;
}

export interface Identity {
  issuer: string;
  subject: string;
}

/** Rejects with `invalid_provider_token` or `provider_unavailable`. */
export type VerifyProviderToken = (providerToken: string) => Promise<Identity>;

const DISCOVERY_TIMEOUT_MS = 5_000;
const CLOCK_TOLERANCE_SECONDS = 5;

const claimsSchema = z.object({ sub: z.string().min(1).max(255), exp: z.number() });

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  const metadata = z.object({ issuer: z.string(), jwks_uri: z.url() }).parse(await response.json());
  if (metadata.issuer !== issuer) {
    throw new ApiError("provider_unavailable", `OIDC_ISSUER is ${issuer}, but it reports ${metadata.issuer}`);
  }
  return createRemoteJWKSet(new URL(metadata.jwks_uri));
}

/** Discovery runs at the first sign-in, so captions never depend on the provider. */
function createKeyResolver(issuer: string): JWTVerifyGetKey {
  let keySet: JWTVerifyGetKey | undefined;
  return async (header, token) => {
    try {
      keySet ??= await discoverKeySet(issuer);
      return await keySet(header, token);
    } catch (cause) {
      const tokenErrors = [
        errors.JWKSNoMatchingKey,
        errors.JWKSMultipleMatchingKeys,
        errors.JOSENotSupported,
      ];
      if ([ApiError, ...tokenErrors].some((errorClass) => cause instanceof errorClass)) throw cause;
      throw new ApiError("provider_unavailable", `Cannot load the signing keys of ${issuer}`, {
        cause,
        retryAfterSeconds: 5,
      });
    }
  };
}

export function createProviderTokenVerifier(provider: Provider, clock: Clock): VerifyProviderToken {
  const { issuer, clientId, issuerId = issuer } = provider;
  const resolveKey = createKeyResolver(issuer);
  return async (providerToken) => {
    try {
      const { payload } = await jwtVerify(providerToken, resolveKey, {
        issuer,
        audience: clientId,
        currentDate: new Date(clock.now()),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return { issuer: issuerId, subject: claimsSchema.parse(payload).sub };
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError("invalid_provider_token", `providerToken is not a valid ID token of ${issuer}`, {
        cause,
      });
    }
  };
}
