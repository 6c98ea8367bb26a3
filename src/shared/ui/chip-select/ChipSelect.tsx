import { Chip } from "@/shared/ui/chip/Chip";
import { Field } from "@/shared/ui/field/Field";
import { Row } from "@/shared/ui/row/Row";

type ChipSelectProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
};

/** A labelled single choice among wrapping chips. */
export const ChipSelect = <Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipSelectProps<Value>) => (
  <Field {...fieldProps}>
    <Row shouldWrap role="group" aria-label={fieldProps.label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </Field>
);
