import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/packages/components/button";
import { Dialog } from "@/packages/components/dialog";
import { ErrorNotice } from "@/packages/components/error-notice";
import { Notice } from "@/packages/components/notice";
import { ReviewMark } from "@/packages/components/review-mark";
import { Text } from "@/packages/components/text";
import { getTargetLanguage, type Language, type SummaryContent } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";
import { EMPTY_CONTENT } from "@/packages/lib/summary/content";
import { translateSummary, type SummaryTranslation } from "@/packages/lib/summary/translation";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import type { SummaryEditor } from "./use-summary-editor";

function TranslationReview({ translatedItems }: Pick<SummaryTranslation, "translatedItems">): ReactElement {
  const messages = useMessages(summaryCatalogue);
  return (
    <>
      {translatedItems.length === 0 && <Text tone="muted">{messages.nothingToTranslate}</Text>}
      {translatedItems.map(({ srcText, dstText, needsReview }) => (
        <View key={srcText} testID="translated-item" className="gap-1 rounded-xl bg-background p-3">
          <Text tone="muted">{srcText}</Text>
          <Text>{dstText}</Text>
          {needsReview && <ReviewMark />}
        </View>
      ))}
      {translatedItems.some(({ needsReview }) => needsReview) && (
        <Notice tone="warning" message={messages.reviewWarning} testID="update-review-warning" />
      )}
    </>
  );
}

interface UpdateSummaryDialogProps {
  scope: UserScope;
  editor: SummaryEditor;
  /** The outdated language. */
  lang: Language;
  /** Present when Send opened the dialog. The dialog stays until it resolves: iOS cannot open a share sheet from a closing modal. */
  onSend?: (content: SummaryContent) => Promise<void>;
  onClose(): void;
}

/** Translates the other language's edits, and saves them only after the user has seen the result. */
export function UpdateSummaryDialog({
  scope,
  editor,
  lang,
  onSend,
  onClose,
}: UpdateSummaryDialogProps): ReactElement {
  const messages = useMessages(summaryCatalogue);
  const [progressText, setProgressText] = useState(messages.translate);
  const srcLang = getTargetLanguage(lang);
  const source = editor.getSummary(srcLang) ?? EMPTY_CONTENT;
  // A query, because closing the dialog must cancel it.
  const {
    data: translation,
    error,
    isFetching,
    refetch: startTranslation,
  } = useQuery({
    queryKey: [
      scope.userId,
      "summary-translation",
      srcLang,
      source.keyPoints,
      source.decisions,
      source.followUps,
    ],
    queryFn: ({ signal }) =>
      translateSummary({
        api: scope.api,
        source,
        srcLang,
        knownPairs: editor.knownPairs,
        signal,
        onProgress: (doneCount, itemCount) => setProgressText(messages.translating(doneCount, itemCount)),
      }),
    enabled: false,
    gcTime: 0,
    networkMode: "always",
    retry: false,
  });

  async function finishUpdate(content: SummaryContent, isTranslation: boolean): Promise<void> {
    if (!isTranslation || (await editor.saveTranslation(lang, content))) await onSend?.(content);
    onClose();
  }

  return (
    <Dialog title={messages.update[lang]} testID="update-dialog" onClose={onClose}>
      {translation ? (
        <>
          <TranslationReview translatedItems={translation.translatedItems} />
          <Button
            label={onSend ? messages.saveAndSend : messages.save}
            testID="update-confirm"
            isLoading={editor.saveState.isPending}
            onPress={() => finishUpdate(translation.content, true)}
          />
        </>
      ) : (
        <>
          <Text tone="muted">{messages.outdated[lang]}</Text>
          <Text tone="muted">{messages.updateWarning}</Text>
          <ErrorNotice error={error} testID="update-error" />
          <Button
            label={isFetching ? progressText : messages.translate}
            testID="update-translate"
            isLoading={isFetching}
            onPress={startTranslation}
          />
          {onSend && (
            <Button
              variant="secondary"
              label={messages.sendOutdated}
              testID="update-skip"
              isDisabled={isFetching}
              onPress={() => finishUpdate(editor.getSummary(lang) ?? EMPTY_CONTENT, false)}
            />
          )}
        </>
      )}
    </Dialog>
  );
}
