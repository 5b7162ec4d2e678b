import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { IconName } from "@/packages/components/icon";
import { Notice } from "@/packages/components/notice";
import type { Language } from "@/packages/contract";
import { useLive, usePlayback } from "@/packages/hooks/use-live";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import type { LiveNotice } from "@/packages/lib/live/types";

const NOTICE_ICONS: Record<LiveNotice, IconName> = {
  reconnecting: "wifi-off",
  not_hearing: "hearing-disabled",
  empty_relay: "record-voice-over",
  quota_low: "hourglass-bottom",
  session_limit_near: "hourglass-bottom",
};

/** The state of a running session that both people need to know. */
export function SessionNotice({ language }: { language: Language }): ReactElement | null {
  const { speechPlayer } = useRuntime().live;
  const messages = liveCatalogue[language];
  const isSpeaking = usePlayback(({ status }) => status === "playing");
  const isPaused = useLive(({ status }) => status === "paused");
  const notice = useLive((snapshot) => snapshot.notice);
  if (isSpeaking) {
    return (
      <Pressable
        role="button"
        aria-label={messages.speaking}
        testID="cancel-playback"
        onPress={() => speechPlayer.cancelPlayback()}
        className="active:opacity-70"
      >
        <Notice isLarge icon="volume-up" message={messages.speaking} testID="notice-speaking" />
      </Pressable>
    );
  }
  if (isPaused)
    return <Notice isLarge tone="warning" icon="mic-off" message={messages.paused} testID="notice-paused" />;
  if (!notice) return null;
  return (
    <Notice
      isLarge
      tone={notice === "empty_relay" ? "primary" : "warning"}
      icon={NOTICE_ICONS[notice]}
      message={messages.notices[notice]}
      testID={`notice-${notice}`}
    />
  );
}

/** Shown after a session for as long as its captions stay on the screen. */
export function StoppedNotice({ language }: { language: Language }): ReactElement | null {
  const hasRows = useLive(({ rows }) => rows.length > 0);
  if (!hasRows) return null;
  return (
    <Notice
      isLarge
      tone="muted"
      icon="mic-off"
      message={liveCatalogue[language].stopped}
      testID="notice-stopped"
    />
  );
}
