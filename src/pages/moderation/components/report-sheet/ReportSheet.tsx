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
import { Field } from "@/shared/ui/field/Field";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { RadioRow } from "@/shared/ui/radio-row/RadioRow";
import { SheetScreen } from "@/shared/ui/sheet-screen/SheetScreen";
import { Text } from "@/shared/ui/text/Text";

export const ReportSheet = ({ target }: { target: ReportTargetRequest }) => {
  const { t } = useTranslation();
  const { control, isSubmitting, setDraft, submit } = useReportForm(target);
  const { field, fieldState } = useController({
    control,
    name: "reason",
    rules: { required: t("moderation.report.reasonError"), deps: "note" },
  });

  return (
    <SheetScreen
      title={t(`moderation.report.titles.${target.target_type}`)}
      footer={
        <Button
          variant="primary"
          label={t("moderation.report.send")}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="textSecondary">{t("moderation.report.message")}</Text>
      <Field label={t("moderation.report.reasonLabel")} error={fieldState.error?.message}>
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
      </Field>
      <FormTextField
        multiline
        control={control}
        name="note"
        rules={{ validate: validateNote }}
        label={t(
          `moderation.report.${field.value === "other" ? "noteLabel" : "optionalNoteLabel"}`,
        )}
        placeholder={t("moderation.report.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={setDraft}
        style={styles.note}
      />
    </SheetScreen>
  );
};

const styles = StyleSheet.create({ note: { minHeight: 72, maxHeight: 128 } });
