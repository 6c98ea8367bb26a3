import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Profile } from "@/lib/api/generated/types.gen";
import { EmptyProfileTab } from "@/pages/profile/components/empty-profile-tab/EmptyProfileTab";
import { COVER_HEIGHT } from "@/pages/profile/components/profile-cover/ProfileCover";
import { ProfileHeader } from "@/pages/profile/components/profile-header/ProfileHeader";
import {
  type ProfileRow,
  type ProfileTab,
  useProfileRows,
} from "@/pages/profile/components/profile-list/useProfileRows";
import { WorksMap } from "@/pages/profile/components/works-map/WorksMap";
import { getCellStyle } from "@/shared/cards/mural-grid/grid-layout";
import { MuralGridSkeleton } from "@/shared/cards/mural-grid/MuralGridSkeleton";
import { MuralTile } from "@/shared/cards/mural-tile/MuralTile";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { useRefreshControl } from "@/shared/hooks/useRefreshControl";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Tabs } from "@/shared/ui/tabs/Tabs";
import { screenMargin, spacing } from "@/theme/scales";

type ProfileListProps = {
  profile: Profile;
  onRefresh: () => Promise<unknown>;
  onCoverVisibilityChange: (isVisible: boolean) => void;
};

const GRID_COLUMN_COUNT = 3;
const PUBLIC_TABS: ProfileTab[] = ["murals", "routes", "map"];
const OWN_TABS: ProfileTab[] = [...PUBLIC_TABS, "seen"];

/** One list serves every tab, so the header stays in place when the tab changes. */
export const ProfileList = ({ profile, onRefresh, onCoverVisibilityChange }: ProfileListProps) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ProfileTab>("murals");
  const { query, rows } = useProfileRows(profile, tab);
  const { top } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh()]), top);
  const listRef = useRef<FlashListRef<ProfileRow>>(null);
  useScrollToTop(listRef);
  const tabs = (profile.is_own ? OWN_TABS : PUBLIC_TABS).map((value) => ({
    value,
    label: t(`profile.tabs.${value}`),
  }));

  const renderRow = ({ item, index }: { item: ProfileRow; index: number }) => {
    if (item.type === "mural") {
      return <MuralTile mural={item.mural} isPhotoOnly style={getCellStyle(index, true)} />;
    }
    if (item.type === "map") {
      return <WorksMap profile={profile} murals={item.murals} hasMoreMurals={query.hasNextPage} />;
    }
    return <RouteCard route={item.route} style={styles.route} />;
  };

  return (
    <PagedList
      ref={listRef}
      query={query}
      refreshControl={refreshControl}
      items={rows}
      // The map fetches its own pins.
      {...(tab === "map" && { onEndReached: undefined })}
      numColumns={tab === "murals" || tab === "seen" ? GRID_COLUMN_COUNT : 1}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      skeleton={tab === "routes" ? undefined : <MuralGridSkeleton isPhotoOnly />}
      empty={<EmptyProfileTab profile={profile} tab={tab} />}
      onScroll={({ nativeEvent }) =>
        onCoverVisibilityChange(nativeEvent.contentOffset.y < COVER_HEIGHT / 3)
      }
      ListHeaderComponent={
        <>
          <ProfileHeader profile={profile} />
          {profile.can_view_content && (
            <Tabs options={tabs} value={tab} onChange={setTab} style={styles.tabs} />
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: screenMargin, marginBottom: spacing.md },
  route: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
