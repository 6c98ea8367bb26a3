import Bookmark from "lucide-react-native/icons/bookmark";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { useRouteFollow } from "@/lib/outbox/toggles";
import { openRouteEditor } from "@/pages/route/screens/route-screen/route-menu";
import { getCanShare, shareRoute } from "@/pages/route/share-route";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { useSaveWithHaptic } from "@/shared/hooks/useSaveWithHaptic";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";

type RouteBylineProps = { route: RouteDetail; canEdit: boolean };

/** The creator and follower count, beside follow or edit, save and share. */
export const RouteByline = ({ route, canEdit }: RouteBylineProps) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { isFollowing, followerCount, toggle: toggleFollow } = useRouteFollow(route);
  const { isSaved, toggleSave } = useSaveWithHaptic("route", route);
  const followerText = t("route.detail.followers", {
    count: followerCount,
    total: formatCount(followerCount),
  });

  return (
    <Row shouldWrap>
      {route.owner && <UserRow user={route.owner} detail={followerText} style={styles.owner} />}
      <Row style={styles.growing}>
        {route.can_follow && (
          <Button
            isCompact
            isSelected={isFollowing}
            selectedTone="route"
            label={t(isFollowing ? "route.detail.following" : "common.follow")}
            onPress={toggleFollow}
            style={styles.growing}
          />
        )}
        {canEdit && (
          <Button
            isCompact
            label={t("common.edit")}
            onPress={() => openRouteEditor(route.id)}
            style={styles.growing}
          />
        )}
        <IconButton
          isCompact
          icon={Bookmark}
          isSelected={isSaved}
          isFilled={isSaved}
          label={t("common.save")}
          onPress={toggleSave}
        />
        {getCanShare(route) && (
          <IconButton
            isCompact
            icon={Share2}
            label={t("common.share")}
            onPress={() => shareRoute(route)}
          />
        )}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  // The actions grow only when they have wrapped to a line of their own.
  growing: { flexGrow: 1 },
  owner: { flexGrow: 1000, flexBasis: 150, paddingHorizontal: 0, paddingVertical: 0 },
});
