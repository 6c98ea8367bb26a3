import {
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/shared/ui/text-field/TextField";

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, "value" | "ref"> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, "control" | "name" | "rules">;

/** A `TextField` bound to react-hook-form. The messages in `rules` are already translated. */
export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  rules,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      error={fieldState.error?.message}
      onBlur={onBlur}
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
};
