import type { StyleProp, ViewStyle } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";

type StepHeadingProps = { title: string; subtitle?: string; style?: StyleProp<ViewStyle> };

export const StepHeading = ({ title, subtitle, style }: StepHeadingProps) => (
  <Column gap="sm" style={style}>
    <Text role="heading" variant="title">
      {title}
    </Text>
    {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
  </Column>
);
