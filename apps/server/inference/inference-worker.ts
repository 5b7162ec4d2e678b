import { serveEngines } from "./worker/serve-engines";

// Entry of the inference process. Each native library is imported only when an engine needs it.
serveEngines({
  async recognizer({ modelPaths, threadCount }) {
    const { loadWhisperRecognizer } = await import("./whisper/recognizer");
    const [finalModelDirectory, partialModelDirectory] = modelPaths as [string, string];
    const recognizer = await loadWhisperRecognizer({
      finalModelDirectory,
      partialModelDirectory,
      threadCount,
    });
    return { runJob: (request, job) => recognizer.recognize(request, job) };
  },
  async synthesizer({ modelPaths, threadCount }) {
    const { loadKokoroSynthesizer } = await import("./kokoro/synthesizer");
    const synthesizer = await loadKokoroSynthesizer(modelPaths[0]!, threadCount);
    return { runJob: (request, job) => synthesizer.synthesize(request, job) };
  },
  translator: async (options, queue) =>
    (await import("./llama/llama-engines")).loadTranslatorEngine(options, queue),
  summarizer: async (options) => (await import("./llama/llama-engines")).loadSummarizerEngine(options),
});
