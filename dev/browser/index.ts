import { createCrashReporter } from "@/packages/platform/crash-reporter/crash-reporter";
import { device } from "@/packages/platform/device/device";
import { haptics } from "@/packages/platform/haptics/haptics";
import { keepAwake } from "@/packages/platform/keep-awake/keep-awake";
import { lifecycle } from "@/packages/platform/lifecycle/lifecycle";
import type { Network } from "@/packages/platform/network/types";
import { random } from "@/packages/platform/random/random";
import type { AppServices } from "@/packages/platform/services";
import type { Sharing } from "@/packages/platform/sharing/types";
import { storage } from "@/packages/platform/storage/storage";
import { systemLinks } from "@/packages/platform/system-links/system-links";
import { createBrowserMicrophone } from "./microphone";
import { createBrowserPlayer } from "./player";

const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ["online", "offline"]) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

const sharing: Sharing = {
  async shareText({ title, text }) {
    window.open(`mailto:?subject=${encodeURIComponent(title)}&body=${encodeURIComponent(text)}`, "_self");
  },
};

/** A page cannot open the browser's site settings. */
async function showPermissionHelp(): Promise<void> {
  window.alert(
    "请在地址栏的网站设置中允许使用麦克风。\nAllow the microphone in the site settings of the address bar.",
  );
}

export function createBrowserServices(): Omit<AppServices, "apiUrl" | "billing" | "identityProvider"> {
  return {
    audioPlayer: createBrowserPlayer(),
    crashReporter: createCrashReporter(undefined),
    device,
    haptics,
    keepAwake,
    lifecycle,
    microphone: createBrowserMicrophone(),
    network,
    random,
    // A browser has no keychain. AsyncStorage is localStorage there.
    secureStorage: storage,
    sharing,
    storage,
    systemLinks: { ...systemLinks, openAppSettings: showPermissionHelp },
  };
}
