import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useWindowDimensions, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import type { Decision } from "@/pages/moderation/components/queue-card/useDecision";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

// Of the screen width. A decision has no undo, so an accidental swipe must stay below it.
const THRESHOLD_FRACTION = 0.45;

type SwipeDecisionProps = {
  onDecide: (decision: Decision) => Promise<void>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A swipe to the right dismisses, and a swipe to the left hides. */
export const SwipeDecision = ({ onDecide, style, children }: SwipeDecisionProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const threshold = useWindowDimensions().width * THRESHOLD_FRACTION;

  const handleOpen = async (direction: SwipeDirection) => {
    await onDecide(direction === SwipeDirection.RIGHT ? "dismiss" : "hide");
    swipeableRef.current?.close();
  };
  const renderPanel = (decision: Decision) => (
    <View aria-hidden style={[styles.panel, styles[decision]]}>
      <Icon icon={decision === "hide" ? EyeOff : Check} size="lg" color="onFill" />
      <Text variant="subheading" color="onFill">
        {t(`moderation.decisions.${decision}`)}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={threshold}
      rightThreshold={threshold}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderPanel("dismiss")}
      renderRightActions={() => renderPanel("hide")}
      onSwipeableWillOpen={handleOpen}
      containerStyle={style}
    >
      {children}
    </Swipeable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radius.control,
  },
  dismiss: { alignItems: "flex-start", backgroundColor: colors.route },
  hide: { alignItems: "flex-end", backgroundColor: colors.accent },
}));
