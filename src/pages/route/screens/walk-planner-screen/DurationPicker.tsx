import { useTranslation } from "react-i18next";
import { Field } from "@/shared/ui/field/Field";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type DurationPickerProps = { durationS: number; onChange: (durationS: number) => void };

const DURATIONS_MINUTES = [30, 60, 90, 120];

export const DurationPicker = ({ durationS, onChange }: DurationPickerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderOption = (minutes: number) => {
    const isSelected = minutes * 60 === durationS;
    return (
      <Touchable
        key={minutes}
        aria-label={t("walk.plan.minutes", { count: minutes })}
        isSelected={isSelected}
        onPress={() => {
          playHaptic("selection");
          onChange(minutes * 60);
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Text
          variant="title"
          color={isSelected ? "routeText" : "textPrimary"}
          maxFontSizeMultiplier={1}
        >
          {minutes}
        </Text>
        <Text variant="label" color={isSelected ? "routeText" : undefined}>
          {t("walk.plan.minuteUnit")}
        </Text>
      </Touchable>
    );
  };

  return (
    <Field label={t("walk.plan.time")}>
      <Row role="group" aria-label={t("walk.plan.time")}>
        {DURATIONS_MINUTES.map(renderOption)}
      </Row>
    </Field>
  );
};

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.md,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.routeText,
    borderBottomWidth: 4,
    paddingBottom: spacing.md - 2.5,
  },
}));
