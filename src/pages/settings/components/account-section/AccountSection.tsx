import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import type { Me } from "@/lib/api/generated/types.gen";
import { useUnsentCount } from "@/lib/outbox/usePendingWrites";
import { DataExportRow } from "@/pages/settings/components/data-export-row/DataExportRow";
import { confirmSignOut } from "@/pages/settings/end-session";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";

/** Signing out works while `me` has not loaded. */
export const AccountSection = ({ me }: { me: Me | undefined }) => {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();

  return (
    <Section title={t("settings.account.title")}>
      <ListRow label={t("settings.profile.title")} onPress={() => router.push("/profile-edit")} />
      <DataExportRow />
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
