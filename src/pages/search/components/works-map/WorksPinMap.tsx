import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import type { MuralParameters } from "@/shared/filters/filter-parameters";
import type { MapCamera, MapRegion } from "@/shared/map/camera";
import { type MapHandle, MapView } from "@/shared/map/map-view/MapView";
import { MuralPins } from "@/shared/map/mural-pins/MuralPins";
import { listPinsAt, type MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { usePinsInRegion } from "@/shared/map/mural-pins/usePinsInRegion";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";
import { borderWidth, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type WorksPinMapProps = {
  parameters: MuralParameters;
  initialCamera: MapCamera;
  /** Shown until the viewport's pins load, and if they fail to. */
  fallbackPins: MuralPin[];
};

/** A photo pin stands above its point, and a card may cover the bottom. */
const PADDING = { top: 90, bottom: 130 };
const ATTRIBUTION_HEIGHT = 28;

/** Pressing a pin lists the murals at its point. */
export const WorksPinMap = ({ parameters, initialCamera, fallbackPins }: WorksPinMapProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [camera] = useState({
    ...initialCamera,
    padding: { ...initialCamera.padding, ...PADDING },
  });
  const [region, setRegion] = useState<MapRegion>();
  const [selectedPins, setSelectedPins] = useState<MuralPin[]>([]);
  const { pins, cells, hasLoaded } = usePinsInRegion(region, parameters);
  // Neither cached pins nor the outbox's murals are filtered by `parameters`.
  const matchingPins = hasLoaded ? pins.filter((pin) => pin.published_at !== null) : fallbackPins;

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        camera={camera}
        attributionOffset={bottom}
        onRegionChange={setRegion}
        onPress={() => setSelectedPins([])}
      >
        <MuralPins
          pins={matchingPins}
          cells={cells}
          region={region}
          selectedId={selectedPins[0]?.id}
          onPressPin={(pin) => setSelectedPins(listPinsAt(matchingPins, pin))}
          onPressCluster={(target) => mapRef.current?.moveCamera(target)}
        />
        <UserMarker />
      </MapView>
      {selectedPins.length > 0 && (
        <ScrollView style={[styles.card, { bottom: bottom + ATTRIBUTION_HEIGHT }]}>
          {selectedPins.map((pin) => (
            <MuralRow key={pin.id} mural={pin} style={styles.row} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  card: {
    position: "absolute",
    right: screenMargin,
    left: screenMargin,
    maxHeight: "40%",
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.accentText,
    backgroundColor: colors.surface,
  },
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
}));
