import Crosshair from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useDistanceOrigin } from "@/lib/geo/distance-origin";
import { locateUser } from "@/shared/map/locate-button/locate-user";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

/** Says where distances are measured from, and offers the user's position if it is unknown. */
export const OriginNote = ({ style }: { style?: StyleProp<ViewStyle> }) => {
  const { t } = useTranslation();
  const { isUserPosition } = useDistanceOrigin();
  const isLargeText = useIsLargeText();

  return (
    <Row shouldWrap={isLargeText} style={style}>
      <Icon icon={isUserPosition ? Crosshair : MapIcon} size="xs" color="textTertiary" />
      <Text variant="caption" style={[styles.text, isLargeText && styles.wideText]}>
        {t(isUserPosition ? "search.origin.user" : "search.origin.mapCenter")}
      </Text>
      {!isUserPosition && (
        <TextButton
          label={t("search.origin.locate")}
          onPress={locateUser}
          style={!isLargeText && styles.action}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
  wideText: { minWidth: "80%" },
  action: { marginVertical: -spacing.md },
});
