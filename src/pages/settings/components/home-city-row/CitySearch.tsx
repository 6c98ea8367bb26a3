import { keepPreviousData, useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { searchPlacesOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getDistanceOrigin } from "@/lib/geo/distance-origin";
import { useLanguage } from "@/lib/i18n/language-store";
import type { HomeCity } from "@/pages/settings/form/home-city";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { QueryState } from "@/shared/ui/query-state/QueryState";
import { SearchField } from "@/shared/ui/search-field/SearchField";
import { Text } from "@/shared/ui/text/Text";

const DEBOUNCE_MS = 250;
const MINIMUM_QUERY_LENGTH = 2;
const MAXIMUM_RESULT_COUNT = 4;

export const CitySearch = ({ onSelect }: { onSelect: (homeCity: HomeCity) => void }) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  // Ranks the nearest of several cities with one name first.
  const [origin] = useState(getDistanceOrigin);
  const [q] = useDebounce(text.trim(), DEBOUNCE_MS);
  const hasQuery = q.length >= MINIMUM_QUERY_LENGTH;
  const query = useQuery({
    ...searchPlacesOptions({ query: { q, kind: "city", lang: useLanguage(), ...origin } }),
    select: ({ results }) => results.slice(0, MAXIMUM_RESULT_COUNT),
    placeholderData: keepPreviousData,
    enabled: hasQuery,
  });
  const hint = <Text color="textSecondary">{t("settings.homeCity.hint")}</Text>;

  return (
    <>
      <SearchField label={t("settings.homeCity.search")} value={text} onChangeText={setText} />
      <View style={styles.results}>
        {hasQuery ? (
          <QueryState query={query} skeleton={hint}>
            {(cities) =>
              cities.length === 0 ? (
                <Text color="textSecondary">{t("settings.homeCity.noResults", { query: q })}</Text>
              ) : (
                cities.map(({ name, context, lat, lng }) => (
                  <ListRow
                    key={`${lat},${lng}`}
                    icon={MapPin}
                    label={name}
                    description={context}
                    trailing={null}
                    onPress={() => onSelect({ home_city: name, home_lat: lat, home_lng: lng })}
                  />
                ))
              )
            }
          </QueryState>
        ) : (
          hint
        )}
      </View>
    </>
  );
};

// The sheet takes its content's height, and must not jump while the results change.
const styles = StyleSheet.create({ results: { minHeight: MAXIMUM_RESULT_COUNT * 57 } });
