import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
