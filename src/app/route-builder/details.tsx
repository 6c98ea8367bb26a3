import { DraftGate } from "@/pages/route/components/draft-gate/DraftGate";
import { DetailsScreen } from "@/pages/route/screens/details-screen/DetailsScreen";

const DetailsRoute = () => (
  <DraftGate>{(session) => <DetailsScreen session={session} />}</DraftGate>
);

export default DetailsRoute;
