import "@/global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { Fragment, type ComponentType, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { RuntimeContext, type AppRuntime } from "@/packages/hooks/use-runtime";
import { createAccountRuntime } from "@/packages/lib/account-runtime";
import { createLiveController } from "@/packages/lib/live/controller";
import { createSettingsStore } from "@/packages/lib/settings-store";
import type { AppServices } from "@/packages/platform/services";
import { ErrorBoundary } from "./shell/error-boundary";
import { Navigator } from "./shell/navigator";

function createRuntime(services: AppServices): AppRuntime {
  const account = createAccountRuntime(services);
  const settingsStore = createSettingsStore(services.storage);
  const live = createLiveController({
    api: account.api,
    services,
    transcriptSink: account.transcriptSink,
    getVoiceId: () => settingsStore.getState().voiceId,
  });
  // Signing out or deleting the account leaves none of its text on the screen.
  account.authStore.subscribe(({ userId }, previous) => {
    if (previous.userId && userId !== previous.userId) live.clearCaptions();
  });
  return { ...account, services, settingsStore, live };
}

/** `Layout` wraps the screens and can use the app's hooks. */
export function createApp(
  services: AppServices,
  Layout: ComponentType<PropsWithChildren> = Fragment,
): ComponentType {
  const runtime = createRuntime(services);

  function handleCrash(error: unknown): void {
    services.crashReporter.reportCrash(error);
    // The crash screen has no Stop button, so the microphone must not stay open behind it.
    void runtime.live.stopSession();
  }

  return function App() {
    const isHydrated = useStore(runtime.settingsStore, (settings) => settings.isHydrated);
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <StatusBar style="auto" />
            {services.MicrophoneHost && <services.MicrophoneHost />}
            <Layout>
              <SafeAreaProvider>
                <ErrorBoundary onError={handleCrash}>{isHydrated && <Navigator />}</ErrorBoundary>
              </SafeAreaProvider>
            </Layout>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
