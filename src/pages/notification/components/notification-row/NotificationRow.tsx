import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Notification } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { removeCreditAction } from "@/lib/outbox/actions/remove-credit-action";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { usePendingPayload } from "@/lib/outbox/usePendingWrites";
import { RequestButtons } from "@/pages/notification/components/request-buttons/RequestButtons";
import { TEXT_INSET } from "@/pages/notification/row-layout";
import { FollowButton } from "@/shared/relationships/follow-button/FollowButton";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { EmphasisText } from "@/shared/ui/emphasis-text/EmphasisText";
import { Photo } from "@/shared/ui/photo/Photo";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

const getTargetPath = ({ type, target_type, target_id, actor }: Notification) => {
  if (target_type === "user") return `/u/${actor.handle}`;
  if (target_type === "route") return `/r/${target_id}`;
  return type === "comment" ? `/m/${target_id}/comments` : `/m/${target_id}`;
};

export const NotificationRow = ({ notification }: { notification: Notification }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { type, actor, photo, comment_body: commentBody, target_title: title } = notification;
  const isRemovingCredit = Boolean(
    usePendingPayload(removeCreditAction, ({ muralId }) => muralId === notification.target_id),
  );
  const isLargeText = useIsLargeText();
  const followButton = type === "follow" && <FollowButton user={actor} isCompact />;
  const messageKey =
    type === "new_mural" && notification.is_actor_artist ? "new_credited_mural" : type;

  return (
    <View style={styles.row}>
      <Row>
        <Touchable onPress={() => router.push(getTargetPath(notification))} style={styles.content}>
          <Avatar name={actor.display_name} url={actor.avatar_url} />
          <Column isFlexible>
            <EmphasisText
              template={t(`notification.types.${messageKey}`, { skipInterpolation: true })}
              values={{ name: actor.display_name, title }}
            />
            {commentBody ? (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {t("notification.quotedComment", { text: commentBody })}
              </Text>
            ) : null}
            <Text variant="mono">{formatAge(notification.created_at)}</Text>
          </Column>
          {photo && !isLargeText && <Photo photo={photo} style={styles.photo} />}
        </Touchable>
        {!isLargeText && followButton}
      </Row>
      {isLargeText && followButton && <Row style={styles.actions}>{followButton}</Row>}
      {type === "follow_request" && (
        <View style={styles.actions}>
          <RequestButtons user={actor} />
        </View>
      )}
      {type === "credit" && (
        <Row style={styles.actions}>
          <Button
            isCompact
            isDisabled={isRemovingCredit}
            label={t(isRemovingCredit ? "notification.creditRemoved" : "notification.removeCredit")}
            onPress={() =>
              enqueueAndReport(removeCreditAction, { muralId: notification.target_id, title })
            }
          />
        </Row>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 52 },
  photo: {
    width: 52,
    height: 52,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  actions: { marginTop: spacing.sm, marginLeft: TEXT_INSET },
}));
