import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";
import { Badge } from "@/packages/components/badge";
import { CaptionText } from "@/packages/components/caption-text";
import { EmptyState } from "@/packages/components/empty-state";
import { ReviewMark } from "@/packages/components/review-mark";
import { SpeakerButton } from "@/packages/components/speaker-button";
import { Text } from "@/packages/components/text";
import type { Line } from "@/packages/contract";
import { useLanguage, useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { formatTimestamp } from "@/packages/lib/i18n/format";
import { recordsCatalogue } from "@/packages/lib/i18n/records";

/** The user reads a transcript alone, so the Chinese is large whoever spoke. */
const TranscriptLine = memo(function TranscriptLine({ line }: { line: Line }): ReactElement {
  const { speechPlayer } = useRuntime().live;
  const messages = useMessages(recordsCatalogue);
  const commonMessages = useMessages(commonCatalogue);
  const time = formatTimestamp(line.ts, useLanguage(), { timeStyle: "medium" });
  const [englishText, chineseText] =
    line.srcLang === "en" ? [line.srcText, line.dstText] : [line.dstText, line.srcText];

  return (
    <View
      testID="transcript-line"
      className={cx(
        "mb-3 gap-1 rounded-2xl px-4 pb-4",
        line.kind === "heard" ? "bg-surface" : "ml-6 bg-primary-tint",
      )}
    >
      <View className="-mr-3 min-h-12 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text
            variant="detail"
            tone={line.kind === "heard" ? "foreground" : "primary"}
            className="font-semibold"
          >
            {messages.sides[line.kind]}
          </Text>
          <Text variant="detail" tone="muted">
            {time}
          </Text>
          {line.kind === "relay" && <Badge label={commonMessages.relay} />}
        </View>
        {englishText !== "" && (
          <SpeakerButton
            playbackId={line.id}
            onSpeak={() => speechPlayer.speakText({ id: line.id, text: englishText })}
          />
        )}
      </View>
      {chineseText !== "" && (
        <CaptionText text={chineseText} size="S" scale="large" testID="transcript-chinese" />
      )}
      {englishText !== "" && (
        <Text selectable tone="muted">
          {englishText}
        </Text>
      )}
      {line.dstText === "" && <Text tone="warning">{messages.untranslated}</Text>}
      {line.needsReview && <ReviewMark />}
    </View>
  );
});

function renderLine({ item }: ListRenderItemInfo<Line>): ReactElement {
  return <TranscriptLine line={item} />;
}

export function Transcript({ lines }: { lines: Line[] }): ReactElement {
  const messages = useMessages(recordsCatalogue);
  return (
    <FlatList
      testID="transcript"
      data={lines}
      renderItem={renderLine}
      initialNumToRender={8}
      windowSize={9}
      ListEmptyComponent={
        <EmptyState icon="short-text" title={messages.emptyTranscript} testID="transcript-empty" />
      }
      contentContainerClassName="grow px-5 py-3"
    />
  );
}
