import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Place } from "@/lib/api/generated/types.gen";
import { AddressLine } from "@/pages/upload/components/address-line/AddressLine";
import { useLocationField } from "@/pages/upload/components/location-field/useLocationField";
import { LocationLine } from "@/pages/upload/components/location-line/LocationLine";
import { LocationNotice } from "@/pages/upload/components/location-notice/LocationNotice";
import { PlaceSearch } from "@/pages/upload/components/place-search/PlaceSearch";
import type { LocationSource } from "@/pages/upload/form/mural-form";
import { useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { DraggablePin } from "@/shared/map/draggable-pin/DraggablePin";
import { MapView } from "@/shared/map/map-view/MapView";
import { UserMarker } from "@/shared/map/user-marker/UserMarker";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { Field } from "@/shared/ui/field/Field";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { screenMargin, spacing } from "@/theme/scales";

/** A map that fills the free height, with the address and the position's source below it. */
export const LocationField = () => {
  const { t } = useTranslation();
  const [cover] = useMuralValue("photos");
  const {
    location,
    photoPosition,
    previousPosition,
    error,
    isLocating,
    mapRef,
    initialCamera,
    setPinPosition,
    moveToPosition,
    moveToDevice,
  } = useLocationField();
  const [mapCenter, setMapCenter] = useState(initialCamera.center);

  const searchPlace = async () => {
    const place = await showDialog<Place>(t("upload.location.title"), (close) => (
      <PlaceSearch origin={mapCenter} onSelect={close} />
    ));
    if (place) moveToPosition(place, "manual", place.zoom);
  };

  const renderSource = (source: LocationSource, onPress: () => void) => (
    <Chip
      label={t(`upload.location.sources.${source}`)}
      isSelected={location?.source === source}
      onPress={onPress}
    />
  );

  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          camera={initialCamera}
          onPress={setPinPosition}
          onRegionChange={({ center }) => setMapCenter(center)}
        >
          <UserMarker />
          {location && (
            <DraggablePin
              position={location}
              label={t("upload.location.pin")}
              photoUrl={cover?.thumbnail_url}
              onDragEnd={setPinPosition}
            />
          )}
        </MapView>
        <Column gap="sm" style={styles.controls}>
          <IconButton icon={Search} label={t("upload.location.search")} onPress={searchPlace} />
          <IconButton icon={LocateFixed} label={t("map.locate")} onPress={() => moveToDevice()} />
        </Column>
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        <Field error={isLocating ? undefined : error}>
          {location && !isLocating ? (
            <AddressLine position={location} />
          ) : (
            <LocationLine
              title={t(isLocating ? "upload.location.locating" : "upload.location.unplaced")}
            />
          )}
        </Field>
        <Row shouldWrap role="group" aria-label={t("upload.location.label")}>
          {photoPosition && renderSource("photo", () => moveToPosition(photoPosition, "photo"))}
          {renderSource("device", () => moveToDevice())}
          {previousPosition &&
            renderSource("previous", () => moveToPosition(previousPosition, "previous"))}
          {renderSource("manual", () => setPinPosition(location ?? mapCenter))}
        </Row>
        <LocationNotice hasLocation={location !== null} />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 140 },
  controls: { position: "absolute", right: screenMargin, bottom: screenMargin },
  // It scrolls only when large text leaves it too little room.
  panel: { flexGrow: 0 },
  panelContent: { gap: spacing.md, paddingHorizontal: screenMargin, paddingVertical: spacing.md },
});
