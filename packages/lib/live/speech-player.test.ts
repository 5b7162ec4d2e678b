import { describe, expect, it } from "vitest";
import {
  advanceTime,
  LiveHarness,
  PLAYBACK_DURATION_MS,
  startLiveSession,
} from "@/tests/support/live-harness";
import { splitSpeech } from "./speech-chunks";

describe("splitSpeech", () => {
  it.each([
    "No, I can't come.",
    "I can pay the rent,|but you must fix the heating first.",
    "Can you come back tomorrow|at three in the afternoon?",
    "See Dr. Lee.|He works at the clinic on Monday, but not on Friday.",
    "The rent is two hundred and fifty dollars a month.",
    "I was born on March 3, 1958 according to this.",
    "You must take it not before breakfast every day.",
  ])("splits as %s", (expectedChunks) => {
    expect(splitSpeech(expectedChunks.replaceAll("|", " ")).join("|")).toBe(expectedChunks);
  });
});

describe("speech player", () => {
  it("prefetches the next sentence during playback, and replays without a request", async () => {
    const live = new LiveHarness();
    const { speechPlayer } = live.controller;
    live.server.getFault = () => ({ responseDelayMs: 800 });
    const request = { id: "line", text: "One. Two. Three." };
    const playback = speechPlayer.speakText(request);
    expect(speechPlayer.store.getState()).toEqual({ id: "line", status: "loading" });
    await advanceTime(800 + 3 * PLAYBACK_DURATION_MS);
    expect(await playback).toBe(true);

    void speechPlayer.speakText(request);
    await advanceTime(0);
    expect(live.playedTexts).toEqual(["One.", "Two.", "Three.", "One."]);
    expect(live.server.requests).toHaveLength(3);

    void speechPlayer.speakText({ ...request, voiceId: "v1" });
    await advanceTime(0);
    expect(live.server.requests.at(-1)?.body).toEqual({ text: "One.", voiceId: "v1" });
  });

  it("lets a new request replace the current one, and a tap cancel it", async () => {
    const live = new LiveHarness();
    const { speechPlayer } = live.controller;
    const first = speechPlayer.speakText({ id: "first", text: "One. Two." });
    await advanceTime(100);
    const second = speechPlayer.speakText({ id: "second", text: "Three. Four." });
    await advanceTime(100);
    expect(speechPlayer.store.getState()).toEqual({ id: "second", status: "playing" });
    speechPlayer.cancelPlayback();
    await advanceTime(5_000);
    expect([await first, await second]).toEqual([false, false]);
    expect(live.playedTexts).toEqual(["One.", "Three."]);
    expect(live.services.audioPlayer.playWav.mock.calls.map(([, signal]) => signal.aborted)).toEqual([
      true,
      true,
    ]);
  });

  it("shows a failure briefly, and does not cache it", async () => {
    const live = new LiveHarness();
    const { speechPlayer } = live.controller;
    live.server.setOffline(true);
    expect(await speechPlayer.speakText({ id: "line", text: "One." })).toBe(false);
    expect(speechPlayer.store.getState().status).toBe("failed");
    await advanceTime(3_000);
    expect(speechPlayer.store.getState().status).toBe("idle");
    live.server.setOffline(false);
    void speechPlayer.speakText({ id: "line", text: "One." });
    await advanceTime(0);
    expect(live.playedTexts).toEqual(["One."]);
  });

  it("sends at most 30 requests a minute", async () => {
    const live = new LiveHarness();
    for (let index = 0; index < 40; index++) {
      void live.controller.speechPlayer.speakText({ id: "line", text: `Line ${index}` });
      await advanceTime(1_000);
    }
    expect(live.server.requests).toHaveLength(30);
  });

  it("reads the English of a line in either direction, and never a draft", async () => {
    const live = await startLiveSession();
    await live.speakPhrase("Any fever?");
    await live.speakPhrase("没有发烧", 0);
    live.controller.speakCaption(live.captions[1]!.id);
    await live.stopSession();
    for (const { id } of live.captions) {
      live.controller.speakCaption(id);
      await advanceTime(PLAYBACK_DURATION_MS);
    }
    expect(live.playedTexts).toEqual(["Any fever?", "<没有发烧>"]);
  });
});

describe("half-duplex mute", () => {
  it("makes no line of the phone's voice or its echo, and keeps a reply 0.6 s later", async () => {
    const live = await startLiveSession();
    await advanceTime(1_000);
    void live.controller.speechPlayer.speakText({ id: "line", text: "Hello." });
    live.queueSpeech("the phone's own voice and echo");
    await advanceTime(PLAYBACK_DURATION_MS + 600);
    await live.speakPhrase("Not today.");
    expect(live.rowTexts).toEqual(["Not today."]);
  });

  it("marks speech that was in progress at the release", async () => {
    const live = await startLiveSession();
    await advanceTime(1_000);
    void live.controller.speechPlayer.speakText({ id: "line", text: "Hello." });
    await advanceTime(PLAYBACK_DURATION_MS - 100);
    await live.speakPhrase("Do not take it tonight.");
    expect(live.rowTexts).toEqual(["dropped_audio", "take it tonight."]);
  });

  it.each([
    ["fails", () => Promise.reject(new Error("Decoder failed"))],
    ["never finishes", () => new Promise<void>(() => {})],
  ])("is released when playback %s", async (_description, playWav) => {
    const live = await startLiveSession();
    live.services.audioPlayer.playWav.mockImplementation(playWav);
    const playback = live.controller.speechPlayer.speakText({ id: "line", text: "Hello." });
    await advanceTime(3_000);
    expect(await playback).toBe(false);
    await live.speakPhrase("Still here.");
    expect(live.rowTexts).toEqual(["Still here."]);
  });

  it("does not take a phone's suspended capture for a stall", async () => {
    const live = await startLiveSession();
    live.isMicrophoneStalled = true;
    void live.controller.speechPlayer.speakText({ id: "line", text: "One. Two. Three. Four." });
    await advanceTime(4 * PLAYBACK_DURATION_MS + 500);
    expect(live.services.microphone.startCapture).toHaveBeenCalledOnce();
  });
});
