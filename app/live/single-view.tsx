import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/packages/components/badge";
import { CaptionSizePicker } from "@/packages/components/caption-size-picker";
import { Dialog } from "@/packages/components/dialog";
import { EmptyState } from "@/packages/components/empty-state";
import { IconButton } from "@/packages/components/icon-button";
import { Screen } from "@/packages/components/screen";
import { useIsLive, useLive } from "@/packages/hooks/use-live";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import { settingsCatalogue } from "@/packages/lib/i18n/settings";
import { CaptionList } from "./caption-list";
import { IdleNotice } from "./idle-notice";
import { Introduction } from "./introduction";
import { LevelMeter } from "./level-meter";
import { QuotaBar } from "./quota-bar";
import { PauseButton, SessionControls } from "./session-controls";
import { SessionNotice } from "./session-notice";

const DIRECTION_LABELS = { en: "EN → 中", zh: "中 → EN", unknown: "EN ⇄ 中" };

export interface LiveViewProps {
  onStart: () => void;
  onToggleSplit: () => void;
}

function CaptionSizeButton(): ReactElement {
  const title = useMessages(settingsCatalogue).captionSize;
  const closeLabel = useMessages(commonCatalogue).done;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="format-size"
        label={title}
        testID="open-caption-size"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          closeLabel={closeLabel}
          testID="caption-size-dialog"
          onClose={() => setIsOpen(false)}
        >
          <CaptionSizePicker />
        </Dialog>
      )}
    </>
  );
}

function EmptyCaptions(): ReactElement {
  const messages = useMessages(liveCatalogue);
  const status = useLive((snapshot) => snapshot.status);
  if (status === "listening")
    return <EmptyState icon="hearing" title={messages.listening} testID="listening" />;
  return <Introduction />;
}

export function SingleView({ onStart, onToggleSplit }: LiveViewProps): ReactElement {
  const language = useLanguage();
  const isLive = useIsLive();
  const hasRows = useLive(({ rows }) => rows.length > 0);
  const direction = useLive(({ srcLang }) => srcLang ?? "unknown");
  const actions = (
    <>
      <View className="mr-1">
        <Badge tone="muted" label={DIRECTION_LABELS[direction]} testID="direction" />
      </View>
      <CaptionSizeButton />
      <IconButton
        icon="splitscreen"
        label={liveCatalogue[language].openSplit}
        testID="open-split"
        onPress={onToggleSplit}
      />
    </>
  );
  return (
    <Screen title="听懂" actions={actions} testID="live-screen">
      <View className="px-5 pb-2">
        <QuotaBar />
      </View>
      <CaptionList language={language} emptyState={<EmptyCaptions />} />
      <View className="px-2">{isLive ? <SessionNotice language={language} /> : <IdleNotice />}</View>
      <SessionControls
        onStart={onStart}
        isCompact={hasRows}
        leading={isLive && <LevelMeter />}
        trailing={<PauseButton />}
      />
    </Screen>
  );
}
