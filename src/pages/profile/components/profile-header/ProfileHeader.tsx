import { router } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Profile } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { OwnLinks } from "@/pages/profile/components/own-links/OwnLinks";
import { ProfileCover } from "@/pages/profile/components/profile-cover/ProfileCover";
import { ProfileStats } from "@/pages/profile/components/profile-stats/ProfileStats";
import { shareProfile } from "@/pages/profile/profile-actions";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const ProfileHeader = ({ profile }: { profile: Profile }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = profile;
  const details = joinDetails(
    `@${user.handle}`,
    !user.profile_public && t("profile.private"),
    profile.follows_viewer && t("profile.followsYou"),
  );

  return (
    <View>
      <ProfileCover profile={profile} />
      <Column gap="md" style={styles.body}>
        <Row shouldWrap align="flex-end">
          <View style={styles.avatar}>
            <Avatar name={user.display_name} url={user.avatar_url} size="lg" />
          </View>
          <IconButton
            isCompact
            icon={Share2}
            label={t("profile.share")}
            onPress={() => shareProfile(user)}
          />
          {profile.is_own ? (
            <Button
              isCompact
              label={t("settings.profile.title")}
              onPress={() => router.push("/profile-edit")}
              style={styles.action}
            />
          ) : (
            <FollowButton isCompact isPrimary user={user} style={styles.action} />
          )}
        </Row>
        <Column gap="xs">
          <Row shouldWrap>
            <Text role="heading" variant="title" style={styles.name}>
              {user.display_name}
            </Text>
            {user.is_artist && <Chip isSelected icon={SprayCan} label={t("common.artist")} />}
          </Row>
          <Text variant="mono">{details}</Text>
          {user.bio ? <Text color="textSecondary">{user.bio}</Text> : null}
        </Column>
        <ProfileStats profile={profile} />
        {profile.is_own && <OwnLinks requestCount={profile.follow_request_count} />}
      </Column>
      <OfflineBanner />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  body: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
  avatar: {
    marginTop: -spacing.xxl - spacing.xs,
    marginLeft: -spacing.xs,
    marginRight: "auto",
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  action: { flexShrink: 1, minWidth: 110 },
  name: { flexShrink: 1, maxWidth: "100%" },
}));
