import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listFeedInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { FeedItem } from "@/lib/api/generated/types.gen";
import { usePagedQuery } from "@/lib/api/usePagedQuery";
import { EmptyFeed } from "@/pages/feed/components/empty-feed/EmptyFeed";
import { useNewItemsIndicator } from "@/pages/feed/components/feed-list/useNewItemsIndicator";
import { FeedPost } from "@/pages/feed/components/feed-post/FeedPost";
import { FeedSkeleton } from "@/pages/feed/components/feed-skeleton/FeedSkeleton";
import { Button } from "@/shared/ui/button/Button";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { spacing } from "@/theme/scales";

export const FeedList = () => {
  const { t } = useTranslation();
  const query = usePagedQuery(listFeedInfiniteOptions());
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const newItemsIndicator = useNewItemsIndicator(listRef, query.data?.pages[0]?.results[0]?.id);
  useScrollToTop(listRef);

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        query={query}
        errorTitle={t("feed.errorTitle")}
        skeleton={<FeedSkeleton />}
        empty={<EmptyFeed />}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <FeedPost item={item} />}
      />
      {newItemsIndicator.isVisible && (
        <Button
          variant="primary"
          isCompact
          aria-live="polite"
          icon={ArrowUp}
          label={t("feed.newItems")}
          onPress={newItemsIndicator.showNewItems}
          style={styles.newItemsIndicator}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  newItemsIndicator: { position: "absolute", top: spacing.xxxl + spacing.lg, alignSelf: "center" },
});
