import { NotificationsScreen } from "@/pages/notification/screens/notifications-screen/NotificationsScreen";

export default NotificationsScreen;
