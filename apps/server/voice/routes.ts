import { Router } from "express";
import { ttsRequestSchema } from "@/packages/contract";
import { getPrincipal } from "../auth/principal";
import type { Engines, JobOptions, SynthesizedAudio } from "../inference/engines";
import { encodeWav } from "../inference/wav";
import { joinSamples } from "../speech/pcm";
import { toSpeakableSentences } from "./speakable-text";

export function createVoiceRouter({ engines }: { engines: Engines }): Router {
  return Router().post("/tts", async (request, response) => {
    const { text, voiceId } = ttsRequestSchema.parse(request.body);
    const connection = new AbortController();
    response.once("close", () => connection.abort());
    const job: JobOptions = {
      priority: "synthesis",
      ownerId: getPrincipal(response).ownerId,
      signal: connection.signal,
    };

    const clips: SynthesizedAudio[] = [];
    // One job per sentence lets another owner's speech run in between.
    for (const sentence of toSpeakableSentences(text)) {
      clips.push(await engines.synthesizer.synthesize({ text: sentence, voiceId }, job));
    }
    const samples = joinSamples(clips.map((clip) => clip.samples));
    response.type("audio/wav").send(encodeWav(samples, clips[0]!.sampleRate));
  });
}
