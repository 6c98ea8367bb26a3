import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LocationField } from "@/pages/upload/components/location-field/LocationField";
import { StepFooter } from "@/pages/upload/components/step-footer/StepFooter";
import { StepHeading } from "@/pages/upload/components/step-heading/StepHeading";
import { WizardStep } from "@/pages/upload/components/wizard-step/WizardStep";
import { screenMargin, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

export const LocationScreen = () => {
  const { t } = useTranslation();
  // Large text would leave the map too little height.
  const subtitle = useIsLargeText() ? undefined : t("upload.location.subtitle");

  return (
    <WizardStep step="location">
      <StepHeading title={t("upload.location.title")} subtitle={subtitle} style={styles.heading} />
      <LocationField />
      <StepFooter step="location" />
    </WizardStep>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
});
