import { useTranslation } from "react-i18next";
import { VISIBILITIES } from "@/lib/i18n/categories";
import { useMuralForm, useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { ChipSelect } from "@/shared/ui/chip-select/ChipSelect";

export const VisibilityField = () => {
  const { t } = useTranslation();
  const { setValue } = useMuralForm();
  const visibility = useMuralValue("visibility");

  return (
    <ChipSelect
      label={t("upload.visibility.label")}
      hint={t(`upload.visibility.${visibility}`)}
      options={VISIBILITIES.map((value) => ({ value, label: t(`common.visibility.${value}`) }))}
      value={visibility}
      onChange={(value) => setValue("visibility", value)}
    />
  );
};
