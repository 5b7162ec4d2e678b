import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/packages/components/icon";
import { LanguagePicker } from "@/packages/components/language-picker";
import { ScreenBody } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import { useMessages } from "@/packages/hooks/use-messages";
import { liveCatalogue } from "@/packages/lib/i18n/live";

function Instruction({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-surface">
        <Icon name={icon} tone="foreground" size={22} />
      </View>
      <Text variant={null} className="flex-1 text-lg">
        {text}
      </Text>
    </View>
  );
}

export function Introduction(): ReactElement {
  const messages = useMessages(liveCatalogue);
  return (
    <ScreenBody>
      <View className="w-52 self-center">
        <LanguagePicker />
      </View>
      <View testID="introduction" className="grow justify-center gap-3">
        <Text role="heading" aria-level={2} variant={null} className="text-2xl font-bold">
          {messages.introTitle}
        </Text>
        <Instruction icon="hearing" text={messages.introHeard} />
        <Instruction icon="translate" text={messages.introSaid} />
        <Instruction icon="volume-up" text={messages.introRelay} />
        <View className="gap-1 rounded-2xl bg-primary-tint p-4">
          <Text variant="heading">
            <Text variant="heading" tone="primary">
              帮我跟他说
            </Text>
            ，明天下午三点可以。
          </Text>
          <Text tone="muted">Tomorrow at 3 p.m. works.</Text>
        </View>
      </View>
      <Text variant="detail" tone="muted" className="text-center">
        {messages.introPrivacy}
      </Text>
    </ScreenBody>
  );
}
