export interface VerifiedSubscription {
  /** The store's id of the subscription, the same across renewals. */
  subscriptionId: string;
  period: "monthly" | "yearly";
  /** End of the paid period, in milliseconds since the Unix epoch. */
  expiresAt: number;
}

/** The server side of a store binding. */
export interface ReceiptVerifier {
  /** Resolves to null for a receipt that the store did not issue. Rejects when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedSubscription | null>;
}
