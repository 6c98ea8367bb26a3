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

// Large headings scale less, so that a long word still fits a narrow screen.
const maximumFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.3,
  heading: 1.4,
  subheading: 1.6,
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
