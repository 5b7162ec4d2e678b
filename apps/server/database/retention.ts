import { and, eq, lte, notExists } from "drizzle-orm";
import type { Database } from "./connection";
import { deletedIdentities, owners, tokens, users } from "./schema";

/** Time zones differ by at most 26 hours, so after this delay a month has ended everywhere. */
const MONTH_END_DELAY_MS = 26 * 3_600_000;

/** Deletes expired tokens, guests whose last token expired, and identity hashes that prevent nothing. */
export function deleteExpiredRows(database: Database, now: number): void {
  database.transaction(() => {
    const expiredTokens = database.delete(tokens).where(lte(tokens.expiresAt, now)).returning().all();
    for (const { ownerId } of expiredTokens) {
      const isGuest = notExists(database.select().from(users).where(eq(users.id, ownerId)));
      const hasNoToken = notExists(database.select().from(tokens).where(eq(tokens.ownerId, ownerId)));
      database
        .delete(owners)
        .where(and(eq(owners.id, ownerId), isGuest, hasNoToken))
        .run();
    }
    const hasPeriodEnded = lte(deletedIdentities.periodEndsAt, now - MONTH_END_DELAY_MS);
    database
      .delete(deletedIdentities)
      .where(and(hasPeriodEnded, eq(deletedIdentities.hasRedeemedInvite, false)))
      .run();
  });
}
