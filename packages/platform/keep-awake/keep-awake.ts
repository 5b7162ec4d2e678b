import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "./types";

const LOCK_TAG = "live-session";

export const keepAwake: KeepAwake = {
  setActive(isActive) {
    // Android rejects once the activity is destroyed, which releases the lock anyway.
    (isActive ? activateKeepAwakeAsync : deactivateKeepAwake)(LOCK_TAG).catch(() => {});
  },
};
