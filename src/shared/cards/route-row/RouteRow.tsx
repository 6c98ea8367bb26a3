import { router } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { RouteCaption } from "@/shared/cards/route-caption/RouteCaption";
import { RouteCover } from "@/shared/cards/route-cover/RouteCover";
import { useRouteText } from "@/shared/cards/route-text";
import { Row } from "@/shared/ui/row/Row";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, screenMargin, spacing } from "@/theme/scales";

type RouteRowProps = {
  route: RouteSummary;
  trailing?: ReactNode;
  /** Replaces opening the route. */
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The first stop's thumbnail beside the title and measures, within the screen margin. */
export const RouteRow = ({ route, trailing, onPress, isSelected, style }: RouteRowProps) => (
  <Row style={[styles.row, style]}>
    <Touchable
      aria-label={useRouteText(route).label}
      isSelected={isSelected}
      onPress={onPress ?? (() => router.push(`/r/${route.id}`))}
      style={styles.content}
    >
      <RouteCover photos={route.cover_photos.slice(0, 1)} style={styles.cover} />
      <RouteCaption route={route} style={styles.caption} />
    </Touchable>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: screenMargin, paddingVertical: 6 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: { width: 56, height: 56, borderRadius: radius.control },
  caption: { flex: 1 },
});
