import { readFileSync, writeFileSync } from "node:fs";
import wavefile from "wavefile";
import { SAMPLE_RATE } from "@/packages/contract";
import { MICROPHONE_PATH } from "./environment";

/** The id of a speech fixture, or a silence in seconds. */
export type AudioPart = string | number;

export function readFixture(id: string): Int16Array {
  const wav = new wavefile.WaveFile(readFileSync(new URL(`../fixtures/speech/${id}.wav`, import.meta.url)));
  return Int16Array.from(wav.getSamples());
}

export function composeAudio(parts: AudioPart[]): Int16Array {
  return Int16Array.from(
    parts.flatMap((part) => [
      ...(typeof part === "string" ? readFixture(part) : new Int16Array(part * SAMPLE_RATE)),
    ]),
  );
}

export function writeMicrophoneFile(samples: Int16Array): void {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, "16", samples);
  writeFileSync(MICROPHONE_PATH, wav.toBuffer());
}
