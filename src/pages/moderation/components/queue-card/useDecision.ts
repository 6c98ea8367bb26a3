import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "@/lib/api/errors";
import { listReportedItemsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { dismissReports, hideReportedItem } from "@/lib/api/generated/sdk.gen";
import type { QueueItem, ReportedUser } from "@/lib/api/generated/types.gen";
import { invalidateModeratedContent } from "@/lib/cache/moderated-content";
import { queryClient } from "@/lib/cache/query-client";
import { i18n } from "@/lib/i18n/i18n";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { playHaptic } from "@/shared/ui/haptics/haptics";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

export type Decision = "hide" | "dismiss";

const requests = { hide: hideReportedItem, dismiss: dismissReports };

const removeFromCachedQueue = (targetId: string) =>
  queryClient.setQueryData(listReportedItemsInfiniteOptions().queryKey, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      results: page.results.filter((item) => item.target_id !== targetId),
    }));
    return { ...data, pages };
  });

/** Hiding a reported `user` suspends the account. */
const confirmHide = (user: ReportedUser | null) => {
  const kind = user ? "suspension" : "hiding";
  return confirmAction({
    title: i18n.t(`moderation.${kind}.title`, { handle: user?.handle }),
    message: i18n.t(`moderation.${kind}.message`),
    confirmLabel: i18n.t(`moderation.${kind}.confirm`),
    isDestructive: true,
  });
};

/** Decisions bypass the outbox: a late one could overrule another moderator's. */
export const useDecision = ({ target_type, target_id, user }: QueueItem) => {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: (decision: Decision) => requests[decision]({ body: { target_type, target_id } }),
    onSuccess: (_response, decision) => {
      removeFromCachedQueue(target_id);
      invalidateModeratedContent();
      playHaptic("success");
      const outcome = decision === "hide" && user ? "suspend" : decision;
      showToast(t(`moderation.outcomes.${outcome}`), { tone: "success" });
    },
    onError: (error) => {
      if (isNotFoundError(error)) removeFromCachedQueue(target_id);
      showErrorToast(error);
    },
  });

  /**
   * Resolves once the decision has been applied, has failed or was cancelled. A suspension is
   * confirmed even without `shouldConfirm`.
   */
  const applyDecision = async (
    decision: Decision,
    { shouldConfirm = false } = {},
  ): Promise<void> => {
    if (mutation.isPending) return;
    if (decision === "hide" && (shouldConfirm || user) && !(await confirmHide(user))) return;
    // onError reports the failure.
    await mutation.mutateAsync(decision).catch(() => undefined);
  };

  return { applyDecision, pendingDecision: mutation.isPending ? mutation.variables : undefined };
};
