import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { ReportTargetRequest } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { getIsOnline } from "@/lib/network/connection-store";
import { reportAction } from "@/lib/outbox/actions/report-action";
import { enqueueWrite } from "@/lib/outbox/outbox";
import type { ReportFormValues } from "@/pages/moderation/form/report-form";
import { useTextDraft } from "@/shared/hooks/useTextDraft";
import { goBack } from "@/shared/ui/header/go-back";
import { showToast } from "@/shared/ui/toast/toast-store";

export const useReportForm = (target: ReportTargetRequest) => {
  const { t } = useTranslation();
  const { draft, setDraft } = useTextDraft(`report:${target.target_id}`);
  const form = useForm<ReportFormValues>({ defaultValues: { reason: null, note: draft ?? "" } });

  const enqueueReport = async ({ reason, note }: ReportFormValues) => {
    if (!reason) return;
    try {
      await enqueueWrite(reportAction, { ...target, reason, note: note.trim() });
    } catch (error) {
      return form.setError("note", { message: getErrorMessage(error) });
    }
    setDraft(undefined);
    goBack();
    const message = t(getIsOnline() ? "moderation.report.sent" : "moderation.report.queued");
    showToast(message, { tone: "success" });
  };

  return {
    control: form.control,
    isSubmitting: form.formState.isSubmitting,
    setDraft,
    submit: () => requireAccount(form.handleSubmit(enqueueReport), "report"),
  };
};
