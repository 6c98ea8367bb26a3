import type { StyleProp, ViewStyle } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { useRouteText } from "@/shared/cards/route-text";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";

type RouteCaptionProps = { route: RouteSummary; style?: StyleProp<ViewStyle> };

export const RouteCaption = ({ route, style }: RouteCaptionProps) => {
  const { measures, notes } = useRouteText(route);

  return (
    <Column style={[{ gap: 2 }, style]}>
      <Text variant="itemTitle" numberOfLines={2}>
        {route.title}
      </Text>
      <Text variant="mono" color={route.is_incomplete ? "warning" : "routeText"}>
        {measures}
      </Text>
      {notes !== "" && <Text variant="mono">{notes}</Text>}
    </Column>
  );
};
