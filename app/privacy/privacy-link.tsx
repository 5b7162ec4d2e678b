import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/packages/components/button";
import { useMessages } from "@/packages/hooks/use-messages";
import { privacyCatalogue } from "@/packages/lib/i18n/privacy";
import { useAppNavigation } from "../routes";

export function PrivacyLink(props: Pick<ButtonProps, "variant" | "testID">): ReactElement {
  const navigation = useAppNavigation();
  const { title } = useMessages(privacyCatalogue);
  return (
    <Button {...props} icon="lock-outline" label={title} onPress={() => navigation.navigate("Privacy")} />
  );
}
