import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import supertest, { type Test } from "supertest";
import { ERROR_STATUS, SAMPLE_RATE, type Account, type ErrorCode, type SttQuery } from "@/packages/contract";

/** Sends requests without client-side validation, so that a test can also send invalid ones. */
export interface TestClient {
  token: string;
  get(path: string): Test;
  post(path: string, body?: object | string): Test;
  put(path: string, body?: object | string): Test;
  delete(path: string): Test;
  getAccount(): Promise<Account>;
  /** Resolves to the id of a new session. */
  startSession(): Promise<string>;
  uploadAudio(sessionId: string, samples: Int16Array, query?: Partial<SttQuery>): Test;
}

/** With an empty `token` the client sends no Authorization header. */
export function createTestClient(baseUrl: string, token = ""): TestClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client: TestClient = {
    token,
    get: (path) => supertest(baseUrl).get(path).set(headers),
    post: (path, body) => supertest(baseUrl).post(path).set(headers).send(body),
    put: (path, body) => supertest(baseUrl).put(path).set(headers).send(body),
    delete: (path) => supertest(baseUrl).delete(path).set(headers),
    getAccount: async () => (await client.get("/account").expect(200)).body,
    startSession: async () => (await client.post("/sessions", { id: randomUUID() }).expect(200)).body.id,
    uploadAudio: (sessionId, samples, query) =>
      client
        .post("/stt")
        .query({ sessionId, sampleOffset: 0, ...query })
        .type("application/octet-stream")
        .send(Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)),
  };
  return client;
}

/** Asserts the typed error response, and resolves to its message. */
export async function expectError(request: Test, code: ErrorCode): Promise<string> {
  const { status, body } = await request;
  assert.deepEqual(
    { status, code: body.error?.code },
    { status: ERROR_STATUS[code], code },
    `${request.method} ${request.url} answered ${status} ${JSON.stringify(body)}, expected ${code}`,
  );
  return body.error.message;
}

export function createSilence(durationSeconds: number): Int16Array {
  return new Int16Array(Math.round(durationSeconds * SAMPLE_RATE));
}
