import { useLocalSearchParams } from "expo-router";
import { FollowListScreen } from "@/pages/profile/screens/follow-list-screen/FollowListScreen";

const FollowingRoute = () => {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <FollowListScreen handle={handle} list="following" />;
};

export default FollowingRoute;
