import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "@/packages/components/badge";
import { Icon } from "@/packages/components/icon";
import { Text } from "@/packages/components/text";
import type { Session } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { useSyncStatus } from "@/packages/hooks/use-records";
import { recordsCatalogue } from "@/packages/lib/i18n/records";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { useSessionSubtitle } from "./use-session-subtitle";

/** Width in points of the button that a swipe reveals. */
export const SWIPE_ACTION_WIDTH = 96;

const STATUS_TONES = {
  live: "primary",
  summarising: "primary",
  ready: "success",
  summary_failed: "error",
} as const;

interface RecordRowProps {
  scope: UserScope;
  session: Session;
  onOpen(): void;
  onDelete(): void;
}

/** A long press and a screen-reader action delete the record without a swipe. */
export function RecordRow({ scope, session, onOpen, onDelete }: RecordRowProps): ReactElement {
  const messages = useMessages(recordsCatalogue);
  const title = session.title || messages.untitled;
  const subtitle = useSessionSubtitle(session);
  const status = messages.statuses[session.status];
  const syncStatus = useSyncStatus(scope, session.id);
  const hasDraft = useStore(scope.draftStore, (drafts) => drafts[session.id] !== undefined);
  const warnings = [
    ...(syncStatus === "synced" ? [] : [messages.syncStatuses[syncStatus]]),
    ...(hasDraft ? [messages.unsavedEdits] : []),
  ];

  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, status, ...warnings].join(", ")}
      accessibilityActions={[{ name: "delete", label: messages.deleteRecord }]}
      testID="record-row"
      onAccessibilityAction={() => onDelete()}
      onLongPress={() => onDelete()}
      onPress={() => onOpen()}
      className="select-none flex-row items-center gap-1 rounded-2xl bg-surface py-4 pl-4 pr-2 active:bg-primary-tint"
    >
      <View className="flex-1 gap-1">
        <Text variant={null} numberOfLines={2} className="text-lg font-semibold">
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {subtitle}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Badge label={status} tone={STATUS_TONES[session.status]} />
          {warnings.map((warning) => (
            <Badge key={warning} label={warning} tone="warning" />
          ))}
        </View>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Pressable>
  );
}

/** Lies behind the row, out of reach of the keyboard and screen readers until `isRevealed`. */
export function SwipeAction({
  isRevealed,
  onDelete,
}: {
  isRevealed: boolean;
  onDelete(): void;
}): ReactElement {
  const messages = useMessages(recordsCatalogue);
  return (
    <View
      aria-hidden={!isRevealed}
      className="flex-1 self-end p-1 pl-2"
      style={{ width: SWIPE_ACTION_WIDTH }}
    >
      <Pressable
        role="button"
        aria-label={messages.deleteRecord}
        testID="record-swipe-delete"
        disabled={!isRevealed}
        onPress={() => onDelete()}
        className="flex-1 items-center justify-center gap-1 rounded-2xl bg-error active:opacity-70"
      >
        <Icon name="delete-outline" tone="on-accent" />
        <Text variant="label" tone="on-accent">
          {messages.delete}
        </Text>
      </Pressable>
    </View>
  );
}
