import { DetailsScreen } from "@/pages/upload/screens/details-screen/DetailsScreen";

export default DetailsScreen;
