import { useTranslation } from "react-i18next";
import { DetailsFields } from "@/pages/upload/components/details-fields/DetailsFields";
import { DETAILS_KEYBOARD_OFFSET } from "@/pages/upload/components/details-fields/keyboard-offset";
import { StepFooter } from "@/pages/upload/components/step-footer/StepFooter";
import { StepHeading } from "@/pages/upload/components/step-heading/StepHeading";
import { WizardStep } from "@/pages/upload/components/wizard-step/WizardStep";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";

export const DetailsScreen = () => {
  const { t } = useTranslation();
  return (
    <WizardStep step="details">
      <ScrollBody bottomOffset={DETAILS_KEYBOARD_OFFSET}>
        <StepHeading title={t("upload.details.title")} subtitle={t("upload.details.subtitle")} />
        <DetailsFields />
      </ScrollBody>
      <StepFooter step="details" />
    </WizardStep>
  );
};
