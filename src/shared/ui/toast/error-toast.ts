import { getErrorMessage } from "@/lib/api/error-messages";
import { showToast } from "@/shared/ui/toast/toast-store";

export const showErrorToast = (error: unknown): void =>
  showToast(getErrorMessage(error), { tone: "error" });
