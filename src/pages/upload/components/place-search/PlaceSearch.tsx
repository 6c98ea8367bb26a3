import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import { searchPlacesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Place } from "@/lib/api/generated/types.gen";
import type { Coordinates } from "@/lib/geo/coordinates";
import { useLanguage } from "@/lib/i18n/language-store";
import { useSuggestionQuery } from "@/pages/upload/hooks/useSuggestionQuery";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { SearchField } from "@/shared/ui/search-field/SearchField";
import { Text } from "@/shared/ui/text/Text";

type PlaceSearchProps = { origin: Coordinates; onSelect: (place: Place) => void };

const MAX_PLACE_COUNT = 4;
const PLACE_ROW_HEIGHT = 57;

/** Finds a street or city, for a photo that was taken far from the map's current view. */
export const PlaceSearch = ({ origin: { lat, lng }, onSelect }: PlaceSearchProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { q, isEnabled } = useSuggestionQuery(text);
  const { data, error } = useQuery({
    ...searchPlacesOptions({ query: { q, lat, lng, lang: useLanguage() } }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const places = isEnabled ? data?.results.slice(0, MAX_PLACE_COUNT) : undefined;

  return (
    <>
      <SearchField
        autoFocus
        label={t("upload.location.search")}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.results}>
        {places?.map((place) => (
          <ListRow
            key={`${place.name}:${place.lat}:${place.lng}`}
            label={place.name}
            description={place.context}
            onPress={() => onSelect(place)}
          />
        ))}
        {places?.length === 0 && <Text color="textSecondary">{t("upload.location.noPlaces")}</Text>}
        {error && <Text color="error">{getErrorMessage(error)}</Text>}
      </View>
    </>
  );
};

// The sheet keeps its height while results arrive.
const styles = StyleSheet.create({ results: { minHeight: MAX_PLACE_COUNT * PLACE_ROW_HEIGHT } });
