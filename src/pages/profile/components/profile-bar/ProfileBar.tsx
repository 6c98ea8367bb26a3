import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Profile } from "@/lib/api/generated/types.gen";
import { SettingsButton } from "@/pages/profile/components/settings-button/SettingsButton";
import { showProfileMenu } from "@/pages/profile/profile-actions";
import { NotificationBell } from "@/shared/notification-bell/NotificationBell";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type ProfileBarProps = { profile: Profile | undefined; isTab: boolean; isOpaque: boolean };

/** Floats over the cover photo, and becomes a title bar once the cover has scrolled away. */
export const ProfileBar = ({ profile, isTab, isOpaque }: ProfileBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isOwn = profile?.is_own ?? isTab;

  return (
    <View pointerEvents="box-none" style={[styles.bar, isOpaque && styles.opaque]}>
      <View style={[styles.statusBarScrim, { height: top }]} />
      <Row pointerEvents="box-none" style={styles.controls}>
        {!isTab && (
          <IconButton isCompact icon={ArrowLeft} label={t("common.back")} onPress={goBack} />
        )}
        <Text aria-hidden variant="subheading" numberOfLines={1} style={styles.title}>
          {isOpaque ? profile?.user.display_name : ""}
        </Text>
        {isOwn && <NotificationBell isCompact />}
        {isOwn && <SettingsButton />}
        {profile && !isOwn && (
          <IconButton
            isCompact
            icon={Ellipsis}
            label={t("common.more")}
            onPress={() => showProfileMenu(profile)}
          />
        )}
      </Row>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: { position: "absolute", top: 0, right: 0, left: 0, zIndex: 1 },
  opaque: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  statusBarScrim: { opacity: 0.55, backgroundColor: colors.background },
  controls: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
  title: { flex: 1 },
}));
