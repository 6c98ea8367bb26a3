import { type Href, router } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { getFailureMessage } from "@/lib/api/error-messages";
import type { Failure } from "@/lib/api/errors";
import { retryWrite } from "@/lib/outbox/outbox";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { confirmDiscard } from "@/shared/offline/confirm-discard";
import { getCorrectionPath } from "@/shared/offline/write-status/correction-path";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type FailedWriteActionsProps = { write: PendingWrite; failure: Failure };

export const FailedWriteActions = ({ write, failure }: FailedWriteActionsProps) => {
  const { t } = useTranslation();
  const correctionPath = getCorrectionPath(write);

  return (
    <Column gap="sm">
      <Text variant="caption" color="error">
        {t("offline.status.failed", { reason: getFailureMessage(failure) })}
      </Text>
      <Row shouldWrap>
        {correctionPath ? (
          <Button
            isCompact
            label={t("common.edit")}
            onPress={() => router.push(correctionPath as Href)}
          />
        ) : null}
        <Button
          isCompact
          icon={RotateCw}
          label={t("common.retry")}
          onPress={() => retryWrite(write.id)}
        />
        <Button isCompact label={t("common.discard")} onPress={() => confirmDiscard(write.id)} />
      </Row>
    </Column>
  );
};
