import { LocationScreen } from "@/pages/upload/screens/location-screen/LocationScreen";

const LocationRoute = () => <LocationScreen />;

export default LocationRoute;
