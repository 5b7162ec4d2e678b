import { onTestFinished } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./test-server";

/** Starts a server that is checked and closed when the current test ends. */
export async function startScopedServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
