import { useMutation } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import RouteIcon from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { listOwnRoutesInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary, RouteSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { joinDetails } from "@/lib/i18n/formatters";
import { usePendingRoutes } from "@/lib/outbox/pending-routes";
import { draftRecord } from "@/pages/route/draft/route-draft";
import { addToDraft, addToRoute } from "@/pages/route/screens/add-to-route-screen/add-to-route";
import { useStoredRecord } from "@/pages/route/storage/useStoredRecord";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import { RouteRow } from "@/shared/cards/route-row/RouteRow";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";
import { goBack } from "@/shared/ui/header/go-back";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Section } from "@/shared/ui/section/Section";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { screenMargin, spacing } from "@/theme/scales";

export const RouteChoices = ({ stop }: { stop: MuralSummary }) => {
  const { t } = useTranslation();
  const [draft] = useStoredRecord(draftRecord);
  const query = usePagedQuery(listOwnRoutesInfiniteOptions());
  const pendingRoutes = usePendingRoutes().map(({ route }) => route);
  const sentRoutes = getPagedRows(query.data).filter(
    (route) => !pendingRoutes.some(({ id }) => id === route.id),
  );
  const routes = [...pendingRoutes, ...sentRoutes];
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (route: RouteSummary) => addToRoute(route, stop),
  });
  const draftLabel = draft?.stops.length
    ? joinDetails(t("route.addTo.draft"), t("route.stopCount", { count: draft.stops.length }))
    : t("route.actions.create");

  return (
    <>
      <MuralRow mural={stop} onPress={goBack} />
      {routes.length > 0 && <Section title={t("route.addTo.yourRoutes")} style={styles.section} />}
      <PagedList
        query={query}
        items={routes}
        extraData={isPending}
        keyExtractor={({ id }: RouteSummary) => id}
        renderItem={({ item: route }) => (
          <RouteRow
            route={route}
            trailing={
              isPending &&
              variables.id === route.id && <ActivityIndicator aria-label={t("common.loading")} />
            }
            onPress={() => isPending || mutate(route)}
          />
        )}
        empty={
          <EmptyState
            icon={RouteIcon}
            tone="route"
            title={t("route.addTo.emptyTitle")}
            message={t("route.addTo.emptyMessage")}
          />
        }
      />
      <Footer>
        <Button
          variant="primary"
          icon={Plus}
          label={draftLabel}
          isDisabled={draft === undefined}
          onPress={() => addToDraft(draft ?? null, stop)}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  section: { marginHorizontal: screenMargin, marginTop: spacing.md },
});
