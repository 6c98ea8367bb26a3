import { OutboxScreen } from "@/pages/outbox/screens/outbox-screen/OutboxScreen";

export default OutboxScreen;
