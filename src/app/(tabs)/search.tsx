import { SearchScreen } from "@/pages/search/screens/search-screen/SearchScreen";

const SearchRoute = () => <SearchScreen />;

export default SearchRoute;
