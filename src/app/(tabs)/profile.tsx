import { OwnProfileScreen } from "@/pages/profile/screens/own-profile-screen/OwnProfileScreen";

const OwnProfileRoute = () => <OwnProfileScreen />;

export default OwnProfileRoute;
