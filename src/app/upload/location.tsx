import { LocationScreen } from "@/pages/upload/screens/location-screen/LocationScreen";

export default LocationScreen;
