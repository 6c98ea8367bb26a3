import { createReport } from "@/lib/api/generated/sdk.gen";
import type { CreateReportRequest } from "@/lib/api/generated/types.gen";
import { invalidateModeratedContent } from "@/lib/cache/moderated-content";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type ReportPayload = Omit<CreateReportRequest, "id">;

export const reportAction: OutboxAction<ReportPayload> = {
  name: "report",
  kind: "update",
  getEntityKey: ({ target_id }) => `report:${target_id}`,
  send: (report, { id }) => createReport({ body: { id, ...report } }),
  onSuccess: invalidateModeratedContent,
  describe: ({ target_type, reason, note }, t) => ({
    label: t(`moderation.report.titles.${target_type}`),
    subject: t(`moderation.reasons.${reason}`),
    text: note,
  }),
};
