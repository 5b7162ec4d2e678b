import { aessiv } from "@noble/ciphers/aes.js";
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import type { ReceiptVerifier, VerifiedSubscription } from "@/apps/server/billing/receipt-verifier";
import type { Clock } from "@/apps/server/clock";
import type { Billing, Entitlement, Offer } from "@/packages/platform/billing/types";
import type { KeyValueStorage } from "@/packages/platform/storage/types";

// Both sides of a fake store. Metro bundles this file, so it imports no Node module.

export type PurchaseOutcome = "succeed" | "cancel" | "fail";

interface FakeBillingOptions {
  storage: KeyValueStorage;
  chooseOutcome(): Promise<PurchaseOutcome>;
  clock?: Clock;
}

const OFFERS: Offer[] = [
  { productId: "pro.monthly", period: "monthly", localizedPrice: "$14.99" },
  { productId: "pro.yearly", period: "yearly", localizedPrice: "$119.99" },
];
const DAY_MS = 86_400_000;
const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const STORAGE_KEY = "fake-store-receipt";
/** Receipts are authenticated, so that the dev server refuses an altered one as a store would. */
const STORE_KEY = utf8ToBytes("tingdong fake store receipt key.");

export function createFakeReceipt(subscription: VerifiedSubscription): string {
  return bytesToHex(aessiv(STORE_KEY).encrypt(utf8ToBytes(JSON.stringify(subscription))));
}

function decodeReceipt(receipt: string): VerifiedSubscription | null {
  try {
    return JSON.parse(bytesToUtf8(aessiv(STORE_KEY).decrypt(hexToBytes(receipt)))) as VerifiedSubscription;
  } catch {
    return null;
  }
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => decodeReceipt(receipt),
};

export function createFakeBilling({ storage, chooseOutcome, clock = Date }: FakeBillingOptions): Billing {
  /** Renews the stored subscription for every period that has passed. */
  async function getEntitlement(): Promise<Entitlement | null> {
    const subscription = decodeReceipt((await storage.getItem(STORAGE_KEY)) ?? "");
    if (!subscription) return null;
    while (subscription.expiresAt <= clock.now()) subscription.expiresAt += PERIOD_MS[subscription.period];
    return { receipt: createFakeReceipt(subscription) };
  }

  return {
    getOffers: async () => OFFERS,
    getEntitlement,
    restore: getEntitlement,

    async purchase(productId) {
      const period = OFFERS.find((offer) => offer.productId === productId)?.period;
      if (!period) throw new Error(`Unknown productId "${productId}"`);
      const outcome = await chooseOutcome();
      if (outcome === "cancel") return null;
      if (outcome === "fail") throw new Error(`The fake store declined productId "${productId}"`);
      const subscriptionId = `fake-${clock.now()}-${Math.random().toString(36).slice(2)}`;
      const receipt = createFakeReceipt({
        subscriptionId,
        period,
        expiresAt: clock.now() + PERIOD_MS[period],
      });
      await storage.setItem(STORAGE_KEY, receipt);
      return { receipt };
    },
  };
}
