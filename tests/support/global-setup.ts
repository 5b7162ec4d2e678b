import { expect } from "@playwright/test";
import axios from "axios";
import { getEngineStates } from "./api";
import { APP_URL } from "./environment";

const DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

async function waitForEngines(): Promise<void> {
  await expect(async () => {
    const states = Object.values(await getEngineStates());
    expect(states.filter(({ status }) => status === "downloading" || status === "loading")).toEqual([]);
  }).toPass({ timeout: DOWNLOAD_TIMEOUT_MS });
  expect(Object.values(await getEngineStates()).filter(({ status }) => status === "failed")).toEqual([]);
}

/** Metro bundles on the first request, which would otherwise count against the first test's timeout. */
async function requestBundle(): Promise<void> {
  const { data: html } = await axios.get<string>(APP_URL);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await axios.get(`${APP_URL}${bundlePath}`);
}

export default async function prepareServers(): Promise<void> {
  await Promise.all([waitForEngines(), requestBundle()]);
}
