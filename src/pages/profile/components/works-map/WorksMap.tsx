import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { fitCamera, type MapRegion } from "@/shared/map/camera";
import { type MapHandle, MapView } from "@/shared/map/map-view/MapView";
import { MuralPins } from "@/shared/map/mural-pins/MuralPins";
import { listPinsAt, type MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import type { PagedQuery } from "@/shared/ui/paged-list/PagedList";

type WorksMapProps = { murals: MuralSummary[]; query: PagedQuery<unknown> };

const MAXIMUM_PIN_COUNT = 480;
const HEIGHT_FRACTION = 0.5;

/** Opens the mural, or lets the user choose among those that share one point. */
const openMurals = (pins: MuralPin[]) => {
  const actions = pins.map(({ id, title }) => ({
    label: title,
    onPress: () => router.push(`/m/${id}`),
  }));
  return actions.length === 1 ? actions[0]?.onPress() : showActionMenu({ actions });
};

export const WorksMap = ({ murals, query }: WorksMapProps) => {
  // The list cell has a grid column's width for one layout pass, which would skew the camera fit.
  const { width, height } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion>();
  const { fetchNextPage } = query;
  const canFetchPage =
    query.hasNextPage && query.fetchStatus === "idle" && !query.isFetchNextPageError;
  const shouldFetchPage = canFetchPage && murals.length < MAXIMUM_PIN_COUNT;

  useEffect(() => {
    if (shouldFetchPage) fetchNextPage();
  }, [shouldFetchPage, fetchNextPage]);

  return (
    <MapView
      ref={mapRef}
      camera={fitCamera(murals, { top: 72 })}
      onRegionChange={setRegion}
      style={{ width, height: height * HEIGHT_FRACTION }}
    >
      <MuralPins
        pins={murals}
        region={region}
        onPressPin={(pin) => openMurals(listPinsAt(murals, pin))}
        onPressCluster={(camera) => mapRef.current?.moveCamera(camera)}
      />
    </MapView>
  );
};
