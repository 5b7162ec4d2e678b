import type { Response } from "express";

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
