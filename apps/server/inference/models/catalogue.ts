import type { EngineKind } from "@/packages/contract";

export interface CatalogueModel {
  repository: string;
  revision: string;
  /** Approximate; it weights the download progress. */
  sizeMegabytes: number;
  /** SHA-256 by path within the repository. The weights come last. */
  files: Record<string, string>;
}

const SHARED_WHISPER_FILES = {
  "preprocessor_config.json": "9b5cd03a36fbb8a627c64d98a5b5b126ead95a77720723944487311f0110b666",
  "tokenizer.json": "27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566",
  "tokenizer_config.json": "2a4c4281cf9f51ac6ccc406fdc711a087afe6530f671fa7b80953edc498275ce",
};

/** The default models of each engine. The recognizer's are for final and for partial text, in that order. */
export const MODEL_CATALOGUE: Record<EngineKind, CatalogueModel[]> = {
  vad: [
    {
      repository: "istupakov/silero-vad-onnx",
      revision: "8b14476858ef240c50b3884bb38cc67290c1cc70",
      sizeMegabytes: 2,
      files: { "silero_vad.onnx": "1a153a22f4509e292a94e67d6f9b85e8deb25b4988682b7e174c65279d8788e3" },
    },
  ],
  recognizer: [
    {
      repository: "openai/whisper-small",
      revision: "973afd24965f72e36ca33b3055d56a652f456b4d",
      sizeMegabytes: 967,
      files: {
        ...SHARED_WHISPER_FILES,
        "config.json": "e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4",
        "generation_config.json": "71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53",
        "model.safetensors": "1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b",
      },
    },
    {
      repository: "openai/whisper-base",
      revision: "e37978b90ca9030d5170a5c07aadb050351a65bb",
      sizeMegabytes: 290,
      files: {
        ...SHARED_WHISPER_FILES,
        "config.json": "a153c53883a6799b6f056b4a8d1a515c9926d03994682ba88a7616618d7da0c1",
        "generation_config.json": "444b3f636d2fff89dd9ecf549e2a085b61f7ff0fa0246d4628bac6a3b8cc9ba4",
        "model.safetensors": "07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b",
      },
    },
  ],
  translator: [
    {
      repository: "tencent/Hy-MT2-1.8B-GGUF",
      revision: "a0c709d9fac510f2c807aa3af52872340dc37a4a",
      sizeMegabytes: 1_133,
      files: {
        "Hy-MT2-1.8B-Q4_K_M.gguf": "dc5f44fcf1fa496ee7ad725982c0c8c553a4de00259b53af84c4b89fb0c06699",
      },
    },
  ],
  synthesizer: [
    {
      repository: "onnx-community/Kokoro-82M-v1.0-ONNX",
      revision: "1939ad2a8e416c0acfeecc08a694d14ef25f2231",
      sizeMegabytes: 92,
      files: {
        "config.json": "df34b4f930b23447cd4dc410fabfb42eb3f24e803e6c3f97d618fb359380a36f",
        "tokenizer.json": "77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34",
        "tokenizer_config.json": "be1cb066d6ef6b074b3f15e6a6dd21ac88ff3cdaedf325f0aaed686c70f75d20",
        "onnx/model_quantized.onnx": "fbae9257e1e05ffc727e951ef9b9c98418e6d79f1c9b6b13bd59f5c9028a1478",
      },
    },
  ],
  summarizer: [
    {
      repository: "unsloth/Qwen3.5-2B-GGUF",
      revision: "f6d5376be1edb4d416d56da11e5397a961aca8ae",
      sizeMegabytes: 1_281,
      files: { "Qwen3.5-2B-Q4_K_M.gguf": "aaf42c8b7c3cab2bf3d69c355048d4a0ee9973d48f16c731c0520ee914699223" },
    },
  ],
};
