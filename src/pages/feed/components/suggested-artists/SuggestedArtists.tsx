import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUserSearch } from "@/lib/api/search";
import { getPagedRows } from "@/lib/api/usePagedQuery";
import { useUserId } from "@/lib/auth/session-store";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Section } from "@/shared/ui/section/Section";
import { screenMargin } from "@/theme/scales";

const MAX_ARTIST_COUNT = 4;

export const SuggestedArtists = () => {
  const { t } = useTranslation();
  const ownId = useUserId();
  const artists = getPagedRows(useUserSearch({ is_artist: true }).data)
    .filter(({ id }) => id !== ownId)
    .slice(0, MAX_ARTIST_COUNT);
  if (artists.length === 0) return null;

  return (
    <View>
      <Section title={t("search.browse.artists")} style={styles.title} />
      {artists.map((artist) => (
        <UserRow
          key={artist.id}
          user={artist}
          trailing={<FollowButton user={artist} isCompact />}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ title: { paddingHorizontal: screenMargin } });
