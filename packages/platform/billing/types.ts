export interface Offer {
  productId: string;
  period: "monthly" | "yearly";
  /** Formatted by the store, in the buyer's currency. */
  localizedPrice: string;
}

/** Proof of a subscription. Only the server interprets `receipt`. */
export interface Entitlement {
  receipt: string;
}

export interface Billing {
  /** Resolves to no offers in a build without a store binding. */
  getOffers(): Promise<Offer[]>;
  /** Resolves to null when the user cancels, and rejects when the purchase fails. */
  purchase(productId: string): Promise<Entitlement | null>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
