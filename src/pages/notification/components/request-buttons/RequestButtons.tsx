import { useTranslation } from "react-i18next";
import type { UserSummary } from "@/lib/api/generated/types.gen";
import { answerRequestAction } from "@/lib/outbox/actions/relationship-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { controlHeight } from "@/theme/scales";

/** Approve and Decline for a follow request, or the answer while it is being sent. */
export const RequestButtons = ({ user }: { user: UserSummary }) => {
  const { t } = useTranslation();
  const name = user.display_name;
  const answer = usePendingPayload(answerRequestAction, ({ userId }) => userId === user.id);
  const sendAnswer = (isApproved: boolean) =>
    enqueueAndReport(answerRequestAction, { userId: user.id, name, isApproved });

  return (
    <Row shouldWrap style={{ minHeight: controlHeight.compact }}>
      {answer ? (
        <Text variant="mono" aria-live="polite">
          {t(
            answer.isApproved ? "notification.requests.approved" : "notification.requests.declined",
          )}
        </Text>
      ) : (
        <>
          <Button
            isCompact
            variant="primary"
            label={t("notification.requests.approve")}
            aria-label={t("notification.requests.approveName", { name })}
            onPress={() => sendAnswer(true)}
          />
          <Button
            isCompact
            label={t("notification.requests.decline")}
            aria-label={t("notification.requests.declineName", { name })}
            onPress={() => sendAnswer(false)}
          />
        </>
      )}
    </Row>
  );
};
