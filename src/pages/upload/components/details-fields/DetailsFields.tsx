import { useTranslation } from "react-i18next";
import { STYLES, THEMES } from "@/lib/i18n/categories";
import { ArtistField } from "@/pages/upload/components/artist-field/ArtistField";
import { TagsField } from "@/pages/upload/components/tags-field/TagsField";
import { MURAL_LIMITS } from "@/pages/upload/form/mural-form";
import { useMuralForm, useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { serializeCalendarDate } from "@/services/date-picker/calendar-date";
import { ChipSelect } from "@/shared/ui/chip-select/ChipSelect";
import { Column } from "@/shared/ui/column/Column";
import { DateField } from "@/shared/ui/date-field/DateField";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";

export const DetailsFields = () => {
  const { t } = useTranslation();
  const { control, setValue, setFocus } = useMuralForm();
  const style = useMuralValue("style");
  const theme = useMuralValue("theme");
  const createdDate = useMuralValue("createdDate");
  const hasArtistInput = useMuralValue("artist") === null;

  return (
    <Column gap="xl">
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: (title) => title.trim() !== "" || t("upload.details.titleRequired") }}
        label={t("common.title")}
        placeholder={t("upload.details.titlePlaceholder")}
        maxLength={MURAL_LIMITS.titleLength}
        returnKeyType={hasArtistInput ? "next" : "done"}
        // Keeps the keyboard open while the focus moves to the artist.
        submitBehavior={hasArtistInput ? "submit" : "blurAndSubmit"}
        onSubmitEditing={() => setFocus("artistName")}
      />
      <ArtistField />
      <ChipSelect
        label={t("common.style")}
        options={STYLES.map((value) => ({ value, label: t(`common.styles.${value}`) }))}
        value={style}
        onChange={(value) => setValue("style", value === style ? null : value)}
      />
      <ChipSelect
        label={t("common.theme")}
        options={THEMES.map((value) => ({ value, label: t(`common.themes.${value}`) }))}
        value={theme}
        onChange={(value) => setValue("theme", value === theme ? null : value)}
      />
      <TagsField />
      <FormTextField
        control={control}
        name="description"
        label={t("common.description")}
        placeholder={t("upload.details.descriptionPlaceholder")}
        maxLength={MURAL_LIMITS.descriptionLength}
        multiline
      />
      <DateField
        label={t("upload.details.date")}
        value={createdDate}
        maximumDate={serializeCalendarDate(new Date())}
        onChange={(value) => setValue("createdDate", value)}
      />
    </Column>
  );
};
