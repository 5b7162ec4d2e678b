import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";
import type {
  Language,
  SaveSummaryRequest,
  SessionDetail,
  Summary,
  SummaryContent,
} from "@/packages/contract";
import { useLanguage } from "@/packages/hooks/use-messages";
import { EMPTY_CONTENT, isSameContent, normalizeContent } from "@/packages/lib/summary/content";
import { pairItems, type ItemPair } from "@/packages/lib/summary/translation";
import type { UserScope } from "@/packages/lib/sync/user-scope";

export interface SummaryEditor {
  lang: Language;
  /** The draft if there is one, or else the saved summary in `lang`. */
  content: SummaryContent;
  hasChanges: boolean;
  /** The items as they were paired before the edits of this visit. */
  knownPairs: readonly ItemPair[];
  saveState: { isPending: boolean; isSuccess: boolean; error: Error | null };
  getSummary(lang: Language): Summary | undefined;
  /** Has no effect while there is a draft. */
  selectLanguage(lang: Language): void;
  changeContent(content: SummaryContent): void;
  discardDraft(): void;
  /** Never rejects: resolves to false after a failure, which `saveState` reports, and keeps the draft. */
  saveDraft(): Promise<boolean>;
  /** Like `saveDraft`, for `content` that was translated from the other language. */
  saveTranslation(lang: Language, content: SummaryContent): Promise<boolean>;
}

export function useSummaryEditor(
  { draftStore, writeQueue }: UserScope,
  { session, summaries }: SessionDetail,
): SummaryEditor {
  const sessionId = session.id;
  const draft = useStore(draftStore, (drafts) => drafts[sessionId]);
  const [selectedLang, selectLanguage] = useState(useLanguage());
  const [knownPairs, setKnownPairs] = useState<ItemPair[]>([]);
  const saving = useMutation({
    mutationFn: (edit: { lang: Language; request: SaveSummaryRequest }) =>
      writeQueue.enqueueWrite({ type: "summary", sessionId, ...edit, editedAt: new Date().toISOString() }),
  });

  const getSummary = (summaryLang: Language): Summary | undefined =>
    summaries.find(({ lang }) => lang === summaryLang);
  const lang = draft?.lang ?? selectedLang;
  const savedContent = getSummary(lang) ?? EMPTY_CONTENT;
  const content = draft?.content ?? savedContent;
  // After a failed save the edit is only in the queue's memory, so it still counts as a change.
  const hasChanges = draft !== undefined && (saving.isError || !isSameContent(content, savedContent));

  function saveSummary(summaryLang: Language, request: SaveSummaryRequest): Promise<boolean> {
    setKnownPairs([...knownPairs, ...pairItems(summaries)]);
    return saving.mutateAsync({ lang: summaryLang, request }).then(
      () => true,
      () => false,
    );
  }

  function discardDraft(): void {
    selectLanguage(lang);
    draftStore.setState({ [sessionId]: undefined });
  }

  async function saveDraft(): Promise<boolean> {
    const isSaved = !hasChanges || (await saveSummary(lang, normalizeContent(content)));
    // Text typed during the save is a newer draft, which stays.
    if (isSaved && draft && draftStore.getState()[sessionId] === draft) discardDraft();
    return isSaved;
  }

  return {
    lang,
    content,
    hasChanges,
    knownPairs,
    saveState: saving,
    getSummary,
    selectLanguage,
    changeContent: (nextContent) => draftStore.setState({ [sessionId]: { lang, content: nextContent } }),
    discardDraft,
    saveDraft,
    saveTranslation: (summaryLang, translation) =>
      saveSummary(summaryLang, { ...normalizeContent(translation), isTranslation: true }),
  };
}
