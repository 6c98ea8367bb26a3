import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { LocationSummary } from "@/pages/upload/components/location-summary/LocationSummary";
import { MuralPreview } from "@/pages/upload/components/mural-preview/MuralPreview";
import { StepFooter } from "@/pages/upload/components/step-footer/StepFooter";
import { StepHeading } from "@/pages/upload/components/step-heading/StepHeading";
import { VisibilityField } from "@/pages/upload/components/visibility-field/VisibilityField";
import { WizardStep } from "@/pages/upload/components/wizard-step/WizardStep";
import { STEP_PATHS } from "@/pages/upload/form/steps";
import { usePublish } from "@/pages/upload/screens/review-screen/usePublish";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Button } from "@/shared/ui/button/Button";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";

export const ReviewScreen = () => {
  const { t } = useTranslation();
  const { publishMural, activeDestination } = usePublish();

  return (
    <WizardStep step="review">
      <OfflineBanner message={t("upload.review.offline")} />
      <ScrollBody>
        <StepHeading title={t("upload.review.title")} />
        <MuralPreview />
        <VisibilityField />
        <LocationSummary onChange={() => router.dismissTo(STEP_PATHS.location)} />
      </ScrollBody>
      <StepFooter
        step="review"
        label={t("upload.review.publish")}
        isLoading={activeDestination === "detail"}
        onPress={() => publishMural("detail")}
      >
        <Button
          variant="ghost"
          isCompact
          icon={Plus}
          label={t("upload.review.publishAndAdd")}
          isLoading={activeDestination === "nextMural"}
          onPress={() => publishMural("nextMural")}
        />
      </StepFooter>
    </WizardStep>
  );
};
