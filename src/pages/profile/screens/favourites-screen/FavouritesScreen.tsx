import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { LibraryScreen } from "@/pages/profile/components/library-screen/LibraryScreen";
import { FavouriteRoutes } from "@/pages/profile/components/saved-lists/FavouriteRoutes";
import { SavedMurals } from "@/pages/profile/components/saved-lists/SavedMurals";
import { useHasOnlySavedRoutes } from "@/pages/profile/screens/favourites-screen/useHasOnlySavedRoutes";

export const FavouritesScreen = () => {
  const { t } = useTranslation();
  const hasOnlyRoutes = useHasOnlySavedRoutes();

  return (
    <LibraryScreen
      title={t("profile.favourites.title")}
      icon={Bookmark}
      defaultTab={hasOnlyRoutes ? "routes" : "murals"}
      murals={<SavedMurals />}
      routes={<FavouriteRoutes />}
    />
  );
};
