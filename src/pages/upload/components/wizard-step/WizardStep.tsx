import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { useLeaveWizard } from "@/pages/upload/components/wizard-step/useLeaveWizard";
import { findFirstIncompleteStep, STEP_PATHS, STEPS, type Step } from "@/pages/upload/form/steps";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { StepProgress } from "@/shared/ui/step-progress/StepProgress";

/** The frame of a step. A link to a step that the draft has not reached opens an earlier one. */
export const WizardStep = ({ step, children }: { step: Step; children: ReactNode }) => {
  const { getValues } = useMuralForm();
  const leaveWizard = useLeaveWizard();
  const [reachedStep] = useState(() => findFirstIncompleteStep(getValues()));
  const index = STEPS.indexOf(step);
  if (index > STEPS.indexOf(reachedStep)) return <Redirect href={STEP_PATHS[reachedStep]} />;

  return (
    <Screen>
      <Header leading="close" onLeadingPress={leaveWizard}>
        <StepProgress current={index + 1} total={STEPS.length} />
      </Header>
      {children}
    </Screen>
  );
};
