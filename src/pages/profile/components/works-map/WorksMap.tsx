import { router } from "expo-router";
import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { MuralSummary, Profile } from "@/lib/api/generated/types.gen";
import { fitCamera, type MapRegion } from "@/shared/map/camera";
import { type MapHandle, MapView } from "@/shared/map/map-view/MapView";
import { MuralPins } from "@/shared/map/mural-pins/MuralPins";
import { listPinsAt, type MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { usePinsInRegion } from "@/shared/map/mural-pins/usePinsInRegion";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";

type WorksMapProps = {
  profile: Profile;
  /** The loaded rows of the grid, which the camera fits. */
  murals: MuralSummary[];
  /** Makes the map fetch the profile's pins for its viewport, instead of showing `murals`. */
  hasMoreMurals: boolean;
};

const HEIGHT_FRACTION = 0.5;

/** Opens the mural, or lets the user choose among those that share one point. */
const openMurals = (pins: MuralPin[]) => {
  const actions = pins.map(({ id, title }) => ({
    label: title,
    onPress: () => router.push(`/m/${id}`),
  }));
  return actions.length === 1 ? actions[0]?.onPress() : showActionMenu({ actions });
};

export const WorksMap = ({ profile, murals, hasMoreMurals }: WorksMapProps) => {
  // The list cell has a grid column's width for one layout pass, which would skew the camera fit.
  const { width, height } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion>();
  const fetched = usePinsInRegion(hasMoreMurals ? region : undefined, {
    profile: profile.user.handle,
    include_gone: true,
  });
  const isFetched = hasMoreMurals && fetched.hasLoaded;
  // `fetched.pins` includes the viewer's pending uploads.
  const fetchedPins = fetched.pins.filter((pin) => profile.is_own || pin.published_at !== null);
  const pins = isFetched ? fetchedPins : murals;

  return (
    <MapView
      ref={mapRef}
      camera={fitCamera(murals, { top: 72 })}
      onRegionChange={setRegion}
      style={{ width, height: height * HEIGHT_FRACTION }}
    >
      <MuralPins
        pins={pins}
        cells={isFetched ? fetched.cells : undefined}
        region={region}
        onPressPin={(pin) => openMurals(listPinsAt(pins, pin))}
        onPressCluster={(camera) => mapRef.current?.moveCamera(camera)}
      />
    </MapView>
  );
};
