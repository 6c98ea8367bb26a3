import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Profile } from "@/lib/api/generated/types.gen";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { useFormatters } from "@/lib/i18n/formatters";
import { useUserFollow } from "@/lib/outbox/toggles";
import { Column } from "@/shared/ui/column/Column";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Row } from "@/shared/ui/row/Row";
import { Stat } from "@/shared/ui/stat/Stat";
import { Text } from "@/shared/ui/text/Text";

export const ProfileStats = ({ profile }: { profile: Profile }) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { user, can_view_content: canViewContent } = profile;
  const { followerCount } = useUserFollow(user);
  const { seen_credited_count: seen, credited_count: total } = profile;
  const hasSeenProgress = useIsSignedIn() && !profile.is_own && total > 0;
  const seenText = t("profile.seenWorks", { seen, total });
  const createListOpener = (list: string) =>
    canViewContent ? () => router.push(`/u/${user.handle}/${list}`) : undefined;

  return (
    <Column gap="sm">
      <Row shouldWrap align="flex-start">
        <Stat
          value={canViewContent ? formatCount(profile.mural_count) : "–"}
          label={t("profile.stats.murals", { count: profile.mural_count })}
        />
        <Stat
          value={formatCount(followerCount)}
          label={t("profile.stats.followers", { count: followerCount })}
          onPress={createListOpener("followers")}
        />
        <Stat
          value={formatCount(user.following_count)}
          label={t("profile.stats.following")}
          onPress={createListOpener("following")}
        />
      </Row>
      {hasSeenProgress && (
        <Row shouldWrap gap="md">
          <Text variant="mono" color="routeText">
            {seenText}
          </Text>
          <Column style={{ flexGrow: 1, minWidth: 80 }}>
            <ProgressBar tone="route" fraction={seen / total} label={seenText} />
          </Column>
        </Row>
      )}
    </Column>
  );
};
