import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { createFakeReceipt } from "@/dev/billing.fake";
import { SAMPLE_RATE, type TickResponse } from "@/packages/contract";
import { createSilence, expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";

let server: TestServer;
let client: TestClient;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (client = await server.createGuest()));
afterAll(() => server.close());

async function sendTick(sessionId: string, delayMs: number, isPaused?: boolean): Promise<TickResponse> {
  server.clock.advance(delayMs);
  return (await client.post("/usage/tick", { sessionId, isPaused }).expect(200)).body;
}

function uploadSeconds(
  sessionId: string,
  offsetSeconds: number,
  seconds: number,
): ReturnType<TestClient["post"]> {
  return client.uploadAudio(sessionId, createSilence(seconds), {
    sampleOffset: Math.round(offsetSeconds * SAMPLE_RATE),
  });
}

async function getRemainingSeconds(): Promise<number> {
  return (await client.getAccount()).remainingSeconds;
}

describe("live time", () => {
  it("counts whole seconds of the server's clock without losing fractions", async () => {
    const sessionId = await client.startSession();
    expect(await sendTick(sessionId, 0)).toEqual({ remainingSeconds: 600, elapsedSeconds: 0 });
    expect(await sendTick(sessionId, 4_600)).toEqual({ remainingSeconds: 596, elapsedSeconds: 4 });
    expect(await sendTick(sessionId, 4_600)).toEqual({ remainingSeconds: 591, elapsedSeconds: 9 });
  });

  it("charges 50 concurrent ticks once", async () => {
    const sessionId = await client.startSession();
    server.clock.advance(5_000);
    const responses = await Promise.all(Array.from({ length: 50 }, () => sendTick(sessionId, 0)));
    expect(responses).toEqual(Array(50).fill({ remainingSeconds: 595, elapsedSeconds: 5 }));
  });

  it("charges each of 100 sessions of 900 ms", async () => {
    for (let index = 0; index < 100; index++) {
      const sessionId = await client.startSession();
      server.clock.advance(900);
      if (index % 2 === 1) await client.post(`/sessions/${sessionId}/end`, {}).expect(200);
    }
    expect(await getRemainingSeconds()).toBe(500);
  });

  it("does not charge paused time", async () => {
    const sessionId = await client.startSession();
    await sendTick(sessionId, 3_000, true);
    await sendTick(sessionId, 200_000, true);
    expect((await sendTick(sessionId, 200_000, false)).elapsedSeconds).toBe(3);
    expect((await sendTick(sessionId, 2_000)).elapsedSeconds).toBe(5);
  });

  it("charges a silent client 15 s, and a polling client without ticks in full", async () => {
    const sessionId = await client.startSession();
    expect((await sendTick(sessionId, 120_000)).elapsedSeconds).toBe(15);
    for (let index = 0; index < 4; index++) {
      server.clock.advance(9_000);
      await uploadSeconds(sessionId, 0, 0).expect(200);
    }
    expect(await getRemainingSeconds()).toBe(600 - 15 - 36);
  });

  it("refunds nothing when the clock steps back", async () => {
    const sessionId = await client.startSession();
    await sendTick(sessionId, 5_000);
    expect((await sendTick(sessionId, -60_000)).elapsedSeconds).toBe(5);
    expect((await sendTick(sessionId, 5_000)).elapsedSeconds).toBe(10);
  });
});

describe("audio", () => {
  it("accepts exactly 600 of 700 s sent without ticks", async () => {
    const sessionId = await client.startSession();
    const responses = [];
    for (let offset = 0; offset < 700; offset += 28)
      responses.push(await uploadSeconds(sessionId, offset, 28));
    expect(responses.map(({ status }) => status)).toEqual([...Array(22).fill(200), 402, 402, 402]);
    expect(responses[21]!.body.nextSampleOffset).toBe(600 * SAMPLE_RATE);
    expect(await getRemainingSeconds()).toBe(0);
  });

  it("charges the greater of live time and audio, and a repeated upload once", async () => {
    const sessionId = await client.startSession();
    await uploadSeconds(sessionId, 0, 8).expect(200);
    await uploadSeconds(sessionId, 0, 8).expect(200);
    expect(await getRemainingSeconds()).toBe(592);
    expect((await sendTick(sessionId, 5_000)).elapsedSeconds).toBe(8);
    expect((await sendTick(sessionId, 5_000)).elapsedSeconds).toBe(10);
  });

  it("charges audio that is sent while paused", async () => {
    const sessionId = await client.startSession();
    await sendTick(sessionId, 0, true);
    await uploadSeconds(sessionId, 0, 7).expect(200);
    expect(await sendTick(sessionId, 7_000, true)).toEqual({ remainingSeconds: 593, elapsedSeconds: 7 });
  });

  it("writes nothing between ticks, and saves the meter at shutdown", async () => {
    const sessionId = await client.startSession();
    const countChanges = (): unknown =>
      server.database.$client.prepare("select total_changes()").pluck().get();
    const changeCount = countChanges();
    for (let index = 0; index < 10; index++) await uploadSeconds(sessionId, index / 2, 0.5).expect(200);
    expect(countChanges()).toBe(changeCount);
    await server.restart();
    expect(await sendTick(sessionId, 0)).toEqual({ remainingSeconds: 595, elapsedSeconds: 5 });
  });
});

