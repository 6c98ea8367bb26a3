import { MapScreen } from "@/pages/map/screens/map-screen/MapScreen";

const MapRoute = () => <MapScreen />;

export default MapRoute;
