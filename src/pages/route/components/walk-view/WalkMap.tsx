import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { calculateDistance } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { listLegPoints } from "@/lib/geo/walking-line";
import { OriginMarker } from "@/pages/route/components/origin-marker/OriginMarker";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { getArrivalLeg } from "@/pages/route/walk/walk";
import type { MapRegion } from "@/shared/map/camera";
import { fitCamera } from "@/shared/map/camera";
import { LocateButton } from "@/shared/map/locate-button/LocateButton";
import { type MapHandle, MapView } from "@/shared/map/map-view/MapView";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarkers } from "@/shared/map/stop-markers/StopMarkers";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";
import { radius, screenMargin, spacing } from "@/theme/scales";

type WalkMapProps = { session: WalkSession; nextStop: MuralSummary; topInset: number };

/** A user who is further from the next stop is not on the walk yet, and stays out of the frame. */
const NEARBY_METERS = 2000;
const PIN_BOTTOM_OFFSET = 15;
const PIN_PADDING = 88;

/** Frames the way to each next stop once, so that a new GPS fix never undoes the user's pan. */
export const WalkMap = ({ session: { walk, visitedStops }, nextStop, topInset }: WalkMapProps) => {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion>();
  const isNearby = useLocationStore(
    ({ position }) => !!position && calculateDistance(position, nextStop) < NEARBY_METERS,
  );
  const padding = { top: topInset + PIN_PADDING, left: 56, right: 72, bottom: 48 };
  const nextLeg = getArrivalLeg(walk, walk.stops.indexOf(nextStop));
  const nextLegIndex = nextLeg ? walk.legs.indexOf(nextLeg) : 0;

  const fitNextStop = () => {
    const { position } = useLocationStore.getState();
    const legPoints = listLegPoints(nextLeg ? [nextLeg] : []);
    return fitCamera(
      [nextStop, ...legPoints, ...(isNearby && position ? [position] : [])],
      padding,
    );
  };
  const [initialCamera] = useState(fitNextStop);
  const moveToNextStop = useEffectEvent(() => mapRef.current?.moveCamera(fitNextStop()));
  // biome-ignore lint/correctness/useExhaustiveDependencies: these values decide the frame.
  useEffect(() => void moveToNextStop(), [nextStop.id, isNearby, topInset]);

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        camera={initialCamera}
        attributionOffset={radius.sheet}
        onRegionChange={setRegion}
      >
        <RouteLine
          isMuted
          id="walked"
          points={listLegPoints(walk.legs.slice(0, nextLegIndex))}
          isApproximate={walk.is_approximate}
        />
        <RouteLine
          id="remaining"
          points={listLegPoints(walk.legs.slice(nextLegIndex))}
          isApproximate={walk.is_approximate}
        />
        <UserMarker />
        {walk.origin && <OriginMarker position={walk.origin} />}
        <StopMarkers
          stops={walk.stops}
          visitedStops={visitedStops}
          region={region}
          priorityStop={nextStop}
        />
        <PhotoPin
          key={`pin-${nextStop.id}`}
          isLarge
          tone="route"
          bottomOffset={PIN_BOTTOM_OFFSET}
          position={nextStop}
          photo={nextStop.cover_photo}
          label={t("map.pin", { name: nextStop.title })}
        />
      </MapView>
      <LocateButton
        onLocate={(position) =>
          mapRef.current?.moveCamera(fitCamera([nextStop, position], padding))
        }
        style={styles.locate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The map continues behind the panel's rounded corners.
  container: { flex: 1, marginBottom: -radius.sheet },
  locate: { position: "absolute", right: screenMargin, bottom: radius.sheet + spacing.md },
});
