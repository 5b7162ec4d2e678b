import type { ReactElement } from "react";
import { CaptionSizePicker } from "@/packages/components/caption-size-picker";
import { Card } from "@/packages/components/card";
import { ChoiceRow } from "@/packages/components/choice-row";
import { LanguagePicker } from "@/packages/components/language-picker";
import { Screen, ScreenBody } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { useSetting } from "@/packages/hooks/use-settings";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { settingsCatalogue } from "@/packages/lib/i18n/settings";
import { AccountSections } from "./account-sections";
import { VoiceCard } from "./voice-card";

export function SettingsScreen(): ReactElement {
  const { device } = useRuntime().services;
  const messages = useMessages(settingsCatalogue);
  const [splitDefault, setSplitDefault] = useSetting("splitDefault");
  return (
    <Screen title={useMessages(commonCatalogue).settings} testID="settings-screen">
      <ScreenBody>
        <Card title={messages.captions}>
          <CaptionSizePicker />
          <ChoiceRow
            role="checkbox"
            label={messages.splitDefault}
            description={messages.splitDefaultDescription}
            testID="split-default"
            isSelected={splitDefault}
            onSelect={() => setSplitDefault(!splitDefault)}
          />
        </Card>
        <VoiceCard />
        <Card title={messages.language}>
          <LanguagePicker />
        </Card>
        <AccountSections />
        <Text variant="detail" tone="muted" testID="app-version" className="text-center">
          {messages.formatVersion(device.appVersion)}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
