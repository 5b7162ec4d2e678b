import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/packages/components/icon-button";
import { Screen } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import type { Language } from "@/packages/contract";
import { useIsLive } from "@/packages/hooks/use-live";
import { useLanguage } from "@/packages/hooks/use-messages";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import { CaptionList } from "./caption-list";
import { IdleNotice } from "./idle-notice";
import { QuotaBar } from "./quota-bar";
import { PauseButton, SessionControls } from "./session-controls";
import { SessionNotice, StoppedNotice } from "./session-notice";
import type { LiveViewProps } from "./single-view";

function SplitHint({ language }: { language: Language }): ReactElement {
  return (
    <View className="flex-1 justify-center overflow-hidden px-5">
      <Text variant="heading" tone="muted" className="text-center">
        {liveCatalogue[language].splitHint}
      </Text>
    </View>
  );
}

export function SplitView({ onStart, onToggleSplit }: LiveViewProps): ReactElement {
  const language = useLanguage();
  const isLive = useIsLive();
  const leading = (
    <>
      <IconButton
        icon="close-fullscreen"
        label={liveCatalogue[language].closeSplit}
        testID="close-split"
        className="bg-primary-tint"
        onPress={onToggleSplit}
      />
      <QuotaBar isCompact />
    </>
  );
  return (
    <Screen testID="split-view">
      <View testID="split-top" className="flex-1 pb-2" style={{ transform: [{ rotate: "180deg" }] }}>
        <CaptionList language="en" splitLanguage="en" emptyState={<SplitHint language="en" />} />
        <View className="px-2">
          {isLive ? <SessionNotice language="en" /> : <StoppedNotice language="en" />}
        </View>
      </View>
      <View className="items-center border-y border-border bg-surface">
        <Text role="heading" aria-level={1} variant="detail" tone="muted">
          听懂 Tingdong
        </Text>
      </View>
      {/* The basis is the height of the controls, so that both people get the same room for captions. */}
      <View testID="split-bottom" className="shrink grow basis-[88px]">
        <CaptionList language={language} splitLanguage="zh" emptyState={<SplitHint language={language} />} />
        <View className="px-2">{isLive ? <SessionNotice language={language} /> : <IdleNotice />}</View>
        <SessionControls isCompact onStart={onStart} leading={leading} trailing={<PauseButton />} />
      </View>
    </Screen>
  );
}
