import { useMemo, useRef, useState, type ReactElement } from "react";
import { FlatList, View, type ListRenderItem, type NativeScrollEvent } from "react-native";
import { Button } from "@/packages/components/button";
import type { Language } from "@/packages/contract";
import { liveCatalogue } from "@/packages/lib/i18n/live";
import type { CaptionRow } from "@/packages/lib/live/types";

const BOTTOM_THRESHOLD_POINTS = 24;
/** Rows have no known height, so a list that mounts mid-session starts with this many of the newest. */
const PAGE_ROW_COUNT = 30;

interface FollowingListProps {
  rows: readonly CaptionRow[];
  renderRow: ListRenderItem<CaptionRow>;
  language: Language;
  testID: string;
}

/** A virtualised list that follows new content until the reader scrolls up. */
export function FollowingList({ rows, renderRow, language, testID }: FollowingListProps): ReactElement {
  const messages = liveCatalogue[language];
  const listRef = useRef<FlatList<CaptionRow>>(null);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);
  const [startIndex, setStartIndex] = useState(Math.max(0, rows.length - PAGE_ROW_COUNT));
  const visibleRows = useMemo(() => rows.slice(startIndex), [rows, startIndex]);

  function scrollToBottom(): void {
    const { contentHeight, viewportHeight } = metricsRef.current;
    listRef.current?.scrollToOffset({ offset: Math.max(0, contentHeight - viewportHeight), animated: false });
  }

  function handleResize(key: "contentHeight" | "viewportHeight", height: number): void {
    metricsRef.current[key] = height;
    if (isFollowing) scrollToBottom();
  }

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const metrics = metricsRef.current;
    const distanceToBottom = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const distanceToTarget = metrics.contentHeight - metrics.viewportHeight - contentOffset.y;
    if (distanceToBottom < BOTTOM_THRESHOLD_POINTS) setIsFollowing(true);
    // Content that grows under the list also moves the bottom away; only an upward scroll stops following.
    else if (contentOffset.y < metrics.offset && distanceToTarget >= BOTTOM_THRESHOLD_POINTS)
      setIsFollowing(false);
    metrics.offset = contentOffset.y;
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID={testID}
        role="log"
        aria-label={messages.captions}
        tabIndex={0}
        data={visibleRows}
        renderItem={renderRow}
        initialNumToRender={PAGE_ROW_COUNT}
        windowSize={7}
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent)}
        onLayout={(event) => handleResize("viewportHeight", event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => handleResize("contentHeight", height)}
        ListHeaderComponent={
          startIndex > 0 ? (
            <Button
              variant="plain"
              label={messages.showEarlier}
              testID="show-earlier"
              onPress={() => setStartIndex(Math.max(0, startIndex - PAGE_ROW_COUNT))}
            />
          ) : null
        }
      />
      {!isFollowing && (
        <Button
          icon="arrow-downward"
          label={messages.jumpToLatest}
          testID="jump-to-latest"
          className="absolute bottom-2 right-5"
          onPress={() => {
            setIsFollowing(true);
            scrollToBottom();
          }}
        />
      )}
    </View>
  );
}
