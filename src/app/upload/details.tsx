import { DetailsScreen } from "@/pages/upload/screens/details-screen/DetailsScreen";

const DetailsRoute = () => <DetailsScreen />;

export default DetailsRoute;
