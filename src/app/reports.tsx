import { QueueScreen } from "@/pages/moderation/screens/queue-screen/QueueScreen";

const ReportsRoute = () => <QueueScreen />;

export default ReportsRoute;
