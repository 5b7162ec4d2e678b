import { cx } from "class-variance-authority";
import { memo, useCallback, type ReactElement } from "react";
import { View, type ListRenderItem } from "react-native";
import { CaptionText } from "@/packages/components/caption-text";
import type { Language } from "@/packages/contract";
import { useLive } from "@/packages/hooks/use-live";
import { useSetting } from "@/packages/hooks/use-settings";
import type { CaptionRow } from "@/packages/lib/live/types";
import { CaptionFooter } from "./caption-footer";
import { CaptionPair } from "./caption-pair";
import { FollowingList } from "./following-list";
import { MarkerRow } from "./marker-row";

interface RowOptions {
  /** Language of marks and controls. */
  language: Language;
  /** Set in a half of split view, which shows every line in this language only. */
  splitLanguage?: Language;
}

/** Subscribes to its own caption, so that a draft update renders no other row. */
const CaptionLine = memo(function CaptionLine({ id, language, splitLanguage }: RowOptions & { id: string }) {
  const [size] = useSetting("captionSize");
  const caption = useLive(({ captions }) => captions.get(id));
  // A line stays large until a later one is final: the reader is still on it while the next draft grows.
  const isLarge = useLive(({ rows, captions }) => {
    if (!splitLanguage) return true;
    const lastFinalIndex = rows.findLastIndex((row) => captions.get(row.id)?.state === "final");
    return rows.slice(Math.max(0, lastFinalIndex)).some((row) => row.id === id);
  });
  if (!caption) return null;
  const isPending = caption.state === "draft" || caption.state === "translating";
  return (
    <View
      testID={`caption-${caption.kind}`}
      aria-busy={isPending}
      className={cx(
        "mx-2 my-1 gap-2 rounded-2xl px-3",
        caption.kind === "heard" ? "py-2" : "bg-primary-tint py-3",
      )}
    >
      {splitLanguage ? (
        <CaptionText
          text={
            (caption.srcLang === splitLanguage || caption.state === "failed"
              ? caption.srcText
              : caption.dstText) || "…"
          }
          size={size}
          scale={isLarge ? "large" : "medium"}
          isMuted={isPending}
          testID="caption-text"
        />
      ) : (
        <CaptionPair caption={caption} size={size} />
      )}
      <CaptionFooter caption={caption} language={language} hasPlayback={splitLanguage !== "en"} />
    </View>
  );
});

interface CaptionListProps extends RowOptions {
  emptyState: ReactElement;
}

export function CaptionList({ language, splitLanguage, emptyState }: CaptionListProps): ReactElement {
  const rows = useLive((snapshot) => snapshot.rows);
  const renderRow = useCallback<ListRenderItem<CaptionRow>>(
    ({ item }) =>
      item.type === "caption" ? (
        <CaptionLine id={item.id} language={language} splitLanguage={splitLanguage} />
      ) : (
        <MarkerRow type={item.type} language={language} />
      ),
    [language, splitLanguage],
  );
  if (rows.length === 0) return emptyState;
  return <FollowingList rows={rows} renderRow={renderRow} language={language} testID="caption-list" />;
}
