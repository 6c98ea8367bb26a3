import { FlashList } from "@shopify/flash-list";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "@/lib/network/connection-store";
import { resendWrites } from "@/lib/outbox/outbox";
import { useOutboxStore } from "@/lib/outbox/outbox-store";
import { useFailedCount } from "@/lib/outbox/usePendingWrites";
import { WriteRow } from "@/pages/outbox/components/write-row/WriteRow";
import { Button } from "@/shared/ui/button/Button";
import { Divider } from "@/shared/ui/divider/Divider";
import { Footer } from "@/shared/ui/footer/Footer";
import { goBack } from "@/shared/ui/header/go-back";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { Text } from "@/shared/ui/text/Text";
import { hideToast } from "@/shared/ui/toast/toast-store";
import { screenMargin, spacing } from "@/theme/scales";

export const OutboxScreen = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const writes = useOutboxStore((state) => state.writes);
  const isOnline = useIsOnline();
  const hasStalledWrite = writes.some(
    ({ isWaitingToRetry, failure }) => isWaitingToRetry || (failure && !failure.isRefusal),
  );
  const failedCount = useFailedCount();

  // The row shows the failure, and the toast would cover its buttons.
  useEffect(() => {
    if (failedCount > 0) hideToast();
  }, [failedCount]);

  return (
    <Screen>
      <Header title={t("offline.outbox.title")} />
      {writes.length === 0 ? (
        <EmptyState
          icon={CheckCheck}
          title={t("offline.outbox.emptyTitle")}
          message={t("offline.outbox.emptyMessage")}
          action={{ label: t("common.goBack"), onPress: goBack }}
        />
      ) : (
        <FlashList
          data={writes}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <WriteRow write={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <Text color="textSecondary" style={styles.summary}>
              {t("offline.outbox.summary", { count: writes.length })}
            </Text>
          }
          contentContainerStyle={{ paddingHorizontal: screenMargin, paddingBottom: bottom }}
        />
      )}
      {isOnline && hasStalledWrite && (
        <Footer>
          <Button variant="primary" label={t("offline.outbox.sendNow")} onPress={resendWrites} />
        </Footer>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.sm } });
