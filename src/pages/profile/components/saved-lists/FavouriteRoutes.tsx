import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getSavedRoutesOptions } from "@/lib/api/favourites";
import { listFollowedRoutesInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { NothingSaved } from "@/pages/profile/components/saved-lists/NothingSaved";
import { useSavedRows } from "@/pages/profile/components/saved-lists/useSavedRows";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { Chip } from "@/shared/ui/chip/Chip";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Row } from "@/shared/ui/row/Row";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { screenMargin, spacing } from "@/theme/scales";

const FILTERS = ["saved", "followed"] as const;

/** The routes that the user has saved, or those that they follow. */
export const FavouriteRoutes = () => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("saved");
  const isSaved = filter === "saved";
  const savedQuery = usePagedQuery(getSavedRoutesOptions());
  const savedRoutes = useSavedRows(getPagedRows(savedQuery.data), "cover_photos");
  const followedQuery = usePagedQuery({
    ...listFollowedRoutesInfiniteOptions(),
    enabled: !isSaved,
    staleTime: 0,
  });
  const nothingFollowed = (
    <EmptyState
      icon={Route}
      tone="route"
      title={t("profile.favourites.noFollowedTitle")}
      message={t("profile.favourites.noFollowedMessage")}
      action={{ label: t("profile.exploreMap"), onPress: () => router.navigate("/") }}
    />
  );

  return (
    <>
      <Row shouldWrap style={styles.margins}>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            tone="route"
            label={t(`profile.favourites.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </Row>
      <PagedList
        key={filter}
        query={isSaved ? savedQuery : followedQuery}
        items={isSaved ? savedRoutes : getPagedRows(followedQuery.data)}
        empty={isSaved ? <NothingSaved isRoutes /> : nothingFollowed}
        keyExtractor={(route) => route.id}
        renderItem={({ item }) => <RouteCard route={item} style={styles.margins} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  margins: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
