import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { expectError } from "../support/test-client";
import { startTestServer, type TestClient, type TestServer } from "../support/test-server";

let server: TestServer;
let inviter: TestClient;
let code: string;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  inviter = await server.signIn();
  code = (await inviter.getAccount()).inviteCode!;
});
afterAll(() => server.close());

function toFullWidth(text: string): string {
  return text.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

it.each<[string, (code: string) => string]>([
  ["as issued", (text) => text],
  ["in lower case", (text) => text.toLowerCase()],
  ["in full-width characters", (text) => toFullWidth(text.toLowerCase())],
  ["with spaces and hyphens", (text) => ` ${text.slice(0, 4)}\u3000-－${text.slice(4)}\u200b\n`],
])("credits both users for a code entered %s", async (_name, formatCode) => {
  expect(code).toMatch(/^[^01OIL]{8}$/);
  const { body } = await (
    await server.signIn()
  )
    .post("/invites/redeem", { code: formatCode(code) })
    .expect(200);
  expect(body).toMatchObject({ bonusSeconds: 3_600, remainingSeconds: 4_200, redeemedCode: code });
  expect(await inviter.getAccount()).toMatchObject({ bonusSeconds: 3_600, redeemedCode: null });
});

it("refuses an own, unknown or empty code without using up the redemption", async () => {
  for (const invalidCode of [code, "00000000", "", "%"]) {
    await expectError(inviter.post("/invites/redeem", { code: invalidCode }), "invalid_invite_code");
  }
  expect((await inviter.getAccount()).bonusSeconds).toBe(0);
  const { inviteCode } = await (await server.signIn()).getAccount();
  await inviter.post("/invites/redeem", { code: inviteCode }).expect(200);
});

it("accepts one of 20 concurrent redemptions by one invitee", async () => {
  const invitee = await server.signIn();
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => invitee.post("/invites/redeem", { code })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(400)]);
  expect((await inviter.getAccount()).bonusSeconds).toBe(3_600);
  expect((await invitee.getAccount()).bonusSeconds).toBe(3_600);
});

it("credits exactly 72,000 s for 20 concurrent invitees", async () => {
  const invitees = await Promise.all(Array.from({ length: 20 }, () => server.signIn()));
  await Promise.all(invitees.map((invitee) => invitee.post("/invites/redeem", { code }).expect(200)));
  expect((await inviter.getAccount()).bonusSeconds).toBe(72_000);
});

it("refuses a redemption after deleting the account, however often and however much later", async () => {
  let invitee = await server.signIn("returning invitee");
  await invitee.post("/invites/redeem", { code }).expect(200);
  for (const delayDays of [0, 80]) {
    await invitee.delete("/account").expect(204);
    server.clock.advance(delayDays * 86_400_000);
    server.runMaintenance();
    invitee = await server.signIn("returning invitee");
    await expectError(invitee.post("/invites/redeem", { code }), "invalid_invite_code");
  }
  expect((await inviter.getAccount()).bonusSeconds).toBe(3_600);
});

it("keeps the invitee's bonus and invalidates the code when the inviter is deleted", async () => {
  const invitee = await server.signIn();
  await invitee.post("/invites/redeem", { code }).expect(200);
  await inviter.delete("/account").expect(204);
  expect((await invitee.getAccount()).bonusSeconds).toBe(3_600);
  await expectError((await server.signIn()).post("/invites/redeem", { code }), "invalid_invite_code");
});
