import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignInLinkRequest } from "@/pages/auth/hooks/useSignInLinkRequest";
import { Button } from "@/shared/ui/button/Button";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

const COOLDOWN_S = 30;

export const ResendButton = ({ email, onResent }: { email: string; onResent: () => void }) => {
  const { t } = useTranslation();
  const linkRequest = useSignInLinkRequest();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_S);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    // Timers pause while the user is in their mail app, so each tick reads the clock.
    const endsAt = Date.now() + COOLDOWN_S * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((endsAt - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  const resendLink = () =>
    linkRequest.mutate(email, {
      onSuccess: () => {
        setRemainingSeconds(COOLDOWN_S);
        showToast(t("auth.code.resent"), { tone: "success" });
        onResent();
      },
      onError: showErrorToast,
    });

  return (
    <Button
      variant="ghost"
      label={
        isCoolingDown
          ? t("auth.code.resendIn", { seconds: remainingSeconds })
          : t("auth.code.resend")
      }
      isDisabled={isCoolingDown}
      isLoading={linkRequest.isPending}
      onPress={resendLink}
    />
  );
};
