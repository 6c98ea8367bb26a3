import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Animated, { FadeInRight } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { openDirections } from "@/lib/geo/directions";
import { useSighting } from "@/lib/outbox/sightings";
import { NextStopSummary } from "@/pages/route/components/walk-view/NextStopSummary";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { Button } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { Row } from "@/shared/ui/row/Row";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { useToastClearance } from "@/shared/ui/toast/useToastClearance";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type NextStopPanelProps = { session: WalkSession; stop: MuralSummary };

export const NextStopPanel = ({ session, stop }: NextStopPanelProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  const { isSeen } = useSighting(stop);

  const markVisited = () => {
    playHaptic("save");
    session.completeStop(stop, "visited", isSeen);
  };

  const reportGone = async () => {
    const isConfirmed = await confirmAction({
      title: t("walk.goneTitle"),
      message: t("walk.goneMessage", { title: stop.title }),
      confirmLabel: t("walk.sighting.gone"),
    });
    if (isConfirmed) session.completeStop(stop, "gone", isSeen);
  };

  return (
    <ScrollView
      onLayout={handleLayout}
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <Animated.View key={stop.id} entering={FadeInRight}>
        <NextStopSummary session={session} stop={stop} />
      </Animated.View>
      <Row shouldWrap align="stretch">
        <Button
          label={t("walk.skip")}
          onPress={() => session.completeStop(stop, "skipped", isSeen)}
          style={styles.skip}
        />
        <Button
          isFlexible
          variant="route"
          icon={Check}
          label={t("walk.markVisited")}
          onPress={markVisited}
        />
      </Row>
      <Row shouldWrap justify="space-between">
        <TextButton
          color="textSecondary"
          label={t("common.undo")}
          isDisabled={!session.lastStep}
          onPress={session.undoLastStep}
        />
        <TextButton
          color="textSecondary"
          label={t("common.reportGone")}
          onPress={() => requireAccount(reportGone)}
        />
        <TextButton
          color="textSecondary"
          label={t("common.directions")}
          onPress={() => openDirections(stop)}
        />
      </Row>
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "60%",
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: spacing.lg, paddingHorizontal: screenMargin },
  skip: { minWidth: "30%", paddingHorizontal: spacing.sm },
}));
