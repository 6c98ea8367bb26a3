import { useLocalSearchParams } from "expo-router";
import { getDistanceOrigin } from "@/lib/geo/distance-origin";
import { parsePosition } from "@/lib/geo/parse-position";
import { WalkPlannerScreen } from "@/pages/route/screens/walk-planner-screen/WalkPlannerScreen";

const WalkPlannerRoute = () => {
  const { lat, lng } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  return <WalkPlannerScreen origin={parsePosition(lat, lng) ?? getDistanceOrigin()} />;
};

export default WalkPlannerRoute;
