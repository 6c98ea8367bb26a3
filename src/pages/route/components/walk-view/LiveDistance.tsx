import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "@/lib/i18n/formatters";
import { CompassArrow } from "@/pages/route/components/walk-view/CompassArrow";
import type { Guidance } from "@/pages/route/walk/useGuidance";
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
      <CompassArrow bearing={bearing} />
    </Row>
  );
};

const styles = StyleSheet.create({
  arrival: { marginVertical: 8 },
  distance: { flexShrink: 1, textTransform: "none" },
});
