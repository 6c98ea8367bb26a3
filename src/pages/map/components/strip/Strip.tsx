import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { STRIP_CARD_WIDTH, useStripHeight } from "@/pages/map/components/strip/strip-layout";
import { screenMargin, spacing } from "@/theme/scales";

type StripProps<Item> = {
  label: string;
  items: Item[];
  selectedId: string | undefined;
  /** Called when a swipe ends on another item. */
  onSelect: (id: string) => void;
  renderCard: (item: Item, isSelected: boolean) => ReactElement;
};

const CARD_INTERVAL = STRIP_CARD_WIDTH + spacing.sm;
const SCROLL_DEBOUNCE_MS = 120;

/** A row of cards whose first visible card is the selected one. */
export const Strip = <Item extends { id: string }>({
  label,
  items,
  selectedId,
  onSelect,
  renderCard,
}: StripProps<Item>) => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrolledIndexRef = useRef(0);
  const height = useStripHeight();
  const selectedIndex = Math.max(
    0,
    items.findIndex(({ id }) => id === selectedId),
  );

  useEffect(() => {
    if (scrolledIndexRef.current === selectedIndex) return;
    scrolledIndexRef.current = selectedIndex;
    listRef.current?.scrollToOffset({ offset: selectedIndex * CARD_INTERVAL, animated: false });
  }, [selectedIndex]);

  const selectAtOffset = useDebouncedCallback((offset: number) => {
    // The last card cannot reach the left edge, so an offset rounds up early.
    const index = Math.min(items.length - 1, Math.max(0, Math.ceil(offset / CARD_INTERVAL - 0.2)));
    const item = items[index];
    if (!item || index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    onSelect(item.id);
  }, SCROLL_DEBOUNCE_MS);

  return (
    <View role="group" aria-label={label} style={{ height }}>
      <FlashList
        ref={listRef}
        testID="strip"
        horizontal
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={[styles.cell, { height }]}>{renderCard(item, item.id === selectedId)}</View>
        )}
        snapToInterval={CARD_INTERVAL}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() =>
          listRef.current?.scrollToOffset({
            offset: selectedIndex * CARD_INTERVAL,
            animated: false,
          })
        }
        onScroll={({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          selectAtOffset(nativeEvent.contentOffset.x)
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  content: { paddingLeft: screenMargin, paddingRight: screenMargin - spacing.sm },
  cell: { width: CARD_INTERVAL, paddingRight: spacing.sm },
});
