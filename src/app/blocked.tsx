import { BlockedScreen } from "@/pages/profile/screens/blocked-screen/BlockedScreen";

export default BlockedScreen;
