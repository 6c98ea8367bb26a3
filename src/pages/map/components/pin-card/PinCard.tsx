import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { SlideOutDown } from "react-native-reanimated";
import { MuralPreview } from "@/pages/map/components/pin-card/MuralPreview";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { useSheetProps } from "@/shared/ui/sheet/useSheetProps";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";

/** The card of a pressed pin: one mural, or a list of those that share its point. */
export const PinCard = ({ pins, onClose }: { pins: MuralPin[]; onClose: () => void }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const onlyPin = pins.length === 1 ? pins[0] : undefined;
  const title = onlyPin?.title ?? t("map.muralsHere", { count: pins.length });
  useAndroidBack(onClose, useIsFocused());

  return (
    <Animated.View exiting={SlideOutDown} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheet {...useSheetProps()} maxDynamicContentSize={height / 2} onClose={onClose}>
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.content}
          >
            {onlyPin ? (
              <MuralPreview pin={onlyPin} />
            ) : (
              <>
                <Text role="heading" variant="subheading" style={styles.title}>
                  {title}
                </Text>
                {pins.map((pin) => (
                  <MuralRow key={pin.id} mural={pin} />
                ))}
              </>
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  title: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
});
