import { FavouritesScreen } from "@/pages/profile/screens/favourites-screen/FavouritesScreen";

export default FavouritesScreen;
