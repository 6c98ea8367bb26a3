import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Sortable, { useItemContext } from "react-native-sortables";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { RemoveStopButton } from "@/pages/route/components/remove-stop-button/RemoveStopButton";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import { moveStop, removeStop } from "@/pages/route/draft/draft-store";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { Icon } from "@/shared/ui/icon/Icon";
import { borderWidth, minimumTouchSize, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type SortableStopRowProps = { stop: MuralSummary; index: number; stopCount: number };

const MOVES = [
  { name: "moveUp", icon: ArrowUp, offset: -1 },
  { name: "moveDown", icon: ArrowDown, offset: 1 },
] as const;

/** Besides dragging, a stop moves from its menu and by its handle's accessibility actions. */
export const SortableStopRow = ({ stop, index, stopCount }: SortableStopRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activationAnimationProgress } = useItemContext();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  const { id, title } = stop;

  const moveTo = (toIndex: number) => {
    moveStop(index, toIndex);
    playHaptic("reorder");
    const message = t("route.builder.moved", { title, number: toIndex + 1 });
    AccessibilityInfo.announceForAccessibility(message);
  };
  const moves = MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < stopCount).map(
    ({ name, icon, offset }) => ({
      name,
      icon,
      label: t(`route.builder.${name}`),
      onPress: () => moveTo(index + offset),
    }),
  );
  const removal = { icon: X, label: t("route.builder.remove"), onPress: () => removeStop(id) };

  const handle = (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t("route.builder.reorder", { title })}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      <StopRow
        stop={stop}
        number={index + 1}
        onPress={() => showActionMenu({ title, actions: [...moves, removal] })}
        trailing={
          <>
            <RemoveStopButton title={title} onPress={removal.onPress} />
            {handle}
          </>
        }
        style={styles.row}
      />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 0, paddingRight: spacing.sm },
  handle: {
    width: minimumTouchSize,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
  },
  highlight: {
    marginHorizontal: spacing.sm,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.routeText,
    backgroundColor: colors.surfaceRaised,
  },
}));
