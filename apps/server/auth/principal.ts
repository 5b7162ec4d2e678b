import type { Response } from "express";
import { ApiError } from "../http/api-error";

/** The authenticated caller. */
export interface Principal {
  /** Identifies the user or the guest device; owns sessions and usage. */
  ownerId: string;
  /** Null for a guest. */
  userId: string | null;
}

/** Returns the caller of a route that is mounted after the authentication middleware. */
export function getPrincipal(response: Response): Principal {
  return response.locals.principal as Principal;
}

/** Throws `account_required` for a guest. */
export function requireUserId(response: Response): string {
  const { userId } = getPrincipal(response);
  if (userId === null) throw new ApiError("account_required", "This route requires a signed-in user");
  return userId;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "The bearer token is missing, expired or revoked");
}
