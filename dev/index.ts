import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { createApp } from "@/app/create-app";
import { createPhoneServices } from "@/packages/platform/phone-services";
import { createFakeBilling } from "./billing.fake";
import { createBrowserServices } from "./browser";
import { createSampleMicrophone } from "./sample-conversation";
import { createTestLogin } from "./test-login";
import { createDevLayout } from "./ui/dev-layout";
import { devOptionsStore } from "./ui/dev-options";

const isBrowser = Platform.OS === "web";
const services = isBrowser ? createBrowserServices() : createPhoneServices();
// A phone reaches the API on the machine that served its bundle.
const apiHost = isBrowser ? "127.0.0.1" : Constants.expoConfig?.hostUri?.split(":")[0];
const apiUrl = `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const microphone = createSampleMicrophone(services.microphone);

// Off by default in a browser, where inactive screens would then stay visible to assistive technology.
enableScreens(true);

registerRootComponent(
  createApp(
    {
      ...services,
      apiUrl,
      microphone,
      identityProvider: createTestLogin(apiUrl, () => devOptionsStore.getState().subject),
      billing: createFakeBilling({
        storage: services.storage,
        chooseOutcome: async () => devOptionsStore.getState().purchaseOutcome,
      }),
    },
    createDevLayout(microphone.queueSampleConversation),
  ),
);
