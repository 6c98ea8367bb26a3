import { type BottomSheetBackdropProps, useBottomSheet } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "@/theme/useTheme";

export const SheetBackdrop = ({ animatedIndex, style }: BottomSheetBackdropProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], "clamp"),
  }));

  return (
    <Animated.View style={[style, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("common.dismiss")}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};
