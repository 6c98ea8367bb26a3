import { EditScreen } from "@/pages/upload/screens/edit-screen/EditScreen";

const EditRoute = () => <EditScreen />;

export default EditRoute;
