import type { ReactElement } from "react";
import { usePlayback } from "@/packages/hooks/use-live";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { Button } from "./button";
import { IconButton } from "./icon-button";

const ICONS = {
  idle: "volume-up",
  loading: "volume-up",
  playing: "stop-circle",
  failed: "error-outline",
} as const;

interface SpeakerButtonProps {
  /** The `id` that `onSpeak` passes to the speech player; for a line, the line's id. */
  playbackId: string;
  onSpeak: () => void;
  /** Shown beside the icon. */
  label?: string;
  testID?: string;
}

/** Shows the loading, playing and error states of one playback. A tap while it is active cancels it. */
export function SpeakerButton({
  playbackId,
  onSpeak,
  label,
  testID = "speaker",
}: SpeakerButtonProps): ReactElement {
  const { speechPlayer } = useRuntime().live;
  const messages = useMessages(commonCatalogue).playback;
  const status = usePlayback((playback) => (playback.id === playbackId ? playback.status : "idle"));
  const isLoading = status === "loading";
  const props = {
    testID,
    isLoading,
    icon: ICONS[status],
    onPress: isLoading || status === "playing" ? () => speechPlayer.cancelPlayback() : onSpeak,
  };
  if (status === "failed") return <Button {...props} variant="destructive-outline" label={messages.failed} />;
  return label ? (
    <Button {...props} variant="plain" label={label} />
  ) : (
    <IconButton {...props} label={messages[status]} />
  );
}
