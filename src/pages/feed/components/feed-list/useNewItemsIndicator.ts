import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type RefObject, useState } from "react";
import type { FeedItem } from "@/lib/api/generated/types.gen";
import { invalidateOperations } from "@/lib/cache/update-cache";
import { useRealtimeEvent } from "@/lib/realtime/useRealtime";

/** Reloads on a `feed` event if no row would move under the reader, and otherwise shows the indicator. */
export const useNewItemsIndicator = (
  listRef: RefObject<FlashListRef<FeedItem> | null>,
  firstItemId: string | undefined,
) => {
  const isFocused = useIsFocused();
  // Any reload that changes the first row also hides the indicator.
  const [outdatedFirstItemId, setOutdatedFirstItemId] = useState<string | null>(null);

  useRealtimeEvent("feed", () => {
    const isAtTop = !listRef.current?.getAbsoluteLastScrollOffset();
    if (firstItemId === undefined || (!isFocused && isAtTop)) invalidateOperations("listFeed");
    else setOutdatedFirstItemId(firstItemId);
  });

  const showNewItems = () => {
    setOutdatedFirstItemId(null);
    listRef.current?.scrollToOffset({ offset: 0 });
    invalidateOperations("listFeed");
  };

  return { isVisible: outdatedFirstItemId === firstItemId, showNewItems };
};
