import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { FittedPhoto } from "@/pages/mural/components/photo-viewer/FittedPhoto";
import { ThumbnailStrip } from "@/pages/mural/components/photo-viewer/ThumbnailStrip";
import { usePullToClose } from "@/pages/mural/components/photo-viewer/usePullToClose";
import { ViewerHeader } from "@/pages/mural/components/photo-viewer/ViewerHeader";
import { goBack } from "@/shared/ui/header/go-back";
import { spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** Also Gallery's scale after a double tap. It shows about every pixel of a 2048 px photo. */
const MAX_SCALE = 2.5;

type PhotoViewerProps = { mural: MuralDetail; initialIndex: number };

/** Dark in both themes. Pinch or double tap zooms, a tap hides the controls, a pull closes. */
export const PhotoViewer = ({ mural, initialIndex }: PhotoViewerProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const { photos, title } = mural;
  const [currentIndex, setCurrentIndex] = useState(clamp(initialIndex, 0, photos.length - 1));
  const [hasControls, setHasControls] = useState(true);
  const { backdropStyle, controlsStyle, handlePull } = usePullToClose();

  const selectPhoto = (index: number) => {
    setCurrentIndex(index);
    galleryRef.current?.setIndex(index);
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={goBack}
      style={styles.viewer}
    >
      <StatusBar style="light" hidden={!hasControls} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      {/* Gallery resets its zoom when it renders again, so its props must not depend on hasControls. */}
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        gap={spacing.lg}
        maxScale={MAX_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo, index) => (
          <FittedPhoto photo={photo} label={title} isOpen={index === currentIndex} />
        )}
        onIndexChange={setCurrentIndex}
        onTap={() => setHasControls((hadControls) => !hadControls)}
        onVerticalPull={handlePull}
      />
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, controlsStyle]}>
        {hasControls && (
          <Animated.View entering={FadeIn} exiting={FadeOut}>
            <ViewerHeader title={title} index={currentIndex} photoCount={photos.length} />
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
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1 },
  backdrop: { backgroundColor: colors.onFill },
  strip: { position: "absolute", alignSelf: "center" },
}));
