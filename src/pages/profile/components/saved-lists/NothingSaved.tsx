import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const NothingSaved = ({ isRoutes }: { isRoutes?: boolean }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Bookmark}
      tone={isRoutes ? "route" : "accent"}
      title={t("profile.favourites.emptyTitle")}
      message={t(isRoutes ? "profile.favourites.emptyRoutes" : "profile.favourites.emptyMurals")}
      action={{ label: t("profile.exploreMap"), onPress: () => router.navigate("/") }}
    />
  );
};
