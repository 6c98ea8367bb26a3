import { useLocalSearchParams } from "expo-router";
import { getDistanceOrigin } from "@/lib/geo/distance-origin";
import { WalkPlannerScreen } from "@/pages/route/screens/walk-planner-screen/WalkPlannerScreen";

const WalkPlannerRoute = () => {
  const parameters = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const [lat, lng] = [Number(parameters.lat), Number(parameters.lng)];
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return <WalkPlannerScreen origin={isValid ? { lat, lng } : getDistanceOrigin()} />;
};

export default WalkPlannerRoute;
