import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import MapIcon from "lucide-react-native/icons/map";
import RouteIcon from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_STOP_COUNT } from "@/lib/outbox/pending-routes";
import { LineStats } from "@/pages/route/components/line-stats/LineStats";
import { ApproximateNotice } from "@/pages/route/components/notice/ApproximateNotice";
import { RouteMap } from "@/pages/route/components/route-map/RouteMap";
import { useMapHeight } from "@/pages/route/components/route-map/useMapHeight";
import type { DraftSession } from "@/pages/route/draft/draft-store";
import { useWalkingLine } from "@/pages/route/hooks/useWalkingLine";
import { BestOrderButton } from "@/pages/route/screens/builder-screen/BestOrderButton";
import { BuilderHeader } from "@/pages/route/screens/builder-screen/BuilderHeader";
import { SortableStops } from "@/pages/route/screens/builder-screen/SortableStops";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { showValidationError } from "@/shared/ui/toast/error-toast";
import { screenMargin, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

const openMapPicker = () => router.push("/route-builder/map");
const openFavouritesPicker = () => router.push("/route-builder/favourites");

export const StopsStep = ({ session }: { session: DraftSession }) => {
  const { t } = useTranslation();
  const { stops } = session.draft;
  const { line, isLoading } = useWalkingLine(stops);
  const mapHeight = useMapHeight();
  // Large text would leave the list no height below a fixed map.
  const isOverviewInList = useIsLargeText();
  useDiscardGuard(session.mode === "edit" && session.isDirty);

  if (stops.length === 0) {
    return (
      <Screen>
        <BuilderHeader session={session} />
        <ScrollBody>
          <EmptyState
            icon={RouteIcon}
            tone="route"
            title={t("route.builder.emptyTitle")}
            message={t("route.builder.emptyMessage")}
            action={{ label: t("route.builder.fromMap"), onPress: openMapPicker }}
            secondaryAction={{
              label: t("route.builder.fromFavourites"),
              onPress: openFavouritesPicker,
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const openDetails = () => {
    if (stops.length < MIN_STOP_COUNT) showValidationError(t("route.errors.too_few_stops"));
    else router.push("/route-builder/details");
  };

  const overview = (
    <>
      <RouteMap stops={stops} line={line} style={{ height: mapHeight }} />
      <LineStats line={line} style={styles.stats}>
        {stops.length > MIN_STOP_COUNT && <BestOrderButton stops={stops} line={line} />}
      </LineStats>
    </>
  );

  return (
    <Screen>
      <BuilderHeader session={session} />
      {!isOverviewInList && overview}
      <SortableStops
        stops={stops}
        header={
          <>
            {isOverviewInList && overview}
            {line.is_approximate && !isLoading && (
              <View style={styles.notice}>
                <ApproximateNotice />
              </View>
            )}
          </>
        }
      />
      <Footer>
        <Row shouldWrap align="stretch">
          <Button
            isCompact
            isFlexible
            icon={MapIcon}
            label={t("route.builder.fromMap")}
            onPress={openMapPicker}
          />
          <Button
            isCompact
            isFlexible
            icon={Bookmark}
            label={t("route.builder.fromFavourites")}
            onPress={openFavouritesPicker}
          />
        </Row>
        <Button variant="primary" label={t("common.next")} onPress={openDetails} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stats: { paddingHorizontal: screenMargin, paddingTop: spacing.md, paddingBottom: spacing.sm },
  notice: { paddingHorizontal: screenMargin, paddingBottom: spacing.xs },
});
