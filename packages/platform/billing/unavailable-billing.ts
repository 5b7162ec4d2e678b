import type { Billing } from "./types";

/** Billing of a build without a store binding: it offers nothing and grants nothing. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async (productId) => {
    throw new Error(`Cannot purchase productId "${productId}": this build has no store binding`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
