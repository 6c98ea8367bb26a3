import { FollowRequestsScreen } from "@/pages/notification/screens/follow-requests-screen/FollowRequestsScreen";

export default FollowRequestsScreen;
