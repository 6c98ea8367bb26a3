import { View } from "react-native";
import { Icon, type IconProps } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable, type TouchableProps } from "@/shared/ui/touchable/Touchable";
import { borderWidth, controlHeight, minimumTouchSize, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type IconButtonProps = Omit<TouchableProps, "children"> &
  Omit<IconProps, "size"> & {
    /** Read by screen readers. */
    label: string;
    variant?: "outlined" | "plain";
    isCompact?: boolean;
    badgeCount?: number;
  };

const MAXIMUM_BADGE_COUNT = 99;

export const IconButton = ({
  icon,
  color,
  isFilled,
  label,
  variant = "outlined",
  isCompact,
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps) => {
  const styles = useStyles();
  const isOutlined = variant === "outlined";

  return (
    <Touchable
      aria-label={label}
      hitSlop={isCompact ? spacing.xs : undefined}
      {...props}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        isOutlined && props.isSelected && styles.selected,
        isCompact && styles.compact,
        style,
      ]}
    >
      <Icon
        icon={icon}
        color={color ?? (props.isSelected ? "accentText" : "textPrimary")}
        isFilled={isFilled}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, isOutlined && styles.cornerBadge]}>
          <Text variant="mono" color="onFill" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: minimumTouchSize,
    height: minimumTouchSize,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: {
    width: controlHeight.regular,
    height: controlHeight.regular,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentBackground },
  compact: { width: controlHeight.compact, height: controlHeight.compact },
  badge: {
    position: "absolute",
    top: 1,
    right: 1,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  cornerBadge: { top: -6, right: -6 },
}));
