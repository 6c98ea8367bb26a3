import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { Button } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { screenMargin } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

type StopsSheetProps = { session: WalkSession; isOpen: boolean; onClose: () => void };

/** Every stop of the walk. Pressing one that is still to see makes it the next stop. */
export const StopsSheet = ({ session, isOpen, onClose }: StopsSheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { walk, outcomes, nextStop } = session;

  const selectStop = (stop: MuralSummary) => {
    onClose();
    if ((outcomes.get(stop.id) ?? "skipped") === "skipped") session.targetStops([stop]);
    else router.push(`/m/${stop.id}`);
  };

  const confirmRestart = async () => {
    onClose();
    const isConfirmed = await confirmAction({
      title: t("walk.restartTitle"),
      message: t("walk.restartMessage"),
      confirmLabel: t("common.startOver"),
      isDestructive: true,
    });
    if (isConfirmed) session.restartWalk();
  };

  const describeStop = (stop: MuralSummary) => {
    const outcome = outcomes.get(stop.id);
    if (outcome) return t(`walk.outcomes.${outcome}`);
    return stop === nextStop ? t("walk.nextStop") : undefined;
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={walk.title}>
      <View style={styles.rows}>
        {walk.stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            number={index + 1}
            isVisited={outcomes.get(stop.id) === "visited"}
            detail={describeStop(stop)}
            onPress={() => selectStop(stop)}
            style={stop === nextStop && { backgroundColor: colors.surfaceRaised }}
          />
        ))}
      </View>
      {outcomes.size > 0 && (
        <Button icon={RotateCcw} label={t("common.startOver")} onPress={confirmRestart} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({ rows: { marginHorizontal: -screenMargin } });
