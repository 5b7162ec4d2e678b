import { and, eq, isNull, lt, or } from "drizzle-orm";
import type { Database } from "../database/connection";
import { subscriptions, users } from "../database/schema";
import { ApiError } from "../http/api-error";
import type { VerifiedSubscription } from "./receipt-verifier";

/** Extends Pro to the subscription's expiry. A replayed or older receipt changes nothing. */
export function recordEntitlement(
  database: Database,
  userId: string,
  subscription: VerifiedSubscription,
): void {
  const { subscriptionId: id, period, expiresAt } = subscription;
  database.transaction(() => {
    database.insert(subscriptions).values({ id, userId }).onConflictDoNothing().run();
    const binding = database.select().from(subscriptions).where(eq(subscriptions.id, id)).get();
    if (binding?.userId !== userId) throw new ApiError("invalid_receipt", "receipt belongs to another user");
    database
      .update(users)
      .set({ proPeriod: period, proRenewsAt: expiresAt })
      .where(and(eq(users.id, userId), or(isNull(users.proRenewsAt), lt(users.proRenewsAt, expiresAt))))
      .run();
  });
}
