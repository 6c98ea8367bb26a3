import { useLocalSearchParams } from "expo-router";
import { AddToRouteScreen } from "@/pages/route/screens/add-to-route-screen/AddToRouteScreen";

const AddToRouteRoute = () => {
  const { mural_id: muralId } = useLocalSearchParams<{ mural_id: string }>();
  return <AddToRouteScreen muralId={muralId} />;
};

export default AddToRouteRoute;
