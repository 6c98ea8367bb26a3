import type { DatePickerProps } from "@/services/date-picker/types";
import { fontFamilies } from "@/theme/fonts";
import { borderWidth, controlHeight, radius, spacing } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

export const BrowserDatePicker = ({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) => {
  const { colors, scheme } = useTheme();

  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value ?? ""}
      min={minimumDate ?? "1900-01-01"}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      style={{
        boxSizing: "border-box",
        height: controlHeight.regular,
        padding: spacing.md,
        border: `${borderWidth}px solid ${colors.inputBorder}`,
        borderRadius: radius.control,
        background: colors.surface,
        color: colors.textPrimary,
        colorScheme: scheme,
        font: `15px ${fontFamilies.body}`,
      }}
    />
  );
};
