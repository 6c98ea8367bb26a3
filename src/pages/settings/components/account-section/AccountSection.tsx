import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { shareDataExport } from "@/lib/api/data-export";
import type { Me } from "@/lib/api/generated/types.gen";
import { useUnsentCount } from "@/lib/outbox/usePendingWrites";
import { confirmSignOut } from "@/pages/settings/end-session";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { useTheme } from "@/theme/useTheme";

/** Signing out works while `me` has not loaded. */
export const AccountSection = ({ me }: { me: Me | undefined }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unsentCount = useUnsentCount();
  const dataExport = useMutation({ mutationFn: shareDataExport, onError: showErrorToast });

  return (
    <Section title={t("settings.account.title")}>
      <ListRow label={t("settings.profile.title")} onPress={() => router.push("/profile-edit")} />
      <ListRow
        label={t("settings.account.export")}
        description={t(`settings.account.${dataExport.isPending ? "exporting" : "exportHint"}`)}
        aria-busy={dataExport.isPending}
        trailing={
          dataExport.isPending ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon icon={Download} size="sm" color="textSecondary" />
          )
        }
        onPress={() => dataExport.isPending || dataExport.mutate()}
      />
      <ListRow
        label={t("settings.signOut.action")}
        description={me?.email}
        trailing={<Icon icon={LogOut} size="sm" color="textSecondary" />}
        onPress={() => confirmSignOut(unsentCount)}
      />
      <ListRow
        label={t("settings.deletion.title")}
        color="error"
        onPress={() => router.push("/settings/delete-account")}
      />
    </Section>
  );
};
