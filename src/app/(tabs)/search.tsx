import { SearchScreen } from "@/pages/search/screens/search-screen/SearchScreen";

export default SearchScreen;
