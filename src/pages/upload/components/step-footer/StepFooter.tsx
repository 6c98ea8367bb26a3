import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { STEP_PATHS, STEPS, type Step } from "@/pages/upload/form/steps";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";

type StepFooterProps = { step: Step; children?: ReactNode } & Partial<
  Pick<ButtonProps, "label" | "isLoading" | "onPress">
>;

const FIELDS_BY_STEP = {
  photos: ["photos"],
  location: ["location"],
  details: ["title", "tagText"],
  review: [],
} as const;

/** Back, and a main button that by default validates the step and opens the next one. */
export const StepFooter = ({ step, children, ...buttonProps }: StepFooterProps) => {
  const { t } = useTranslation();
  const { trigger } = useMuralForm();
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];

  const openNextStep = async () => {
    if (!(await trigger(FIELDS_BY_STEP[step], { shouldFocus: true }))) return playHaptic("error");
    Keyboard.dismiss();
    router.navigate(STEP_PATHS[STEPS[stepIndex + 1] ?? step]);
  };

  return (
    <Footer>
      <Row shouldWrap>
        {previousStep && (
          <IconButton
            icon={ArrowLeft}
            label={t("common.back")}
            onPress={() => router.dismissTo(STEP_PATHS[previousStep])}
          />
        )}
        <Button
          variant="primary"
          isFlexible
          label={t("common.next")}
          onPress={openNextStep}
          {...buttonProps}
        />
      </Row>
      {children}
    </Footer>
  );
};
