import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable, type TouchableProps } from "@/shared/ui/touchable/Touchable";
import type { ColorName } from "@/theme/colors";
import { controlHeight, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

export type ListRowProps = Omit<TouchableProps, "children"> & {
  label: string;
  description?: string;
  /** Shown under `description`, in the warning colour. */
  warning?: string;
  value?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
};

export const ListRow = ({
  label,
  description,
  warning,
  value,
  icon,
  color,
  trailing,
  style,
  ...props
}: ListRowProps) => {
  const styles = useStyles();
  const isValueStacked = useIsLargeText();
  const hasChevron = trailing === undefined && !!props.onPress;

  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <Column isFlexible>
        <Text color={color}>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        {warning ? (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        ) : null}
        {value && isValueStacked ? <Text color="textSecondary">{value}</Text> : null}
      </Column>
      {value && !isValueStacked ? (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} size="sm" color="textSecondary" /> : trailing}
    </>
  );

  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: controlHeight.regular + spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  value: { maxWidth: "50%", textAlign: "right" },
}));
