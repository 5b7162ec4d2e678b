import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/packages/components/badge";
import { Button } from "@/packages/components/button";
import { ReviewMark } from "@/packages/components/review-mark";
import { SpeakerButton } from "@/packages/components/speaker-button";
import { Text } from "@/packages/components/text";
import type { Language } from "@/packages/contract";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { commonCatalogue } from "@/packages/lib/i18n/common";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import type { Caption } from "@/packages/lib/live/types";

interface CaptionFooterProps {
  caption: Caption;
  language: Language;
  /** False in the half that faces the other person. */
  hasPlayback: boolean;
}

/** A caption's marks and controls. They sit below the text, so that it does not move when they appear. */
export function CaptionFooter({ caption, language, hasPlayback }: CaptionFooterProps): ReactElement | null {
  const { live } = useRuntime();
  const messages = liveCatalogue[language];
  const commonMessages = commonCatalogue[language];
  if (caption.state === "failed") {
    return (
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" tone="error" className="shrink">
          {messages.translationFailed}
        </Text>
        <Button
          variant="secondary"
          icon="refresh"
          label={commonMessages.retry}
          testID="retry-translation"
          onPress={() => live.retryTranslation(caption.id)}
        />
      </View>
    );
  }
  if (caption.state !== "final") return null;
  return (
    <>
      {caption.needsReview && <ReviewMark language={language} />}
      {hasPlayback && caption.kind !== "heard" && (
        <View className="-my-2 -mr-1 flex-row items-center gap-2">
          <View>
            {caption.kind === "relay" && (
              <Badge icon="record-voice-over" label={commonMessages.relay} testID="relay-badge" />
            )}
          </View>
          <Text variant="label" tone="primary" className="flex-1 text-right">
            {caption.isAwaitingTap && messages.awaitingTap}
          </Text>
          <SpeakerButton playbackId={caption.id} onSpeak={() => live.speakCaption(caption.id)} />
        </View>
      )}
    </>
  );
}
