import { MyContentScreen } from "@/pages/profile/screens/my-content-screen/MyContentScreen";

const MyContentRoute = () => <MyContentScreen />;

export default MyContentRoute;
