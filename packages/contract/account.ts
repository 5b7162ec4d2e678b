import { z } from "zod";

/** Yields the canonical name, so that every spelling of one zone is stored and cached once. */
const timeZoneSchema = z
  .string()
  .max(64)
  .transform((timeZone, context) => {
    try {
      return Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
    } catch {
      context.addIssue("must be an IANA time zone");
      return z.NEVER;
    }
  });

export const guestRequestSchema = z.object({ deviceId: z.uuid(), timeZone: timeZoneSchema });
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const signInRequestSchema = z.object({
  providerToken: z.string().min(1).max(8_192),
  timeZone: timeZoneSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const tokenResponseSchema = z.object({ token: z.string() });
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

/** Response of `POST /auth/provider`: the OpenID Connect issuer whose tokens the server accepts. */
export const providerConfigSchema = z.object({ issuer: z.url(), clientId: z.string() });
export type ProviderConfig = z.infer<typeof providerConfigSchema>;

export const accountSchema = z.object({
  /** Null for a guest, like `inviteCode`. */
  userId: z.string().nullable(),
  plan: z.enum(["free", "pro"]),
  proPeriod: z.enum(["monthly", "yearly", "none"]),
  proRenewsAt: z.iso.datetime().nullable(),
  /** Unused monthly allowance plus `bonusSeconds`. */
  remainingSeconds: z.int(),
  bonusSeconds: z.int(),
  periodEndsAt: z.iso.datetime(),
  inviteCode: z.string().nullable(),
  redeemedCode: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** Accepts any letter case, full-width characters, spaces and hyphens. */
export function normalizeInviteCode(code: string): string {
  return code
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .toUpperCase();
}

export const redeemRequestSchema = z.object({ code: z.string().max(64).transform(normalizeInviteCode) });

export const entitlementRequestSchema = z.object({ receipt: z.string().min(1).max(65_536) });
