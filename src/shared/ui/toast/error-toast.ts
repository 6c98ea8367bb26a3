import { getErrorMessage } from "@/lib/api/error-messages";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showToast } from "@/shared/ui/toast/toast-store";

export const showErrorToast = (error: unknown): void =>
  showToast(getErrorMessage(error), { tone: "error" });

/** Explains why the user's last action is invalid. */
export const showValidationError = (message: string): void => {
  playHaptic("error");
  showToast(message, { tone: "error" });
};
