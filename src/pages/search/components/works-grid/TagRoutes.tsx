import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { Rail } from "@/pages/search/components/rail/Rail";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { screenMargin, spacing } from "@/theme/scales";

/** The routes of a place tag: a rail above its murals, or a column if it has no murals. */
export const TagRoutes = ({
  routes,
  hasMurals,
}: {
  routes: RouteSummary[];
  hasMurals: boolean;
}) => {
  const { t } = useTranslation();
  const cards = routes.map((route) => (
    <RouteCard
      key={route.id}
      route={route}
      style={hasMurals ? styles.railCard : styles.columnCard}
    />
  ));

  return (
    <>
      <SectionTitle title={t("search.tabs.routes")} />
      {hasMurals ? <Rail>{cards}</Rail> : cards}
      {hasMurals && <SectionTitle title={t("search.tabs.murals")} />}
    </>
  );
};

const styles = StyleSheet.create({
  railCard: { width: 280 },
  columnCard: { marginHorizontal: screenMargin, marginBottom: spacing.lg },
});
