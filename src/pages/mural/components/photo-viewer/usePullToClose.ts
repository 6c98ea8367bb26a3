import { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { VerticalPullOptions } from "react-native-zoom-toolkit";
import { goBack } from "@/shared/ui/header/go-back";

const CLOSING_DISTANCE = 100;
const BACKDROP_FADE_DISTANCE = 320;
const CONTROLS_FADE_DISTANCE = 40;

/** A vertical pull fades the backdrop and controls, and a long one closes the screen on release. */
export const usePullToClose = () => {
  const distance = useSharedValue(0);
  const isClosing = useSharedValue(false);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(distance.get(), [0, BACKDROP_FADE_DISTANCE], [1, 0], "clamp"),
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(distance.get(), [0, CONTROLS_FADE_DISTANCE], [1, 0], "clamp"),
  }));

  const handlePull = ({ translateY, released }: VerticalPullOptions) => {
    "worklet";
    // Gallery reports `released` on every frame of its return animation.
    if (isClosing.get()) return;
    distance.set(Math.abs(translateY));
    if (!released || distance.get() <= CLOSING_DISTANCE) return;
    isClosing.set(true);
    scheduleOnRN(goBack);
  };

  return { backdropStyle, controlsStyle, handlePull };
};
