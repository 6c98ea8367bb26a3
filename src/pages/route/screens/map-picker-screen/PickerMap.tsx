import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { selectMapArea, useLastAreaStore } from "@/lib/geo/last-area-store";
import { listLegPoints } from "@/lib/geo/walking-line";
import { Notice } from "@/pages/route/components/notice/Notice";
import { addStop, refreshStop, removeStop } from "@/pages/route/draft/draft-store";
import { createStopFromPin } from "@/pages/route/draft/stop-conversion";
import { useWalkingLine } from "@/pages/route/hooks/useWalkingLine";
import { fitCamera, type MapCamera, type MapRegion, ZOOM } from "@/shared/map/camera";
import { LocateButton } from "@/shared/map/locate-button/LocateButton";
import { type MapHandle, MapView } from "@/shared/map/map-view/MapView";
import { MuralPins } from "@/shared/map/mural-pins/MuralPins";
import { listPinsAt, type MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { usePinsInRegion } from "@/shared/map/mural-pins/usePinsInRegion";
import { RouteLine } from "@/shared/map/route-line/RouteLine";
import { StopMarkers } from "@/shared/map/stop-markers/StopMarkers";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { screenMargin } from "@/theme/scales";

const getInitialCamera = (stops: MuralSummary[]): MapCamera => {
  const [firstStop, secondStop] = stops;
  if (secondStop) return fitCamera(stops, { top: 80, right: 80, bottom: 80, left: 80 });
  if (firstStop) return { center: firstStop, zoom: ZOOM.neighbourhood };
  return selectMapArea(useLastAreaStore.getState());
};

const addPin = (pin: MuralPin): void => {
  const stop = createStopFromPin(pin);
  if (addStop(stop)) void refreshStop(stop);
};

const createAddAction = (pin: MuralPin) => ({
  icon: Plus,
  label: pin.title,
  onPress: () => addPin(pin),
});

/** Pressing a mural adds it as the last stop; pressing a stop removes it. */
export const PickerMap = ({ stops }: { stops: MuralSummary[] }) => {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [camera] = useState(() => getInitialCamera(stops));
  const [region, setRegion] = useState<MapRegion>();
  const { pins, cells, hasLoaded, error } = usePinsInRegion(region);
  const { line } = useWalkingLine(stops);
  const unselectedPins = pins.filter((pin) => !stops.some(({ id }) => id === pin.id));
  const isEmpty = pins.length + cells.length === 0;
  const moveCamera = (target: MapCamera) => mapRef.current?.moveCamera(target);

  const choosePin = (pressedPin: MuralPin) => {
    const group = listPinsAt(unselectedPins, pressedPin);
    if (group.length === 1) return addPin(pressedPin);
    void showActionMenu({
      title: t("map.muralsHere", { count: group.length }),
      actions: group.map(createAddAction),
    });
  };

  // A mural at a stop's point lies under that stop's marker, so the marker offers it.
  const chooseStopAction = (stop: MuralSummary) => {
    const group = listPinsAt(unselectedPins, stop);
    if (group.length === 0) return removeStop(stop.id);
    void showActionMenu({
      title: t("map.muralsHere", { count: group.length + 1 }),
      actions: [
        ...group.map(createAddAction),
        {
          icon: X,
          label: t("route.removeStop", { title: stop.title }),
          onPress: () => removeStop(stop.id),
        },
      ],
    });
  };

  return (
    <View style={styles.container}>
      <MapView ref={mapRef} camera={camera} onRegionChange={setRegion}>
        <RouteLine
          id="route"
          points={listLegPoints(line.legs)}
          isApproximate={line.is_approximate}
        />
        <UserMarker />
        <MuralPins
          pins={unselectedPins}
          cells={cells}
          region={region}
          otherMarkers={stops}
          onPressPin={choosePin}
          onPressCluster={moveCamera}
        />
        <StopMarkers stops={stops} onPress={chooseStopAction} />
      </MapView>
      <View style={styles.notice}>
        {isEmpty && error && (
          <Notice isWarning icon={TriangleAlert} message={getErrorMessage(error)} />
        )}
        {isEmpty && !error && hasLoaded && (
          <Notice icon={SearchX} message={t("route.picker.noMurals")} />
        )}
      </View>
      <LocateButton
        onLocate={(center) => moveCamera({ center, zoom: ZOOM.street })}
        style={styles.locate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { position: "absolute", top: screenMargin, left: screenMargin, right: screenMargin },
  locate: { position: "absolute", right: screenMargin, bottom: screenMargin },
});
