import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { type TextVariant, typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

const defaultColors: Partial<Record<TextVariant, ColorName>> = {
  caption: "textTertiary",
  mono: "textTertiary",
  label: "textTertiary",
};

// Both platforms scale headings less than body text. These approximate Android's curve at 200 %.
const maximumFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.35,
  heading: 1.5,
  figure: 1.7,
  subheading: 1.7,
};

export const Text = ({ variant = "body", color, isCentered, style, ...props }: TextProps) => {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maximumFontScales[variant] ?? 2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColors[variant] ?? "textPrimary"] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
};
