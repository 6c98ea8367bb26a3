import { useLocalSearchParams } from "expo-router";
import { RouteScreen } from "@/pages/route/screens/route-screen/RouteScreen";

const RouteDetailRoute = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen routeId={id} />;
};

export default RouteDetailRoute;
