import { useLocalSearchParams } from "expo-router";
import { type CameraParams, parseCameraParams } from "@/pages/map/camera-params";
import { MapScreen } from "@/pages/map/screens/map-screen/MapScreen";

const MapRoute = () => (
  <MapScreen requestedCamera={parseCameraParams(useLocalSearchParams<CameraParams>())} />
);

export default MapRoute;
