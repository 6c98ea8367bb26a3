import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

type SectionProps = {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A monospace section label, with an optional action at its end, above `children`. */
export const Section = ({ title, action, children, style }: SectionProps) => {
  const isLargeText = useIsLargeText();

  return (
    <Column style={style}>
      <Row shouldWrap={isLargeText} justify="space-between" style={styles.header}>
        <Text role="heading" variant="label" style={styles.shrinking}>
          {title}
        </Text>
        {action && (
          <TextButton {...action} style={isLargeText ? styles.shrinking : styles.action} />
        )}
      </Row>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  shrinking: { flexShrink: 1 },
  action: { marginVertical: -spacing.lg, alignItems: "flex-end" },
});
