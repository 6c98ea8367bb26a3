import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { LibraryScreen } from "@/pages/profile/components/library-screen/LibraryScreen";
import { SavedMurals } from "@/pages/profile/components/saved-lists/SavedMurals";
import { SavedRoutes } from "@/pages/profile/components/saved-lists/SavedRoutes";

export const FavouritesScreen = () => {
  const { t } = useTranslation();

  return (
    <LibraryScreen
      title={t("profile.favourites.title")}
      icon={Bookmark}
      murals={<SavedMurals />}
      routes={<SavedRoutes />}
    />
  );
};
