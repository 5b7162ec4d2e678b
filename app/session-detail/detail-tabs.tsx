import { cx } from "class-variance-authority";
import { useSyncExternalStore, type ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Text } from "@/packages/components/text";
import { useMessages } from "@/packages/hooks/use-messages";
import { recordsCatalogue } from "@/packages/lib/i18n/records";

const TABS = ["summary", "transcript"] as const;
export type DetailTab = (typeof TABS)[number];

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Hidden while the keyboard is open, which leaves a small phone room for the item being edited. */
export function DetailTabs({
  value,
  onChange,
}: {
  value: DetailTab;
  onChange(tab: DetailTab): void;
}): ReactElement | null {
  const messages = useMessages(recordsCatalogue);
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (isKeyboardVisible) return null;
  return (
    <View role="tablist" aria-label={messages.sections} className="flex-row border-b border-border px-5">
      {TABS.map((tab) => (
        <Pressable
          key={tab}
          role="tab"
          aria-label={messages[tab]}
          aria-selected={tab === value}
          testID={`detail-tab-${tab}`}
          onPress={() => onChange(tab)}
          className={cx(
            "min-h-12 flex-1 items-center justify-center border-b-2 active:opacity-70",
            tab === value ? "border-primary" : "border-transparent",
          )}
        >
          <Text variant="label" tone={tab === value ? "primary" : "muted"}>
            {messages[tab]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
