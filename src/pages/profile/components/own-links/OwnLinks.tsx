import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import LayoutList from "lucide-react-native/icons/layout-list";
import Pencil from "lucide-react-native/icons/pencil";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/useMe";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Row } from "@/shared/ui/row/Row";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const OwnLinks = ({ requestCount }: { requestCount: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe().data;

  return (
    <Column gap="sm">
      {me?.has_generated_handle && (
        <ListRow
          icon={Pencil}
          color="accentText"
          label={t("profile.invitation.title")}
          description={t("profile.invitation.message")}
          onPress={() => router.push("/profile-edit")}
          style={styles.notice}
        />
      )}
      {requestCount > 0 && (
        <ListRow
          icon={UserPlus}
          color="accentText"
          label={t("notification.requests.title")}
          value={String(requestCount)}
          onPress={() => router.push("/follow-requests")}
          style={styles.notice}
        />
      )}
      {me?.is_moderator && (
        <Button
          isCompact
          icon={ShieldCheck}
          label={t("moderation.queue.title")}
          onPress={() => router.push("/reports")}
        />
      )}
      <Row shouldWrap>
        <Button
          isCompact
          icon={Bookmark}
          label={t("profile.favourites.title")}
          onPress={() => router.push("/favourites")}
          style={styles.link}
        />
        <Button
          isCompact
          icon={LayoutList}
          label={t("profile.content.title")}
          onPress={() => router.push("/my-content")}
          style={styles.link}
        />
      </Row>
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  link: { flexGrow: 1, flexShrink: 1 },
  notice: {
    paddingHorizontal: spacing.md,
    borderWidth,
    borderBottomWidth: borderWidth,
    borderRadius: radius.control,
    borderColor: colors.accentText,
    backgroundColor: colors.surface,
  },
}));
