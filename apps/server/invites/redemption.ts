import { and, eq, inArray, sql } from "drizzle-orm";
import { INVITE_BONUS_SECONDS } from "@/packages/contract";
import type { Database } from "../database/connection";
import { inviteRedemptions, users } from "../database/schema";
import { ApiError } from "../http/api-error";
import { findInviterId } from "./invite-code";

/** Credits both users in one transaction, or throws `invalid_invite_code` and changes nothing. */
export function redeemInvite(database: Database, inviteeId: string, code: string, redeemedAt: number): void {
  database.transaction(() => {
    const { changes } = database
      .update(users)
      .set({ hasRedeemedInvite: true })
      .where(and(eq(users.id, inviteeId), eq(users.hasRedeemedInvite, false)))
      .run();
    if (changes === 0) throw new ApiError("invalid_invite_code", "The caller has already redeemed a code");
    const inviterId = findInviterId(database, code);
    if (!inviterId || inviterId === inviteeId) {
      throw new ApiError("invalid_invite_code", "code is not the invite code of another user");
    }
    database.insert(inviteRedemptions).values({ inviteeId, inviterId, code, redeemedAt }).run();
    database
      .update(users)
      .set({ bonusSeconds: sql`${users.bonusSeconds} + ${INVITE_BONUS_SECONDS}` })
      .where(inArray(users.id, [inviterId, inviteeId]))
      .run();
  });
}