describe("limits", () => {
  it("ends the session at 0 s, and still accepts a repeated tick, an empty flush and the end", async () => {
    await client.post("/dev/usage", { usedSeconds: 595 }).expect(200);
    const sessionId = await client.startSession();
    expect(await sendTick(sessionId, 7_000)).toEqual({ remainingSeconds: 0, elapsedSeconds: 5 });
    expect(await sendTick(sessionId, 1_000)).toEqual({ remainingSeconds: 0, elapsedSeconds: 5 });
    await expectError(uploadSeconds(sessionId, 0, 1), "quota_exhausted");
    await client.uploadAudio(sessionId, createSilence(0), { flush: true }).expect(200);
    expect((await client.post(`/sessions/${sessionId}/end`, {})).body.durationSec).toBe(5);
    await expectError(client.post("/sessions", { id: randomUUID() }), "quota_exhausted");

    await client.post("/dev/usage", { usedSeconds: 0 });
    await expectError(client.post("/usage/tick", { sessionId }), "session_ended");
  });

  it("ends a Pro session at 7,200 s, and allows a new one", async () => {
    client = await server.signIn();
    const receipt = createFakeReceipt({
      subscriptionId: "cap",
      period: "monthly",
      expiresAt: server.clock.now() + 1e9,
    });
    await client.post("/billing/entitlement", { receipt }).expect(200);
    const sessionId = await client.startSession();
    await client.post("/dev/session-elapsed", { elapsedSeconds: 7_199 }).expect(200);
    expect((await sendTick(sessionId, 999)).elapsedSeconds).toBe(7_199);
    expect(await sendTick(sessionId, 4_000)).toEqual({ remainingSeconds: 143_999, elapsedSeconds: 7_200 });
    await expectError(uploadSeconds(sessionId, 0, 1), "session_limit_reached");
    await client.startSession();
  });

  it("spends the allowance before the bonus, and keeps the bonus in the next month", async () => {
    const { inviteCode } = await (await server.signIn()).getAccount();
    client = await server.signIn();
    await client.post("/invites/redeem", { code: inviteCode }).expect(200);
    await client.post("/dev/usage", { usedSeconds: 593 });
    const sessionId = await client.startSession();
    await sendTick(sessionId, 5_000);
    expect(await client.getAccount()).toMatchObject({ remainingSeconds: 3_602, bonusSeconds: 3_600 });
    await sendTick(sessionId, 5_000, true);
    const account = await client.getAccount();
    expect(account).toMatchObject({ remainingSeconds: 3_597, bonusSeconds: 3_597 });
    server.clock.setTime(Date.parse(account.periodEndsAt));
    expect(await client.getAccount()).toMatchObject({ remainingSeconds: 4_197, bonusSeconds: 3_597 });
  });
});

describe("month", () => {
  it.each([
    ["Pacific/Kiritimati", "2028-03-31T10:00:00Z"],
    ["Pacific/Pago_Pago", "2028-04-01T11:00:00Z"],
    ["Europe/London", "2028-03-31T23:00:00Z"],
  ])("resets at local midnight on the 1st in %s", async (timeZone, resetTime) => {
    server.clock.setTime(Date.parse("2028-03-10T00:00:00Z"));
    client = await server.createGuest({ timeZone });
    await client.post("/dev/usage", { usedSeconds: 600 });
    server.clock.setTime(Date.parse(resetTime) - 1);
    expect(await getRemainingSeconds()).toBe(0);
    server.clock.advance(1);
    expect(await getRemainingSeconds()).toBe(600);
  });

  it.each([0, 1])(
    "resets once for a device that alternates zones, starting at index %i",
    async (firstIndex) => {
      const deviceId = randomUUID();
      server.clock.setTime(Date.parse("2028-05-31T00:00:00Z"));
      let resetCount = -1;
      for (let index = firstIndex; index < 10; index++) {
        client = await server.createGuest({
          deviceId,
          timeZone: index % 2 ? "Pacific/Pago_Pago" : "Pacific/Kiritimati",
        });
        if ((await getRemainingSeconds()) > 0) resetCount++;
        await client.post("/dev/usage", { usedSeconds: 600 });
        server.clock.advance(6 * 3_600_000);
      }
      expect(resetCount).toBe(1);
    },
  );
});
