import { DraftGate } from "@/pages/route/components/draft-gate/DraftGate";
import { MapPickerScreen } from "@/pages/route/screens/map-picker-screen/MapPickerScreen";

const MapPickerRoute = () => (
  <DraftGate>{({ draft }) => <MapPickerScreen stops={draft.stops} />}</DraftGate>
);

export default MapPickerRoute;
