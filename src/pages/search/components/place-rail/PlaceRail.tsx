import Building from "lucide-react-native/icons/building";
import MapPin from "lucide-react-native/icons/map-pin";
import Signpost from "lucide-react-native/icons/signpost";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { usePlaceSearch } from "@/lib/api/search";
import { joinDetails } from "@/lib/i18n/formatters";
import { Rail } from "@/pages/search/components/rail/Rail";
import { showPlaceOnMap } from "@/pages/search/map-navigation";
import type { ResultsProps } from "@/pages/search/results-props";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const iconsByKind = { street: Signpost, neighbourhood: MapPin, city: Building };

/** The streets, neighbourhoods and cities that match `query`. Pressing one moves the map there. */
export const PlaceRail = ({ query, origin }: Pick<ResultsProps, "query" | "origin">) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const places = usePlaceSearch(query, origin).data?.results ?? [];

  if (places.length === 0) return null;

  return (
    <Rail contentContainerStyle={styles.rail}>
      {places.map((place) => {
        const detail = joinDetails(t(`search.placeKinds.${place.kind}`), place.context);
        return (
          <Touchable
            key={`${place.name}:${place.lat},${place.lng}`}
            aria-label={`${place.name}, ${detail}`}
            accessibilityHint={t("search.placeHint")}
            onPress={() => {
              Keyboard.dismiss();
              showPlaceOnMap(place, origin);
            }}
            style={styles.place}
          >
            <Icon icon={iconsByKind[place.kind]} color="accentText" />
            <Column>
              <Text variant="bodyStrong">{place.name}</Text>
              <Text variant="caption">{detail}</Text>
            </Column>
          </Touchable>
        );
      })}
    </Rail>
  );
};

const useStyles = createThemedStyles((colors) => ({
  rail: { paddingBottom: spacing.md },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
