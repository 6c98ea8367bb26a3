import { FollowRequestsScreen } from "@/pages/notification/screens/follow-requests-screen/FollowRequestsScreen";

const FollowRequestsRoute = () => <FollowRequestsScreen />;

export default FollowRequestsRoute;
