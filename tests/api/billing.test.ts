import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { createFakeBilling, type PurchaseOutcome } from "@/dev/billing.fake";
import type { Account } from "@/packages/contract";
import type { Billing, Entitlement } from "@/packages/platform/billing/types";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";

let server: TestServer;
let user: TestClient;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (user = await server.signIn()));
afterAll(() => server.close());

function createStore(outcome: PurchaseOutcome = "succeed"): Billing {
  const entries = new Map<string, string>();
  return createFakeBilling({
    clock: server.clock,
    chooseOutcome: async () => outcome,
    storage: {
      getItem: async (key) => entries.get(key) ?? null,
      setItem: async (key, value) => void entries.set(key, value),
      removeItem: async (key) => void entries.delete(key),
    },
  });
}

async function sendEntitlement(entitlement: Entitlement | null): Promise<Account> {
  return (await user.post("/billing/entitlement", entitlement!).expect(200)).body;
}

it.each(["monthly", "yearly"])("grants Pro for a %s purchase, less the month's usage", async (period) => {
  const store = createStore();
  const offer = (await store.getOffers()).find((candidate) => candidate.period === period)!;
  await user.post("/dev/usage", { usedSeconds: 600 });
  expect(await sendEntitlement(await store.purchase(offer.productId))).toMatchObject({
    plan: "pro",
    proPeriod: period,
    remainingSeconds: 143_400,
  });
});

it("has nothing to restore after a cancelled or failed purchase", async () => {
  const [cancellingStore, failingStore] = [createStore("cancel"), createStore("fail")];
  expect(await cancellingStore.purchase("pro.monthly")).toBeNull();
  await expect(failingStore.purchase("pro.monthly")).rejects.toThrow("declined");
  expect([await cancellingStore.restore(), await failingStore.restore()]).toEqual([null, null]);
});

it("lapses at proRenewsAt, and resumes with the renewed receipt only", async () => {
  const store = createStore();
  const entitlement = await store.purchase("pro.monthly");
  server.clock.setTime(Date.parse((await sendEntitlement(entitlement)).proRenewsAt!) - 1);
  expect((await user.post("/dev/usage", { usedSeconds: 5_000 })).body.plan).toBe("pro");
  server.clock.advance(1);
  expect(await user.getAccount()).toMatchObject({ plan: "free", proPeriod: "none", remainingSeconds: 0 });
  await expectError(user.post("/billing/entitlement", entitlement!), "invalid_receipt");
  expect(await sendEntitlement(await store.getEntitlement())).toMatchObject({
    plan: "pro",
    remainingSeconds: 139_000,
  });
});

it("gives a replayed or older receipt no effect", async () => {
  const monthly = await createStore().purchase("pro.monthly");
  const yearly = await createStore().purchase("pro.yearly");
  const account = await sendEntitlement(yearly);
  server.clock.advance(60_000);
  expect(await sendEntitlement(yearly)).toEqual(account);
  expect(await sendEntitlement(monthly)).toEqual(account);
});

it("refuses a forged, an altered and another user's receipt", async () => {
  const { receipt } = (await createStore().purchase("pro.monthly"))!;
  await (await server.signIn()).post("/billing/entitlement", { receipt }).expect(200);
  const forgedReceipt = JSON.stringify({ subscriptionId: "forged", period: "yearly", expiresAt: 4e12 });
  for (const invalidReceipt of [forgedReceipt, `${receipt}00`, receipt, receipt.toUpperCase()]) {
    await expectError(user.post("/billing/entitlement", { receipt: invalidReceipt }), "invalid_receipt");
  }
  await expectError(user.post("/billing/entitlement", { plan: "pro" }), "invalid_request");
  expect((await user.getAccount()).plan).toBe("free");
});

it("restores a subscription to a new account after the old one is deleted", async () => {
  const store = createStore();
  await sendEntitlement(await store.purchase("pro.yearly"));
  await user.delete("/account").expect(204);
  user = await server.signIn();
  expect((await sendEntitlement(await store.restore())).plan).toBe("pro");
});

it.each([
  ["no store binding", null],
  ["an unreachable store", { verifyReceipt: () => Promise.reject(new Error("connection refused")) }],
])("grants nothing with %s", async (_name, receiptVerifier) => {
  user = await (await startScopedServer({ receiptVerifier })).signIn();
  const entitlement = await createStore().purchase("pro.monthly");
  await expectError(user.post("/billing/entitlement", entitlement!), "billing_unavailable");
  expect((await user.getAccount()).plan).toBe("free");
});
