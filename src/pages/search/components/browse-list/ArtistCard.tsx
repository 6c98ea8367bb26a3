import { router } from "expo-router";
import { View } from "react-native";
import type { UserResult } from "@/lib/api/generated/types.gen";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** An artist's latest work, avatar and name, above the follow button. */
export const ArtistCard = ({ artist }: { artist: UserResult }) => {
  const styles = useStyles();
  const { display_name: name, handle, thumbnail_url: url } = artist;

  return (
    <Column gap="sm" style={styles.card}>
      <Touchable aria-label={`${name}, @${handle}`} onPress={() => router.push(`/u/${handle}`)}>
        <Photo photo={url ? { url } : null} style={styles.cover} />
        <View style={styles.avatar}>
          <Avatar name={name} url={artist.avatar_url} />
        </View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="mono" numberOfLines={1}>
          @{handle}
        </Text>
      </Touchable>
      <FollowButton user={artist} isCompact />
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { width: 148 },
  cover: { height: 96, borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  avatar: {
    alignSelf: "flex-start",
    marginTop: -26,
    marginLeft: spacing.xs,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
