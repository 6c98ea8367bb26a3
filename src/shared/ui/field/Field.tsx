import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { FieldError } from "@/shared/ui/field/FieldError";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
};

/** The label above a form control, and its error or hint below. */
export const Field = ({ label, hint, error, counter, children }: FieldProps) => (
  <Column gap="sm">
    {label ? (
      <Row justify="space-between">
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter ? <Text variant="label">{counter}</Text> : null}
      </Row>
    ) : null}
    {children}
    {error ? <FieldError message={error} /> : null}
    {hint && !error ? <Text variant="caption">{hint}</Text> : null}
  </Column>
);

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
