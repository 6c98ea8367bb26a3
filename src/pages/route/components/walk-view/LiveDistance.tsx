import Navigation2 from "lucide-react-native/icons/navigation-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "@/lib/i18n/formatters";
import type { Guidance } from "@/pages/route/walk/useGuidance";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const COMPASS_POINTS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

/** The arrow agrees with the map, which always has north at the top. */
export const LiveDistance = ({ distanceM, bearing, hasArrived }: Guidance) => {
  const { t } = useTranslation();
  const distance = useFormatters().formatDistance(distanceM);
  const compassPoint = COMPASS_POINTS[Math.round(bearing / 45)] ?? "north";
  const label = t("walk.bearing", { distance, direction: t(`walk.compass.${compassPoint}`) });

  if (hasArrived) {
    return (
      <Text variant="heading" color="routeText" style={styles.arrival}>
        {t("walk.arrived")}
      </Text>
    );
  }
  return (
    <Row accessible role="img" aria-label={label}>
      <Text variant="display" color="routeText" style={styles.distance}>
        {distance}
      </Text>
      <View style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
        <Icon icon={Navigation2} size="lg" color="routeText" />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  arrival: { marginVertical: 8 },
  distance: { flexShrink: 1, textTransform: "none" },
});
