import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/packages/components/button";
import { Icon } from "@/packages/components/icon";
import { Text } from "@/packages/components/text";
import { useLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { formatDuration } from "@/packages/lib/i18n/format";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import { useAppNavigation } from "../routes";

/** Shows on the other screens that a session is running. */
export function SessionBar(): ReactElement | null {
  const { live } = useRuntime();
  const navigation = useAppNavigation();
  const messages = useMessages(liveCatalogue);
  const status = useLive((snapshot) => snapshot.status);
  const elapsedSeconds = useLive((snapshot) => snapshot.elapsedSeconds);
  if (status === "idle") return null;
  const isPaused = status === "paused";
  return (
    <View testID="session-bar" className="flex-row items-center gap-3 bg-primary-tint px-5 py-2">
      <Pressable
        role="button"
        aria-label={messages.returnToLive}
        testID="session-bar-open"
        onPress={() => navigation.navigate("Live", undefined, { merge: true })}
        className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Icon name={isPaused ? "mic-off" : "mic"} />
        <Text variant="label" tone="primary" className="flex-1">
          {isPaused ? messages.paused : messages.formatElapsed(formatDuration(elapsedSeconds))}
        </Text>
      </Pressable>
      <Button
        variant="destructive"
        icon="stop"
        label={messages.stop}
        testID="session-bar-stop"
        isLoading={status === "stopping"}
        onPress={() => void live.stopSession()}
      />
    </View>
  );
}
