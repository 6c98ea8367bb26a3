import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  listFollowersInfiniteOptions,
  listFollowingInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { useMe } from "@/lib/auth/useMe";
import { removeFollowerAction } from "@/lib/outbox/actions/relationship-actions";
import { useRemainingRows } from "@/pages/profile/hooks/useRemainingRows";
import { confirmRemoveFollower } from "@/pages/profile/profile-actions";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Header } from "@/shared/ui/header/Header";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { spacing } from "@/theme/scales";

const listOptions = {
  followers: listFollowersInfiniteOptions,
  following: listFollowingInfiniteOptions,
};

type FollowListScreenProps = { handle: string; list: keyof typeof listOptions };

export const FollowListScreen = ({ handle, list }: FollowListScreenProps) => {
  const { t } = useTranslation();
  const query = usePagedQuery({ ...listOptions[list]({ path: { handle } }), staleTime: 0 });
  const isOwn = useMe().data?.handle === handle;
  const canRemove = isOwn && list === "followers";
  const searchAction = {
    label: t("profile.findArtists"),
    onPress: () => router.navigate("/search?tab=artists"),
  };
  const users = useRemainingRows(
    getPagedRows(query.data),
    removeFollowerAction,
    ({ userId }, user) => canRemove && userId === user.id,
  );

  return (
    <Screen>
      <Header title={t(`profile.${list}.title`)} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={users}
        skeleton={<RowsSkeleton hasAvatar />}
        empty={
          <EmptyState
            icon={Users}
            tone="neutral"
            title={t(`profile.${list}.emptyTitle`)}
            message={t(`profile.${list}.${isOwn ? "ownEmptyMessage" : "emptyMessage"}`, { handle })}
            action={isOwn && list === "following" ? searchAction : undefined}
          />
        }
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            trailing={
              <>
                <FollowButton isCompact user={user} />
                {canRemove && (
                  <IconButton
                    variant="plain"
                    icon={X}
                    color="textSecondary"
                    label={t("profile.removeFollower.description", { name: user.display_name })}
                    onPress={() => confirmRemoveFollower(user)}
                    style={styles.remove}
                  />
                )}
              </>
            }
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  remove: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
