import { Asset } from "expo-asset";
import { WaveFile } from "wavefile";
import { SAMPLE_RATE } from "@/packages/contract";
import type { Microphone } from "@/packages/platform/audio/types";
import appointmentClip from "../tests/fixtures/speech/en-appointment.wav";
import doseClip from "../tests/fixtures/speech/en-dose.wav";
import followUpClip from "../tests/fixtures/speech/en-follow-up.wav";
import negationClip from "../tests/fixtures/speech/en-negation.wav";
import questionClip from "../tests/fixtures/speech/zh-question.wav";
import relayClip from "../tests/fixtures/speech/zh-relay.wav";
import symptomClip from "../tests/fixtures/speech/zh-symptom.wav";
import yesClip from "../tests/fixtures/speech/zh-yes.wav";

/** A doctor's visit. The relay comes last, so that its playback mutes no other turn. */
const CLIPS = [
  symptomClip,
  doseClip,
  negationClip,
  yesClip,
  questionClip,
  followUpClip,
  appointmentClip,
  relayClip,
];
const BUFFER_DURATION_MS = 100;
const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE * BUFFER_DURATION_MS) / 1_000;
const TURN_GAP_BUFFER_COUNT = 12;

/** Returns the clip and the silence after it as buffers of equal length. */
async function loadTurn(clip: number | string): Promise<Int16Array[]> {
  const response = await fetch(Asset.fromModule(clip).uri);
  const samples = new WaveFile(new Uint8Array(await response.arrayBuffer())).getSamples();
  const bufferCount = Math.ceil(samples.length / BUFFER_SAMPLE_COUNT) + TURN_GAP_BUFFER_COUNT;
  return Array.from({ length: bufferCount }, (_, index) => {
    const buffer = new Int16Array(BUFFER_SAMPLE_COUNT);
    buffer.set(samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT));
    return buffer;
  });
}

/** Removes and delivers `buffers` in real time, then silence. Late timers catch up with the clock. */
function feedBuffers(
  buffers: Int16Array[],
  onSamples: (samples: Int16Array) => void,
): ReturnType<typeof setInterval> {
  let deliveredUntil = performance.now();
  return setInterval(() => {
    for (; deliveredUntil + BUFFER_DURATION_MS <= performance.now(); deliveredUntil += BUFFER_DURATION_MS) {
      onSamples(buffers.shift() ?? new Int16Array(BUFFER_SAMPLE_COUNT));
    }
  }, BUFFER_DURATION_MS / 4);
}

/** After `queueSampleConversation`, the next session hears the speech fixtures and never touches `microphone`. */
export function createSampleMicrophone(
  microphone: Microphone,
): Microphone & { queueSampleConversation(): void } {
  let isQueued = false;
  /** Outlives a pause, and is discarded by the permission request that starts the next session. */
  let remainingBuffers: Int16Array[] | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    queueSampleConversation() {
      isQueued = true;
    },

    async requestPermission() {
      remainingBuffers = null;
      return isQueued || microphone.requestPermission();
    },

    async startCapture(onSamples) {
      if (isQueued) {
        isQueued = false;
        remainingBuffers = (await Promise.all(CLIPS.map(loadTurn))).flat();
      }
      if (!remainingBuffers) return microphone.startCapture(onSamples);
      timer = feedBuffers(remainingBuffers, onSamples);
    },

    async stopCapture() {
      if (timer === undefined) return microphone.stopCapture();
      clearInterval(timer);
      timer = undefined;
    },
  };
}
