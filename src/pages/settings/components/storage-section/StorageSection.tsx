import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { PHOTO_CACHE_LIMIT_BYTES } from "@/lib/cache/photo-cache";
import { useCacheSize } from "@/lib/cache/useCacheSize";
import { useFormatters } from "@/lib/i18n/formatters";
import { useUnsentCount } from "@/lib/outbox/usePendingWrites";
import { Button } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Section } from "@/shared/ui/section/Section";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

export const StorageSection = () => {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { byteCount, clearAndMeasureCache } = useCacheSize();
  const unsentCount = useUnsentCount();
  const clearMutation = useMutation({
    mutationFn: clearAndMeasureCache,
    onSuccess: () => showToast(t("settings.storage.cleared"), { tone: "success" }),
    onError: showErrorToast,
  });
  const usage = t("settings.storage.usage", {
    used: formatBytes(byteCount),
    limit: formatBytes(PHOTO_CACHE_LIMIT_BYTES),
  });

  const confirmClearing = async () => {
    const isConfirmed = await confirmAction({
      title: t("settings.storage.clearTitle"),
      message: t("settings.storage.clearMessage"),
      confirmLabel: t("settings.storage.clearAction"),
      isDestructive: true,
    });
    if (isConfirmed) clearMutation.mutate();
  };

  return (
    <Section title={t("settings.storage.title")}>
      <ListRow
        label={t("settings.storage.cache")}
        description={usage}
        style={{ borderBottomWidth: 0 }}
        trailing={
          <Button
            isCompact
            label={t("settings.storage.clear")}
            isLoading={clearMutation.isPending}
            onPress={confirmClearing}
          />
        }
      />
      <ProgressBar label={usage} fraction={byteCount / PHOTO_CACHE_LIMIT_BYTES} />
      {unsentCount > 0 && (
        <ListRow
          label={t("offline.outbox.title")}
          value={String(unsentCount)}
          onPress={() => router.push("/outbox")}
        />
      )}
    </Section>
  );
};
