import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useIsOnline } from "@/lib/network/connection-store";
import { useFailedCount, useUnsentCount } from "@/lib/outbox/usePendingWrites";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { borderWidth, minimumTouchSize, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

type OfflineBannerProps = {
  /** What the screen shows meanwhile. Large text leaves no room for it. */
  message?: string;
  /** Replaces the default screen margins. */
  style?: StyleProp<ViewStyle>;
};

/** Visible while the device is offline or a write has failed. It opens the list of unsent writes. */
export const OfflineBanner = ({ message, style }: OfflineBannerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const failedCount = useFailedCount();
  const isLargeText = useIsLargeText();
  if (isOnline && failedCount === 0) return null;

  const bannerStyle = [styles.banner, style ?? styles.margins];
  const content = (
    <>
      <Icon icon={isOnline ? TriangleAlert : WifiOff} size="sm" color="warning" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="warning" style={styles.label}>
          {isOnline
            ? t("offline.banner.failed", { count: failedCount })
            : t("offline.banner.title")}
        </Text>
        {!isOnline && !isLargeText && (
          <Text color="warning" style={styles.label}>
            {message ?? t("offline.banner.message")}
          </Text>
        )}
      </View>
      {unsentCount > 0 && (
        <Text variant="mono" color="warning" style={styles.count}>
          {isOnline ? t("offline.review") : t("offline.banner.unsent", { count: unsentCount })}
        </Text>
      )}
    </>
  );

  return unsentCount > 0 ? (
    <Touchable aria-live="polite" style={bannerStyle} onPress={() => router.push("/outbox")}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minimumTouchSize,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.warning,
    backgroundColor: colors.warningBackground,
  },
  margins: { marginHorizontal: screenMargin, marginBottom: spacing.sm },
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
  count: { maxWidth: "35%", textAlign: "right" },
}));
