import { useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

type SkeletonProps = Pick<ViewStyle, "width" | "height" | "aspectRatio"> & {
  isRound?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A pulsing block in the place of loading content. Reanimated stops it under reduced motion. */
export const Skeleton = ({ isRound, style, ...size }: SkeletonProps) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        size,
        { backgroundColor: colors.divider, borderRadius: isRound ? radius.round : radius.control },
        style,
        pulseStyle,
      ]}
    />
  );
};
