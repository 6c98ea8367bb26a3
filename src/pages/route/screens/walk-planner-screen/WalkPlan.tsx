import Footprints from "lucide-react-native/icons/footprints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type {
  GeneratedWalk,
  GenerateWalkRequest,
  MuralSummary,
} from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { MIN_STOP_COUNT } from "@/lib/outbox/pending-routes";
import { LineStats } from "@/pages/route/components/line-stats/LineStats";
import { ApproximateNotice } from "@/pages/route/components/notice/ApproximateNotice";
import { RemoveStopButton } from "@/pages/route/components/remove-stop-button/RemoveStopButton";
import { RouteMap } from "@/pages/route/components/route-map/RouteMap";
import { useMapHeight } from "@/pages/route/components/route-map/useMapHeight";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import { usePlannedWalk } from "@/pages/route/screens/walk-planner-screen/usePlannedWalk";
import { saveWalkAsRoute, startGeneratedWalk } from "@/pages/route/walk/generated-walk";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Stat } from "@/shared/ui/stat/Stat";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { showValidationError } from "@/shared/ui/toast/error-toast";
import { screenMargin, spacing } from "@/theme/scales";

type WalkPlanProps = {
  generatedWalk: GeneratedWalk;
  request: GenerateWalkRequest;
  onBack: () => void;
};

export const WalkPlan = ({ generatedWalk, request, onBack }: WalkPlanProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const mapHeight = useMapHeight();
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const { walk, totalDurationS, isRouting } = usePlannedWalk(generatedWalk, request, removedIds);

  const removeStop = ({ id }: MuralSummary) => {
    if (walk.stops.length > MIN_STOP_COUNT) setRemovedIds([...removedIds, id]);
    else showValidationError(t("route.errors.too_few_stops"));
  };

  return (
    <Screen>
      <Header title={walk.title} onLeadingPress={onBack}>
        {removedIds.length > 0 && (
          <TextButton
            label={t("common.undo")}
            onPress={() => setRemovedIds(removedIds.slice(0, -1))}
          />
        )}
      </Header>
      <RouteMap
        canOpenStops
        stops={walk.stops}
        line={walk}
        origin={walk.origin}
        style={{ height: mapHeight }}
      />
      <ScrollBody isFullBleed>
        <Column gap="sm" style={styles.summary}>
          <LineStats line={walk}>
            <Stat value={formatDuration(totalDurationS)} label={t("walk.plan.totalTime")} />
          </LineStats>
          {walk.is_approximate && !isRouting && <ApproximateNotice />}
        </Column>
        {walk.stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            number={index + 1}
            trailing={<RemoveStopButton title={stop.title} onPress={() => removeStop(stop)} />}
            style={styles.row}
          />
        ))}
      </ScrollBody>
      <Footer>
        <Row shouldWrap align="stretch">
          <Button
            isFlexible
            label={t("walk.plan.saveAsRoute")}
            onPress={() => saveWalkAsRoute(walk)}
          />
          <Button
            isFlexible
            variant="route"
            icon={Footprints}
            label={t("walk.plan.start")}
            isLoading={isRouting}
            onPress={() => startGeneratedWalk(walk)}
          />
        </Row>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: screenMargin, paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingRight: spacing.sm },
});
