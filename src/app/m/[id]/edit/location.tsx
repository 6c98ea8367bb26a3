import { EditLocationScreen } from "@/pages/upload/screens/edit-location-screen/EditLocationScreen";

export default EditLocationScreen;
