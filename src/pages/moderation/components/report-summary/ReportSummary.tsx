import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Report } from "@/lib/api/generated/types.gen";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { borderWidth, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const COLLAPSED_NOTE_COUNT = 3;

const countReasons = (reports: Report[]) =>
  [...new Set(reports.map(({ reason }) => reason))]
    .map((reason) => ({
      reason,
      count: reports.filter((report) => report.reason === reason).length,
    }))
    .sort((a, b) => b.count - a.count);

/** The reasons, most frequent first, and the reporters' notes. */
export const ReportSummary = ({ reports }: { reports: Report[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const notedReports = reports.filter(({ note }) => note);
  const shownReports = isExpanded ? notedReports : notedReports.slice(0, COLLAPSED_NOTE_COUNT);

  return (
    <Column gap="md">
      <Row shouldWrap>
        {countReasons(reports).map(({ reason, count }) => (
          <Chip key={reason} label={`${t(`moderation.reasons.${reason}`)} × ${count}`} />
        ))}
      </Row>
      {shownReports.map(({ id, reason, note, created_at }) => (
        <View key={id} style={styles.note}>
          <Text color="textSecondary">{note}</Text>
          <Text variant="mono">
            {joinDetails(t(`moderation.reasons.${reason}`), formatAge(created_at))}
          </Text>
        </View>
      ))}
      {shownReports.length < notedReports.length && (
        <TextButton label={t("common.seeAll")} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  note: { paddingLeft: spacing.md, borderLeftWidth: borderWidth, borderColor: colors.border },
}));
