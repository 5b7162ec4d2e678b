import { getRandomValues, randomUUID } from "expo-crypto";
import type { RandomSource } from "./types";

export const random: RandomSource = {
  createUuid: randomUUID,
  // expo-crypto's getRandomBytes uses Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
