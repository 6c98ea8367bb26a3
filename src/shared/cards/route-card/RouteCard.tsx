import { router } from "expo-router";
import type { StyleProp, ViewStyle } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { RouteCaption } from "@/shared/cards/route-caption/RouteCaption";
import { RouteCover } from "@/shared/cards/route-cover/RouteCover";
import { useRouteText } from "@/shared/cards/route-text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type RouteCardProps = { route: RouteSummary; style?: StyleProp<ViewStyle> };

/** Up to three stop photos above the title and measures. It opens the route. */
export const RouteCard = ({ route, style }: RouteCardProps) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={useRouteText(route).label}
      onPress={() => router.push(`/r/${route.id}`)}
      style={[styles.card, style]}
    >
      <RouteCover photos={route.cover_photos} style={styles.cover} />
      <RouteCaption route={route} style={styles.caption} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth,
    borderColor: colors.divider,
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  cover: { height: 104 },
  caption: { padding: spacing.md },
}));
