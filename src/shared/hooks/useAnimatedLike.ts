import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useLike } from "@/lib/outbox/toggles";
import { playHaptic } from "@/shared/ui/haptics/haptics";

/** `useLike` with feedback: a haptic effect, and `heartStyle`, which scales the icon on a like. */
export const useAnimatedLike = (mural: MuralSummary) => {
  const { isLiked, likeCount, toggle } = useLike(mural);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const toggleLike = () => {
    if (!isLiked) {
      scale.set(withSequence(withTiming(1.5, { duration: 110 }), withSpring(1, { damping: 40 })));
    }
    playHaptic("like");
    toggle();
  };

  return { isLiked, likeCount, heartStyle, toggleLike };
};
