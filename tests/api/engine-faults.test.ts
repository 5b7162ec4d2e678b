import { fork } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import type { Engines } from "@/apps/server/inference/engines";
import { MAX_QUEUED_JOBS } from "@/apps/server/inference/worker/job-queue";
import { connectRpc, type WorkerFunctions } from "@/apps/server/inference/worker/protocol";
import { FAULTY_WORKER, startScopedEngines, TEST_JOB, waitForStatus } from "../support/scoped-engines";
import { startScopedServer } from "../support/scoped-server";
import { expectError } from "../support/test-client";

async function getWorkerProcessId(engines: Engines): Promise<number> {
  const { text } = await engines.recognizer.recognize(
    { samples: new Float32Array(), isFinal: true },
    TEST_JOB,
  );
  return parseInt(text);
}

test.each([
  { fault: "throw", code: "engine_failed", isRestarted: false },
  { fault: "exit", code: "engine_failed", isRestarted: true },
  { fault: "hang", code: "engine_timeout", isRestarted: true },
  { fault: "block", code: "engine_timeout", isRestarted: true },
] as const)(
  "fault $fault gives $code, ticks answer meanwhile, and the next call succeeds",
  async ({ fault, code, isRestarted }) => {
    const engines = await startScopedEngines({}, 1_000);
    const server = await startScopedServer({ engines });
    const guest = await server.createGuest();
    const sessionId = await guest.startSession();
    await waitForStatus(engines, "summarizer", "ready");
    const firstProcessId = await getWorkerProcessId(engines);

    const failure = expectError(guest.post("/tts", { text: `Marker ${fault}`, voiceId: "v1" }), code);
    await guest.post("/usage/tick", { sessionId }).expect(200);
    expect([await failure, ...server.logLines].join()).not.toContain("Marker");

    await guest.post("/tts", { text: "Hello", voiceId: "v1" }).expect(200);
    expect((await getWorkerProcessId(engines)) !== firstProcessId).toBe(isRestarted);
  },
);

test("a saturated queue answers 503 with Retry-After, and aborted jobs free it", async () => {
  const engines = await startScopedEngines();
  const guest = await (await startScopedServer({ engines })).createGuest();
  await waitForStatus(engines, "summarizer", "ready");
  const controllers = Array.from({ length: MAX_QUEUED_JOBS + 1 }, () => new AbortController());
  const results = Promise.allSettled(
    controllers.map(({ signal }, index) =>
      engines.translator.translate(
        { text: "endless", srcLang: "en" },
        { ...TEST_JOB, ownerId: `${index}`, signal },
      ),
    ),
  );

  await expectError(
    guest.post("/tts", { text: "Hello", voiceId: "v1" }).expect("Retry-After", "2"),
    "server_busy",
  );

  const reason = new Error("Superseded");
  for (const controller of controllers) controller.abort(reason);
  expect(await results).toEqual(controllers.map(() => ({ status: "rejected", reason })));
  await guest.post("/tts", { text: "Hello", voiceId: "v1" }).expect(200);
});

test.each([
  { model: "fault-throw", cause: "Cannot process" },
  { model: "fault-exit", cause: "exited with SIGKILL" },
  { model: "", cause: "Hy-MT2-1.8B-Q4_K_M.gguf: the hub answered HTTP 403" },
])(
  "a translator that cannot load fails /health with its cause, and spares the others: $cause",
  async ({ model, cause }) => {
    const engines = await startScopedEngines({ TRANSLATOR_MODEL: model });
    const guest = await (await startScopedServer({ engines })).createGuest();
    await waitForStatus(engines, "translator", "failed");

    expect((await guest.get("/health").expect(503)).body.engines.translator.cause).toContain(cause);
    await expectError(
      guest.post("/translate", { text: "Come back tomorrow." }).expect("Retry-After", "5"),
      "engine_unavailable",
    );
    await guest.post("/tts", { text: "Hello", voiceId: "v1" }).expect(200);
  },
);

test("only a view's own samples reach the process, and close ends it", async () => {
  const engines = await startScopedEngines();
  const samples = Float32Array.of(1, 0.5, -0.25, 1).subarray(1, 3);
  const { text } = await engines.recognizer.recognize({ samples, isFinal: true }, TEST_JOB);
  expect(text).toMatch(/^\d+ 0.5 -0.25$/);

  await engines.close();
  await vi.waitFor(() => expect(() => process.kill(parseInt(text), 0)).toThrow("ESRCH"), 10_000);
  await expect(getWorkerProcessId(engines)).rejects.toMatchObject({ code: "engine_unavailable" });
});

test("a busy inference process exits when it loses its parent", async () => {
  const child = fork(FAULTY_WORKER.entryUrl, { execArgv: FAULTY_WORKER.execArgv, serialization: "advanced" });
  onTestFinished(() => void child.kill("SIGKILL"));
  const rpc = connectRpc<WorkerFunctions, object>(child, {
    reportHeartbeat: () => child.connected && child.disconnect(),
  });
  await rpc.loadEngine("translator", { modelPaths: [], threadCount: 1 });
  void rpc.runJob({ ...TEST_JOB, id: 0, kind: "translator", request: { text: "endless" } });

  expect(await once(child, "exit")).toEqual([null, "SIGKILL"]);
});
