import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import { INVITE_CODE_LENGTH } from "@/packages/contract";
import type { Database } from "../database/connection";
import { users } from "../database/schema";

/** Omits 0, O, 1, I and L, and the letters that resemble 2, 5, 8 and V. */
const INVITE_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";

export function findInviterId(database: Database, inviteCode: string): string | undefined {
  return database.select({ id: users.id }).from(users).where(eq(users.inviteCode, inviteCode)).get()?.id;
}

/** Returns a code that no user has. */
export function generateInviteCode(database: Database): string {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join("");
  return findInviterId(database, inviteCode) ? generateInviteCode(database) : inviteCode;
}
