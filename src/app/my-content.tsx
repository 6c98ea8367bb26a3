import { MyContentScreen } from "@/pages/profile/screens/my-content-screen/MyContentScreen";

export default MyContentScreen;
