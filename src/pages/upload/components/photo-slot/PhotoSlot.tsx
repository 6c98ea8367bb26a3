import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type PhotoSlotProps = {
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The dashed outline of a photo that is not there yet. */
export const PhotoSlot = ({ action, style, children }: PhotoSlotProps) => {
  const styles = useStyles();
  return action ? (
    <Touchable aria-label={action.label} onPress={action.onPress} style={[styles.slot, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.slot, style]}>{children}</View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  slot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    borderWidth,
    borderStyle: "dashed",
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
  },
}));
