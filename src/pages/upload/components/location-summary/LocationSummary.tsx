import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AddressLine } from "@/pages/upload/components/address-line/AddressLine";
import { useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { ZOOM } from "@/shared/map/camera";
import { MapView } from "@/shared/map/map-view/MapView";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { radius } from "@/theme/scales";

/** Lowers the pin's tip, so that the pin and not its tip is centred. */
const MAP_PADDING = { top: 56 };

export const LocationSummary = ({ onChange }: { onChange: () => void }) => {
  const { t } = useTranslation();
  const location = useMuralValue("location");
  const [cover] = useMuralValue("photos");
  if (!location) return null;

  return (
    <Column gap="sm">
      <MapView
        isInteractive={false}
        camera={{ center: location, zoom: ZOOM.street, padding: MAP_PADDING }}
        style={styles.map}
      >
        <PhotoPin
          position={location}
          label={t("upload.location.pin")}
          photo={cover}
          tone="accent"
        />
      </MapView>
      <AddressLine
        position={location}
        trailing={
          <IconButton
            isCompact
            icon={Pencil}
            label={t("upload.location.change")}
            onPress={onChange}
          />
        }
      />
    </Column>
  );
};

const styles = StyleSheet.create({ map: { height: 112, borderRadius: radius.control } });
