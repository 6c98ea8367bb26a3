import { FavouritesScreen } from "@/pages/profile/screens/favourites-screen/FavouritesScreen";

const FavouritesRoute = () => <FavouritesScreen />;

export default FavouritesRoute;
