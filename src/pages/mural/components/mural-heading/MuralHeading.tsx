import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { useDistanceText } from "@/shared/cards/mural-text";
import { useUserLocation } from "@/shared/hooks/useUserLocation";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const LONG_TITLE_LENGTH = 32;

export const MuralHeading = ({ mural }: { mural: MuralDetail }) => {
  // Loads the position for the distance, which a deep link has not done yet.
  useUserLocation();
  // Without `distance_m`, which a cached list measured from its own origin.
  const { lat, lng } = mural;
  const location = joinDetails(mural.address || mural.neighbourhood, useDistanceText({ lat, lng }));

  return (
    <Column gap="xs">
      <Text role="heading" variant={mural.title.length > LONG_TITLE_LENGTH ? "heading" : "title"}>
        {mural.title}
      </Text>
      {location ? (
        <Row gap="xs" align="flex-start">
          <View style={styles.icon}>
            <Icon icon={MapPin} size="xs" color="textTertiary" />
          </View>
          <Text selectable variant="mono" style={styles.location}>
            {location}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, location: { flex: 1 } });
