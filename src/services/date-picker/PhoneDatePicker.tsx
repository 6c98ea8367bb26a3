import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { parseCalendarDate, serializeCalendarDate } from "@/services/date-picker/calendar-date";
import type { DatePickerProps } from "@/services/date-picker/types";
import { useTheme } from "@/theme/useTheme";

/** An inline calendar on iOS, and the system dialog on Android. */
export const PhoneDatePicker = ({
  label,
  value,
  minimumDate,
  maximumDate,
  locale,
  onChange,
  onClose,
}: DatePickerProps) => {
  const { colors, scheme } = useTheme();
  const isDialog = Platform.OS === "android";

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isDialog ? "default" : "inline"}
      value={parseCalendarDate(value ?? serializeCalendarDate(new Date()))}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
      locale={locale}
      themeVariant={scheme}
      accentColor={colors.accentText}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(serializeCalendarDate(date));
      }}
    />
  );
};
