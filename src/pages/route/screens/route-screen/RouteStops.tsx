import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import { Chip } from "@/shared/ui/chip/Chip";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";

/** The stops, each with the length of the leg that reaches it, and the areas that they lie in. */
export const RouteStops = ({ route: { stops, legs, tags } }: { route: RouteDetail }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  const describeLeg = (stopIndex: number) => {
    const leg = legs[stopIndex - 1];
    return leg ? formatDistance(leg.distance_m) : t("route.detail.start");
  };

  return (
    <>
      {stops.map((stop, index) => (
        <StopRow
          key={stop.id}
          stop={stop}
          number={index + 1}
          trailing={<Text variant="mono">{describeLeg(index)}</Text>}
        />
      ))}
      <Row shouldWrap style={styles.tags}>
        {tags.map(({ name }) => (
          <Chip
            key={name}
            label={`#${name}`}
            onPress={() => router.push(`/works?tag=${encodeURIComponent(name)}`)}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  tags: { paddingHorizontal: screenMargin, paddingTop: spacing.lg },
});
