import { createHmac, randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import type { Account } from "@/packages/contract";
import type { Identity } from "../auth/provider-token";
import type { Clock } from "../clock";
import { truncateWal, type Database } from "../database/connection";
import {
  deletedIdentities,
  inviteRedemptions,
  owners,
  sessions,
  sessionTombstones,
  users,
} from "../database/schema";
import { generateInviteCode } from "../invites/invite-code";
import type { SessionService } from "../sessions/service";
import type { QuotaService } from "../usage/quota";

export interface AccountService {
  getAccount(ownerId: string): Account;
  /** Finds or creates the user, moves the usage of `guestId` to it, and returns the user's id. */
  signIn(identity: Identity, timeZone: string, guestId?: string): string;
  /** Erases everything except a row of `deletedIdentities` and ownerless session tombstones. */
  deleteAccount(userId: string): void;
}

interface AccountDependencies {
  database: Database;
  clock: Clock;
  /** Secret for the hash of a deleted account's identity. */
  identityHashKey: string;
  quotaService: QuotaService;
  sessionService: SessionService;
}

export function createAccountService(dependencies: AccountDependencies): AccountService {
  const { database, clock, identityHashKey, quotaService, sessionService } = dependencies;

  function hashIdentity({ issuer, subject }: Identity): string {
    return createHmac("sha256", identityHashKey)
      .update(JSON.stringify([issuer, subject]))
      .digest("base64url");
  }

  function createUser(identity: Identity, timeZone: string): string {
    const id = randomUUID();
    const [deletedIdentity] = database
      .delete(deletedIdentities)
      .where(eq(deletedIdentities.identityHash, hashIdentity(identity)))
      .returning()
      .all();
    quotaService.registerOwner(
      id,
      timeZone,
      deletedIdentity && { ...deletedIdentity, transferredSeconds: 0 },
    );
    database
      .insert(users)
      .values({
        id,
        ...identity,
        createdAt: clock.now(),
        inviteCode: generateInviteCode(database),
        hasRedeemedInvite: deletedIdentity?.hasRedeemedInvite,
      })
      .run();
    return id;
  }

  return {
    getAccount(ownerId) {
      sessionService.settleSessions(ownerId);
      const { plan, usage, bonusSeconds, remainingSeconds } = quotaService.getQuota(ownerId);
      const { id, proPeriod, proRenewsAt, inviteCode } = users;
      const user = database
        .select({ id, proPeriod, proRenewsAt, inviteCode, redeemedCode: inviteRedemptions.code })
        .from(users)
        .leftJoin(inviteRedemptions, eq(inviteRedemptions.inviteeId, users.id))
        .where(eq(users.id, ownerId))
        .get();
      const proUser = plan === "pro" ? user : undefined;
      return {
        userId: user?.id ?? null,
        plan,
        proPeriod: proUser?.proPeriod ?? "none",
        proRenewsAt: proUser?.proRenewsAt ? new Date(proUser.proRenewsAt).toISOString() : null,
        remainingSeconds,
        bonusSeconds,
        periodEndsAt: new Date(usage.periodEndsAt).toISOString(),
        inviteCode: user?.inviteCode ?? null,
        redeemedCode: user?.redeemedCode ?? null,
      };
    },

    signIn(identity, timeZone, guestId) {
      if (guestId) sessionService.settleSessions(guestId);
      return database.transaction(() => {
        const user = database
          .select({ id: users.id })
          .from(users)
          .where(and(eq(users.issuer, identity.issuer), eq(users.subject, identity.subject)))
          .get();
        if (user) quotaService.registerOwner(user.id, timeZone);
        const userId = user?.id ?? createUser(identity, timeZone);
        if (guestId) quotaService.transferGuestUsage(guestId, userId);
        return userId;
      });
    },

    deleteAccount(userId) {
      sessionService.endLiveSession(userId);
      database.transaction(() => {
        const { usage } = quotaService.getQuota(userId);
        const user = database.select().from(users).where(eq(users.id, userId)).get()!;
        database
          .insert(deletedIdentities)
          .values({ ...usage, identityHash: hashIdentity(user), hasRedeemedInvite: user.hasRedeemedInvite })
          .run();
        const sessionIds = database
          .select({ id: sessions.id, ownerId: sessions.ownerId })
          .from(sessions)
          .where(eq(sessions.ownerId, userId));
        database.insert(sessionTombstones).select(sessionIds).run();
        database.delete(owners).where(eq(owners.id, userId)).run();
      });
      truncateWal(database);
    },
  };
}
