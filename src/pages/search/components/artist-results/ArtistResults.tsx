import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ArtistName, UserResult } from "@/lib/api/generated/types.gen";
import { useArtistNameSearch, useUserSearch } from "@/lib/api/search";
import { getPagedRows } from "@/lib/api/usePagedQuery";
import { joinDetails } from "@/lib/i18n/formatters";
import { NoResults } from "@/pages/search/components/no-results/NoResults";
import { WorksRow } from "@/pages/search/components/works-row/WorksRow";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import type { ResultsProps } from "@/pages/search/results-props";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { spacing } from "@/theme/scales";

type ArtistItem = UserResult | ArtistName;

/** Artists with an account, then artists credited by name, then everyone else. */
const mergeItems = (users: UserResult[], names: ArtistName[], hasNextPage: boolean) => {
  const artists = users.filter((user) => user.is_artist);
  const otherUsers = users.filter((user) => !user.is_artist);
  // The server lists artists first, so a page that ends with one may be followed by more.
  const hasMoreArtists = hasNextPage && otherUsers.length === 0;
  return [...artists, ...(hasMoreArtists ? [] : names), ...otherUsers];
};

/** Without a query it lists artists only. With one it finds any user. */
export const ArtistResults = ({ query, onClearQuery }: ResultsProps) => {
  const { t } = useTranslation();
  const users = useUserSearch(query ? { q: query } : { is_artist: true });
  const names = useArtistNameSearch(query);
  const listProps = useResultListProps<ArtistItem>(query, users);
  const items = mergeItems(getPagedRows(users.data), names.data?.results ?? [], users.hasNextPage);
  const skeleton = <RowsSkeleton hasAvatar />;

  const renderItem = ({ item }: { item: ArtistItem }) =>
    "id" in item ? (
      <UserRow user={item} trailing={<FollowButton user={item} isCompact />} />
    ) : (
      <WorksRow
        subject={{ kind: "artist_name", value: item.name }}
        icon={SprayCan}
        detail={joinDetails(
          t("search.muralCount", { count: item.mural_count }),
          t("search.noProfile"),
        )}
      />
    );

  return (
    <PagedList<ArtistItem>
      {...listProps}
      query={users}
      items={users.data ? items : []}
      keyExtractor={(item) => ("id" in item ? item.id : item.name)}
      getItemType={(item) => ("id" in item ? "user" : "name")}
      renderItem={renderItem}
      skeleton={skeleton}
      errorTitle={t("search.errorTitle")}
      contentContainerStyle={query ? undefined : styles.content}
      empty={
        names.isFetching ? (
          skeleton
        ) : (
          <NoResults tab="artists" query={query} onClearQuery={onClearQuery} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
