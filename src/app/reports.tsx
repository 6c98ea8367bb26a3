import { QueueScreen } from "@/pages/moderation/screens/queue-screen/QueueScreen";

export default QueueScreen;
