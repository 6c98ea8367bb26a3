import { Screen } from "@/shared/ui/screen/Screen";

export const MapScreen = () => <Screen isFullBleed />;
