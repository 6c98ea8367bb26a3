import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/theme/scales";

type ColumnProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export const Column = ({ gap, align, isFlexible, style, ...props }: ColumnProps) => (
  <View
    {...props}
    style={[{ gap: gap && spacing[gap], alignItems: align }, isFlexible && { flex: 1 }, style]}
  />
);
