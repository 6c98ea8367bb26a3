import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

export const PIN_SIZE = { regular: 48, large: 60 };

const POINTER_SIZE = 7;
/** Room for a badge, since a native marker clips to its own bounds. */
const BADGE_OVERHANG = 6;

type PinFrameProps = { size: number; color: ColorName; badge?: ReactNode; children: ReactNode };

/** A square frame whose pointer ends at the bottom centre. */
export const PinFrame = ({ size, color, badge, children }: PinFrameProps) => {
  const { colors } = useTheme();

  return (
    <View style={styles.pin}>
      <View
        style={[
          styles.frame,
          {
            width: size,
            height: size,
            borderColor: colors[color],
            backgroundColor: colors.surfaceRaised,
          },
        ]}
      >
        {children}
      </View>
      <View style={[styles.pointer, { borderTopColor: colors[color] }]} />
      <View style={styles.badge}>{badge}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  pin: { alignItems: "center", paddingTop: BADGE_OVERHANG, paddingHorizontal: BADGE_OVERHANG },
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  pointer: {
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  badge: { position: "absolute", top: 0, right: 0 },
});
