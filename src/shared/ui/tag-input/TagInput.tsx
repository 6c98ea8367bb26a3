import Plus from "lucide-react-native/icons/plus";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { TextField, type TextFieldProps } from "@/shared/ui/text-field/TextField";

type TagInputProps = Omit<TextFieldProps, "trailing" | "onSubmitEditing"> & {
  addLabel: string;
  onAdd: () => void;
};

/** A field whose text the return key or the plus button adds as tags. */
export const TagInput = ({ addLabel, onAdd, ...props }: TagInputProps) => (
  <TextField
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="done"
    submitBehavior={props.value ? "submit" : "blurAndSubmit"}
    onSubmitEditing={onAdd}
    trailing={
      props.value ? (
        <IconButton variant="plain" icon={Plus} label={addLabel} onPress={onAdd} />
      ) : null
    }
    {...props}
  />
);
