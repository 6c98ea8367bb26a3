import { useLocalSearchParams } from "expo-router";
import { FollowListScreen } from "@/pages/profile/screens/follow-list-screen/FollowListScreen";

const FollowersRoute = () => {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <FollowListScreen handle={handle} list="followers" />;
};

export default FollowersRoute;
