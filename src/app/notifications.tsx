import { NotificationsScreen } from "@/pages/notification/screens/notifications-screen/NotificationsScreen";

const NotificationsRoute = () => <NotificationsScreen />;

export default NotificationsRoute;
