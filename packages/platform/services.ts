import type { ComponentType } from "react";
import type { AudioPlayer, Microphone } from "./audio/types";
import type { Billing } from "./billing/types";
import type { CrashReporter } from "./crash-reporter/types";
import type { DeviceInfo } from "./device/types";
import type { Haptics } from "./haptics/types";
import type { IdentityProvider } from "./identity/types";
import type { KeepAwake } from "./keep-awake/types";
import type { Lifecycle } from "./lifecycle/types";
import type { Network } from "./network/types";
import type { RandomSource } from "./random/types";
import type { Sharing } from "./sharing/types";
import type { EnumerableStorage, KeyValueStorage } from "./storage/types";
import type { SystemLinks } from "./system-links/types";

/** Everything that an entry point passes to `createApp`. */
export interface AppServices {
  apiUrl: string;
  audioPlayer: AudioPlayer;
  billing: Billing;
  crashReporter: CrashReporter;
  device: DeviceInfo;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  microphone: Microphone;
  /** Renders nothing. When present, it must stay mounted for `microphone` to capture. */
  MicrophoneHost?: ComponentType;
  network: Network;
  random: RandomSource;
  /** Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  storage: EnumerableStorage;
  systemLinks: SystemLinks;
}
