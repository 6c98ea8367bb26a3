import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { shareDataExport } from "@/lib/api/data-export";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { useTheme } from "@/theme/useTheme";

export const DataExportRow = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({
    mutationFn: shareDataExport,
    onError: showErrorToast,
  });

  return (
    <ListRow
      label={t("settings.account.export")}
      description={t(`settings.account.${isPending ? "exporting" : "exportHint"}`)}
      aria-busy={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={Download} size="sm" color="textSecondary" />
        )
      }
      onPress={() => isPending || mutate()}
    />
  );
};
