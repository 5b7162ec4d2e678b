import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import type { Line } from "@/packages/contract";
import type { ApiClient } from "@/packages/lib/api/types";
import { createTestClient, type TestClient } from "./api";
import { setDevOptions } from "./app";
import { createLines } from "./lines";

/** Returns a client with the token of the app's next `GET /account`, which `openScreen` must cause. */
export async function captureAppClient(page: Page, openScreen: () => Promise<unknown>): Promise<TestClient> {
  const [request] = await Promise.all([page.waitForRequest("**/account"), openScreen()]);
  return createTestClient(request.headers().authorization!.replace("Bearer ", ""));
}

/** Opens the app, signs in from Settings and returns there. The result shares the app's token. */
export async function openSignedIn(page: Page, subject: string = randomUUID()): Promise<TestClient> {
  await page.goto("/");
  await setDevOptions(page, { subject });
  await page.getByTestId("tab-settings").click();
  await expect(page.getByTestId("plan-name")).toBeVisible();
  await page.getByTestId("settings-sign-in").click();
  const [response] = await Promise.all([
    page.waitForResponse("**/auth/session"),
    page.getByTestId("sign-in-provider").click(),
  ]);
  await expect(page.getByTestId("sign-out")).toBeVisible();
  return createTestClient((await response.json()).token);
}

/** Creates an ended session of two lines, which is too short to occupy the summarizer. */
export async function seedRecord(client: ApiClient, lineFields: Partial<Line> = {}): Promise<string> {
  const { id: sessionId } = await client.startSession(randomUUID());
  await client.saveLines(
    sessionId,
    createLines(2, lineFields).map((line) => ({ ...line, sessionId })),
  );
  await client.endSession(sessionId);
  return sessionId;
}

/** Records the `mailto:` URLs through which the browser shares text. */
export async function recordOpenedUrls(page: Page): Promise<URL[]> {
  const urls: URL[] = [];
  await page.exposeFunction("reportOpenedUrl", (url: string) => urls.push(new URL(url)));
  await page.evaluate("void (window.open = (url) => void reportOpenedUrl(String(url)))");
  return urls;
}
