import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/packages/components/card";
import { ChoiceRow } from "@/packages/components/choice-row";
import { SpeakerButton } from "@/packages/components/speaker-button";
import { voiceIdSchema } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { useRuntime } from "@/packages/hooks/use-runtime";
import { useSetting } from "@/packages/hooks/use-settings";
import { settingsCatalogue } from "@/packages/lib/i18n/settings";

const PREVIEW_TEXT = "Hello. Tomorrow afternoon works for me.";

export function VoiceCard(): ReactElement {
  const { speechPlayer } = useRuntime().live;
  const messages = useMessages(settingsCatalogue);
  const [selectedVoiceId, setVoiceId] = useSetting("voiceId");
  return (
    <Card title={messages.voice}>
      <View role="radiogroup" aria-label={messages.voice} className="gap-2">
        {voiceIdSchema.options.map((voiceId) => {
          const id = `preview-${voiceId}`;
          return (
            <ChoiceRow
              key={voiceId}
              label={messages.voices[voiceId].gender}
              description={messages.voices[voiceId].accent}
              testID={`voice-${voiceId}`}
              isSelected={voiceId === selectedVoiceId}
              onSelect={() => setVoiceId(voiceId)}
              accessory={
                <SpeakerButton
                  label={messages.preview}
                  playbackId={id}
                  testID={id}
                  onSpeak={() => void speechPlayer.speakText({ id, text: PREVIEW_TEXT, voiceId })}
                />
              }
            />
          );
        })}
      </View>
    </Card>
  );
}
