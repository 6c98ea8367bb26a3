import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useLocationStore } from "@/lib/geo/user-location";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { LiveDistance } from "@/pages/route/components/walk-view/LiveDistance";
import { useGuidance } from "@/pages/route/walk/useGuidance";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { getArrivalLeg } from "@/pages/route/walk/walk";
import { MuralCover } from "@/shared/cards/mural-cover/MuralCover";
import { locateUser } from "@/shared/map/locate-button/locate-user";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

type NextStopSummaryProps = { session: WalkSession; stop: MuralSummary };

const PHOTO_WIDTH_FRACTION = 0.27;

/** The next stop's photo and distance. Without a position, the distance is that of its leg. */
export const NextStopSummary = ({ session: { walk, outcomes }, stop }: NextStopSummaryProps) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { width } = useWindowDimensions();
  const photoSize = useIsLargeText() ? minimumTouchSize : Math.round(width * PHOTO_WIDTH_FRACTION);
  const isDenied = useLocationStore(({ permission }) => permission === "denied");
  const guidance = useGuidance(stop);
  const leg = getArrivalLeg(walk, walk.stops.indexOf(stop));
  const isLast = outcomes.size === walk.stops.length - 1;

  return (
    <Column style={!isDenied && styles.spaced}>
      <Row gap="md">
        <Touchable aria-label={stop.title} onPress={() => router.push(`/m/${stop.id}`)}>
          <MuralCover mural={stop} style={{ width: photoSize, height: photoSize }} />
        </Touchable>
        <Column isFlexible>
          <Text variant="label">
            {joinDetails(
              t(isLast ? "walk.lastStop" : "walk.nextStop"),
              walk.is_approximate && t("route.approximate"),
            )}
          </Text>
          {guidance ? (
            <LiveDistance {...guidance} />
          ) : (
            <Text variant={leg ? "display" : "heading"} color="routeText" style={styles.distance}>
              {leg ? formatDistance(leg.distance_m) : t("walk.firstStop")}
            </Text>
          )}
          <Text role="heading" aria-live="polite" variant="itemTitle" numberOfLines={2}>
            {stop.title}
          </Text>
          <Text variant="mono" numberOfLines={2}>
            {stop.address}
          </Text>
        </Column>
      </Row>
      {isDenied && <TextButton label={t("walk.enableLocation")} onPress={locateUser} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  distance: { marginVertical: 2, textTransform: "none" },
});
