import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type SwitchRowProps = Pick<
  ListRowProps,
  "label" | "description" | "warning" | "icon" | "isDisabled"
> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the switch, so its label is part of the touch target. */
export const SwitchRow = ({ isOn, onChange, ...props }: SwitchRowProps) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.label}
      accessibilityHint={props.warning ?? props.description}
      aria-checked={isOn}
      onPress={() => {
        playHaptic("selection");
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onScrim,
  },
}));
