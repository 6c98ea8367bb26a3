import { EditLocationScreen } from "@/pages/upload/screens/edit-location-screen/EditLocationScreen";

const EditLocationRoute = () => <EditLocationScreen />;

export default EditLocationRoute;
