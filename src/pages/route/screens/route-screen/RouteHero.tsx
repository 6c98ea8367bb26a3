import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { RouteMap } from "@/pages/route/components/route-map/RouteMap";
import { useMapHeight } from "@/pages/route/components/route-map/useMapHeight";
import { showRouteMenu } from "@/pages/route/screens/route-screen/route-menu";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { controlHeight, screenMargin, spacing } from "@/theme/scales";

type RouteHeroProps = {
  route: RouteDetail;
  isExpanded: boolean;
  onExpand: (isExpanded: boolean) => void;
};

/** The map under the status bar, with the screen's controls over it. */
export const RouteHero = ({ route, isExpanded, onExpand }: RouteHeroProps) => {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.sm;
  const controlsBottom = top + controlHeight.compact;
  const mapHeight = useMapHeight();
  const hasStops = route.stops.length > 0;

  return (
    <View
      style={isExpanded ? styles.expanded : { height: controlsBottom + (hasStops ? mapHeight : 0) }}
    >
      {hasStops && (
        // A map fits its camera to the size that it mounts with.
        <RouteMap
          key={String(isExpanded)}
          canOpenStops
          stops={route.stops}
          line={route}
          topInset={controlsBottom}
        />
      )}
      <Row style={[styles.controls, { top }]}>
        <IconButton
          isCompact
          icon={ArrowLeft}
          label={t("common.back")}
          onPress={goBack}
          style={styles.back}
        />
        {hasStops && (
          <IconButton
            isCompact
            icon={isExpanded ? Minimize2 : Maximize2}
            label={t(isExpanded ? "route.detail.collapseMap" : "route.detail.expandMap")}
            onPress={() => onExpand(!isExpanded)}
          />
        )}
        <IconButton
          isCompact
          icon={Ellipsis}
          label={t("common.more")}
          onPress={() => showRouteMenu(route)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  controls: {
    position: "absolute",
    left: screenMargin,
    right: screenMargin,
    pointerEvents: "box-none",
  },
  back: { marginRight: "auto" },
});
