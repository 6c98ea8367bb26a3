import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import type { QueueItem } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { SwipeDecision } from "@/pages/moderation/components/queue-card/SwipeDecision";
import { useCardStyles } from "@/pages/moderation/components/queue-card/useCardStyles";
import { useDecision } from "@/pages/moderation/components/queue-card/useDecision";
import { ReportSummary } from "@/pages/moderation/components/report-summary/ReportSummary";
import { TargetPreview } from "@/pages/moderation/components/target-preview/TargetPreview";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

export const QueueCard = ({ item }: { item: QueueItem }) => {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { applyDecision, pendingDecision } = useDecision(item);
  const summary = joinDetails(
    t(`moderation.targets.${item.target_type}`),
    t("moderation.queue.reportCount", { count: item.reports.length }),
  );

  return (
    <SwipeDecision onDecide={applyDecision} style={styles.margins}>
      <Column role="group" aria-label={summary} gap="md" style={styles.card}>
        <Row shouldWrap gap="xs" justify="space-between">
          <Text variant="label">{summary}</Text>
          <Text variant="label" color={item.is_hidden ? "warning" : "textTertiary"}>
            {t(item.is_hidden ? "moderation.queue.hidden" : "moderation.queue.visible")}
          </Text>
        </Row>
        <TargetPreview item={item} />
        <Divider />
        <ReportSummary reports={item.reports} />
        <Row shouldWrap align="stretch">
          <Button
            isFlexible
            icon={Check}
            label={t("moderation.decisions.dismiss")}
            isLoading={pendingDecision === "dismiss"}
            onPress={() => applyDecision("dismiss")}
          />
          <Button
            isFlexible
            variant="danger"
            icon={EyeOff}
            label={t("moderation.decisions.hide")}
            isLoading={pendingDecision === "hide"}
            onPress={() => applyDecision("hide", { shouldConfirm: true })}
          />
        </Row>
      </Column>
    </SwipeDecision>
  );
};
