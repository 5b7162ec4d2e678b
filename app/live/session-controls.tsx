import { cx } from "class-variance-authority";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/packages/components/icon";
import { IconButton } from "@/packages/components/icon-button";
import { Spinner } from "@/packages/components/spinner";
import { Text } from "@/packages/components/text";
import { useAvailability } from "@/packages/hooks/use-health";
import { useLive } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { liveCatalogue } from "@/packages/lib/i18n/live";

interface SessionControlsProps {
  onStart: () => void;
  /** Shrinks the Start and Stop button to leave room for captions. */
  isCompact: boolean;
  leading: ReactNode;
  trailing: ReactNode;
}

export function SessionControls({
  onStart,
  isCompact,
  leading,
  trailing,
}: SessionControlsProps): ReactElement {
  const { live } = useRuntime();
  const messages = useMessages(liveCatalogue);
  const status = useLive((snapshot) => snapshot.status);
  const isIdle = status === "idle";
  const isUnavailable = useAvailability().status !== "ready" && isIdle;
  const label = isIdle ? messages.start : messages.stop;
  return (
    <View className="flex-row items-center px-2 py-2">
      <View className="flex-1 flex-row items-center justify-evenly">{leading}</View>
      <Pressable
        role="button"
        aria-label={label}
        testID={isIdle ? "start" : "stop"}
        disabled={isUnavailable || status === "stopping"}
        onPress={() => (isIdle ? onStart() : void live.stopSession())}
        className={cx(
          "items-center justify-center rounded-full active:opacity-70",
          isCompact ? "h-[72px] w-[72px]" : "h-24 w-24",
          isIdle ? "bg-primary" : "bg-error",
          isUnavailable && "opacity-40",
        )}
      >
        {status === "starting" || status === "stopping" ? (
          <Spinner tone="on-accent" />
        ) : (
          <Icon name={isIdle ? "mic" : "stop"} tone="on-accent" size={isCompact ? 26 : 38} />
        )}
        <Text variant="label" tone="on-accent" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Pressable>
      <View className="flex-1 flex-row items-center justify-evenly">{trailing}</View>
    </View>
  );
}

export function PauseButton(): ReactElement | null {
  const { live } = useRuntime();
  const messages = useMessages(liveCatalogue);
  const status = useLive((snapshot) => snapshot.status);
  if (status === "paused") {
    return (
      <IconButton
        icon="play-arrow"
        tone="on-accent"
        label={messages.resume}
        testID="resume"
        className="bg-primary"
        onPress={() => live.resumeSession()}
      />
    );
  }
  if (status !== "listening") return null;
  return (
    <IconButton
      icon="pause"
      label={messages.pause}
      testID="pause"
      className="bg-primary-tint"
      onPress={() => live.pauseSession()}
    />
  );
}
