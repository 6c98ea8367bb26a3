import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FeedItem } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { MuralPost } from "@/pages/feed/components/mural-post/MuralPost";
import { RouteCard } from "@/shared/cards/route-card/RouteCard";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { EmphasisText } from "@/shared/ui/emphasis-text/EmphasisText";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { screenMargin, spacing } from "@/theme/scales";

export const FeedPost = memo(({ item }: { item: FeedItem }) => {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { mural, route } = item;
  const author = item.is_credit ? mural?.artist : (mural ?? route)?.owner;
  const activityKey = `feed.activity.${item.is_credit ? "credit" : item.type}` as const;

  return (
    <View>
      {author && (
        <Touchable onPress={() => router.push(`/u/${author.handle}`)} style={styles.author}>
          <Avatar name={author.display_name} url={author.avatar_url} size="sm" />
          <EmphasisText
            template={t(activityKey, { skipInterpolation: true })}
            values={{ name: author.display_name }}
            numberOfLines={2}
            style={styles.activity}
          />
          <Text variant="mono">{formatAge(item.published_at)}</Text>
        </Touchable>
      )}
      {mural && <MuralPost mural={mural} />}
      {route && <RouteCard route={route} style={styles.route} />}
    </View>
  );
});

const styles = StyleSheet.create({
  author: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm + 2,
  },
  activity: { flex: 1 },
  route: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
