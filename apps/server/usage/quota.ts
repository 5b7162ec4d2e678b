import { eq, sql } from "drizzle-orm";
import { MONTHLY_ALLOWANCE_SECONDS, type Account } from "@/packages/contract";
import { createUnauthorizedError } from "../auth/principal";
import type { Clock } from "../clock";
import type { Database } from "../database/connection";
import { owners, users } from "../database/schema";
import { getCurrentUsage, type PeriodUsage } from "./period";

export interface Quota extends Pick<Account, "plan" | "bonusSeconds" | "remainingSeconds"> {
  usage: PeriodUsage;
}

/** The writing methods run several statements, so call them inside a transaction. */
export interface QuotaService {
  /** Throws `unauthorized` when the owner was deleted after the request was authenticated. */
  getQuota(ownerId: string): Quota;
  /** Creates the owner with `previousUsage`, or sets the time zone of an existing owner's next period. */
  registerOwner(ownerId: string, timeZone: string, previousUsage?: PeriodUsage): void;
  /** Takes from the allowance first, then from the bonus. `seconds` is at most `remainingSeconds`. */
  chargeSeconds(ownerId: string, seconds: number): void;
  /** Adds the guest's seconds that were not moved before. The guest's own usage stays. */
  transferGuestUsage(guestId: string, userId: string): void;
}

export function createQuotaService(database: Database, clock: Clock): QuotaService {
  const { month, periodEndsAt, usedSeconds, transferredSeconds } = owners;
  const selectOwner = database
    .select({
      usage: { month, periodEndsAt, usedSeconds, transferredSeconds },
      timeZone: owners.timeZone,
      proRenewsAt: users.proRenewsAt,
      bonusSeconds: users.bonusSeconds,
    })
    .from(owners)
    .leftJoin(users, eq(users.id, owners.id))
    .where(eq(owners.id, sql.placeholder("ownerId")))
    .prepare();

  function updateOwner(ownerId: string, values: PeriodUsage & { timeZone?: string }): void {
    database.update(owners).set(values).where(eq(owners.id, ownerId)).run();
  }

  function getQuota(ownerId: string): Quota {
    const owner = selectOwner.get({ ownerId });
    if (!owner) throw createUnauthorizedError();
    const now = clock.now();
    const usage = getCurrentUsage(owner.usage, owner.timeZone, now);
    const plan = now < (owner.proRenewsAt ?? 0) ? "pro" : "free";
    const bonusSeconds = owner.bonusSeconds ?? 0;
    const allowanceSeconds = Math.max(0, MONTHLY_ALLOWANCE_SECONDS[plan] - usage.usedSeconds);
    return { plan, usage, bonusSeconds, remainingSeconds: allowanceSeconds + bonusSeconds };
  }

  return {
    getQuota,

    registerOwner(ownerId, timeZone, previousUsage) {
      if (selectOwner.get({ ownerId })) return updateOwner(ownerId, { ...getQuota(ownerId).usage, timeZone });
      const usage = getCurrentUsage(previousUsage, timeZone, clock.now());
      database
        .insert(owners)
        .values({ ...usage, id: ownerId, timeZone })
        .run();
    },

    chargeSeconds(ownerId, seconds) {
      const { usage, bonusSeconds, remainingSeconds } = getQuota(ownerId);
      const allowanceCharge = Math.min(seconds, remainingSeconds - bonusSeconds);
      const bonusCharge = Math.min(seconds - allowanceCharge, bonusSeconds);
      updateOwner(ownerId, { ...usage, usedSeconds: usage.usedSeconds + allowanceCharge });
      if (bonusCharge === 0) return;
      database
        .update(users)
        .set({ bonusSeconds: bonusSeconds - bonusCharge })
        .where(eq(users.id, ownerId))
        .run();
    },

    transferGuestUsage(guestId, userId) {
      const guestUsage = getQuota(guestId).usage;
      const userUsage = getQuota(userId).usage;
      const seconds = guestUsage.usedSeconds - guestUsage.transferredSeconds;
      updateOwner(guestId, { ...guestUsage, transferredSeconds: guestUsage.usedSeconds });
      updateOwner(userId, { ...userUsage, usedSeconds: userUsage.usedSeconds + seconds });
    },
  };
}
