import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ReportTargetRequest } from "@/lib/api/generated/types.gen";
import { useReportForm } from "@/pages/moderation/components/report-sheet/useReportForm";
import {
  MAX_NOTE_LENGTH,
  REASONS_BY_TARGET_TYPE,
  validateNote,
} from "@/pages/moderation/form/report-form";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { RadioRow } from "@/shared/ui/radio-row/RadioRow";
import { SheetScreen } from "@/shared/ui/sheet-screen/SheetScreen";
import { Text } from "@/shared/ui/text/Text";
import { controlHeight, spacing } from "@/theme/scales";

export const ReportSheet = ({ target }: { target: ReportTargetRequest }) => {
  const { t } = useTranslation();
  const { control, isSubmitting, setDraft, submit } = useReportForm(target);
  const { field, fieldState } = useController({
    control,
    name: "reason",
    rules: { required: t("moderation.report.reasonError"), deps: "note" },
  });

  const noteLabel = t(
    `moderation.report.${field.value === "other" ? "noteLabel" : "optionalNoteLabel"}`,
  );

  // The note and every error are in the footer, which stays above the keyboard.
  const footer = (
    <Field error={fieldState.error?.message}>
      <FormTextField
        multiline
        control={control}
        name="note"
        rules={{ validate: validateNote }}
        label={noteLabel}
        placeholder={t("moderation.report.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={setDraft}
        style={styles.note}
      />
      <Button
        variant="primary"
        label={t("moderation.report.send")}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Field>
  );

  return (
    <SheetScreen title={t(`moderation.report.titles.${target.target_type}`)} footer={footer}>
      <Column gap="xs" style={styles.reasons}>
        <Text variant="caption">{t("moderation.report.message")}</Text>
        <View role="radiogroup" aria-label={t("moderation.report.reasonLabel")}>
          {REASONS_BY_TARGET_TYPE[target.target_type].map((reason) => (
            <RadioRow
              key={reason}
              label={t(`moderation.reasons.${reason}`)}
              isChecked={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </View>
      </Column>
    </SheetScreen>
  );
};

const styles = StyleSheet.create({
  // The last row's border coincides with the footer's.
  reasons: { marginTop: -spacing.sm, marginBottom: -spacing.lg - 1 },
  note: { minHeight: controlHeight.regular, maxHeight: 112 },
});
