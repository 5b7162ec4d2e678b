import type { ReactElement } from "react";
import { Card } from "@/packages/components/card";
import { Screen, ScreenBody } from "@/packages/components/screen";
import { Text } from "@/packages/components/text";
import { useMessages } from "@/packages/hooks/use-messages";
import { privacyCatalogue } from "@/packages/lib/i18n/privacy";
import { useAppNavigation } from "../routes";

export function PrivacyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const messages = useMessages(privacyCatalogue);
  return (
    <Screen testID="privacy-screen" title={messages.title} onBack={navigation.goBack}>
      <ScreenBody>
        {messages.sections.map(({ title, body }) => (
          <Card key={title} title={title}>
            <Text>{body}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
