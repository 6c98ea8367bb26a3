import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "@/lib/network/connection-store";
import { MapChips, type MapChipsProps } from "@/pages/map/components/map-header/MapChips";
import { MapSearchButton } from "@/pages/map/components/map-header/MapSearchButton";
import { FilterButton } from "@/shared/filters/filter-button/FilterButton";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Row } from "@/shared/ui/row/Row";
import { VerticalFade } from "@/shared/ui/vertical-fade/VerticalFade";
import { screenMargin, spacing } from "@/theme/scales";

/** Search and filters need the server, so the banner takes their place while offline. */
export const MapHeader = (props: MapChipsProps) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.header, { paddingTop: top + spacing.md }]}>
      {/* Keeps the status bar and the controls legible over photo pins. */}
      <View style={styles.fade}>
        <VerticalFade topOpacity={0.95} bottomOpacity={0} />
      </View>
      {isOnline && (
        <>
          <Row style={styles.margins}>
            <MapSearchButton tab={props.isShowingRoutes ? "routes" : "murals"} />
            {!props.isShowingRoutes && <FilterButton scope="map" />}
          </Row>
          <MapChips {...props} />
        </>
      )}
      <OfflineBanner message={t("offline.banner.pins")} style={styles.margins} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { pointerEvents: "box-none", position: "absolute", top: 0, left: 0, right: 0 },
  fade: {
    pointerEvents: "none",
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    bottom: -spacing.xl,
  },
  margins: { marginHorizontal: screenMargin },
});
