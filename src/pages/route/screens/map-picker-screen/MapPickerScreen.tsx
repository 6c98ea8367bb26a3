import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { PickerFooter } from "@/pages/route/components/picker-footer/PickerFooter";
import { RemoveStopButton } from "@/pages/route/components/remove-stop-button/RemoveStopButton";
import { StopRow } from "@/pages/route/components/stop-row/StopRow";
import { removeStop } from "@/pages/route/draft/draft-store";
import { PickerMap } from "@/pages/route/screens/map-picker-screen/PickerMap";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { goBack } from "@/shared/ui/header/go-back";
import { Header } from "@/shared/ui/header/Header";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";

export const MapPickerScreen = ({ stops }: { stops: MuralSummary[] }) => {
  const { t } = useTranslation();
  const lastStop = stops.at(-1);

  return (
    <Screen>
      <Header title={t("route.picker.mapTitle")} />
      <OfflineBanner message={t("offline.banner.pins")} />
      <PickerMap stops={stops} />
      <PickerFooter stopCount={stops.length}>
        {lastStop ? (
          <StopRow
            stop={lastStop}
            number={stops.length}
            onPress={goBack}
            trailing={
              <RemoveStopButton title={lastStop.title} onPress={() => removeStop(lastStop.id)} />
            }
            style={styles.row}
          />
        ) : (
          <Row justify="center" style={styles.row}>
            <Text color="textSecondary" isCentered>
              {t("route.picker.mapHint")}
            </Text>
          </Row>
        )}
      </PickerFooter>
    </Screen>
  );
};

// The hint and the last stop have one height, so the map keeps its size at the first tap.
const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: 0, paddingVertical: 0 },
});
