import { useLocalSearchParams } from "expo-router";
import { BuilderScreen } from "@/pages/route/screens/builder-screen/BuilderScreen";

const BuilderRoute = () => {
  const { route_id: routeId } = useLocalSearchParams<{ route_id?: string }>();
  return <BuilderScreen routeId={routeId} />;
};

export default BuilderRoute;
