import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "@/lib/auth/useMe";
import { getServices } from "@/services/provider";
import { useUserLocation } from "@/shared/hooks/useUserLocation";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";

/** Why the user must place the pin, or how much of its position others will see. */
export const LocationNotice = ({ hasLocation }: { hasLocation: boolean }) => {
  const { t } = useTranslation();
  const { permission } = useUserLocation();
  const { data: me } = useMe();

  if (!hasLocation && permission === "denied") {
    return (
      <Row gap="md">
        <Text variant="caption" color="warning" style={styles.text}>
          {t("upload.location.denied")}
        </Text>
        <TextButton
          label={t("common.openSettings")}
          style={styles.action}
          onPress={() => getServices().systemSettings.openAppSettings()}
        />
      </Row>
    );
  }
  return me?.show_location === false ? (
    <Text variant="caption">{t("common.hiddenLocation")}</Text>
  ) : null;
};

const styles = StyleSheet.create({ text: { flex: 1 }, action: { maxWidth: "40%" } });
