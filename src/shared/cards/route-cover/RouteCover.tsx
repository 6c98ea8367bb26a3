import RouteIcon from "lucide-react-native/icons/route";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Photo, type PhotoSource } from "@/shared/ui/photo/Photo";
import { createThemedStyles } from "@/theme/themed-styles";

type RouteCoverProps = { photos: PhotoSource[]; style: StyleProp<ViewStyle> };

/** A strip of stop photos, the first at double width. */
export const RouteCover = ({ photos, style }: RouteCoverProps) => {
  const styles = useStyles();

  return (
    <View style={[styles.strip, style]}>
      {photos.length === 0 && (
        <View style={[styles.cell, styles.placeholder]}>
          <Icon icon={RouteIcon} color="textTertiary" />
        </View>
      )}
      {photos.map((photo, index) => (
        <Photo key={photo.url} photo={photo} style={[styles.cell, index === 0 && styles.first]} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: "row", gap: 2, overflow: "hidden" },
  cell: { flex: 1, backgroundColor: colors.surfaceRaised },
  first: { flex: 2 },
  placeholder: { alignItems: "center", justifyContent: "center" },
}));
