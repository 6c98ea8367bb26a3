import { router } from "expo-router";
import { View } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { PostActions } from "@/pages/feed/components/post-actions/PostActions";
import { useArtistName, useDistanceText } from "@/shared/cards/mural-text";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const PHOTO_ASPECT_RATIO = 4 / 3;

export const MuralPost = ({ mural, isViewed }: { mural: MuralSummary; isViewed: boolean }) => {
  const styles = useStyles();
  const artistName = useArtistName(mural);
  const detail = joinDetails(mural.neighbourhood || artistName, useDistanceText(mural));
  const openMural = () => router.push(`/m/${mural.id}`);

  return (
    <View>
      {/* The title below is the same link for screen readers. */}
      <Touchable aria-hidden tabIndex={-1} onPress={openMural}>
        <Photo
          photo={mural.cover_photo}
          size={isViewed ? "large" : "thumbnail"}
          style={styles.photo}
        />
        {mural.photo_count > 1 && (
          <Text variant="mono" color="onScrim" style={styles.photoCount}>
            {`1 / ${mural.photo_count}`}
          </Text>
        )}
      </Touchable>
      <Row gap="xs" style={styles.footer}>
        <Touchable
          aria-label={`${mural.title}, ${detail}`}
          onPress={openMural}
          style={styles.caption}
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

const useStyles = createThemedStyles((colors) => ({
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.surfaceRaised },
  photoCount: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  footer: { paddingLeft: screenMargin, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  caption: { flex: 1, justifyContent: "center", gap: 2, minHeight: minimumTouchSize },
}));
