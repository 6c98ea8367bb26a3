import { useLocalSearchParams } from "expo-router";
import { LinkScreen } from "@/pages/auth/screens/link-screen/LinkScreen";

const LinkRoute = () => {
  // A universal link holds the token in its fragment; the landing page passes it in the query.
  const params = useLocalSearchParams<{ token?: string; "#"?: string }>();
  return <LinkScreen token={params.token ?? params["#"]?.replace("token=", "")} />;
};

export default LinkRoute;
