import { tmpdir } from "node:os";
import path from "node:path";
import which from "which";

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = process.env.PORT ?? "3999";
export const APP_PORT = process.env.APP_PORT ?? "8999";
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Chromium reads this file each time a capture starts. */
export const MICROPHONE_PATH = path.join(tmpdir(), `tingdong-microphone-${APP_PORT}.wav`);

export const LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? "chromium"),
  args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}%noloop`],
};
