import { Chip } from "@/shared/ui/chip/Chip";
import { Field } from "@/shared/ui/field/Field";
import { Row } from "@/shared/ui/row/Row";

type ChipTogglesProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  values: Value[];
  onToggle: (value: Value) => void;
};

/** A labelled multiple choice among wrapping chips. */
export const ChipToggles = <Value extends string>(props: ChipTogglesProps<Value>) => (
  <Field label={props.label}>
    <Row shouldWrap role="group" aria-label={props.label}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={props.values.includes(value)}
          onPress={() => props.onToggle(value)}
        />
      ))}
    </Row>
  </Field>
);
