import { OwnProfileScreen } from "@/pages/profile/screens/own-profile-screen/OwnProfileScreen";

export default OwnProfileScreen;
