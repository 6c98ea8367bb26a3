import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import type { Photo as MuralPhoto } from "@/lib/api/generated/types.gen";
import { Photo } from "@/shared/ui/photo/Photo";
import { radius, spacing } from "@/theme/scales";

/** A 400 px thumbnail looks blurred at a greater size. */
const THUMBNAIL_EDGE = 272;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 2;

export const POST_PHOTO_MIN_HEIGHT = 232;

const calculateThumbnailSize = (photo: MuralPhoto) => {
  const aspectRatio = clamp(photo.width / photo.height || 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const width = THUMBNAIL_EDGE * Math.min(1, aspectRatio);
  return { width, height: Math.round(width / aspectRatio) };
};

/** The thumbnail in its own proportions, on a full-width background of its blurhash. */
export const PostPhoto = ({ photo }: { photo: MuralPhoto | null }) => (
  <View style={styles.container}>
    {photo?.blurhash ? (
      <Image
        accessibilityLabel=""
        source={{ blurhash: photo.blurhash }}
        contentFit="fill"
        recyclingKey={photo.id}
        style={[StyleSheet.absoluteFill, styles.background]}
      />
    ) : null}
    {photo && <Photo photo={photo} style={[styles.thumbnail, calculateThumbnailSize(photo)]} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    minHeight: POST_PHOTO_MIN_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.lg,
  },
  background: { opacity: 0.4 },
  thumbnail: { borderRadius: radius.control },
});
