import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { clamp, FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType, type VerticalPullOptions } from "react-native-zoom-toolkit";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { FittedPhoto } from "@/pages/mural/components/photo-viewer/FittedPhoto";
import { ThumbnailStrip } from "@/pages/mural/components/photo-viewer/ThumbnailStrip";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const MAX_SCALE = 5;
const CLOSING_PULL_DISTANCE = 100;

const closeOnPullRelease = ({ translateY, released }: VerticalPullOptions) => {
  "worklet";
  if (released && Math.abs(translateY) > CLOSING_PULL_DISTANCE) scheduleOnRN(goBack);
};

type PhotoViewerProps = { mural: MuralDetail; initialIndex: number };

/** Dark in both themes. Pinch or double tap zooms, a tap hides the controls, a pull closes. */
export const PhotoViewer = ({ mural, initialIndex }: PhotoViewerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const { photos } = mural;
  const [currentIndex, setCurrentIndex] = useState(clamp(initialIndex, 0, photos.length - 1));
  const [hasControls, setHasControls] = useState(true);

  const selectPhoto = (index: number) => {
    setCurrentIndex(index);
    galleryRef.current?.setIndex(index);
  };

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" hidden={!hasControls} />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        gap={spacing.lg}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo, index) => (
          <FittedPhoto photo={photo} label={mural.title} isOpen={index === currentIndex} />
        )}
        onIndexChange={setCurrentIndex}
        onTap={() => setHasControls((hadControls) => !hadControls)}
        onVerticalPull={closeOnPullRelease}
      />
      {hasControls && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.topBar}>
          <Row style={[styles.header, { paddingTop: top + spacing.xs }]}>
            <IconButton
              variant="plain"
              icon={X}
              color="onScrim"
              label={t("common.close")}
              onPress={goBack}
            />
            <Text
              role="heading"
              variant="itemTitle"
              color="onScrim"
              numberOfLines={1}
              style={styles.title}
            >
              {mural.title}
            </Text>
            {photos.length > 1 && (
              <Text variant="mono" color="onScrim">{`${currentIndex + 1} / ${photos.length}`}</Text>
            )}
          </Row>
        </Animated.View>
      )}
      {hasControls && photos.length > 1 && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.strip, { bottom: bottom + spacing.lg }]}
        >
          <ThumbnailStrip photos={photos} selectedIndex={currentIndex} onSelect={selectPhoto} />
        </Animated.View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.onFill },
  topBar: { position: "absolute", top: 0, right: 0, left: 0 },
  strip: { position: "absolute", alignSelf: "center" },
  header: {
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: screenMargin,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1 },
}));
