import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Carousel, type CarouselPanGesture } from "react-native-reanimated-carousel";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { PhotoCounter } from "@/shared/cards/photo-counter/PhotoCounter";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { VerticalFade } from "@/shared/ui/vertical-fade/VerticalFade";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const PAN_THRESHOLD = 10;

/** Leaves vertical drags to the scroll view around the carousel. */
const restrictToHorizontalPan = (gesture: CarouselPanGesture) => {
  gesture.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]);
  gesture.config.touchAction = "pan-y";
};

export const PhotoCarousel = ({ mural, height }: { mural: MuralDetail; height: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [snappedIndex, setSnappedIndex] = useState(0);
  const { photos } = mural;
  // A list row has only the cover, but knows how many photos follow.
  const photoCount = Math.max(photos.length, mural.photo_count);
  const currentIndex = Math.min(snappedIndex, photoCount - 1);

  return (
    <View style={[styles.hero, { height }]}>
      <Carousel
        data={photos}
        loop={false}
        scrollEnabled={photos.length > 1}
        itemSize={width}
        style={{ width, height }}
        onConfigurePanGesture={restrictToHorizontalPan}
        onSnapToItem={setSnappedIndex}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t("mural.photos.position", { current: index + 1, total: photoCount })}
            accessibilityHint={t("mural.photos.openHint")}
            onPress={() => router.push(`/m/${mural.id}/photos?index=${index}`)}
            style={styles.photo}
          >
            <Photo
              photo={item}
              size={index <= currentIndex + 1 ? "large" : "thumbnail"}
              style={styles.photo}
            />
          </Pressable>
        )}
      />
      <View style={[styles.statusBarFade, { height: top * 1.4 }]}>
        <VerticalFade topOpacity={0.75} bottomOpacity={0} />
      </View>
      {mural.is_gone && (
        <Text variant="subheading" color="onFill" style={styles.goneStamp}>
          {t("common.muralStatus.gone")}
        </Text>
      )}
      <PhotoCounter index={currentIndex} photoCount={photoCount} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  hero: { overflow: "hidden", backgroundColor: colors.surfaceRaised },
  photo: { flex: 1 },
  statusBarFade: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
  goneStamp: {
    position: "absolute",
    left: screenMargin,
    bottom: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.onScrim,
    transform: [{ rotate: "-4deg" }],
    pointerEvents: "none",
  },
}));
