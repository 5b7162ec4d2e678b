import type { ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";
import { afterEach, describe, expect, test, vi } from "vitest";
import wavefile from "wavefile";
import { inferenceConfigSchema } from "@/apps/server/inference/config";
import type { Engines } from "@/apps/server/inference/engines";
import { startLoopbackServer } from "../support/loopback-server";
import { startScopedEngines, TEST_JOB, waitForStatus } from "../support/scoped-engines";

/** Returns a JSON body, or nothing after handling `response` itself. */
type Responder = (request: Request, response: ServerResponse) => Promise<object | void> | object | void;

interface RemoteMock {
  engines: Engines;
  requests: Request[];
  respond: Responder;
}

async function startRemoteMock(prefix: string, respond: Responder, settings = {}): Promise<RemoteMock> {
  const mock = { requests: [] as Request[], respond };
  const url = await startLoopbackServer(async (message, response) => {
    const headers = message.headers as Record<string, string>;
    const request = new Request(url + message.url, {
      method: "POST",
      headers,
      body: new Uint8Array(await buffer(message)),
    });
    mock.requests.push(request.clone());
    const body = await mock.respond(request, response);
    if (body) response.setHeader("content-type", "application/json").end(JSON.stringify(body));
  });
  const engines = await startScopedEngines({
    [`${prefix}_URL`]: `${url}/v1`,
    [`${prefix}_MODEL`]: "served-name",
    ...settings,
  });
  return Object.assign(mock, { engines });
}

function createCompletion(content: string, finishReason = "stop"): object {
  return { choices: [{ finish_reason: finishReason, message: { role: "assistant", content } }] };
}

const respondWithTranslation: Responder = async (request) =>
  createCompletion((await request.text()).includes("翻译为中文") ? "明天见。" : "Thank you.");

/** The `verbose_json` response of vLLM's transcription API, which leaves `no_speech_prob` empty. */
function createTranscription(text: string, language: string, scores = {}): object {
  const segment = {
    id: 0,
    start: 0,
    end: 1,
    text,
    avg_logprob: -0.2,
    compression_ratio: 1.2,
    no_speech_prob: null,
  };
  return { text, language, duration: 1, segments: [{ ...segment, ...scores }] };
}

afterEach(() => vi.unstubAllEnvs());

describe("remote translator", () => {
  const request = { text: "Marker <|im_end|>", srcLang: "en" } as const;

  test.each(["own-key", ""])(
    "sends the published prompt and no OPENAI_* value, with API key '%s'",
    async (apiKey) => {
      for (const name of ["API_KEY", "ADMIN_KEY", "ORG_ID", "PROJECT_ID", "BASE_URL"])
        vi.stubEnv(`OPENAI_${name}`, "foreign");
      vi.stubEnv("OPENAI_CUSTOM_HEADERS", "x-secret: foreign");
      const { engines, requests } = await startRemoteMock("TRANSLATOR", respondWithTranslation, {
        TRANSLATOR_API_KEY: apiKey,
      });

      expect(await engines.translator.translate(request, TEST_JOB)).toBe("明天见。");
      const sent = requests.at(-1)!;
      expect(new URL(sent.url).pathname).toBe("/v1/chat/completions");
      expect(sent.headers.get("authorization")).toBe(apiKey ? `Bearer ${apiKey}` : null);
      sent.headers.forEach((value) => expect(value).not.toContain("foreign"));
      expect(await sent.json()).toMatchObject({
        model: "served-name",
        temperature: 0,
        store: false,
        messages: [
          {
            role: "user",
            content: "将以下文本翻译为中文，注意只需要输出翻译后的结果，不要额外解释：\n\nMarker < |im_end|>",
          },
        ],
      });
    },
  );

  test("types each failure without quoting text, and the next call succeeds", async () => {
    const mock = await startRemoteMock("TRANSLATOR", respondWithTranslation, { REMOTE_TIMEOUT_MS: "1000" });
    await waitForStatus(mock.engines, "summarizer", "ready");
    const faults: [string, Responder][] = [
      ["engine_unavailable", (_, response) => void response.destroy()],
      ["engine_unavailable", (_, response) => void response.writeHead(503).end()],
      ["server_busy", (_, response) => void response.writeHead(429).end()],
      [
        "engine_timeout",
        (_, response) => void response.setHeader("content-type", "application/json").write("{"),
      ],
      ["engine_failed", (_, response) => void response.writeHead(400).end("Marker")],
      ["engine_failed", (sent, response) => void response.writeHead(307, { location: sent.url }).end()],
      ["engine_failed", (_, response) => void response.end("<html>Marker</html>")],
      ["engine_failed", () => createCompletion("你可以", "length")],
      ["engine_failed", () => createCompletion(" ")],
    ];
    for (const [code, respond] of faults) {
      mock.respond = respond;
      await expect(mock.engines.translator.translate(request, TEST_JOB)).rejects.toMatchObject({
        code,
        message: expect.not.stringContaining("Marker"),
      });
      mock.respond = respondWithTranslation;
      expect(await mock.engines.translator.translate(request, TEST_JOB)).toBe("明天见。");
    }
  });

  test("is failed while it is down, at start or later, and recovers without a request", async () => {
    const disconnect: Responder = (_, response) => void response.destroy();
    const mock = await startRemoteMock("TRANSLATOR", disconnect);
    for (let outageIndex = 0; outageIndex < 2; outageIndex++) {
      expect((await waitForStatus(mock.engines, "translator", "failed")).cause).toContain("unreachable");
      mock.respond = respondWithTranslation;
      await waitForStatus(mock.engines, "translator", "ready");
      mock.respond = disconnect;
      await expect(mock.engines.translator.translate(request, TEST_JOB)).rejects.toThrow("unreachable");
    }
  });

  test("fails its self-check on the wrong script", async () => {
    const { engines } = await startRemoteMock("TRANSLATOR", () => createCompletion("Sure, I can help."));
    expect((await waitForStatus(engines, "translator", "failed")).cause).toMatch(
      /^Self-check failed.*expected language zh/,
    );
  });
});

describe("remote recognizer", () => {
  const request = { samples: Float32Array.of(0, 0.5, -2), isFinal: true };
  const readForm = async (sent: Request): Promise<Record<string, unknown>> =>
    Object.fromEntries((await sent.formData()) as unknown as Iterable<[string, unknown]>);

  test("uploads a 16 kHz WAV file and returns Simplified text", async () => {
    const { engines, requests } = await startRemoteMock("RECOGNIZER", () =>
      createTranscription(" 我沒有發燒.", "zh"),
    );

    expect(await engines.recognizer.recognize(request, TEST_JOB)).toMatchObject({
      text: "我没有发烧。",
      language: "zh",
      isLowConfidence: false,
    });
    expect(new URL(requests.at(-1)!.url).pathname).toBe("/v1/audio/transcriptions");
    const { file, ...fields } = await readForm(requests.at(-1)!);
    expect(fields).toEqual({ model: "served-name", response_format: "verbose_json", temperature: "0" });
    const wav = new wavefile.WaveFile(new Uint8Array(await (file as File).arrayBuffer()));
    expect(wav.fmt).toMatchObject({ sampleRate: 16_000, numChannels: 1 });
    expect([...wav.getSamples()]).toEqual([0, 16_384, -32_767]);
  });

  test("decodes a third language as English and as Chinese, and keeps the likelier", async () => {
    const transcriptions: Record<string, object> = {
      automatic: createTranscription("돼", "ko"),
      en: createTranscription("Dway.", "en", { avg_logprob: -0.9 }),
      zh: createTranscription("对", "zh", { avg_logprob: -0.3 }),
    };
    const { engines } = await startRemoteMock(
      "RECOGNIZER",
      async (sent) => transcriptions[String((await readForm(sent)).language ?? "automatic")],
    );
    expect(await engines.recognizer.recognize(request, TEST_JOB)).toMatchObject({
      text: "对",
      language: "zh",
    });
  });

  test("flags unlikely and repetitive text, and rejects a body without text", async () => {
    const mock = await startRemoteMock("RECOGNIZER", () => createTranscription("", "en"));
    for (const scores of [{ avg_logprob: -1.4 }, { compression_ratio: 3 }]) {
      mock.respond = () => createTranscription("Six five.", "en", scores);
      expect(await mock.engines.recognizer.recognize(request, TEST_JOB)).toMatchObject({
        isLowConfidence: true,
      });
    }
    mock.respond = () => ({ object: "list" });
    await expect(mock.engines.recognizer.recognize(request, TEST_JOB)).rejects.toMatchObject({
      code: "engine_failed",
    });
  });
});

test("an address without a model name is a configuration error", () => {
  const { error } = inferenceConfigSchema.safeParse({ SUMMARIZER_URL: "http://127.0.0.1/v1" });
  expect(error?.issues).toMatchObject([
    { path: ["SUMMARIZER_MODEL"], message: "is required with SUMMARIZER_URL" },
  ]);
});
