import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { getFailureMessage } from "@/lib/api/error-messages";
import type { Failure } from "@/lib/api/errors";
import { retryWrite } from "@/lib/outbox/outbox";
import { confirmDiscard } from "@/shared/offline/confirm-discard";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type FailedWriteActionsProps = { writeId: string; failure: Failure };

export const FailedWriteActions = ({ writeId, failure }: FailedWriteActionsProps) => {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Text variant="caption" color="error">
        {t("offline.status.failed", { reason: getFailureMessage(failure) })}
      </Text>
      <Row shouldWrap>
        <Button
          isCompact
          icon={RotateCw}
          label={t("common.retry")}
          onPress={() => retryWrite(writeId)}
        />
        <Button
          isCompact
          variant="ghost"
          label={t("common.discard")}
          onPress={() => confirmDiscard(writeId)}
        />
      </Row>
    </Column>
  );
};
