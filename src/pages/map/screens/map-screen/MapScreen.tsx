import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/lib/network/connection-store";
import { MapControls } from "@/pages/map/components/map-controls/MapControls";
import { MapHeader } from "@/pages/map/components/map-header/MapHeader";
import { MuralStrip } from "@/pages/map/components/mural-strip/MuralStrip";
import { PinCard } from "@/pages/map/components/pin-card/PinCard";
import { RoutePins } from "@/pages/map/components/route-pins/RoutePins";
import { RouteStrip } from "@/pages/map/components/route-strip/RouteStrip";
import { useMapCamera } from "@/pages/map/screens/map-screen/useMapCamera";
import { useMapMurals } from "@/pages/map/screens/map-screen/useMapMurals";
import { useMapRoutes } from "@/pages/map/screens/map-screen/useMapRoutes";
import { setMapSubject, useFilterStore } from "@/shared/filters/filter-store";
import { useUserLocation } from "@/shared/hooks/useUserLocation";
import type { MapCamera } from "@/shared/map/camera";
import { MapView } from "@/shared/map/map-view/MapView";
import { MuralPins } from "@/shared/map/mural-pins/MuralPins";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";
import { Column } from "@/shared/ui/column/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { spacing } from "@/theme/scales";

/** Centres an opened pin between the header and its card. */
const CARD_PADDING = { top: 170, bottom: 230 };

export const MapScreen = ({ requestedCamera }: { requestedCamera?: MapCamera }) => {
  const { mapRef, openingCamera, region, moveCamera, handleRegionChange } =
    useMapCamera(requestedCamera);
  const [isRoutesChipOn, setIsRoutesChipOn] = useState(false);
  const hasSubject = useFilterStore(({ mapSubject }) => mapSubject !== null);
  // A search result or a link to a position is about murals, which the routes would replace.
  if (isRoutesChipOn && (hasSubject || requestedCamera)) setIsRoutesChipOn(false);
  const isShowingRoutes = useIsOnline() && isRoutesChipOn;
  const murals = useMapMurals(isShowingRoutes ? undefined : region);
  const routes = useMapRoutes(isShowingRoutes ? region : undefined, moveCamera);
  const [stripHeight, setStripHeight] = useState(0);
  const [cardPin] = murals.cardPins;
  useUserLocation({ shouldWatch: useIsFocused() });

  const centerCardPin = useEffectEvent(
    () => cardPin && moveCamera({ center: cardPin, padding: CARD_PADDING }),
  );
  useEffect(() => {
    if (cardPin?.id) centerCardPin();
  }, [cardPin?.id]);

  const toggleRoutes = () => {
    murals.closeCard();
    setMapSubject(null);
    setIsRoutesChipOn(!isRoutesChipOn);
  };

  return (
    <Screen isFullBleed>
      {openingCamera && (
        <MapView
          ref={mapRef}
          camera={openingCamera}
          attributionOffset={stripHeight + spacing.md}
          onRegionChange={handleRegionChange}
          onPress={murals.closeCard}
        >
          {/* Below the clusters, so that it never hides a count. */}
          <UserMarker />
          {isShowingRoutes ? (
            region && <RoutePins {...routes} region={region} />
          ) : (
            <MuralPins
              pins={murals.pins}
              cells={murals.cells}
              region={region}
              selectedId={murals.selectedId}
              onPressPin={murals.openCard}
              onPressCluster={moveCamera}
            />
          )}
        </MapView>
      )}
      <MapHeader isShowingRoutes={isShowingRoutes} onToggleRoutes={toggleRoutes} />
      {cardPin ? (
        <PinCard pins={murals.cardPins} onClose={murals.closeCard} />
      ) : (
        <Column gap="md" style={styles.bottom}>
          {region && <MapControls region={region} onMove={moveCamera} />}
          <View onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}>
            {isShowingRoutes ? <RouteStrip {...routes} /> : <MuralStrip murals={murals} />}
          </View>
        </Column>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  bottom: {
    pointerEvents: "box-none",
    position: "absolute",
    left: 0,
    right: 0,
    bottom: spacing.md,
  },
});
