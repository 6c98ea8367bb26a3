import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { useAnimatedLike } from "@/shared/hooks/useAnimatedLike";
import { useSaveWithHaptic } from "@/shared/hooks/useSaveWithHaptic";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";

export const PostActions = ({ mural }: { mural: MuralSummary }) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const like = useAnimatedLike(mural);
  const { isSaved, toggleSave } = useSaveWithHaptic("mural", mural);
  const { title } = mural;
  const likeColor = like.isLiked ? "accentText" : "textPrimary";

  return (
    <View style={styles.actions}>
      <Touchable
        aria-label={t("feed.like", { title, count: like.likeCount })}
        isSelected={like.isLiked}
        onPress={like.toggleLike}
        style={styles.counter}
      >
        <Animated.View style={like.heartStyle}>
          <Icon icon={Heart} color={likeColor} isFilled={like.isLiked} />
        </Animated.View>
        <Text color={likeColor}>{formatCount(like.likeCount)}</Text>
      </Touchable>
      <Touchable
        aria-label={t("feed.comments", { title, count: mural.comment_count })}
        onPress={() => router.push(`/m/${mural.id}/comments`)}
        style={styles.counter}
      >
        <Icon icon={MessageCircle} />
        <Text>{formatCount(mural.comment_count)}</Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Bookmark}
        label={t("feed.save", { title })}
        isSelected={isSaved}
        isFilled={isSaved}
        onPress={toggleSave}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  counter: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minWidth: minimumTouchSize,
    minHeight: minimumTouchSize,
    paddingHorizontal: spacing.sm - 2,
  },
});
