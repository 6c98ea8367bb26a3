import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";

type RadioRowProps = Pick<ListRowProps, "label" | "description" | "onPress"> & {
  isChecked: boolean;
};

export const RadioRow = ({ isChecked, ...props }: RadioRowProps) => (
  <ListRow
    {...props}
    role="radio"
    aria-checked={isChecked}
    trailing={
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? "accentText" : "inputBorder"}
      />
    }
  />
);
