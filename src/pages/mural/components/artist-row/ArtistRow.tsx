import ChevronRight from "lucide-react-native/icons/chevron-right";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { openArtistWorks } from "@/pages/mural/mural-links";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { borderWidth, minimumTouchSize, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ArtistRowProps = { mural: MuralDetail; canFollow: boolean };

/** A linked artist opens their profile, and a free-text name opens the works credited to it. */
export const ArtistRow = ({ mural, canFollow }: ArtistRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCalendarDate } = useFormatters();
  const { artist, artist_name, created_date } = mural;
  const date =
    created_date && formatCalendarDate(created_date, { month: "short", year: "numeric" });
  const detail = joinDetails(
    (artist || artist_name) && t("common.artist"),
    date && t("mural.painted", { date }),
  );

  if (artist) {
    const user = { ...artist, follow_status: mural.artist_follow_status };
    const followButton = canFollow && <FollowButton user={user} isCompact />;
    return <UserRow user={artist} detail={detail} trailing={followButton} style={styles.linked} />;
  }

  const content = (
    <>
      <View style={styles.placeholder}>
        <Icon icon={SprayCan} size="sm" color="textSecondary" />
      </View>
      <Column isFlexible>
        <Text variant="bodyStrong">{artist_name || t("common.unknownArtist")}</Text>
        {detail ? <Text variant="mono">{detail}</Text> : null}
      </Column>
    </>
  );

  return artist_name ? (
    <Touchable onPress={() => openArtistWorks(mural)} style={styles.unlinked}>
      {content}
      <Icon icon={ChevronRight} size="sm" color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.unlinked}>{content}</View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  linked: { paddingHorizontal: 0, paddingVertical: 0 },
  unlinked: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: minimumTouchSize,
  },
  placeholder: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderWidth,
    borderStyle: "dashed",
    borderRadius: radius.round,
    borderColor: colors.inputBorder,
  },
}));
