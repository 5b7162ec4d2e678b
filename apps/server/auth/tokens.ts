import { hash, randomBytes } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { tokens, users } from "../database/schema";
import type { Principal } from "./principal";

const DAY_MS = 86_400_000;
export const TOKEN_LIFETIME_MS = 90 * DAY_MS;

export interface TokenService {
  issueToken(ownerId: string): string;
  /** Returns null for an unknown or expired token, and extends the expiry of a valid one. */
  findPrincipal(token: string): Principal | null;
  revokeToken(token: string): void;
}

/** A token has 256 random bits, so an unsalted hash is enough. */
function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function createTokenService(database: Database, clock: Clock): TokenService {
  const selectToken = database
    .select({ ownerId: tokens.ownerId, userId: users.id, expiresAt: tokens.expiresAt })
    .from(tokens)
    .leftJoin(users, eq(users.id, tokens.ownerId))
    .where(eq(tokens.tokenHash, sql.placeholder("tokenHash")))
    .prepare();

  return {
    issueToken(ownerId) {
      const token = randomBytes(32).toString("base64url");
      const expiresAt = clock.now() + TOKEN_LIFETIME_MS;
      database
        .insert(tokens)
        .values({ tokenHash: hashToken(token), ownerId, expiresAt })
        .run();
      return token;
    },

    findPrincipal(token) {
      const tokenHash = hashToken(token);
      const row = selectToken.get({ tokenHash });
      if (!row || row.expiresAt <= clock.now()) return null;
      const expiresAt = clock.now() + TOKEN_LIFETIME_MS;
      // At most one write per token and day.
      if (expiresAt - row.expiresAt >= DAY_MS) {
        database.update(tokens).set({ expiresAt }).where(eq(tokens.tokenHash, tokenHash)).run();
      }
      return { ownerId: row.ownerId, userId: row.userId };
    },

    revokeToken(token) {
      database
        .delete(tokens)
        .where(eq(tokens.tokenHash, hashToken(token)))
        .run();
    },
  };
}
