import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/lib/i18n/formatters";
import type { WalkSession } from "@/pages/route/walk/useWalkSession";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const FinishPoster = ({ session }: { session: WalkSession }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatDuration } = useFormatters();
  const { walk, visitedStops, durationS } = session;
  const stats = [
    { label: t("walk.finish.visited"), value: `${visitedStops.length}/${walk.stops.length}` },
    { label: t("common.distance"), value: formatDistance(walk.distance_m) },
    { label: t("walk.finish.time"), value: formatDuration(durationS) },
  ];

  return (
    <Column gap="sm" style={styles.poster}>
      <Icon icon={Flag} size="lg" color="onFill" isFilled />
      <Text role="heading" variant="display" color="onFill" style={styles.title}>
        {t("walk.finish.title")}
      </Text>
      <Text variant="bodyStrong" color="onFill">
        {walk.title}
      </Text>
      <Row shouldWrap justify="space-between" style={styles.stats}>
        {stats.map(({ label, value }) => (
          <Column key={label} accessible>
            <Text variant="figure" color="onFill">
              {value}
            </Text>
            <Text variant="label" color="onFill">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  poster: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.route },
  title: { marginTop: spacing.sm, fontSize: 34, lineHeight: 36 },
  stats: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: borderWidth,
    borderColor: colors.onFill,
  },
}));
