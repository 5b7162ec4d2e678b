import { impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { Haptics } from "./types";

/** Every haptic accompanies a visible change, so a device without a vibrator loses nothing. */
export const haptics: Haptics = {
  playImpact: () => void impactAsync().catch(() => {}),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(() => {}),
};
