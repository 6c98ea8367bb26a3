import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Field } from "@/shared/ui/field/Field";
import { useInputFrameStyles } from "@/shared/ui/field/useInputFrameStyles";
import { Icon } from "@/shared/ui/icon/Icon";
import { fontFamilies } from "@/theme/fonts";
import { minimumTouchSize, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useTheme } from "@/theme/useTheme";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, and hides the `maxLength` counter. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control at the end of the box, such as a plain `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const { colors, scheme } = useTheme();
  const frameStyles = useInputFrameStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { maxLength, multiline, value = "" } = inputProps;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={maxLength && value ? `${value.length} / ${maxLength}` : undefined}
    >
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          !!error && frameStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, !trailing && styles.padded, style]}
        />
        {trailing}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minimumTouchSize,
    padding: 0,
    fontFamily: fontFamilies.body,
    fontSize: 15,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
  padded: { paddingRight: spacing.md },
}));
