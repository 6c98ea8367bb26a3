import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { listReportedItemsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { QueueCard } from "@/pages/moderation/components/queue-card/QueueCard";
import { QueueSkeleton } from "@/pages/moderation/components/queue-list/QueueSkeleton";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";

export const QueueList = () => {
  const { t } = useTranslation();
  const query = usePagedQuery({ ...listReportedItemsInfiniteOptions(), staleTime: 0 });
  const items = getPagedRows(query.data);

  return (
    <>
      <OfflineBanner message={t("moderation.queue.offline")} />
      <PagedList
        query={query}
        items={items}
        keyExtractor={(item) => item.target_id}
        // The key keeps a recycled cell from inheriting another item's swipe offset.
        renderItem={({ item }) => <QueueCard key={item.target_id} item={item} />}
        ListHeaderComponent={
          items.length > 0 ? (
            <Text variant="mono" style={styles.hint}>
              {t("moderation.queue.swipeHint")}
            </Text>
          ) : null
        }
        skeleton={<QueueSkeleton />}
        errorTitle={t("moderation.queue.loadError")}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t("moderation.queue.emptyTitle")}
            message={t("moderation.queue.emptyMessage")}
            action={{ label: t("moderation.queue.refresh"), onPress: () => query.refetch() }}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  hint: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
});
