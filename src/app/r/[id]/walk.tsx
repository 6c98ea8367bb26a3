import { useLocalSearchParams } from "expo-router";
import { RouteWalkScreen } from "@/pages/route/screens/route-walk-screen/RouteWalkScreen";

const RouteWalkRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteWalkScreen routeId={id} />;
};

export default RouteWalkRoute;
