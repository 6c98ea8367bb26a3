import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { watchDeviceHeading } from "@/lib/geo/device-heading";
import { requestUserPosition } from "@/lib/geo/user-location";
import { NextStopPanel } from "@/pages/route/components/walk-view/NextStopPanel";
import { StopsSheet } from "@/pages/route/components/walk-view/StopsSheet";
import { WalkMap } from "@/pages/route/components/walk-view/WalkMap";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { useUserLocation } from "@/shared/hooks/useUserLocation";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Column } from "@/shared/ui/column/Column";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { StepProgress } from "@/shared/ui/step-progress/StepProgress";
import { borderWidth, controlHeight, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ActiveWalkProps = { session: WalkSession; nextStop: MuralSummary };

export const ActiveWalk = ({ session, nextStop }: ActiveWalkProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [isListOpen, setIsListOpen] = useState(false);
  const [overlayHeight, setOverlayHeight] = useState<number>(controlHeight.regular);
  const isFocused = useIsFocused();
  const { permission } = useUserLocation({ shouldWatch: isFocused });
  const canWatchHeading = isFocused && permission === "granted";
  const counts = { current: session.outcomes.size, total: session.walk.stops.length };
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (permission === "undetermined") void requestUserPosition();
  }, [permission]);
  useEffect(() => (canWatchHeading ? watchDeviceHeading() : undefined), [canWatchHeading]);

  return (
    <Screen isFullBleed>
      <WalkMap session={session} nextStop={nextStop} topInset={top + overlayHeight} />
      <Column
        gap="xs"
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { top }]}
      >
        <Row gap="xs" style={styles.bar}>
          <IconButton variant="plain" icon={X} label={t("common.close")} onPress={goBack} />
          <StepProgress {...counts} color="routeText" label={t("walk.progress", counts)} />
          <IconButton
            variant="plain"
            icon={ListOrdered}
            label={t("walk.allStops")}
            onPress={() => setIsListOpen(true)}
          />
        </Row>
        <OfflineBanner message={t("walk.offline")} style={styles.banner} />
      </Column>
      <NextStopPanel session={session} stop={nextStop} />
      <StopsSheet session={session} isOpen={isListOpen} onClose={() => setIsListOpen(false)} />
    </Screen>
  );
};

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: "absolute", left: screenMargin, right: screenMargin },
  bar: {
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  banner: { margin: 0 },
}));
