import { normalizeInviteCode, type Account } from "@/packages/contract";
import type { ApiClient } from "../api/types";

/**
 * Redeems `code` for the user whose last known state is `knownAccount`. After a lost response the server
 * refuses the repeat, so a failure counts as success when the account has gained this very code.
 */
export async function redeemInvite(
  api: Pick<ApiClient, "redeemInvite" | "getAccount">,
  knownAccount: Account,
  code: string,
): Promise<Account> {
  try {
    return await api.redeemInvite(code);
  } catch (error) {
    if (knownAccount.redeemedCode !== null) throw error;
    const account = await api.getAccount();
    if (account.redeemedCode !== normalizeInviteCode(code)) throw error;
    return account;
  }
}
