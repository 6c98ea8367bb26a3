import { EditScreen } from "@/pages/upload/screens/edit-screen/EditScreen";

export default EditScreen;
