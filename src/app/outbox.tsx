import { OutboxScreen } from "@/pages/outbox/screens/outbox-screen/OutboxScreen";

const OutboxRoute = () => <OutboxScreen />;

export default OutboxRoute;
