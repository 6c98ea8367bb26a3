import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { PostActions } from "@/pages/feed/components/post-actions/PostActions";
import { PostPhoto } from "@/pages/feed/components/post-photo/PostPhoto";
import { useArtistName, useDistanceText } from "@/shared/cards/mural-text";
import { PhotoCounter } from "@/shared/cards/photo-counter/PhotoCounter";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, screenMargin, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

export const MuralPost = ({ mural }: { mural: MuralSummary }) => {
  const isLargeText = useIsLargeText();
  const artistName = useArtistName(mural);
  const detail = joinDetails(mural.neighbourhood || artistName, useDistanceText(mural));
  const openMural = () => router.push(`/m/${mural.id}`);

  return (
    <View>
      {/* The title below is the same link for screen readers. */}
      <Touchable aria-hidden tabIndex={-1} onPress={openMural}>
        <PostPhoto photo={mural.cover_photo} />
        <PhotoCounter index={0} photoCount={mural.photo_count} />
      </Touchable>
      <Row gap="xs" shouldWrap style={styles.footer}>
        <Touchable
          aria-label={`${mural.title}, ${detail}`}
          onPress={openMural}
          style={[styles.caption, isLargeText && styles.wideCaption]}
        >
          <Text variant="subheading" numberOfLines={2}>
            {mural.title}
          </Text>
          <Text variant="mono" numberOfLines={1}>
            {detail}
          </Text>
        </Touchable>
        <PostActions mural={mural} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingLeft: screenMargin,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  caption: { flex: 1, justifyContent: "center", gap: 2, minHeight: minimumTouchSize },
  wideCaption: { minWidth: "100%" },
});
