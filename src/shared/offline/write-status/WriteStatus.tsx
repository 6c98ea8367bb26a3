import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/lib/network/connection-store";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { FailedWriteActions } from "@/shared/offline/write-status/FailedWriteActions";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const selectStatus = ({ state, isWaitingToRetry }: PendingWrite, isOnline: boolean) => {
  if (!isOnline) return "offline";
  if (state === "sending") return "sending";
  return isWaitingToRetry ? "retrying" : "queued";
};

/** The "sending" mark of a write, its upload progress, or its failure with Retry and Discard. */
export const WriteStatus = ({ write }: { write: PendingWrite }) => {
  const { t } = useTranslation();
  const status = selectStatus(write, useIsOnline());
  if (write.failure) return <FailedWriteActions write={write} failure={write.failure} />;

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon icon={status === "sending" ? CloudUpload : Clock} size="xs" color="warning" />
        <Text variant="mono" color="warning" style={{ flexShrink: 1 }}>
          {t(`offline.status.${status}`)}
        </Text>
      </Row>
      {write.definition.isUpload && (status === "sending" || write.progress > 0) && (
        <ProgressBar fraction={write.progress} label={t("offline.status.progress")} />
      )}
    </Column>
  );
};
