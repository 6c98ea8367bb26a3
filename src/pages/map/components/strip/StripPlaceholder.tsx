import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/lib/network/connection-store";
import { StripNotice } from "@/pages/map/components/strip/StripNotice";
import {
  STRIP_CARD_WIDTH,
  useStripCardStyles,
  useStripHeight,
} from "@/pages/map/components/strip/strip-layout";
import { Column } from "@/shared/ui/column/Column";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { screenMargin } from "@/theme/scales";

type StripPlaceholderProps = { hasFailed: boolean; errorTitle: string; onRetry: () => void };

/** The strip while its cards are unknown: loading, offline or failed. */
export const StripPlaceholder = ({ hasFailed, errorTitle, onRetry }: StripPlaceholderProps) => {
  const { t } = useTranslation();
  const cardStyles = useStripCardStyles();
  const height = useStripHeight();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StripNotice
        icon={WifiOff}
        title={t("map.offline.title")}
        message={t("map.offline.message")}
      />
    );
  }
  if (hasFailed) {
    return (
      <StripNotice
        title={errorTitle}
        message={t("map.error.message")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, { height }]}
    >
      <View style={cardStyles.card}>
        <Skeleton style={cardStyles.cover} />
        <Column gap="sm" isFlexible>
          <Skeleton width="70%" height={14} />
          <Skeleton width="45%" height={10} />
        </Column>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  skeleton: { width: STRIP_CARD_WIDTH, marginLeft: screenMargin },
});
