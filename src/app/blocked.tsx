import { BlockedScreen } from "@/pages/profile/screens/blocked-screen/BlockedScreen";

const BlockedRoute = () => <BlockedScreen />;

export default BlockedRoute;
