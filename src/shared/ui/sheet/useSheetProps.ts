import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetBackground } from "@/shared/ui/sheet/SheetBackground";
import { SheetHandle } from "@/shared/ui/sheet/SheetHandle";
import { spacing } from "@/theme/scales";

const ANIMATION_CONFIG = { duration: 240 };

/** The look and behaviour of every @gorhom/bottom-sheet in the app. */
export const useSheetProps = () => ({
  // An accessible container would hide its controls from VoiceOver.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  enablePanDownToClose: true,
  topInset: useSafeAreaInsets().top + spacing.xl,
  animationConfigs: ANIMATION_CONFIG,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
});
