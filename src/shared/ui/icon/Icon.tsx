import type { LucideIcon } from "lucide-react-native";
import type { ColorName } from "@/theme/colors";
import { iconSize } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

export type IconProps = {
  /** A default import from `lucide-react-native/icons/<name>`; the package root bundles every icon. */
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
  isFilled?: boolean;
};

export const Icon = ({ icon: Glyph, size = "md", color = "textPrimary", isFilled }: IconProps) => {
  const { colors } = useTheme();

  return (
    <Glyph
      aria-hidden
      size={iconSize[size]}
      color={colors[color]}
      fill={isFilled ? colors[color] : "none"}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
};
