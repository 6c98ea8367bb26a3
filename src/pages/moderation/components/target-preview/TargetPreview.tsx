import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { QueueItem } from "@/lib/api/generated/types.gen";
import { RouteRow } from "@/shared/cards/route-row/RouteRow";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { Column } from "@/shared/ui/column/Column";
import { Photo } from "@/shared/ui/photo/Photo";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

/** The reported item, which opens in its context. */
export const TargetPreview = ({ item: { mural, route, comment, user } }: { item: QueueItem }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (mural) {
    const uploader = mural.owner && t("mural.addedBy", { handle: mural.owner.handle });
    return (
      <Touchable onPress={() => router.push(`/m/${mural.id}`)} style={styles.mural}>
        <Photo photo={mural.cover_photo} style={styles.cover} />
        <Column gap="xs" isFlexible>
          <Text variant="subheading" numberOfLines={3}>
            {mural.title}
          </Text>
          {mural.address ? <Text variant="mono">{mural.address}</Text> : null}
          {uploader && <Text variant="mono">{uploader}</Text>}
        </Column>
      </Touchable>
    );
  }
  if (route) return <RouteRow route={route} style={styles.row} />;

  const author = user ?? comment?.author;
  return (
    <Column gap="sm">
      {author && <UserRow user={author} style={styles.row} />}
      {user?.bio ? <Text color="textSecondary">{user.bio}</Text> : null}
      {comment && (
        <Touchable
          onPress={() => router.push(`/m/${comment.mural_id}/comments`)}
          style={styles.comment}
        >
          <Text>{comment.body}</Text>
        </Touchable>
      )}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  mural: { flexDirection: "row", gap: spacing.md },
  cover: {
    width: 104,
    height: 104,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
  comment: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
