import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/packages/components/text";
import { useHealth } from "@/packages/hooks/use-health";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { devCatalogue } from "./catalogue";

export function StandInBanner(): ReactElement | null {
  const { apiUrl } = useRuntime().services;
  const messages = useMessages(devCatalogue);
  const standIns = Object.entries(useHealth().data?.engines ?? {}).filter(([, { name }]) =>
    name.startsWith("stand-in"),
  );
  if (standIns.length === 0) return null;
  return (
    <View testID="stand-in-banner" className="bg-warning-tint px-3 py-2">
      <Text variant="detail" tone="warning" className="font-semibold">
        {standIns.some(([kind]) => kind === "translator") ? messages.dictionary : messages.missingModels}{" "}
        <Text
          role="link"
          variant="detail"
          tone="primary"
          className="underline"
          onPress={() => void openURL(`${apiUrl}/dev/docs/models.md#supplying-a-model-file`)}
        >
          {messages.documentation}
        </Text>
      </Text>
      <Text variant={null} tone="warning" className="text-xs">
        {standIns.map(([, { name }]) => name).join("\n")}
      </Text>
    </View>
  );
}
