import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMe } from "@/lib/auth/useMe";
import { getServices } from "@/services/provider";
import { useUserLocation } from "@/shared/hooks/useUserLocation";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";

/** Why the pin needs placing by hand, or how much of its position others will see. */
export const LocationNotice = ({ hasLocation }: { hasLocation: boolean }) => {
  const { t } = useTranslation();
  const { permission } = useUserLocation();
  const { data: me } = useMe();

  if (!hasLocation && permission === "denied") {
    return (
      <View>
        <Text variant="caption" color="warning">
          {t("upload.location.denied")}
        </Text>
        <TextButton
          label={t("common.openSettings")}
          onPress={() => getServices().systemSettings.openAppSettings()}
        />
      </View>
    );
  }
  return me?.show_location === false ? (
    <Text variant="caption">{t("upload.location.hidden")}</Text>
  ) : null;
};
