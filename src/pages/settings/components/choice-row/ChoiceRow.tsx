import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { ListRow } from "@/shared/ui/list-row/ListRow";

type ChoiceRowProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

/** Shows the current value, and offers the options in a sheet. */
export const ChoiceRow = <Value,>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>) => {
  const showOptions = () =>
    showActionMenu({
      title: label,
      actions: options.map((option) => ({
        label: getLabel(option),
        isSelected: option === value,
        onPress: () => onChange(option),
      })),
    });

  return <ListRow label={label} value={getLabel(value)} onPress={showOptions} />;
};
