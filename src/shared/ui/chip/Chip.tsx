import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable, type TouchableProps } from "@/shared/ui/touchable/Touchable";
import { borderWidth, controlHeight, minimumTouchSize, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ChipProps = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: LucideIcon;
  tone?: "accent" | "route";
  /** Shows a cross: pressing the chip removes it. */
  isRemovable?: boolean;
};

const HIT_SLOP = (minimumTouchSize - controlHeight.chip) / 2;

/** A tag or filter. Without `onPress` it is a static badge. */
export const Chip = ({ label, icon, tone = "accent", isRemovable, style, ...props }: ChipProps) => {
  const styles = useStyles();
  const isRouteTone = tone === "route";
  const selectedColor = isRouteTone ? "onFill" : "accentText";
  const idleColor = isRouteTone ? "routeText" : "textSecondary";
  const color = props.isSelected ? selectedColor : idleColor;
  const chipStyle = [styles.chip, props.isSelected && styles[tone], style];

  const content = (
    <>
      {icon && <Icon icon={icon} size="xs" color={color} />}
      <Text variant="mono" color={color} style={styles.label}>
        {label}
      </Text>
      {isRemovable && <Icon icon={X} size="xs" color={color} />}
    </>
  );

  return props.onPress ? (
    <Touchable aria-label={label} hitSlop={HIT_SLOP} {...props} style={chipStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={chipStyle}>{content}</View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: controlHeight.chip,
    paddingHorizontal: spacing.md - borderWidth,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accent: { borderColor: colors.accentText, backgroundColor: colors.accentBackground },
  route: { borderColor: colors.routeText, backgroundColor: colors.route },
  label: { flexShrink: 1 },
}));
