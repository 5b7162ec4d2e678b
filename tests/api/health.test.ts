import { test } from "vitest";
import { startScopedServer } from "../support/scoped-server";

test("/health needs no token, and answers 200 exactly when the caption engines are ready", async () => {
  const server = await startScopedServer();
  const readyStates = server.engines.getStates();
  const expectedStatuses = { vad: 503, recognizer: 503, translator: 503, synthesizer: 200, summarizer: 200 };
  for (const [kind, status] of Object.entries(expectedStatuses)) {
    const engines = {
      ...readyStates,
      [kind]: { name: "model", status: "downloading", downloadProgress: 0.4 },
    };
    server.engines.getStates = () => engines;
    await server.anonymous.get("/health").expect(status, { engines });
  }
});
