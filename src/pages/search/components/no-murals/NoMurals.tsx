import { router } from "expo-router";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/ui/states/EmptyState";

/** For a list that no filter has emptied: there is nothing to find yet. */
export const NoMurals = () => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SprayCan}
      title={t("search.noMurals.title")}
      message={t("search.noMurals.message")}
      action={{ label: t("common.addMural"), onPress: () => router.push("/upload") }}
    />
  );
};
