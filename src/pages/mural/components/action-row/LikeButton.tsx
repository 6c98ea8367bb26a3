import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { useAnimatedLike } from "@/shared/hooks/useAnimatedLike";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { Icon } from "@/shared/ui/icon/Icon";

type LikeButtonProps = Pick<ButtonProps, "style"> & { mural: MuralDetail };

export const LikeButton = ({ mural, style }: LikeButtonProps) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { isLiked, likeCount, heartStyle, toggleLike } = useAnimatedLike(mural);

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
