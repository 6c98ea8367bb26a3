import { DraftGate } from "@/pages/route/components/draft-gate/DraftGate";
import { FavouritesPickerScreen } from "@/pages/route/screens/favourites-picker-screen/FavouritesPickerScreen";

const FavouritesPickerRoute = () => (
  <DraftGate>{({ draft }) => <FavouritesPickerScreen stops={draft.stops} />}</DraftGate>
);

export default FavouritesPickerRoute;
