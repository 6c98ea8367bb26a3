import Navigation2 from "lucide-react-native/icons/navigation-2";
import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { calculateRotation } from "@/lib/geo/coordinates";
import { useHeadingStore } from "@/lib/geo/device-heading";
import { Icon } from "@/shared/ui/icon/Icon";

/** Points at `bearing` as the user holds the phone. Without a compass, north is up, as on the map. */
export const CompassArrow = ({ bearing }: { bearing: number }) => {
  const angle = useHeadingStore(({ heading }) => Math.round(bearing - (heading ?? 0)));
  const rotation = useSharedValue(angle);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    const current = rotation.get();
    rotation.set(withTiming(current + calculateRotation(current, angle)));
  }, [rotation, angle]);

  return (
    <Animated.View testID="compass-arrow" style={style}>
      <Icon icon={Navigation2} size="lg" color="routeText" />
    </Animated.View>
  );
};
