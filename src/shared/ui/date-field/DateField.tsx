import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useFormatters } from "@/lib/i18n/formatters";
import { useLanguage } from "@/lib/i18n/language-store";
import { localeTags } from "@/lib/i18n/languages";
import { serializeCalendarDate } from "@/services/date-picker/calendar-date";
import { getServices } from "@/services/provider";
import { Field } from "@/shared/ui/field/Field";
import { useInputFrameStyles } from "@/shared/ui/field/useInputFrameStyles";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";

/** Dates are calendar dates in `YYYY-MM-DD` form. */
type DateFieldProps = {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
};

export const DateField = ({ placeholder, hint, error, ...pickerProps }: DateFieldProps) => {
  const { label, value, minimumDate, maximumDate, onChange } = pickerProps;
  const { DatePicker } = getServices();
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const locale = localeTags[useLanguage()];
  const frameStyles = useInputFrameStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatCalendarDate(value) : (placeholder ?? t("common.chooseDate"));
  const today = serializeCalendarDate(new Date());
  const isTodayAllowed = (minimumDate ?? today) <= today && today <= (maximumDate ?? today);

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };
  const closeWithDate = (date: string | null) => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[frameStyles.frame, isOpen && frameStyles.focused, !!error && frameStyles.invalid]}
      >
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon icon={Calendar} size="sm" color="textTertiary" />
          <Text color={value ? "textPrimary" : "textTertiary"} style={styles.text}>
            {valueText}
          </Text>
        </Touchable>
        {value ? (
          <IconButton
            variant="plain"
            icon={X}
            label={t("common.clear")}
            onPress={() => closeWithDate(null)}
          />
        ) : null}
      </View>
      {isOpen && <DatePicker {...pickerProps} locale={locale} onClose={() => setIsOpen(false)} />}
      {/* iOS highlights today in an empty calendar, and ignores a tap on the highlighted day. */}
      {isOpen && !value && isTodayAllowed && (
        <TextButton label={t("common.today")} onPress={() => closeWithDate(today)} />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minimumTouchSize,
  },
  text: { flex: 1 },
});
