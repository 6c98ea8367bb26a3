import { useTranslation } from "react-i18next";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { LineStats } from "@/pages/route/components/line-stats/LineStats";
import { RouteByline } from "@/pages/route/screens/route-screen/RouteByline";
import { RouteNotices } from "@/pages/route/screens/route-screen/RouteNotices";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { OfflineRouteBadge } from "@/shared/offline/offline-route-badge/OfflineRouteBadge";
import { getCorrectionPath } from "@/shared/offline/write-status/correction-path";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { Column } from "@/shared/ui/column/Column";
import { Stat } from "@/shared/ui/stat/Stat";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type RouteOverviewProps = { route: RouteDetail; writes: PendingWrite[]; hasChanged: boolean };

/** Everything between the map and the stops. */
export const RouteOverview = ({ route, writes: [nextWrite], hasChanged }: RouteOverviewProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { theme, visibility } = route;
  const hasStatusEditButton = Boolean(nextWrite && getCorrectionPath(nextWrite));

  return (
    <Column gap="md" style={styles.overview}>
      <OfflineBanner style={styles.banner} />
      <Column gap="xs">
        <Text variant="label" color="routeText">
          {joinDetails(
            t("route.label"),
            theme !== "other" && t(`common.themes.${theme}`),
            visibility !== "public" && t(`common.visibility.${visibility}`),
          )}
        </Text>
        <Text role="heading" variant="heading">
          {route.title}
        </Text>
      </Column>
      {nextWrite && <WriteStatus write={nextWrite} />}
      <RouteByline route={route} canEdit={route.can_edit && !hasStatusEditButton} />
      <LineStats line={route} style={styles.stats}>
        <Stat
          value={String(route.stop_count)}
          label={t("route.stats.stops", { count: route.stop_count })}
        />
      </LineStats>
      <RouteNotices route={route} hasChanged={hasChanged} />
      {route.description !== "" && <Text color="textSecondary">{route.description}</Text>}
      {!nextWrite && !route.is_incomplete && <OfflineRouteBadge route={route} />}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  overview: { paddingHorizontal: screenMargin, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.xs },
  stats: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
