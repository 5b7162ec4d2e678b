import type { ReactElement } from "react";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { useSetting } from "@/packages/hooks/use-settings";
import { settingsCatalogue } from "@/packages/lib/i18n/settings";
import { SegmentedControl } from "./segmented-control";

// Each language is named in itself, so that it can be found from the other one.
const OPTIONS = [
  { value: "zh", label: "中文" },
  { value: "en", label: "English" },
] as const;

export function LanguagePicker(): ReactElement {
  const messages = useMessages(settingsCatalogue);
  const [, setLanguage] = useSetting("language");
  return (
    <SegmentedControl
      label={messages.language}
      testID="language"
      options={OPTIONS}
      value={useLanguage()}
      onChange={setLanguage}
    />
  );
}
