import axios, { AxiosError } from "axios";
import { randomBytes, randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from "vitest";
import { createFakeBilling } from "@/dev/billing.fake";
import type { SessionDetail } from "@/packages/contract";
import { createLines } from "@/tests/support/lines";
import { createMemoryStorage, type MemoryStorage } from "@/tests/support/memory-storage";
import { startTestServer, type TestServer } from "@/tests/support/test-server";
import { createAccountRuntime, type AccountRuntime, type AccountServices } from "./account-runtime";
import { queryKeys } from "./api/query-client";
import { redeemInvite } from "./auth/redeem-invite";

const MARKER = "marker-penicillin";
const POLL_OPTIONS = { timeout: 10_000 };
const DAY_MS = 86_400_000;

let server: TestServer;
let isOffline = false;
let lostResponseUrl: string | null = null;
let requestUrls: string[] = [];
let notifyConnectivity: (isConnected: boolean) => void;

const sendHttpRequest = axios.getAdapter("http");
axios.defaults.adapter = async (config) => {
  if (isOffline) throw new AxiosError("Offline");
  requestUrls.push(config.url!);
  const response = await sendHttpRequest(config);
  if (config.url === lostResponseUrl) throw new AxiosError("Response lost");
  return response;
};

function setConnected(isConnected: boolean): void {
  isOffline = !isConnected;
  notifyConnectivity(isConnected);
}

type Device = AccountServices & {
  subject: string | null;
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
};

function createDevice(): Device {
  const device: Device = {
    subject: randomUUID(),
    apiUrl: server.url,
    billing: createFakeBilling({
      storage: createMemoryStorage(),
      chooseOutcome: async () => "succeed",
      clock: server.clock,
    }),
    crashReporter: { reportCrash: (error) => expect.unreachable(String(error)) },
    device: { appVersion: "test", getLanguageCode: () => "zh", getTimeZone: () => "UTC" },
    identityProvider: {
      requestProviderToken: async () => device.subject && server.issuer.createProviderToken(device.subject),
    },
    lifecycle: { subscribe: () => () => undefined },
    network: {
      subscribe(listener) {
        notifyConnectivity = listener;
        listener(!isOffline);
        return () => undefined;
      },
    },
    random: { createUuid: randomUUID, getRandomBytes: (byteCount) => randomBytes(byteCount) },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
  };
  return device;
}

async function launchApp(device: Device): Promise<AccountRuntime> {
  const app = createAccountRuntime(device);
  onTestFinished(() => app.getUserScope()?.close());
  await new Promise((resolve) => app.authStore.subscribe(resolve));
  return app;
}

async function launchSignedIn(device = createDevice()): Promise<AccountRuntime> {
  const app = await launchApp(device);
  await app.signIn();
  return app;
}

function finishSession({ transcriptSink }: AccountRuntime, sessionId: string): void {
  for (const line of createLines(2, { srcText: MARKER })) transcriptSink.saveLine({ ...line, sessionId });
  transcriptSink.endSession(sessionId);
}

/** Resolves to the number of writes that remain after an attempt to send them. */
async function flushWrites(app: AccountRuntime): Promise<number> {
  const { writeQueue } = app.getUserScope()!;
  await new Promise(setImmediate);
  await writeQueue.flushWrites();
  return writeQueue.store.getState().entries.length;
}

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => {
  isOffline = false;
  lostResponseUrl = null;
  requestUrls = [];
});

test("registers a guest lazily, and renews a refused token once with the same device id", async () => {
  const device = createDevice();
  const app = await launchApp(device);
  expect(requestUrls).toEqual([]);
  setConnected(false);
  await expect(app.api.getAccount()).rejects.toMatchObject({ code: "network_error" });
  setConnected(true);
  const { id } = await app.api.startSession(randomUUID());
  server.clock.advance(5_000);
  await app.api.endSession(id);

  await device.secureStorage.setItem("guest-token", "refused");
  requestUrls = [];
  const { api, authStore } = await launchApp(device);
  const accounts = await Promise.all([api.getAccount(), api.getAccount(), api.getAccount()]);
  expect(accounts.map(({ remainingSeconds }) => remainingSeconds)).toEqual([595, 595, 595]);
  expect(requestUrls.filter((url) => url === "/auth/guest")).toHaveLength(1);
  expect(authStore.getState()).toEqual({ status: "guest", userId: null });
});

test("ends a guest's session without storing its text, even after a sign-in", async () => {
  const device = createDevice();
  const app = await launchApp(device);
  const { id } = await app.api.startSession(randomUUID());
  finishSession(app, id);
  await expect.poll(() => requestUrls, POLL_OPTIONS).toContain(`/sessions/${id}/end`);
  expect(device.storage.values.size).toBe(0);

  await app.signIn();
  app.transcriptSink.saveLine({ ...createLines(1)[0]!, sessionId: id });
  expect(await flushWrites(app)).toBe(0);
  expect(requestUrls).not.toContain(`/sessions/${id}/lines`);
});

