import { AutoTokenizer, env, RawAudio, StyleTextToSpeech2Model } from "@huggingface/transformers";
import { KokoroTTS, TextSplitterStream } from "kokoro-js";
import { joinSamples } from "@/apps/server/speech/pcm";
import type { VoiceId } from "@/packages/contract";
import type { JobContext, SpeechSynthesizer } from "../engines";
import { splitPhonemes } from "./phoneme-chunks";
import { trimSilence } from "./silence";

const VOICE_NAMES = { v1: "af_heart", v2: "am_michael", v3: "bf_emma", v4: "bm_george" } as const;
const OUTPUT_SAMPLE_RATE = 24_000;

/**
 * kokoro-js silently drops the phonemes beyond the model's limit, and gives them out only beside their
 * audio. This subclass skips the audio, so that the phonemes can be split first.
 */
class Phonemizer extends KokoroTTS {
  override async generate_from_ids(): Promise<RawAudio> {
    return new RawAudio(new Float32Array(), OUTPUT_SAMPLE_RATE);
  }

  async getPhonemes(text: string, voiceId: VoiceId): Promise<string> {
    const input = new TextSplitterStream();
    input.push(text);
    input.close();
    const parts: string[] = [];
    for await (const { phonemes } of this.stream(input, { voice: VOICE_NAMES[voiceId] }))
      parts.push(phonemes);
    return parts.join(" ");
  }
}

export async function loadKokoroSynthesizer(
  modelDirectory: string,
  threadCount: number,
): Promise<SpeechSynthesizer<JobContext>> {
  env.allowRemoteModels = false;
  const tokenizer = await AutoTokenizer.from_pretrained(modelDirectory);
  const model = await StyleTextToSpeech2Model.from_pretrained(modelDirectory, {
    dtype: "q8",
    session_options: { intraOpNumThreads: threadCount, extra: { session: { force_spinning_stop: "1" } } },
  });
  const kokoro = new KokoroTTS(model, tokenizer);
  const phonemizer = new Phonemizer(model, tokenizer);
  // eSpeak NG initializes on its first use, which would delay the first sound.
  await phonemizer.getPhonemes("Hello.", "v1");
  return {
    async synthesize({ text, voiceId }, job) {
      const clips: Float32Array[] = [];
      for (const chunk of splitPhonemes(await phonemizer.getPhonemes(text, voiceId))) {
        await job.checkpoint();
        const audio = await kokoro.generate_from_ids(tokenizer(chunk).input_ids, {
          voice: VOICE_NAMES[voiceId],
        });
        clips.push(trimSilence({ samples: audio.data, sampleRate: OUTPUT_SAMPLE_RATE }));
      }
      return { samples: joinSamples(clips), sampleRate: OUTPUT_SAMPLE_RATE };
    },
  };
}
