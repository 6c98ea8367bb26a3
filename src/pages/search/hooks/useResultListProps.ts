import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

/**
 * Props for the list of a search. It returns to the top when `criteria` change or its tab is
 * pressed again, and dims the rows of the previous search until the new ones arrive. The
 * skeleton of a first load does not scroll.
 */
export const useResultListProps = <Item>(
  criteria: unknown,
  query?: { isPlaceholderData: boolean; isLoading: boolean },
) => {
  const ref = useRef<FlashListRef<Item>>(null);
  const criteriaKey = JSON.stringify(criteria);
  useScrollToTop(ref);

  useEffect(() => {
    if (criteriaKey) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  return {
    ref,
    scrollEnabled: !query?.isLoading,
    style: query?.isPlaceholderData ? styles.outdated : undefined,
  };
};

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