test("stays a guest when the user cancels the sign-in", async () => {
  const app = await launchApp(Object.assign(createDevice(), { subject: null }));
  expect(await app.signIn()).toBe(false);
  expect(app.authStore.getState().status).toBe("guest");
});

test("keeps a session that ended offline readable and encrypted, and uploads it after a restart", async () => {
  const device = createDevice();
  const app = await launchSignedIn(device);
  const { id } = await app.api.startSession(randomUUID());
  setConnected(false);
  finishSession(app, id);
  expect(await flushWrites(app)).toBe(3);
  app.getUserScope()!.close();

  const storedText = [...device.storage.values].flatMap(([key, value]) => [key, value, atob(value)]).join();
  expect(storedText).not.toContain(MARKER);
  expect(storedText).not.toContain(await app.credentials.getToken());

  const { queryClient, authStore, api } = await launchApp(device);
  const queryKey = queryKeys.record(authStore.getState().userId!, id);
  void queryClient.prefetchQuery({ queryKey, queryFn: () => api.getSessionDetail(id) });
  await expect
    .poll(() => queryClient.getQueryData<SessionDetail>(queryKey)?.lines, POLL_OPTIONS)
    .toHaveLength(2);
  setConnected(true);
  await expect
    .poll(() => api.getSessionDetail(id), POLL_OPTIONS)
    .toMatchObject({ session: { status: "ready" }, lines: [{ srcText: MARKER }, { srcText: MARKER }] });
});

test("holds the writes of an expired account, also while another signs in, until it returns", async () => {
  const device = createDevice();
  const { subject } = device;
  const app = await launchSignedIn(device);
  const { userId } = app.authStore.getState();
  const { id } = await app.api.startSession(randomUUID());
  await app.api.signOut();
  await expect(app.api.sendTick({ sessionId: id })).rejects.toMatchObject({ code: "unauthorized" });
  expect(app.authStore.getState()).toEqual({ status: "expired", userId });
  finishSession(app, id);
  expect(await flushWrites(app)).toBe(3);
  expect(await app.api.getAccount()).toMatchObject({ userId: null });

  device.subject = randomUUID();
  await app.signIn();
  expect(await flushWrites(app)).toBe(0);
  expect(requestUrls).not.toContain(`/sessions/${id}/lines`);
  await app.signOut();

  device.subject = subject;
  await app.signIn();
  expect(await flushWrites(app)).toBe(0);
  expect((await app.api.getSessionDetail(id)).lines).toHaveLength(2);
});

test.each(["signOut", "deleteAccount"] as const)(
  "%s leaves nothing of the account on the device",
  async (action) => {
    const device = createDevice();
    const app = await launchSignedIn(device);
    const headers = { Authorization: `Bearer ${await app.credentials.getToken()}` };
    finishSession(app, (await app.api.startSession(randomUUID())).id);
    await app[action]();
    await expect
      .poll(async () => (await server.anonymous.get("/account").set(headers)).status, POLL_OPTIONS)
      .toBe(401);
    expect(app.authStore.getState()).toEqual({ status: "guest", userId: null });
    expect([...device.storage.values.keys()]).toEqual([]);
    expect([...device.secureStorage.values.keys()]).toEqual(["device-id", "guest-token"]);
    expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
  },
);

test("signs out offline, but does not delete the account offline", async () => {
  const app = await launchSignedIn();
  setConnected(false);
  await expect(app.deleteAccount()).rejects.toMatchObject({ code: "network_error" });
  expect(app.authStore.getState().status).toBe("signed_in");
  await app.signOut();
  expect(app.authStore.getState().status).toBe("guest");
});

test("recognizes a redemption whose response was lost, and refuses a second one", async () => {
  const code = (await (await server.signIn()).getAccount()).inviteCode!.toLowerCase();
  const { api } = await launchSignedIn();
  const initialAccount = await api.getAccount();
  await expect(redeemInvite(api, initialAccount, "WRONG")).rejects.toMatchObject({
    code: "invalid_invite_code",
  });
  lostResponseUrl = "/invites/redeem";
  const account = await redeemInvite(api, initialAccount, code);
  expect(account.bonusSeconds).toBe(3_600);
  await expect(redeemInvite(api, account, code)).rejects.toMatchObject({ code: "invalid_invite_code" });
});

test("sends a renewed subscription at launch", async () => {
  const device = createDevice();
  const { api } = await launchSignedIn(device);
  await api.recordEntitlement((await device.billing.purchase("pro.monthly"))!.receipt);
  server.clock.advance(20 * DAY_MS);
  expect((await api.getAccount()).plan).toBe("pro");
  server.clock.advance(11 * DAY_MS);
  expect((await api.getAccount()).plan).toBe("free");
  await launchApp(device);
  await expect.poll(async () => (await api.getAccount()).plan, POLL_OPTIONS).toBe("pro");
});
