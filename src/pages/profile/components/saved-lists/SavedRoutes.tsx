import { StyleSheet } from "react-native";
import { getSavedRoutesOptions } from "@/lib/api/favourites";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { NothingSaved } from "@/pages/profile/components/saved-lists/NothingSaved";
import { useSavedRows } from "@/pages/profile/components/saved-lists/useSavedRows";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { screenMargin, spacing } from "@/theme/scales";

export const SavedRoutes = () => {
  const query = usePagedQuery(getSavedRoutesOptions());
  const routes = useSavedRows(getPagedRows(query.data), "cover_photos");

  return (
    <PagedList
      query={query}
      items={routes}
      empty={<NothingSaved isRoutes />}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => <RouteCard route={item} style={styles.route} />}
    />
  );
};

const styles = StyleSheet.create({
  route: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
