import { useEffect, useState, type ComponentType, type PropsWithChildren } from "react";
import { Platform, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { Button } from "@/packages/components/button";
import { IconButton } from "@/packages/components/icon-button";
import { useAvailability } from "@/packages/hooks/use-health";
import { useIsLive } from "@/packages/hooks/use-live";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { LOCALES } from "@/packages/lib/i18n/format";
import { devCatalogue } from "./catalogue";
import { DevToolsDialog } from "./dev-tools-dialog";
import { StandInBanner } from "./stand-in-banner";

/** The developer controls sit above the app on a phone, and beside a phone-width column on a desktop. */
export function createDevLayout(queueSampleConversation: () => void): ComponentType<PropsWithChildren> {
  return function DevLayout({ children }) {
    const { live } = useRuntime();
    const messages = useMessages(devCatalogue);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const isLive = useIsLive();
    const isReady = useAvailability().status === "ready";
    const language = useLanguage();

    useEffect(() => {
      if (Platform.OS === "web") document.documentElement.lang = LOCALES[language];
    }, [language]);

    function playSample(): void {
      queueSampleConversation();
      void live.startSession();
    }

    return (
      <View className="flex-1 bg-surface md:flex-row md:justify-center md:gap-6">
        <View
          role="complementary"
          aria-label={messages.title}
          testID="dev-bar"
          className="md:mt-4 md:w-80"
          style={{ paddingTop: initialWindowMetrics?.insets.top }}
        >
          <View className="flex-row items-center justify-between">
            <Button
              variant="plain"
              label={messages.playSample}
              testID="dev-play-sample"
              className="shrink"
              isDisabled={isLive || !isReady}
              onPress={playSample}
            />
            <IconButton
              icon="build"
              label={messages.title}
              testID="dev-open-tools"
              onPress={() => setIsDialogOpen(true)}
            />
          </View>
          <StandInBanner />
        </View>
        <View className="flex-1 bg-background md:w-[390px] md:flex-none">{children}</View>
        {isDialogOpen && <DevToolsDialog onClose={() => setIsDialogOpen(false)} />}
      </View>
    );
  };
}
