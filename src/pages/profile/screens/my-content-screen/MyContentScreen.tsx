import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LayoutList from "lucide-react-native/icons/layout-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUnsentCount } from "@/lib/outbox/usePendingWrites";
import { LibraryScreen } from "@/pages/profile/components/library-screen/LibraryScreen";
import { OwnMurals } from "@/pages/profile/components/own-lists/OwnMurals";
import { OwnRoutes } from "@/pages/profile/components/own-lists/OwnRoutes";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { screenMargin, spacing } from "@/theme/scales";

export const MyContentScreen = () => {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();

  return (
    <LibraryScreen
      title={t("profile.content.title")}
      icon={LayoutList}
      murals={<OwnMurals />}
      routes={<OwnRoutes />}
      notice={
        unsentCount > 0 && (
          <ListRow
            icon={CloudUpload}
            color="warning"
            label={t("profile.content.unsent", { count: unsentCount })}
            onPress={() => router.push("/outbox")}
            style={styles.notice}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: screenMargin, marginTop: -spacing.md, marginBottom: spacing.sm },
});
