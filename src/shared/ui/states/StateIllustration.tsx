import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { borderWidth, radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

export type StateIllustrationProps = { icon: LucideIcon; tone?: "accent" | "route" | "neutral" };

/** A poster pasted over the outline of a missing one. Large text needs its space. */
export const StateIllustration = ({ icon, tone = "accent" }: StateIllustrationProps) => {
  const styles = useStyles();
  if (useIsLargeText()) return null;

  return (
    <View aria-hidden style={styles.canvas}>
      <View style={[styles.poster, styles.outline]} />
      <View style={[styles.poster, styles.front, styles[tone]]}>
        <Icon icon={icon} size="lg" color={tone === "neutral" ? "textPrimary" : "onFill"} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  canvas: { width: 148, height: 124 },
  poster: { position: "absolute", width: 84, height: 104, borderRadius: radius.control },
  outline: {
    top: 12,
    left: 8,
    borderWidth,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
    transform: [{ rotate: "-9deg" }],
  },
  front: {
    top: 4,
    right: 6,
    alignItems: "center",
    justifyContent: "center",
    transform: [{ rotate: "6deg" }],
  },
  accent: { backgroundColor: colors.accent },
  route: { backgroundColor: colors.route },
  neutral: { backgroundColor: colors.border },
}));
