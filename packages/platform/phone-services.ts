import { createPhoneMicrophone } from "./audio/microphone";
import { createPhonePlayer } from "./audio/player";
import { unavailableBilling } from "./billing/unavailable-billing";
import { createCrashReporter } from "./crash-reporter/crash-reporter";
import { device } from "./device/device";
import { haptics } from "./haptics/haptics";
import { identityProvider } from "./identity/identity-provider";
import { keepAwake } from "./keep-awake/keep-awake";
import { lifecycle } from "./lifecycle/lifecycle";
import { network } from "./network/network";
import { random } from "./random/random";
import type { AppServices } from "./services";
import { sharing } from "./sharing/sharing";
import { secureStorage } from "./storage/secure-storage";
import { storage } from "./storage/storage";
import { systemLinks } from "./system-links/system-links";

export function createPhoneServices(): Omit<AppServices, "apiUrl"> {
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const microphone = createPhoneMicrophone();
  return {
    audioPlayer: createPhonePlayer(microphone),
    billing: unavailableBilling,
    crashReporter,
    device,
    haptics,
    identityProvider,
    keepAwake,
    lifecycle,
    microphone,
    MicrophoneHost: microphone.Host,
    network,
    random,
    secureStorage,
    sharing,
    storage,
    systemLinks,
  };
}
