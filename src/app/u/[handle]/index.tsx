import { useLocalSearchParams } from "expo-router";
import { ProfileScreen } from "@/pages/profile/screens/profile-screen/ProfileScreen";

const ProfileRoute = () => {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <ProfileScreen handle={handle} />;
};

export default ProfileRoute;
