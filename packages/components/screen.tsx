import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMessages } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface ScreenProps extends PropsWithChildren {
  testID: string;
  /** Without a title the screen has no header. */
  title?: string;
  /** Shows a back button, and a smaller title of at most two lines. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** Keeps its content clear of the status bar and the keyboard. The navigator covers the bottom inset. */
export function Screen({ testID, title, onBack, actions, children }: ScreenProps): ReactElement {
  const messages = useMessages(commonCatalogue);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        testID={testID}
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {title !== undefined && (
          <View className="min-h-16 flex-row items-center py-2 pl-5 pr-2">
            {onBack && (
              <IconButton
                icon="arrow-back"
                label={messages.back}
                testID="back"
                onPress={onBack}
                className="-ml-3"
              />
            )}
            <Text
              role="heading"
              aria-level={1}
              variant={onBack ? "heading" : "title"}
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content of a `Screen`, with its margins. */
export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-5 pb-6 pt-2"
    >
      {children}
    </ScrollView>
  );
}
