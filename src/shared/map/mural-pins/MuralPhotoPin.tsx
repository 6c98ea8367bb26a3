import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MuralPin } from "@/shared/map/mural-pins/mural-pin";
import { PhotoPin } from "@/shared/map/photo-pin/PhotoPin";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { radius } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type MuralPhotoPinProps = {
  pin: MuralPin;
  /** The number of murals at this point. */
  muralCount: number;
  isSelected: boolean;
  onPress: (pin: MuralPin) => void;
};

export const MuralPhotoPin = memo(
  ({ pin, muralCount, isSelected, onPress }: MuralPhotoPinProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isPending = pin.published_at === null;
    const idleTone = pin.is_gone || isPending ? "muted" : "plain";
    const labelParts = [
      muralCount > 1 ? t("map.muralsHere", { count: muralCount }) : pin.title,
      isPending && t("common.muralStatus.sending"),
      pin.is_gone && t("common.muralStatus.gone"),
      pin.is_seen && t("map.seen"),
    ];

    const renderBadge = () => {
      if (muralCount > 1) {
        return (
          <View style={styles.badge}>
            <Text variant="itemTitle" color="onFill" allowFontScaling={false} style={styles.count}>
              {muralCount}
            </Text>
          </View>
        );
      }
      return isPending || pin.is_seen ? (
        <View style={[styles.badge, !isPending && styles.seenBadge]}>
          <Icon icon={isPending ? Clock : Check} size="xs" color="onFill" />
        </View>
      ) : null;
    };

    return (
      <PhotoPin
        position={pin}
        label={t("map.pin", { name: labelParts.filter(Boolean).join(", ") })}
        photo={pin.cover_photo}
        tone={isSelected ? "accent" : idleTone}
        isLarge={isSelected}
        badge={renderBadge()}
        onPress={() => onPress(pin)}
      />
    );
  },
);

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  seenBadge: { backgroundColor: colors.route },
  count: { paddingHorizontal: 3, fontSize: 11 },
}));
