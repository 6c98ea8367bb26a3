import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { buttonLayout } from "@/shared/ui/button/button-layout";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable, type TouchableProps } from "@/shared/ui/touchable/Touchable";
import type { ColorName } from "@/theme/colors";
import { borderWidth, controlHeight, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";
import { useTheme } from "@/theme/useTheme";

const variants = {
  primary: { fill: "accent", border: "accent", content: "onFill" },
  route: { fill: "route", border: "route", content: "onFill" },
  secondary: { fill: "surface", border: "border", content: "textPrimary" },
  selected: { fill: "accentBackground", border: "accentText", content: "accentText" },
  selectedRoute: { fill: "surface", border: "routeText", content: "routeText" },
  danger: { fill: "surface", border: "error", content: "error" },
  ghost: { fill: "transparent", border: "transparent", content: "textPrimary" },
} satisfies Record<string, Record<"fill" | "border" | "content", ColorName>>;

export type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: Exclude<keyof typeof variants, "selected" | "selectedRoute">;
  selectedTone?: "accent" | "route";
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Takes the place of `icon`, for an animated one. */
  leading?: ReactNode;
  isCompact?: boolean;
  /** Shares the width of a row equally with its flexible siblings. Give that row `shouldWrap`. */
  isFlexible?: boolean;
  isLoading?: boolean;
};

export const Button = ({
  label,
  variant = "secondary",
  selectedTone,
  icon,
  isIconFilled,
  leading,
  isCompact,
  isFlexible,
  isLoading,
  onPress,
  style,
  ...props
}: ButtonProps) => {
  const { colors } = useTheme();
  const flexibleStyle = useIsLargeText() ? styles.contentWidth : styles.equalWidth;
  const selectedVariant = selectedTone === "route" ? "selectedRoute" : "selected";
  const { fill, border, content } = variants[props.isSelected ? selectedVariant : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={isCompact ? spacing.xs : undefined}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        isFlexible && flexibleStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} size="sm" color={content} isFilled={isIconFilled} />}
      {leading}
      <Text
        variant="bodyStrong"
        color={content}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...buttonLayout,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth,
  },
  compact: { minHeight: controlHeight.compact, paddingHorizontal: spacing.md },
  equalWidth: { flex: 1, paddingHorizontal: spacing.sm },
  contentWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: "center", lineHeight: 19 },
  compactLabel: { fontSize: 14 },
});
