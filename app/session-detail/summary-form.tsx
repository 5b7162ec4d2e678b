import { useState, type ReactElement } from "react";
import { Button } from "@/packages/components/button";
import { Notice } from "@/packages/components/notice";
import { SegmentedControl } from "@/packages/components/segmented-control";
import { Text } from "@/packages/components/text";
import { SUMMARY_LIST_NAMES, type Language } from "@/packages/contract";
import { useMessages } from "@/packages/hooks/use-messages";
import { summaryCatalogue } from "@/packages/lib/i18n/summary";
import type { UserScope } from "@/packages/lib/sync/user-scope";
import { SummaryList } from "./summary-list";
import { UpdateSummaryDialog } from "./update-summary-dialog";
import type { SummaryEditor } from "./use-summary-editor";

const LANGUAGES: Language[] = ["zh", "en"];

interface SummaryFormProps {
  scope: UserScope;
  editor: SummaryEditor;
  onSelectLanguage(lang: Language): void;
}

export function SummaryForm({ scope, editor, onSelectLanguage }: SummaryFormProps): ReactElement {
  const messages = useMessages(summaryCatalogue);
  const [isUpdateOpen, setIsUpdateOpen] = useState(false);
  const { lang, content } = editor;
  return (
    <>
      <SegmentedControl
        label={messages.language}
        testID="summary-language"
        options={LANGUAGES.map((value) => ({ value, label: messages.languages[value] }))}
        value={lang}
        onChange={(value) => value !== lang && onSelectLanguage(value)}
      />
      {editor.getSummary(lang)?.isOutdated && !editor.hasChanges && (
        <Notice tone="warning" message={messages.outdated[lang]} testID="summary-outdated">
          <Button
            variant="secondary"
            label={messages.update[lang]}
            testID="summary-update"
            onPress={() => {
              // A draft without changes would hide the translation.
              editor.discardDraft();
              setIsUpdateOpen(true);
            }}
          />
        </Notice>
      )}
      {SUMMARY_LIST_NAMES.map((listName) => (
        <SummaryList
          key={`${lang}-${listName}`}
          listName={listName}
          items={content[listName]}
          onChange={(items) => editor.changeContent({ ...content, [listName]: items })}
        />
      ))}
      <Text variant="detail" tone="muted">
        {messages.disclaimer}
      </Text>
      {isUpdateOpen && (
        <UpdateSummaryDialog
          scope={scope}
          editor={editor}
          lang={lang}
          onClose={() => setIsUpdateOpen(false)}
        />
      )}
    </>
  );
}
