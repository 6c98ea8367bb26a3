import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { updateFilters } from "@/shared/filters/filter-store";
import { ZOOM } from "@/shared/map/camera";
import { MapView } from "@/shared/map/map-view/MapView";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { PIN_SIZE } from "@/shared/map/pin-frame/PinFrame";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius } from "@/theme/scales";

/** A picture of the streets around the mural, which opens the Map tab there. */
export const LocationMap = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { lat, lng } = mural;
  const position = { lat, lng };

  const openMap = () => {
    // The map would otherwise open on a spot without a pin.
    if (mural.is_gone) updateFilters({ shouldIncludeGone: true });
    router.dismissTo(`/?lat=${lat}&lng=${lng}&zoom=${ZOOM.building}`);
  };

  return (
    <Column gap="sm">
      <View>
        <View aria-hidden>
          <MapView
            isInteractive={false}
            camera={{ center: position, zoom: ZOOM.street, padding: { top: PIN_SIZE.regular } }}
            style={styles.map}
          >
            <PhotoPin
              position={position}
              label={mural.title}
              photo={mural.cover_photo}
              tone={mural.is_gone ? "muted" : "accent"}
            />
          </MapView>
        </View>
        <Touchable
          aria-label={t("mural.showOnMap")}
          onPress={openMap}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {mural.is_location_hidden && <Text variant="caption">{t("common.hiddenLocation")}</Text>}
    </Column>
  );
};

const styles = StyleSheet.create({ map: { height: 148, borderRadius: radius.control } });
