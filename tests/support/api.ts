import axios from "axios";
import { randomUUID } from "node:crypto";
import type { HealthResponse } from "@/packages/contract";
import { createApiClient } from "@/packages/lib/api/client";
import type { ApiClient } from "@/packages/lib/api/types";
import { API_URL } from "./environment";

export interface TestClient extends ApiClient {
  token: string;
  /** Calls a route of the dev server entry, such as `/dev/usage`. */
  postDevRoute<Body>(route: string, body: object): Promise<Body>;
}

/** A client of the server that Playwright started. */
export function createTestClient(token: string): TestClient {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    ...createApiClient(API_URL, { getToken: async () => token }),
    token,
    postDevRoute: async (route, body) => (await axios.post(`${API_URL}${route}`, body, { headers })).data,
  };
}

export async function createGuestClient(): Promise<TestClient> {
  const { token } = await createTestClient("").registerGuest({ deviceId: randomUUID(), timeZone: "UTC" });
  return createTestClient(token);
}

export async function createUserClient(subject: string = randomUUID()): Promise<TestClient> {
  const client = createTestClient("");
  const { providerToken } = await client.postDevRoute<{ providerToken: string }>("/dev/provider-token", {
    subject,
  });
  const { token } = await client.signIn({ providerToken, timeZone: "UTC" });
  return createTestClient(token);
}

export async function getEngineStates(): Promise<HealthResponse["engines"]> {
  return (await createTestClient("").getHealth()).engines;
}
