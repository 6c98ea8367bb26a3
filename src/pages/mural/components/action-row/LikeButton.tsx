import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { useLike } from "@/lib/outbox/toggles";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { Icon } from "@/shared/ui/icon/Icon";

type LikeButtonProps = Pick<ButtonProps, "style"> & { mural: MuralDetail };

export const LikeButton = ({ mural, style }: LikeButtonProps) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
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

  return (
    <Button
      label={formatCount(likeCount)}
      aria-label={t("mural.like", { count: likeCount })}
      isSelected={isLiked}
      leading={
        <Animated.View style={heartStyle}>
          <Icon
            icon={Heart}
            size="sm"
            color={isLiked ? "accentText" : undefined}
            isFilled={isLiked}
          />
        </Animated.View>
      }
      onPress={toggleLike}
      style={style}
    />
  );
};
