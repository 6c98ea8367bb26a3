import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/theme/scales";

type RowProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  shouldWrap?: boolean;
};

export const Row = ({
  gap = "sm",
  align = "center",
  justify,
  shouldWrap,
  style,
  ...props
}: RowProps) => (
  <View
    {...props}
    style={[
      { flexDirection: "row", gap: spacing[gap], alignItems: align, justifyContent: justify },
      shouldWrap && { flexWrap: "wrap" },
      style,
    ]}
  />
);
